import type { AuthFailure } from '../../auth/auth-controller';

export function describeAuthFailure(failure: AuthFailure): string {
  switch (failure.kind) {
    case 'offline':
      return 'No connection, try again.';
    case 'timeout':
    case 'unavailable':
      return "Can't reach sign-in, try again.";
    case 'storage':
      return 'This device couldn’t save your sign-in. Free up some space and try again.';
    case 'refused':
      return failure.message;
  }
}
