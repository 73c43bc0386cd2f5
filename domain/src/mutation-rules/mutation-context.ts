import type { SnapshotDraft } from './snapshot-draft';

/** The state that the rules read and modify while one mutation is applied. */
export interface MutationContext {
  draft: SnapshotDraft;
  fieldTimestamps: Map<string, number>;
  /** The mutation's `updatedAt` after clamping, in epoch milliseconds. */
  timestampMs: number;
  isDuplicateNameAllowed: boolean;
}

export function formatTimestamp(context: MutationContext): string {
  return new Date(context.timestampMs).toISOString();
}

/** Returns `row` with `value` in `field` and an advanced `updatedAt`, or `row` if it has `value`. */
export function setRowField<Row extends { updatedAt: string }, Field extends keyof Row>(
  context: MutationContext,
  row: Row,
  field: Field,
  value: Row[Field],
): Row {
  if (row[field] === value) return row;
  const isNewestChange = context.timestampMs > Date.parse(row.updatedAt);
  const updatedAt = isNewestChange ? formatTimestamp(context) : row.updatedAt;
  return { ...row, [field]: value, updatedAt };
}
