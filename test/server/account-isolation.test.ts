import { beforeAll, describe, expect, test } from 'vitest';

import { createTestDatabase, createTestRole, runQuery } from '../support/test-database';
import { startServerInstance } from '../support/test-server';
import { createAccount, createMutationMetadata } from './support/api-client';
import {
  buildClassRow,
  buildStudentRow,
  buildWatchRow,
  createAccountWithRoster,
} from './support/roster-fixtures';

const API_TABLES = [
  {
    table: 'classes',
    changes: { name: 'Changed' },
    buildRow: () => buildClassRow({ name: 'New' }),
  },
  { table: 'students', changes: { displayName: 'Changed' }, buildRow: buildStudentRow },
  {
    table: 'watches',
    changes: { label: 'Changed' },
    buildRow: () => buildWatchRow({ hardwareId: 'NEW' }),
  },
] as const;

const SQL_TABLES = ['classes', 'students', 'watches', 'field_timestamps', 'applied_mutations'];

describe.each(['superuser', 'plainOwner'] as const)('connected as %s', (userKind) => {
  let databaseUrl: string;
  let serverUrl: string;
  let owner: Awaited<ReturnType<typeof createAccountWithRoster>>;
  let other: typeof owner;

  beforeAll(async () => {
    const role = await createTestRole();
    const database = await createTestDatabase(`owner ${role.name}`);
    databaseUrl = { superuser: database.url, plainOwner: role.getDatabaseUrl(database.url) }[
      userKind
    ];
    const instance = await startServerInstance(databaseUrl);
    serverUrl = instance.url;
    owner = await createAccountWithRoster(serverUrl);
    other = await createAccountWithRoster(serverUrl);

    return async () => {
      await instance.stop();
      await database.drop();
      await role.drop();
    };
  });

  describe('through the API, another account', () => {
    test.each(API_TABLES)('cannot list $table', async ({ table }) => {
      const snapshot = await other.getSnapshot();

      expect(snapshot[table].map(({ id }) => id)).toEqual([other.rowIds[table]]);
    });

    test.each(API_TABLES)('cannot update $table', async ({ table, changes }) => {
      const originalSnapshot = await owner.getSnapshot();

      await other.updateRows(table, [{ id: owner.rowIds[table], ...changes }]);

      expect(await owner.getSnapshot()).toEqual(originalSnapshot);
    });

    test.each(API_TABLES)('cannot delete $table', async ({ table }) => {
      await other.deleteRow(table, owner.rowIds[table]);

      expect((await owner.getSnapshot())[table]).toHaveLength(1);
    });

    test.each(API_TABLES)(
      'cannot overwrite $table by reusing an id',
      async ({ table, buildRow }) => {
        const originalSnapshot = await owner.getSnapshot();
        const account = await createAccountWithRoster(serverUrl);

        await account.createRows(table, [
          { ...buildRow(account.rowIds.classes), id: owner.rowIds[table] },
        ]);

        expect(await owner.getSnapshot()).toEqual(originalSnapshot);
      },
    );

    test.each(API_TABLES)(
      'cannot detect that an id in $table exists',
      async ({ table, buildRow }) => {
        const account = await createAccountWithRoster(serverUrl);
        const row = { ...buildRow(account.rowIds.classes), id: owner.rowIds[table] };

        const response = await account.createRows(table, [row]);

        expect(response).toMatchObject({ status: 200, body: { rejections: [] } });
      },
    );

    test('cannot add a student to a class', async () => {
      const response = await other.createRows('students', [buildStudentRow(owner.rowIds.classes)]);

      expect(response.body.rejections).toMatchObject([{ code: 'class_not_found' }]);
    });

    test('cannot assign a watch', async () => {
      const assignment = { id: other.rowIds.students, watchId: owner.rowIds.watches };

      const response = await other.updateRows('students', [assignment]);

      expect(response.body.rejections).toMatchObject([{ code: 'watch_not_found' }]);
    });

    test('cannot read the recorded rejections of a mutation', async () => {
      const metadata = createMutationMetadata();
      await owner.createRows('classes', [buildClassRow({ name: 'Room 4' })], metadata);

      const response = await other.updateRows('classes', [{ id: other.rowIds.classes }], metadata);

      expect(response.body.rejections).toEqual([]);
    });
  });

  describe('through SQL without a WHERE clause, another account', () => {
    let emptyAccountId: string;

    beforeAll(async () => {
      emptyAccountId = (await createAccount(serverUrl)).id;
    });

    function runScopedQuery(accountId: string, statement: string) {
      return runQuery(databaseUrl, `select set_account_scope('${accountId}'); ${statement}`);
    }

    test.each(SQL_TABLES)('selects only its own rows from %s', async (table) => {
      const rows = await runScopedQuery(other.id, `select distinct owner_id from ${table}`);

      expect(rows).toEqual([{ owner_id: other.id }]);
    });

    test.each(SQL_TABLES)('updates no row of %s', async (table) => {
      const statement = `update ${table} set owner_id = '${emptyAccountId}' returning 1`;

      expect(await runScopedQuery(emptyAccountId, statement)).toEqual([]);
    });

    test.each(SQL_TABLES)('deletes no row of %s', async (table) => {
      expect(await runScopedQuery(emptyAccountId, `delete from ${table} returning 1`)).toEqual([]);
    });

    test.each(SQL_TABLES)('cannot insert into %s for the owner', async (table) => {
      const statement = `insert into ${table} (owner_id) values ('${owner.id}')`;

      await expect(runScopedQuery(other.id, statement)).rejects.toThrow(
        'row-level security policy',
      );
    });

    test.each(SQL_TABLES)('cannot transfer its rows of %s to the owner', async (table) => {
      const statement = `update ${table} set owner_id = '${owner.id}'`;

      await expect(runScopedQuery(other.id, statement)).rejects.toThrow(
        'row-level security policy',
      );
    });

    test.each([
      ['classes', 'class_id'],
      ['watches', 'watch_id'],
    ] as const)('cannot refer to %s in students.%s', async (table, column) => {
      const statement = `update students set ${column} = '${owner.rowIds[table]}'`;

      await expect(runScopedQuery(other.id, statement)).rejects.toThrow('foreign key constraint');
    });
  });
});
