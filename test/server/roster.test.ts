import { beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../support/test-server';
import { createAccount } from './support/api-client';
import { countStatements } from './support/count-statements';
import {
  buildClassRow,
  buildStudentRow,
  buildStudentRows,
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

  test('has a constraint against one watch on two students', async () => {
    const { rowIds, ...account } = await createAccountWithRoster(server.url);
    await account.createRows('students', [buildStudentRow(rowIds.classes)]);

    const pendingUpdate = server.database.query(
      'update students set watch_id = $1 where owner_id = $2',
      [rowIds.watches, account.id],
    );

    await expect(pendingUpdate).rejects.toThrow('unique constraint');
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
