import { randomUUID } from 'node:crypto';

import { createInMemoryStorage } from '@classroom/dev/src/fakes/in-memory-storage';
import type { Mutation } from '@classroom/domain/mutation';
import type { SyncResponse } from '@classroom/domain/sync-response';
import { type DataStore, sendMutation } from '@classroom/mobile/src/sync/data-store';
import { createRosterSync } from '@classroom/mobile/src/sync/roster-sync';
import { createStore } from 'zustand/vanilla';

/** A `DataStore` as one function. A null `mutation` is a list request. */
export type SendRequest = (mutation: Mutation | null) => Promise<SyncResponse>;

export function createRequestSender(dataStore: DataStore): SendRequest {
  return (mutation) => (mutation ? sendMutation(dataStore, mutation) : dataStore.listRows());
}

interface TestDeviceOptions {
  accountId: string;
  sendRequest: SendRequest;
  getDeviceTimeMs: () => number;
  onInvalidToken?: () => void;
  createUuid?: () => string;
}

/** Runs the app's sync code on its own storage, network status and clock. */
export function createTestDevice({ sendRequest, ...options }: TestDeviceOptions) {
  const storage = createInMemoryStorage();
  const deviceStatus = createStore(() => ({ isOnline: true, isForeground: true }));
  const toastMessages: string[] = [];

  function startRosterSync() {
    return createRosterSync({
      dataStore: {
        listRows: () => sendRequest(null),
        createRows: sendRequest,
        updateRows: sendRequest,
        deleteRow: sendRequest,
      },
      storage,
      deviceStatus,
      showToast: ({ message }) => toastMessages.push(message),
      createUuid: randomUUID,
      onInvalidToken: () => {},
      ...options,
    });
  }
  let rosterSync = startRosterSync();

  return {
    storage,
    deviceStatus,
    toastMessages,
    get commands() {
      return rosterSync.commands;
    },
    getState: () => rosterSync.store.getState(),
    refreshSnapshot: () => rosterSync.refreshSnapshot(),
    dispose: () => rosterSync.dispose(),
    restartApp() {
      rosterSync.dispose();
      rosterSync = startRosterSync();
    },
  };
}
