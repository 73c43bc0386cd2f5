import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { buildServer, spawnServerProcess, startServerProcess } from '../support/server-process';
import { startTestServer, type TestServer } from '../support/test-server';
import { type ApiClient, createApiClient, createMutationMetadata } from './support/api-client';
import { blockWrites } from './support/block-writes';
import { buildStudentRows, createAccountWithRoster } from './support/roster-fixtures';

// This instance stays up, and shares its database with the processes that the tests end.
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
  return server.stop;
});

beforeAll(buildServer);

/** Starts a process, and prepares a mutation that adds 30 students to a class of one. */
async function startProcessWithMutation() {
  const serverProcess = await startServerProcess(server.databaseUrl);
  onTestFinished(async () => {
    await serverProcess.stop('SIGKILL');
  });
  const account = await createAccountWithRoster(server.url);
  const rows = buildStudentRows(account.rowIds.classes, 30);
  const metadata = createMutationMetadata();

  return {
    serverProcess,
    account,
    processClient: createApiClient(serverProcess.url, { token: account.token }),
    sendMutation: (client: ApiClient) => client.createRows('students', rows, metadata),
  };
}

/** Sends `signal` after the mutation's students are inserted and before they are committed. */
async function sendSignalInMidWrite(signal: NodeJS.Signals) {
  const { serverProcess, account, processClient, sendMutation } = await startProcessWithMutation();
  const lock = await blockWrites(server.database, 'applied_mutations');
  const pendingResponse = sendMutation(processClient).catch(() => undefined);
  await lock.waitUntilBlocked();

  const pendingExit = serverProcess.stop(signal);
  await vi.waitFor(() => expect(processClient.listRows()).rejects.toThrow(), { timeout: 10_000 });
  await lock.release();
  return { account, sendMutation, response: await pendingResponse, ...(await pendingExit) };
}

describe('SIGKILL', () => {
  test('in mid-write stores no part of the mutation', async () => {
    const { account } = await sendSignalInMidWrite('SIGKILL');

    expect((await account.getSnapshot()).students).toHaveLength(1);
  });

  test('in mid-write lets a retry store each row once', async () => {
    const { account, sendMutation } = await sendSignalInMidWrite('SIGKILL');

    await sendMutation(account);

    expect((await account.getSnapshot()).students).toHaveLength(31);
  });

  test('after the response loses nothing', async () => {
    const { serverProcess, account, processClient, sendMutation } =
      await startProcessWithMutation();
    await sendMutation(processClient);

    await serverProcess.stop('SIGKILL');

    expect((await account.getSnapshot()).students).toHaveLength(31);
  });
});

describe('SIGTERM in mid-write', () => {
  test('lets the request finish', async () => {
    const { response } = await sendSignalInMidWrite('SIGTERM');

    expect(response?.status).toBe(200);
  });

  test('ends the process with exit code 0', async () => {
    const { exitCode } = await sendSignalInMidWrite('SIGTERM');

    expect(exitCode).toBe(0);
  });
});

describe('failed start', () => {
  test('names a missing variable', async () => {
    const { exitResult } = spawnServerProcess({});

    expect(await exitResult).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining('DATABASE_URL must be a URL'),
    });
  });

  test('names a database that does not exist', async () => {
    const databaseUrl = new URL(server.databaseUrl);
    databaseUrl.pathname += '_missing';

    await expect(startServerProcess(databaseUrl.href)).rejects.toThrow(
      /Cannot use the database in DATABASE_URL .*_missing/,
    );
  });
});
