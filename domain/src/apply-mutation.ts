import type { Mutation } from './mutation';
import { applyRules } from './mutation-rules/apply-rules';
import { buildSnapshot, createSnapshotDraft } from './mutation-rules/snapshot-draft';
import { reuseUnchangedRows } from './reuse-unchanged-rows';
import type { Snapshot } from './snapshot';
import type { Rejection } from './sync-response';

export interface AccountData {
  snapshot: Snapshot;
  /** The time of each field's latest edit in epoch milliseconds, keyed by `table/rowId/field`. */
  fieldTimestamps: ReadonlyMap<string, number>;
}

export interface MutationResult extends AccountData {
  rejections: Rejection[];
}

/**
 * Returns `data` after `mutation`, without modifying either. Unchanged rows keep their object
 * identity. `mutation.updatedAt` is clamped to the range from the epoch to `serverTimeMs`.
 */
export function applyMutation(
  data: AccountData,
  mutation: Mutation,
  serverTimeMs: number,
): MutationResult {
  const draft = createSnapshotDraft(data.snapshot);
  const fieldTimestamps = new Map(data.fieldTimestamps);
  const timestampMs = Math.max(0, Math.min(Date.parse(mutation.updatedAt), serverTimeMs));

  const context = { draft, fieldTimestamps, timestampMs, isDuplicateNameAllowed: false };
  const rejections = applyRules(context, mutation);

  const snapshot = reuseUnchangedRows(data.snapshot, buildSnapshot(draft));
  return { snapshot, fieldTimestamps, rejections };
}
