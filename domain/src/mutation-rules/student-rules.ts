import { MAX_STUDENTS_PER_ACCOUNT, MAX_STUDENTS_PER_CLASS } from '../limits';
import type { CreatedRow, UpdatedRow } from '../mutation';
import type { RejectionCode } from '../sync-response';
import { advanceFieldTimestamp, deleteRowTimestamps, hasNewerChange } from './field-timestamps';
import { formatTimestamp, type MutationContext, setRowField } from './mutation-context';
import { removeStudent, setStudent } from './snapshot-draft';
import { acquireWatch } from './watch-rules';

export function createStudent(
  context: MutationContext,
  row: CreatedRow<'students'>,
): RejectionCode | null {
  const { draft } = context;
  if (draft.students.has(row.id)) return null;
  if (!draft.classes.has(row.classId)) return 'class_not_found';
  const classSize = draft.studentsByClassId.get(row.classId)?.size ?? 0;
  if (classSize >= MAX_STUDENTS_PER_CLASS) return 'limit_exceeded';
  if (draft.students.size >= MAX_STUDENTS_PER_ACCOUNT) return 'limit_exceeded';

  setStudent(draft, { ...row, watchId: null, updatedAt: formatTimestamp(context) });
  advanceFieldTimestamp(context, 'students', row.id, 'displayName');
  advanceFieldTimestamp(context, 'students', row.id, 'sortIndex');
  return null;
}

export function updateStudent(
  context: MutationContext,
  { id, displayName, sortIndex, watchId }: UpdatedRow<'students'>,
): RejectionCode | null {
  const { draft } = context;
  let row = draft.students.get(id);
  if (watchId && !draft.watches.has(watchId)) return row ? 'watch_not_found' : 'row_not_found';

  // This applies to a deleted student too: the previous student no longer wears the watch.
  const acquiredWatchId = watchId && acquireWatch(context, watchId, id) ? watchId : null;
  if (!row) return 'row_not_found';

  if (displayName !== undefined && advanceFieldTimestamp(context, 'students', id, 'displayName')) {
    row = setRowField(context, row, 'displayName', displayName);
  }
  if (sortIndex !== undefined && advanceFieldTimestamp(context, 'students', id, 'sortIndex')) {
    row = setRowField(context, row, 'sortIndex', sortIndex);
  }
  if (watchId !== undefined && advanceFieldTimestamp(context, 'students', id, 'watchId')) {
    row = setRowField(context, row, 'watchId', acquiredWatchId);
  }
  setStudent(draft, row);
  return null;
}

export function deleteStudent(context: MutationContext, id: string): RejectionCode | null {
  const row = context.draft.students.get(id);
  if (!row) return null;
  if (hasNewerChange(context, 'students', id)) return 'row_changed';

  removeStudent(context.draft, row);
  deleteRowTimestamps(context, 'students', id);
  return null;
}
