import { API_ERRORS } from '@classroom/domain/api-error';

import type { AuthFailure } from '../../auth/auth-controller';

export type FailureMessages = Partial<Record<'email' | 'password' | 'form', string>>;

const FIELDS_BY_ERROR_CODE: Record<string, keyof FailureMessages> = {
  [API_ERRORS.emailTaken.code]: 'email',
  [API_ERRORS.invalidCredentials.code]: 'password',
  [API_ERRORS.wrongPassword.code]: 'password',
};

/** Returns the message for `failure` under the field that caused it, or else under `form`. */
export function getFailureMessages(failure: AuthFailure): FailureMessages {
  switch (failure.kind) {
    case 'offline':
      return { form: 'No connection, try again.' };
    case 'timeout':
    case 'unavailable':
      return { form: "Can't reach sign-in, try again." };
    case 'storage':
      return { form: 'This device couldn’t save your sign-in. Free up some space and try again.' };
    case 'refused':
      return { [FIELDS_BY_ERROR_CODE[failure.code] ?? 'form']: failure.message };
  }
}
