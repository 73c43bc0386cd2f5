import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';
import { createMutationMetadata, PASSWORD } from './support/api-client';
import {
  buildClassRow,
  buildStudentRow,
  buildWatchRow,
  createAccountWithRoster,
} from './support/roster-fixtures';

const ROUTES_WITH_BODY = [
  ['POST', '/v1/auth/sign-up'],
  ['POST', '/v1/auth/sign-in'],
  ['POST', '/v1/auth/password-reset'],
  ['POST', '/v1/auth/delete-account'],
  ['POST', '/v1/classes'],
  ['POST', '/v1/students'],
  ['POST', '/v1/watches'],
  ['PATCH', '/v1/classes'],
  ['PATCH', '/v1/students'],
  ['PATCH', '/v1/watches'],
];

let account: Awaited<ReturnType<typeof createAccountWithRoster>>;

beforeAll(async () => {
  const server = await startTestServer();
  account = await createAccountWithRoster(server.url);
  return server.stop;
});

const ROW_BUILDERS = {
  classes: buildClassRow,
  students: (overrides: object) => buildStudentRow(account.rowIds.classes, overrides),
  watches: buildWatchRow,
};

function buildExpectedError(status: number, messagePart: string) {
  return {
    status,
    body: { code: expect.any(String), message: expect.stringContaining(messagePart) },
  };
}

describe.each(ROUTES_WITH_BODY)('%s %s', (method, path) => {
  test.each([
    ['malformed JSON', '{"email":', 400, 'not valid JSON'],
    ['an empty body', '', 400, 'cannot be empty'],
    ['an array', [], 400, 'expected object, received array'],
    ['a body over 256 KB', { text: 'x'.repeat(256 * 1024) }, 413, 'larger than 256 KB'],
  ])('refuses %s', async (_description, body, status, messagePart) => {
    const response = await account.sendRequest(method, path, { body });

    expect(response).toMatchObject(buildExpectedError(status, messagePart));
  });

  test('refuses a body that is not JSON', async () => {
    const options = { body: 'text', headers: { 'content-type': 'text/plain' } };

    const response = await account.sendRequest(method, path, options);

    expect(response).toMatchObject(buildExpectedError(415, 'application/json'));
  });
});

describe('created row', () => {
  test.each([
    ['classes', { id: '4' }, 'rows/0/id: Invalid UUID'],
    ['classes', { name: 4 }, 'rows/0/name: Invalid input: expected string'],
    ['classes', { name: 'Room\0' }, 'rows/0/name: This has a hidden control character'],
    ['classes', { name: 'x'.repeat(41) }, 'rows/0/name: Use 40 characters or fewer'],
    ['classes', { color: 'red' }, 'rows/0/color: Invalid option'],
    ['students', { displayName: '\uD83E' }, 'rows/0/displayName: This has a hidden control'],
    ['students', { sortIndex: 2 ** 31 }, 'rows/0/sortIndex: Too big'],
    ['students', { sortIndex: 0.5 }, 'rows/0/sortIndex: Invalid input: expected int'],
    ['students', { fidgetMs: 20_000 }, 'rows/0: Unrecognized key: "fidgetMs"'],
    ['watches', { hardwareId: 'SN\0' }, 'rows/0/hardwareId: Expected at least one character'],
    ['watches', { ownerId: null }, 'rows/0: Unrecognized key: "ownerId"'],
  ] as const)('of %s with %j is refused', async (table, overrides, messagePart) => {
    const response = await account.createRows(table, [ROW_BUILDERS[table](overrides)]);

    expect(response).toMatchObject(buildExpectedError(400, messagePart));
  });

  test.each([
    ['classes', 'name'],
    ['students', 'displayName'],
    ['students', 'sortIndex'],
    ['watches', 'hardwareId'],
  ] as const)('of %s causes no server error with any %s', async (table, field) => {
    const valueArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.integer(), fc.jsonValue());

    const property = fc.asyncProperty(valueArbitrary, async (value) => {
      const response = await account.createRows(table, [ROW_BUILDERS[table]({ [field]: value })]);
      expect(response.status).toBeOneOf([200, 400]);
    });

    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});

describe('updated row', () => {
  test.each([
    ['classes', { name: null }, 'rows/0/name: Invalid input: expected string'],
    ['classes', { ownerId: null }, 'rows/0: Unrecognized key: "ownerId"'],
    ['students', { watchId: '4' }, 'rows/0/watchId: Invalid UUID'],
    ['students', { fidgetMs: 20_000 }, 'rows/0: Unrecognized key: "fidgetMs"'],
    ['watches', { label: 'Watch\0' }, 'rows/0/label: This has a hidden control character'],
    ['watches', { hardwareId: 'SN-2' }, 'rows/0: Unrecognized key: "hardwareId"'],
  ] as const)('of %s with %j is refused', async (table, changes, messagePart) => {
    const response = await account.updateRows(table, [{ id: account.rowIds[table], ...changes }]);

    expect(response).toMatchObject(buildExpectedError(400, messagePart));
  });
});

describe('updatedAt', () => {
  function createClassAt(updatedAt: string) {
    const metadata = { ...createMutationMetadata(), updatedAt };
    return account.createRows('classes', [buildClassRow({ name: updatedAt })], metadata);
  }

  test.each(['yesterday', '2025-02-30T00:00:00Z'])('%s is refused', async (updatedAt) => {
    expect(await createClassAt(updatedAt)).toMatchObject(buildExpectedError(400, 'updatedAt'));
  });

  test.each(['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999999999-23:59'])(
    '%s causes no server error',
    async (updatedAt) => {
      expect((await createClassAt(updatedAt)).status).toBe(200);
    },
  );
});

test.each([
  [{ email: 4 }, 'email: Invalid input: expected string'],
  [{ email: 'teacher\0@school.example' }, 'Enter an email like'],
  [{ password: `${PASSWORD}\0` }, 'control character'],
  [{ isAdmin: true }, 'Unrecognized key: "isAdmin"'],
])('refuses a sign-up with %j', async (overrides, messagePart) => {
  const body = { email: 'teacher@school.example', password: PASSWORD, ...overrides };

  const response = await account.sendRequest('POST', '/v1/auth/sign-up', { body });

  expect(response).toMatchObject(buildExpectedError(400, messagePart));
});

test.each([
  ['/v1/classes/4', 400, 'params/id: Invalid UUID'],
  ['/v1/classes/00000000-0000-4000-8000-000000000000', 400, 'querystring/mutationId'],
  ['/v1/classes/%E0%A4%A', 400, 'not a valid url'],
  ['/v1/readings/4', 404, 'No route'],
])('refuses DELETE %s', async (path, status, messagePart) => {
  const response = await account.sendRequest('DELETE', path);

  expect(response).toMatchObject(buildExpectedError(status, messagePart));
});
