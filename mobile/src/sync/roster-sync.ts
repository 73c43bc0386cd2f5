import { getRequestFailure } from '@classroom/domain/request-error';
import { reuseUnchangedRows } from '@classroom/domain/reuse-unchanged-rows';
import { EMPTY_SNAPSHOT, type Snapshot } from '@classroom/domain/snapshot';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { DeviceStatus } from '../device/device-status';
import type { ReadonlyStore } from '../device/readonly-store';
import { type DataStore, sendMutation } from './data-store';
import { evaluateEdit } from './evaluate-edit';
import { evaluateFailure, evaluateResponse, type RequestResult } from './request-result';
import { createRosterCommands, type Edit, type RosterCommands } from './roster-commands';
import { appendEntry, getNextUpdatedAt, replayOutbox } from './sync-document';
import {
  createSyncDocumentStorage,
  type SyncDocumentStorageOptions,
} from './sync-document-storage';
import { createSyncScheduler } from './sync-scheduler';

export interface RosterState {
  /** `loaded` once a cached or listed snapshot exists; `failed` if the first list failed. */
  loadStatus: 'loading' | 'failed' | 'loaded';
  /** The last server snapshot with the outbox replayed on top. */
  snapshot: Snapshot;
  isOffline: boolean;
  pendingMutationCount: number;
}

export interface RosterSync {
  store: ReadonlyStore<RosterState>;
  commands: RosterCommands;
  /** Sends the outbox and lists at once. Resolves when that has succeeded or failed. */
  refreshSnapshot: () => Promise<void>;
  /** Stops all timers. No request or storage write starts afterwards. */
  dispose: () => void;
}

interface RosterSyncOptions extends SyncDocumentStorageOptions {
  dataStore: DataStore;
  deviceStatus: ReadonlyStore<DeviceStatus>;
  createUuid: () => string;
  onInvalidToken: () => void;
  /** The device's date and time in epoch milliseconds, which may be wrong. */
  getDeviceTimeMs?: () => number;
}

/** Loads the account's cached rows, and keeps them in sync with `dataStore` until disposed. */
export function createRosterSync(options: RosterSyncOptions): RosterSync {
  const { accountId, dataStore, deviceStatus, createUuid, showToast, onInvalidToken } = options;
  const { getDeviceTimeMs = () => Date.now() } = options;
  const documentStorage = createSyncDocumentStorage(options, publishDocument);
  const { getDocument, setDocument } = documentStorage;
  const hasPendingMutations = (): boolean => getDocument().outbox.length > 0;
  const scheduler = createSyncScheduler({ deviceStatus, hasPendingMutations, sendNextRequest });
  let hasRequestFailed = false;
  let isDisposed = false;
  const store = createStore(() => buildState(EMPTY_SNAPSHOT));
  const getSnapshot = (): Snapshot => store.getState().snapshot;

  function buildState(snapshot: Snapshot): RosterState {
    const statusWithoutSnapshot = hasRequestFailed ? 'failed' : 'loading';
    return {
      loadStatus: getDocument().snapshot ? 'loaded' : statusWithoutSnapshot,
      snapshot,
      isOffline: hasRequestFailed || !deviceStatus.getState().isOnline,
      pendingMutationCount: getDocument().outbox.length,
    };
  }

  function publishState(snapshot: Snapshot): void {
    const state = buildState(snapshot);
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function publishDocument(): void {
    publishState(reuseUnchangedRows(getSnapshot(), replayOutbox(getDocument())));
  }

  function submitEdit(edit: Edit): void {
    if (isDisposed) return;
    const updatedAt = getNextUpdatedAt(getDocument(), getDeviceTimeMs());
    const result = evaluateEdit({ ...edit, mutationId: createUuid(), updatedAt }, getSnapshot());
    if (result.status === 'refused') showToast(result.toast);
    if (result.status !== 'accepted') return;

    setDocument(appendEntry(getDocument(), result.entry));
    publishState(result.snapshot);
    scheduler.sendOutbox();
  }

  async function sendNextRequest(): Promise<'completed' | 'failed'> {
    await documentStorage.reconcileDocument();
    if (deviceStatus.getState().isOnline && !isDisposed) await sendRequest();
    else handleResult({ action: 'retry' });
    return hasRequestFailed ? 'failed' : 'completed';
  }

  async function sendRequest(): Promise<void> {
    const [sentEntry] = getDocument().outbox;
    const sentAtMs = getDeviceTimeMs();
    const request = sentEntry ? sendMutation(dataStore, sentEntry.mutation) : dataStore.listRows();
    const outcome = await request.catch(getRequestFailure);
    const timing = { sentAtMs, receivedAtMs: getDeviceTimeMs() };
    // No await may separate reading the document from storing the result: an edit could intervene.
    const context = { syncDocument: getDocument(), sentEntry, timing };
    handleResult(
      'kind' in outcome ? evaluateFailure(outcome, context) : evaluateResponse(outcome, context),
    );
  }

  function handleResult(result: RequestResult): void {
    if (isDisposed) return;
    hasRequestFailed = result.action !== 'commit';
    switch (result.action) {
      case 'commit':
        setDocument(result.syncDocument);
        publishDocument();
        if (result.toast) showToast(result.toast);
        break;
      case 'retry':
        publishState(getSnapshot());
        break;
      case 'signIn':
        dispose();
        onInvalidToken();
    }
  }

  const unsubscribe = deviceStatus.subscribe(() => publishState(getSnapshot()));

  function dispose(): void {
    isDisposed = true;
    unsubscribe();
    scheduler.dispose();
    documentStorage.dispose();
  }

  void scheduler.requestSync();
  const commands = createRosterCommands({ accountId, createUuid, getSnapshot, submitEdit });
  return { store, commands, refreshSnapshot: scheduler.requestSync, dispose };
}
