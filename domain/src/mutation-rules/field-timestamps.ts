import type { TableName } from '../mutation';
import type { MutationContext } from './mutation-context';

// `pairing` and `assignment` are not columns: they record when each last happened to the watch.
const TIMESTAMPED_FIELDS = {
  classes: ['name', 'color'],
  students: ['displayName', 'sortIndex', 'watchId'],
  watches: ['label', 'pairing', 'assignment'],
} as const;

type FieldName = (typeof TIMESTAMPED_FIELDS)[TableName][number];

/** Returns whether the field has a timestamp newer than the mutation's. */
export function isFieldSuperseded(
  context: MutationContext,
  table: TableName,
  rowId: string,
  field: FieldName,
): boolean {
  const fieldTimestampMs = context.fieldTimestamps.get(getFieldKey(table, rowId, field));
  return fieldTimestampMs !== undefined && fieldTimestampMs > context.timestampMs;
}

/**
 * Sets the field's timestamp to the mutation's, unless the field has a newer one. Returns true if
 * it was set, in which case the caller writes the field's value.
 */
export function advanceFieldTimestamp(
  context: MutationContext,
  table: TableName,
  rowId: string,
  field: FieldName,
): boolean {
  if (isFieldSuperseded(context, table, rowId, field)) return false;
  context.fieldTimestamps.set(getFieldKey(table, rowId, field), context.timestampMs);
  return true;
}

export function hasNewerChange(context: MutationContext, table: TableName, rowId: string): boolean {
  return TIMESTAMPED_FIELDS[table].some((field) => isFieldSuperseded(context, table, rowId, field));
}

export function deleteRowTimestamps(
  context: MutationContext,
  table: TableName,
  rowId: string,
): void {
  for (const field of TIMESTAMPED_FIELDS[table]) {
    context.fieldTimestamps.delete(getFieldKey(table, rowId, field));
  }
}

// The server stores these keys, so a change of their format needs a migration.
function getFieldKey(table: TableName, rowId: string, field: FieldName): string {
  return `${table}/${rowId}/${field}`;
}
