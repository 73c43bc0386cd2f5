import { createAuthController } from '@classroom/mobile/src/auth/auth-controller';
import type { Services } from '@classroom/mobile/src/services/services';
import { v5 as createNameBasedUuid, NIL as NIL_UUID } from 'uuid';

import type { Backend } from '../preview/backend';
import { SAMPLE_CREDENTIALS } from './sample-data';
import { seedSampleAccount } from './seed-sample-account';

/**
 * Seeds the in-memory `backend`, which is empty after a reload. If the device was signed in to the
 * sample account, it gets a new token; any other account is signed out.
 */
export async function restoreSampleAccount(
  backend: Backend,
  device: Pick<Services, 'tokenStorage' | 'storage' | 'showToast'>,
): Promise<void> {
  // The same row ids each time, because the reloaded URL can name a class.
  let uuidCount = 0;
  const createUuid = (): string => createNameBasedUuid(String((uuidCount += 1)), NIL_UUID);
  await seedSampleAccount({ backend, credentials: SAMPLE_CREDENTIALS, createUuid });

  const auth = createAuthController({ ...device, authService: backend.authService });
  await auth.restoreAuthSession();
  const authState = auth.store.getState();
  if (authState.status !== 'signedIn') return;
  await auth.signOut();
  if (authState.authSession.account.email === SAMPLE_CREDENTIALS.email) {
    await auth.signIn(SAMPLE_CREDENTIALS);
  }
}
