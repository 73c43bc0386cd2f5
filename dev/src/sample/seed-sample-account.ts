import type { Credentials } from '@classroom/domain/account';
import { API_ERRORS } from '@classroom/domain/api-error';
import { RequestError } from '@classroom/domain/request-error';

import type { Backend } from '../preview/backend';
import { PAIRED_SHORT_IDS, SAMPLE_CLASSES } from './sample-data';
import { seedRoster } from './seed-roster';

interface SeedOptions {
  backend: Backend;
  credentials: Credentials;
  createUuid: () => string;
}

function isEmailTakenError(error: unknown): boolean {
  return (
    error instanceof RequestError &&
    error.failure.kind === 'refused' &&
    error.failure.code === API_ERRORS.emailTaken.code
  );
}

/** Creates an account with the sample classes. An existing account is left unchanged. */
export async function seedSampleAccount(options: SeedOptions): Promise<void> {
  const { backend, credentials, createUuid } = options;
  try {
    const authSession = await backend.authService.signUp(credentials);
    await seedRoster(
      { backend, authSession, createUuid },
      { classes: SAMPLE_CLASSES, watchCount: PAIRED_SHORT_IDS.length },
    );
  } catch (error) {
    if (!isEmailTakenError(error)) throw error;
  }
}
