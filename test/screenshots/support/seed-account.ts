import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { createHttpBackend } from '@classroom/dev/src/preview/backend';
import {
  getSampleSerial,
  PAIRED_SHORT_IDS,
  SAMPLE_CREDENTIALS,
} from '@classroom/dev/src/sample/sample-data';
import type { Mutation, TableName } from '@classroom/domain/mutation';
import { sendMutation } from '@classroom/mobile/src/sync/data-store';

import type { TestServer } from '../../support/test-server';
import type { AccountContent } from './accounts';

export const CREDENTIALS = { ...SAMPLE_CREDENTIALS, email: 'room4@school.example' };

export type SeededAccount = Awaited<ReturnType<typeof seedAccount>>;

function buildRows(content: AccountContent) {
  const classes = content.classes.map((sampleClass) => ({ ...sampleClass, id: randomUUID() }));
  return {
    classes: classes.map(({ id, name, color }) => ({ id, name, color })),
    students: classes.flatMap(({ id: classId, displayNames }) =>
      displayNames.map((displayName, sortIndex) => ({
        id: randomUUID(),
        classId,
        displayName,
        sortIndex,
      })),
    ),
    watches: PAIRED_SHORT_IDS.slice(0, content.watchCount).map((shortId, index) => ({
      id: randomUUID(),
      hardwareId: getSampleSerial(shortId),
      shortId,
      label: `Watch ${index + 1}`,
    })),
  };
}

function createMetadata() {
  return { mutationId: randomUUID(), updatedAt: new Date().toISOString() };
}

/** Replaces the account of `CREDENTIALS`. The returned `sendEdit` acts as a second device. */
export async function seedAccount(apiServer: TestServer, content: AccountContent) {
  await apiServer.database.query('delete from accounts where email = $1', [CREDENTIALS.email]);
  await apiServer.database.query('delete from rate_limits');
  const { authService, createDataStore } = createHttpBackend(apiServer.url);
  const dataStore = createDataStore((await authService.signUp(CREDENTIALS)).token);
  const sendEdit = (mutation: Mutation) => sendMutation(dataStore, mutation);

  const rows = buildRows(content);
  const assignments = rows.students
    .slice(0, content.assignedWatchCount ?? content.watchCount)
    .map(({ id }, index) => ({ id, watchId: rows.watches[index]?.id }));
  const edits = [
    // Home sorts by creation time, so each class has its own mutation.
    ...rows.classes.map((row) => ({
      operation: 'create' as const,
      table: 'classes' as const,
      rows: [row],
    })),
    { operation: 'create', table: 'students', rows: rows.students },
    { operation: 'create', table: 'watches', rows: rows.watches },
    { operation: 'update', table: 'students', rows: assignments },
  ] as const;
  for (const edit of edits) {
    if (edit.rows.length > 0) await sendEdit({ ...edit, ...createMetadata() });
  }

  function getFirstRowId(table: TableName): string {
    const [row] = rows[table];
    assert(row, `The seeded account has no ${table}`);
    return row.id;
  }

  return { getFirstRowId, sendEdit };
}
