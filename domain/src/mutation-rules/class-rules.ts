import { MAX_CLASSES_PER_ACCOUNT } from '../limits';
import type { CreatedRow, UpdatedRow } from '../mutation';
import { isDuplicateClassName } from '../snapshot-queries';
import type { RejectionCode } from '../sync-response';
import {
  advanceFieldTimestamp,
  deleteRowTimestamps,
  hasNewerChange,
  isFieldSuperseded,
} from './field-timestamps';
import { formatTimestamp, type MutationContext, setRowField } from './mutation-context';
import { deleteStudent } from './student-rules';

export function createClass(
  context: MutationContext,
  row: CreatedRow<'classes'>,
): RejectionCode | null {
  const { classes } = context.draft;
  if (classes.has(row.id)) return null;
  if (classes.size >= MAX_CLASSES_PER_ACCOUNT) return 'limit_exceeded';
  if (hasNameConflict(context, row)) return 'duplicate_name';

  const createdAt = formatTimestamp(context);
  classes.set(row.id, { ...row, createdAt, updatedAt: createdAt });
  advanceFieldTimestamp(context, 'classes', row.id, 'name');
  advanceFieldTimestamp(context, 'classes', row.id, 'color');
  return null;
}

export function updateClass(
  context: MutationContext,
  { id, name, color }: UpdatedRow<'classes'>,
): RejectionCode | null {
  let row = context.draft.classes.get(id);
  if (!row) return 'row_not_found';
  if (name !== undefined && hasNameConflict(context, { id, name })) return 'duplicate_name';

  if (name !== undefined && advanceFieldTimestamp(context, 'classes', id, 'name')) {
    row = setRowField(context, row, 'name', name);
  }
  if (color !== undefined && advanceFieldTimestamp(context, 'classes', id, 'color')) {
    row = setRowField(context, row, 'color', color);
  }
  context.draft.classes.set(id, row);
  return null;
}

export function deleteClass(context: MutationContext, id: string): RejectionCode | null {
  const students = Array.from(context.draft.studentsByClassId.get(id) ?? []);
  const isChanged =
    hasNewerChange(context, 'classes', id) ||
    students.some((student) => hasNewerChange(context, 'students', student.id));
  if (isChanged) return 'row_changed';

  for (const student of students) deleteStudent(context, student.id);
  context.draft.classes.delete(id);
  deleteRowTimestamps(context, 'classes', id);
  return null;
}

function hasNameConflict(context: MutationContext, row: { id: string; name: string }): boolean {
  if (context.isDuplicateNameAllowed) return false;
  // A superseded name is never stored, so it cannot conflict.
  if (isFieldSuperseded(context, 'classes', row.id, 'name')) return false;
  return isDuplicateClassName(context.draft.classes.values(), row);
}
