import { beforeAll, expect, test } from 'vitest';

import { startServerInstance, startTestServer, type TestServer } from '../support/test-server';
import { type ApiClient, createApiClient, createMutationMetadata } from './support/api-client';
import { blockWrites } from './support/block-writes';
import {
  buildClassRow,
  buildStudentRows,
  createAccountWithRoster,
} from './support/roster-fixtures';

let server: TestServer;
let instanceUrls: string[];

beforeAll(async () => {
  server = await startTestServer();
  const secondInstance = await startServerInstance(server.databaseUrl);
  instanceUrls = [server.url, secondInstance.url];

  return async () => {
    await secondInstance.stop();
    await server.stop();
  };
});

/** Sends a mutation to each instance, so that both transactions begin before either commits. */
async function sendToBothInstances<Response>(
  token: string,
  sendMutation: (client: ApiClient, index: number) => Promise<Response>,
) {
  const lock = await blockWrites(server.database, 'applied_mutations');
  const pendingResponses = instanceUrls.map((url, index) =>
    sendMutation(createApiClient(url, { token }), index),
  );
  await lock.waitUntilBlocked(2);
  await lock.release();
  return Promise.all(pendingResponses);
}

async function assignOneWatchConcurrently() {
  const account = await createAccountWithRoster(server.url);
  const students = buildStudentRows(account.rowIds.classes, 2);
  await account.createRows('students', students);
  const responses = await sendToBothInstances(account.token, (client, index) =>
    client.updateRows('students', [{ id: students[index]?.id, watchId: account.rowIds.watches }]),
  );
  return { account, responses, studentIds: students.map(({ id }) => id) };
}

test('concurrent assignments leave a watch with exactly one of the students', async () => {
  const { account, studentIds } = await assignOneWatchConcurrently();

  const { students } = await account.getSnapshot();

  expect(students.filter(({ watchId }) => watchId)).toMatchObject([
    { id: expect.toBeOneOf(studentIds) },
  ]);
});

test('concurrent assignments both succeed', async () => {
  const { responses } = await assignOneWatchConcurrently();

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

test('one of two concurrent classes with the same name is rejected', async () => {
  const { token } = await createAccountWithRoster(server.url);

  const responses = await sendToBothInstances(token, (client) =>
    client.createRows('classes', [buildClassRow({ name: 'Room 5' })]),
  );

  const rejections = responses.flatMap(({ body }) => body.rejections);
  expect(rejections).toMatchObject([{ code: 'duplicate_name' }]);
});

test('a retry succeeds while its first attempt is still in progress', async () => {
  const { token } = await createAccountWithRoster(server.url);
  const rows = [buildClassRow({ name: 'Room 5' })];
  const metadata = createMutationMetadata();

  const responses = await sendToBothInstances(token, (client) =>
    client.createRows('classes', rows, metadata),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});
