import type { AuthSession, Credentials } from '@classroom/domain/account';
import { API_ERRORS } from '@classroom/domain/api-error';
import { RequestError } from '@classroom/domain/request-error';
import { v5 as createNameBasedUuid } from 'uuid';

import type { Backend } from '../preview/backend';
import { getSampleSerial, PAIRED_SHORT_IDS, SAMPLE_CLASSES } from './sample-data';

interface SeedOptions {
  backend: Backend;
  credentials: Credentials;
  createUuid: () => string;
}

async function createSampleRows(options: SeedOptions, authSession: AuthSession): Promise<void> {
  const { backend, createUuid } = options;
  const dataStore = backend.createDataStore(authSession.token);
  const createMetadata = (ageMs = 0): { mutationId: string; updatedAt: string } => ({
    mutationId: createUuid(),
    updatedAt: new Date(Date.now() - ageMs).toISOString(),
  });

  const classes = SAMPLE_CLASSES.map((sampleClass) => ({ ...sampleClass, id: createUuid() }));
  const students = classes.flatMap(({ id: classId, displayNames }) =>
    displayNames.map((displayName, sortIndex) => ({
      id: createUuid(),
      classId,
      displayName,
      sortIndex,
    })),
  );
  const watches = PAIRED_SHORT_IDS.map((shortId, index) => {
    const hardwareId = getSampleSerial(shortId);
    const id = createNameBasedUuid(hardwareId, authSession.account.id);
    return { id, hardwareId, shortId, label: `Watch ${index + 1}` };
  });
  const assignments = students.map(({ id }, index) => ({
    id,
    watchId: watches[index]?.id ?? null,
  }));

  // One mutation per class gives each its own creation time, by which Home sorts.
  const operation = 'create';
  for (const [index, { id, name, color }] of classes.entries()) {
    const metadata = createMetadata((classes.length - index) * 1000);
    const rows = [{ id, name, color }];
    await dataStore.createRows({ ...metadata, operation, table: 'classes', rows });
  }
  await dataStore.createRows({ ...createMetadata(), operation, table: 'students', rows: students });
  await dataStore.createRows({ ...createMetadata(), operation, table: 'watches', rows: watches });
  await dataStore.updateRows({
    ...createMetadata(),
    operation: 'update',
    table: 'students',
    rows: assignments,
  });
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
  try {
    await createSampleRows(options, await options.backend.authService.signUp(options.credentials));
  } catch (error) {
    if (!isEmailTakenError(error)) throw error;
  }
}
