import { randomUUID } from 'node:crypto';

import { createInMemoryBackend } from '@classroom/dev/src/fakes/in-memory-backend';
import { createHttpAuthService } from '@classroom/mobile/src/api/http-auth-service';
import { createHttpDataStore } from '@classroom/mobile/src/api/http-data-store';
import type { AuthService } from '@classroom/mobile/src/auth/auth-service';
import type { DataStore } from '@classroom/mobile/src/sync/data-store';

import { startTestServer } from '../../support/test-server';

export interface TestBackend {
  authService: AuthService;
  createDataStore: (token: string) => DataStore;
  getNowMs: () => number;
  resetRateLimits: () => Promise<unknown>;
  stop: () => Promise<void>;
}

export async function startFakeBackend(): Promise<TestBackend> {
  // The clock advances only when it is read, which makes a seeded run reproducible.
  let nowMs = Date.parse('2027-01-04T09:00:00Z');
  const getNowMs = () => (nowMs += 100);
  return {
    ...createInMemoryBackend({ createUuid: randomUUID, getNowMs }),
    getNowMs,
    resetRateLimits: async () => {},
    stop: async () => {},
  };
}

export async function startRealBackend(): Promise<TestBackend> {
  const server = await startTestServer();
  return {
    authService: createHttpAuthService(server.url),
    createDataStore: (token) => createHttpDataStore({ apiUrl: server.url, token }),
    getNowMs: Date.now,
    resetRateLimits: () => server.database.query('delete from rate_limits'),
    stop: server.stop,
  };
}

export const TEST_BACKENDS = [
  { backendName: 'the in-memory fake', startBackend: startFakeBackend },
  { backendName: 'the server over HTTP', startBackend: startRealBackend },
];

export async function createAccount(backend: TestBackend) {
  const credentials = { email: `${randomUUID()}@school.example`, password: 'correct horse' };
  const { token, account } = await backend.authService.signUp(credentials);
  return { credentials, token, account, dataStore: backend.createDataStore(token) };
}
