import { type Mutation, mutationSchema, type TableName } from '@classroom/domain/mutation';
import type { Class, Snapshot, Student, Watch } from '@classroom/domain/snapshot';
import { z } from 'zod';

export const outboxEntrySchema = z.object({
  mutation: mutationSchema,
  // The name of each row at edit time, for toasts: a rejected row is often in no later snapshot.
  rowNames: z.array(z.string()),
});

export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

type NamedRow =
  Pick<Class, 'name'> | Pick<Student, 'displayName'> | Pick<Watch, 'label' | 'shortId'>;

const UNKNOWN_ROW_NAMES: Record<TableName, string> = {
  classes: 'the class',
  students: 'the student',
  watches: 'the watch',
};

/** `snapshot` holds the rows as the user saw them before `mutation`. */
export function createOutboxEntry(mutation: Mutation, snapshot: Snapshot): OutboxEntry {
  const rows = mutation.operation === 'create' ? mutation.rows : snapshot[mutation.table];
  const namesByRowId = new Map(rows.map((row) => [row.id, getRowName(row)]));
  const rowNames = listRowIds(mutation).map(
    (rowId) => namesByRowId.get(rowId) ?? UNKNOWN_ROW_NAMES[mutation.table],
  );
  return { mutation, rowNames };
}

export function listRowIds(mutation: Mutation): string[] {
  return mutation.operation === 'delete' ? [mutation.rowId] : mutation.rows.map(({ id }) => id);
}

function getRowName(row: NamedRow): string {
  if ('name' in row) return row.name;
  if ('displayName' in row) return row.displayName;
  return row.label ?? `watch ${row.shortId}`;
}
