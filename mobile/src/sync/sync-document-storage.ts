import type { KeyValueStorage } from '../device/key-value-storage';
import { getAccountStorageKeys } from '../device/storage-keys';
import type { Toast } from '../device/toast';
import { EMPTY_SYNC_DOCUMENT, mergeSyncDocuments, type SyncDocument } from './sync-document';
import { parseSyncDocument, serializeSyncDocument } from './sync-document-format';

/** Holds the current sync document in memory, and writes each change through to the device. */
interface SyncDocumentStorage {
  getDocument: () => SyncDocument;
  setDocument: (syncDocument: SyncDocument) => void;
  /** Reads the stored document unless that has succeeded before, and repeats a failed write. */
  reconcileDocument: () => Promise<void>;
  dispose: () => void;
}

export interface SyncDocumentStorageOptions {
  accountId: string;
  storage: KeyValueStorage;
  showToast: (toast: Toast) => void;
}

/** Calls `onLoad` once a stored document has been merged into the current one. */
export function createSyncDocumentStorage(
  { accountId, storage, showToast }: SyncDocumentStorageOptions,
  onLoad: () => void,
): SyncDocumentStorage {
  const key = getAccountStorageKeys(accountId).roster;
  let syncDocument = EMPTY_SYNC_DOCUMENT;
  let readStatus: 'pending' | 'failed' | 'succeeded' = 'pending';
  let isWriteNeeded = false;
  let isFailureReported = false;
  let isDisposed = false;

  function reportFailure(message: string): void {
    if (isFailureReported || isDisposed) return;
    isFailureReported = true;
    showToast({ kind: 'error', message });
  }

  function mergeStoredText(text: string | null): void {
    readStatus = 'succeeded';
    if (text === null || isDisposed) return;
    const stored = parseSyncDocument(text);
    syncDocument = mergeSyncDocuments(stored.syncDocument, syncDocument);
    onLoad();
    if (stored.hasLostEntries) {
      isWriteNeeded = true;
      reportFailure('Some unsent changes may be lost. Check your classes.');
    }
  }

  function handleReadFailure(): void {
    readStatus = 'failed';
    reportFailure('Couldn’t open the classes saved on this device.');
  }

  function handleWriteFailure(): void {
    isWriteNeeded = true;
    reportFailure('Couldn’t save on this device. Keep the app open until it syncs.');
  }

  function writeDocument(): void {
    // A write before a successful read would overwrite the stored outbox.
    if (!isWriteNeeded || isDisposed || readStatus !== 'succeeded') return;
    isWriteNeeded = false;
    storage.setItem(key, serializeSyncDocument(syncDocument)).catch(handleWriteFailure);
  }

  function setDocument(nextDocument: SyncDocument): void {
    // A lasting failure is reported again for each edit, but not for each poll or retry.
    if (nextDocument.outbox.length > syncDocument.outbox.length) isFailureReported = false;
    syncDocument = nextDocument;
    isWriteNeeded = true;
    if (readStatus === 'failed') handleWriteFailure();
    else writeDocument();
  }

  async function reconcileDocument(): Promise<void> {
    if (readStatus !== 'succeeded') {
      await storage.getItem(key).then(mergeStoredText, handleReadFailure);
    }
    writeDocument();
  }

  function dispose(): void {
    writeDocument();
    isDisposed = true;
  }

  return { getDocument: () => syncDocument, setDocument, reconcileDocument, dispose };
}

/** Removes the account's stored rows, and keeps its unsent mutations for its next sign-in. */
export async function removeStoredSnapshot(
  storage: KeyValueStorage,
  accountId: string,
): Promise<void> {
  const key = getAccountStorageKeys(accountId).roster;
  const { syncDocument } = parseSyncDocument((await storage.getItem(key)) ?? '');
  if (syncDocument.outbox.length === 0) await storage.removeItem(key);
  else await storage.setItem(key, serializeSyncDocument({ ...syncDocument, snapshot: null }));
}
