import { parseJson } from '@classroom/domain/parse-json';
import { snapshotSchema } from '@classroom/domain/snapshot';
import { z } from 'zod';

import { outboxEntrySchema } from './outbox-entry';
import type { SyncDocument } from './sync-document';

const FORMAT_VERSION = 1;
// About 300 years. It keeps a corrupt number from producing a date that cannot be formatted.
const MAX_TIME_VALUE_MS = 1e13;

const timeValueSchema = z.int().min(-MAX_TIME_VALUE_MS).max(MAX_TIME_VALUE_MS);
const headerSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  clockOffsetMs: timeValueSchema,
  lastTimestampMs: timeValueSchema,
  entryCount: z.int(),
});

/**
 * Returns JSON Lines: a header, one line per outbox entry, then the snapshot. A corrupt line leaves
 * the others valid, and truncation removes the snapshot first, which the server can resend.
 */
export function serializeSyncDocument({ snapshot, outbox, ...clock }: SyncDocument): string {
  const header = { formatVersion: FORMAT_VERSION, ...clock, entryCount: outbox.length };
  return [header, ...outbox, snapshot].map((value) => JSON.stringify(value)).join('\n');
}

/** Returns every valid part of `text`, and whether an outbox entry may be missing from it. */
export function parseSyncDocument(text: string): {
  syncDocument: SyncDocument;
  hasLostEntries: boolean;
} {
  const lines = text.split('\n');
  const header = parseJson(lines[0] ?? '', headerSchema);
  const outbox = lines.flatMap((line) => parseJson(line, outboxEntrySchema) ?? []);
  const lastEntry = outbox.at(-1);
  const lastEntryTimestampMs = lastEntry ? Date.parse(lastEntry.mutation.updatedAt) : 0;

  const syncDocument = {
    snapshot: parseJson(lines.at(-1) ?? '', snapshotSchema),
    outbox,
    clockOffsetMs: header?.clockOffsetMs ?? 0,
    lastTimestampMs: header?.lastTimestampMs ?? lastEntryTimestampMs,
  };
  return { syncDocument, hasLostEntries: header?.entryCount !== outbox.length };
}
