import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { createHttpBackend } from '@classroom/dev/src/preview/backend';
import { SAMPLE_CREDENTIALS } from '@classroom/dev/src/sample/sample-data';
import { seedRoster } from '@classroom/dev/src/sample/seed-roster';
import type { Mutation, TableName } from '@classroom/domain/mutation';
import { sendMutation } from '@classroom/mobile/src/sync/data-store';

import type { TestServer } from '../../support/test-server';
import type { AccountContent } from './accounts';

export const CREDENTIALS = { ...SAMPLE_CREDENTIALS, email: 'room4@school.example' };

export type SeededAccount = Awaited<ReturnType<typeof seedAccount>>;

/** Replaces the account of `CREDENTIALS`. The returned `sendEdit` acts as a second device. */
export async function seedAccount(apiServer: TestServer, content: AccountContent) {
  await apiServer.database.query('delete from accounts where email = $1', [CREDENTIALS.email]);
  await apiServer.database.query('delete from rate_limits');
  const backend = createHttpBackend(apiServer.url);
  const authSession = await backend.authService.signUp(CREDENTIALS);
  const { classes, watchCount, assignedWatchCount = watchCount } = content;
  const assignedStudentIndexes = [...Array(assignedWatchCount).keys()];
  const rowIds = await seedRoster(
    { backend, authSession, createUuid: randomUUID },
    { classes, watchCount, assignedStudentIndexes },
  );

  function getFirstRowId(table: TableName): string {
    const [rowId] = rowIds[table];
    assert(rowId, `The seeded account has no ${table}`);
    return rowId;
  }

  const dataStore = backend.createDataStore(authSession.token);
  const sendEdit = (mutation: Mutation) => sendMutation(dataStore, mutation);
  return { getFirstRowId, sendEdit };
}
