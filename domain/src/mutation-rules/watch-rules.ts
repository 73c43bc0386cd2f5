import { MAX_WATCHES_PER_ACCOUNT } from '../limits';
import type { CreatedRow, UpdatedRow } from '../mutation';
import type { RejectionCode } from '../sync-response';
import { advanceFieldTimestamp, deleteRowTimestamps, hasNewerChange } from './field-timestamps';
import { formatTimestamp, type MutationContext } from './mutation-context';
import { setStudent } from './snapshot-draft';

export function createWatch(
  context: MutationContext,
  row: CreatedRow<'watches'>,
): RejectionCode | null {
  const { watches } = context.draft;
  if (!watches.has(row.id)) {
    if (watches.size >= MAX_WATCHES_PER_ACCOUNT) return 'limit_exceeded';
    if (hasHardwareId(context, row.hardwareId)) return 'duplicate_name';
    watches.set(row.id, { ...row, createdAt: formatTimestamp(context) });
    advanceFieldTimestamp(context, 'watches', row.id, 'label');
  }
  advanceFieldTimestamp(context, 'watches', row.id, 'pairing');
  return null;
}

export function updateWatch(
  context: MutationContext,
  { id, label }: UpdatedRow<'watches'>,
): RejectionCode | null {
  const row = context.draft.watches.get(id);
  if (!row) return 'row_not_found';

  if (label !== undefined && advanceFieldTimestamp(context, 'watches', id, 'label')) {
    context.draft.watches.set(id, { ...row, label });
  }
  return null;
}

export function deleteWatch(context: MutationContext, id: string): RejectionCode | null {
  if (!context.draft.watches.has(id)) return null;
  if (hasNewerChange(context, 'watches', id)) return 'row_changed';

  releaseWatch(context, id);
  context.draft.watches.delete(id);
  deleteRowTimestamps(context, 'watches', id);
  // Pairing again reuses the id. This timestamp supersedes assignments from before the delete.
  advanceFieldTimestamp(context, 'watches', id, 'assignment');
  return null;
}

/**
 * Records an assignment of `watchId` and removes the watch from any other student, unless it has a
 * newer assignment. Returns whether `studentId` may hold the watch.
 */
export function acquireWatch(
  context: MutationContext,
  watchId: string,
  studentId: string,
): boolean {
  const isNewestAssignment = advanceFieldTimestamp(context, 'watches', watchId, 'assignment');
  if (context.draft.studentsByWatchId.get(watchId)?.id === studentId) return true;
  if (isNewestAssignment) releaseWatch(context, watchId);
  return isNewestAssignment;
}

// The student's timestamps stay unchanged, so an older assignment of another watch still applies.
function releaseWatch({ draft }: MutationContext, watchId: string): void {
  const student = draft.studentsByWatchId.get(watchId);
  if (student) setStudent(draft, { ...student, watchId: null });
}

function hasHardwareId({ draft }: MutationContext, hardwareId: string): boolean {
  return Array.from(draft.watches.values()).some((watch) => watch.hardwareId === hardwareId);
}
