import { randomUUID } from 'node:crypto';

import { createInMemoryBackend } from '@classroom/dev/src/fakes/in-memory-backend';
import { createInMemoryStorage } from '@classroom/dev/src/fakes/in-memory-storage';
import { createAuthController } from '@classroom/mobile/src/auth/auth-controller';
import { createRosterSync, type RosterSync } from '@classroom/mobile/src/sync/roster-sync';
import { onTestFinished, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

export const TEACHER = { email: 'teacher@school.example', password: 'correct horse' };
export const AIDE = { email: 'aide@school.example', password: 'battery staple' };

function createInspectableStorage() {
  const storage = createInMemoryStorage();
  const setItem = vi.fn(storage.setItem);
  return {
    getItem: vi.fn(storage.getItem),
    setItem,
    removeItem: vi.fn(storage.removeItem),
    async readAllText() {
      const keys = [...new Set(setItem.mock.calls.map(([key]) => key))];
      return (await Promise.all(keys.map(storage.getItem))).join('');
    },
  };
}

/** Connects an auth controller to roster sync as the app does, on fakes with fake timers. */
export function setUpAuth() {
  vi.useFakeTimers();
  const backend = createInMemoryBackend({ createUuid: randomUUID });
  const services = {
    ...backend,
    tokenStorage: createInspectableStorage(),
    storage: createInspectableStorage(),
    deviceStatus: createStore(() => ({ isOnline: true, isForeground: true })),
    createUuid: randomUUID,
    showToast: vi.fn(),
  };
  const auth = createAuthController(services);
  let rosterSync: RosterSync;
  let token: string;

  auth.store.subscribe((state) => {
    rosterSync?.dispose();
    if (state.status !== 'signedIn') return;
    token = state.authSession.token;
    rosterSync = createRosterSync({
      ...services,
      accountId: state.authSession.account.id,
      dataStore: backend.createDataStore(token),
      onInvalidToken: auth.expireAuthSession,
    });
  });
  onTestFinished(() => rosterSync?.dispose());

  return {
    ...services,
    auth,
    getRosterSync: () => rosterSync,
    getToken: () => token,
    /** Returns the auth state of a new launch on the same device. */
    async relaunchApp(overrides = {}) {
      const relaunchedAuth = createAuthController({ ...services, ...overrides });
      await relaunchedAuth.restoreAuthSession();
      return relaunchedAuth.store.getState();
    },
  };
}
