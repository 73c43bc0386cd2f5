import type { Mutation } from './mutation';
import { applyRules } from './mutation-rules/apply-rules';
import { buildSnapshot, createSnapshotDraft } from './mutation-rules/snapshot-draft';
import { reuseUnchangedRows } from './reuse-unchanged-rows';
import type { Snapshot } from './snapshot';
import type { Rejection } from './sync-response';

/**
 * Returns the optimistic result of `mutations` on `snapshot`. The rules are those of
 * `applyMutation`, except that every mutation counts as the newest and class names may repeat.
 */
export function replayMutations(
  snapshot: Snapshot,
  mutations: Mutation[],
): { snapshot: Snapshot; rejections: Rejection[] } {
  const draft = createSnapshotDraft(snapshot);
  const rejections = mutations.flatMap((mutation) => {
    const context = {
      draft,
      fieldTimestamps: new Map<string, number>(),
      timestampMs: Date.parse(mutation.updatedAt),
      isDuplicateNameAllowed: true,
    };
    return applyRules(context, mutation);
  });
  return { snapshot: reuseUnchangedRows(snapshot, buildSnapshot(draft)), rejections };
}
