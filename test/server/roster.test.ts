import { beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../support/test-server';
import { createAccount, createMutationMetadata } from './support/api-client';
import { countStatements } from './support/count-statements';
import {
  buildClassRow,
  buildStudentRow,
  buildStudentRows,
  buildWatchRow,
  createAccountWithRoster,
} from './support/roster-fixtures';

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

describe('storage', () => {
  test.each([
    ['classes', { name: 'Room 5', color: 'teal' }],
    ['students', { displayName: 'CD', sortIndex: 7, watchId: null }],
    ['watches', { label: 'Watch 3' }],
  ] as const)('holds the snapshot that an update of %s returned', async (table, changes) => {
    const account = await createAccountWithRoster(server.url);

    const response = await account.updateRows(table, [{ id: account.rowIds[table], ...changes }]);

    expect(await account.getSnapshot()).toEqual(response.body.snapshot);
  });

  test.each(['classes', 'students', 'watches'] as const)(
    'holds the snapshot that a delete from %s returned',
    async (table) => {
      const account = await createAccountWithRoster(server.url);

      const response = await account.deleteRow(table, account.rowIds[table]);

      expect(await account.getSnapshot()).toEqual(response.body.snapshot);
    },
  );

  test.each(['Zoë’s 🦊 room', '教室 4', `"Art" & 'craft'; -- \\ <b>`])(
    'preserves the name %s',
    async (name) => {
      const account = await createAccount(server.url);

      await account.createRows('classes', [buildClassRow({ name })]);

      expect((await account.getSnapshot()).classes).toMatchObject([{ name }]);
    },
  );

  test('swaps two watches in one mutation', async () => {
    const { rowIds, ...account } = await createAccountWithRoster(server.url);
    const student = buildStudentRow(rowIds.classes);
    const watch = buildWatchRow({ hardwareId: 'SN-2' });
    await account.createRows('students', [student]);
    await account.createRows('watches', [watch]);
    await account.updateRows('students', [{ id: student.id, watchId: watch.id }]);
    const assignments = [
      { id: rowIds.students, watchId: watch.id },
      { id: student.id, watchId: rowIds.watches },
    ];

    await account.updateRows('students', assignments);

    const { students } = await account.getSnapshot();
    expect(new Set(students.map(({ id, watchId }) => ({ id, watchId })))).toEqual(
      new Set(assignments),
    );
  });

  test('has a constraint against one watch on two students', async () => {
    const { rowIds, ...account } = await createAccountWithRoster(server.url);
    await account.createRows('students', [buildStudentRow(rowIds.classes)]);

    const pendingUpdate = server.database.query(
      'update students set watch_id = $1 where owner_id = $2',
      [rowIds.watches, account.id],
    );

    await expect(pendingUpdate).rejects.toThrow('unique constraint');
  });

  test('keeps the timestamp that supersedes an older update', async () => {
    const account = await createAccountWithRoster(server.url);
    const metadata = { ...createMutationMetadata(), updatedAt: '2020-01-01T00:00:00Z' };

    await account.updateRows('classes', [{ id: account.rowIds.classes, name: 'Old' }], metadata);

    expect((await account.getSnapshot()).classes).toMatchObject([{ name: 'Room 4' }]);
  });

  test('drops the timestamps of deleted rows, except the assignment of a watch', async () => {
    const { rowIds, ...account } = await createAccountWithRoster(server.url);

    await account.deleteRow('classes', rowIds.classes);
    await account.deleteRow('watches', rowIds.watches);

    const rows = await server.database.query(
      'select field_key from field_timestamps where owner_id = $1',
      [account.id],
    );
    expect(rows).toEqual([{ field_key: `watches/${rowIds.watches}/assignment` }]);
  });
});

describe('repeated mutationId', () => {
  test('does not restore a class that was deleted since', async () => {
    const account = await createAccount(server.url);
    const classRow = buildClassRow();
    const metadata = createMutationMetadata();
    await account.createRows('classes', [classRow], metadata);
    await account.deleteRow('classes', classRow.id);

    const response = await account.createRows('classes', [classRow], metadata);

    expect(response.body.snapshot.classes).toEqual([]);
  });

  test('gets the rejections of its first attempt', async () => {
    const account = await createAccountWithRoster(server.url);
    const duplicateRow = buildClassRow({ name: 'Room 4' });
    const metadata = createMutationMetadata();
    await account.createRows('classes', [duplicateRow], metadata);
    await account.deleteRow('classes', account.rowIds.classes);

    const response = await account.createRows('classes', [duplicateRow], metadata);

    expect(response.body.rejections).toEqual([{ rowId: duplicateRow.id, code: 'duplicate_name' }]);
  });
});

describe('statement count', () => {
  test('is 1 for a snapshot, including the token lookup', async () => {
    const account = await createAccountWithRoster(server.url);

    expect(await countStatements(account.listRows)).toBe(1);
  });

  test.each([1, 99])('is 4 for a mutation of %i rows', async (rowCount) => {
    const account = await createAccountWithRoster(server.url);
    const rows = buildStudentRows(account.rowIds.classes, rowCount);

    expect(await countStatements(() => account.createRows('students', rows))).toBe(4);
  });
});
