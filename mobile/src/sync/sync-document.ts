import { replayMutations } from '@classroom/domain/replay-mutations';
import { EMPTY_SNAPSHOT, type Snapshot } from '@classroom/domain/snapshot';
import type { SyncResponse } from '@classroom/domain/sync-response';

import type { OutboxEntry } from './outbox-entry';

/** One account's sync state on this device. It is stored as one value, so it changes atomically. */
export interface SyncDocument {
  /** The rows of the last response, or null before the first. */
  snapshot: Snapshot | null;
  /** Unacknowledged mutations, oldest first. */
  outbox: OutboxEntry[];
  /** Server time minus device time, as of the last response. */
  clockOffsetMs: number;
  /** The next mutation's `updatedAt` is later than this, whatever the device's clock says. */
  lastTimestampMs: number;
}

/** Both times are from the device's clock. */
export interface RequestTiming {
  sentAtMs: number;
  receivedAtMs: number;
}

export const EMPTY_SYNC_DOCUMENT: SyncDocument = {
  snapshot: null,
  outbox: [],
  clockOffsetMs: 0,
  lastTimestampMs: 0,
};

/** Returns the rows that screens show: the snapshot with the outbox replayed on top. */
export function replayOutbox({ snapshot, outbox }: SyncDocument): Snapshot {
  const mutations = outbox.map(({ mutation }) => mutation);
  return replayMutations(snapshot ?? EMPTY_SNAPSHOT, mutations).snapshot;
}

export function getNextUpdatedAt(syncDocument: SyncDocument, deviceTimeMs: number): string {
  const { clockOffsetMs, lastTimestampMs } = syncDocument;
  return new Date(Math.max(deviceTimeMs + clockOffsetMs, lastTimestampMs + 1)).toISOString();
}

export function appendEntry(syncDocument: SyncDocument, entry: OutboxEntry): SyncDocument {
  return {
    ...syncDocument,
    outbox: [...syncDocument.outbox, entry],
    lastTimestampMs: Date.parse(entry.mutation.updatedAt),
  };
}

export function removeFirstEntry(syncDocument: SyncDocument): SyncDocument {
  return { ...syncDocument, outbox: syncDocument.outbox.slice(1) };
}

export function applyResponse(
  { outbox, clockOffsetMs, lastTimestampMs }: SyncDocument,
  { snapshot, serverTime }: SyncResponse,
  { sentAtMs, receivedAtMs }: RequestTiming,
): SyncDocument {
  const serverTimeMs = Date.parse(serverTime);
  // The server read its clock at some point during the request, which lasts hours if the app is
  // suspended. An offset within that range is kept.
  const minOffsetMs = serverTimeMs - receivedAtMs;
  const maxOffsetMs = serverTimeMs - sentAtMs;
  return {
    snapshot,
    outbox,
    clockOffsetMs: Math.max(minOffsetMs, Math.min(clockOffsetMs, maxOffsetMs)),
    // New edits must stay later than queued ones. With none queued, a future timestamp is dropped.
    lastTimestampMs: outbox.length > 0 ? Math.max(lastTimestampMs, serverTimeMs) : serverTimeMs,
  };
}

/** Combines the `stored` document with the `current` one, modified before `stored` was read. */
export function mergeSyncDocuments(stored: SyncDocument, current: SyncDocument): SyncDocument {
  const { snapshot, clockOffsetMs } = current.snapshot ? current : stored;
  return {
    snapshot,
    outbox: [...stored.outbox, ...current.outbox],
    clockOffsetMs,
    lastTimestampMs: Math.max(stored.lastTimestampMs, current.lastTimestampMs),
  };
}
