import type { AccountData } from '@classroom/domain/apply-mutation';
import type { Class, Student, Watch } from '@classroom/domain/snapshot';

interface TableChanges<Row> {
  upsertedRows: Row[];
  deletedKeys: string[];
}

/** The `changes` argument of the SQL function `write_account_changes`. */
interface AccountChanges {
  classes: TableChanges<Class>;
  students: TableChanges<Student>;
  watches: TableChanges<Watch>;
  timestamps: TableChanges<{ fieldKey: string; timestampMs: number }>;
}

// applyMutation keeps the object identity of unchanged rows.
function diffRows<Row extends { id: string }>(previous: Row[], next: Row[]): TableChanges<Row> {
  const previousRows = new Set(previous);
  const nextIds = new Set(next.map(({ id }) => id));
  return {
    upsertedRows: next.filter((row) => !previousRows.has(row)),
    deletedKeys: previous.map(({ id }) => id).filter((id) => !nextIds.has(id)),
  };
}

function diffTimestamps(
  previous: AccountData['fieldTimestamps'],
  next: AccountData['fieldTimestamps'],
): AccountChanges['timestamps'] {
  return {
    upsertedRows: Array.from(next)
      .filter(([fieldKey, timestampMs]) => previous.get(fieldKey) !== timestampMs)
      .map(([fieldKey, timestampMs]) => ({ fieldKey, timestampMs })),
    deletedKeys: Array.from(previous.keys()).filter((fieldKey) => !next.has(fieldKey)),
  };
}

/** Returns the writes that turn `previous` into `next`. */
export function diffAccountData(previous: AccountData, next: AccountData): AccountChanges {
  return {
    classes: diffRows(previous.snapshot.classes, next.snapshot.classes),
    students: diffRows(previous.snapshot.students, next.snapshot.students),
    watches: diffRows(previous.snapshot.watches, next.snapshot.watches),
    timestamps: diffTimestamps(previous.fieldTimestamps, next.fieldTimestamps),
  };
}
