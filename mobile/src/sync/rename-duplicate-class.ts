import { MAX_CLASS_NAME_LENGTH } from '@classroom/domain/limits';
import type { Mutation } from '@classroom/domain/mutation';
import type { Class } from '@classroom/domain/snapshot';
import { isDuplicateClassName } from '@classroom/domain/snapshot-queries';
import type { SyncResponse } from '@classroom/domain/sync-response';
import { v5 as createUuidV5 } from 'uuid';

import type { Toast } from '../device/toast';
import { listRowIds } from './outbox-entry';
import { replayOutbox, type SyncDocument } from './sync-document';

/**
 * If `response` rejects the first outbox entry as a class create with a duplicate name, and later
 * entries depend on that class, returns the document with that entry under an unused name.
 */
export function renameDuplicateClass(
  syncDocument: SyncDocument,
  { snapshot, rejections }: SyncResponse,
): { syncDocument: SyncDocument; toast: Toast } | null {
  if (rejections[0]?.code !== 'duplicate_name') return null;
  const [entry, ...laterEntries] = syncDocument.outbox;
  if (entry?.mutation.operation !== 'create' || entry.mutation.table !== 'classes') return null;
  const [row] = entry.mutation.rows;
  if (!row || !laterEntries.some(({ mutation }) => dependsOnClass(mutation, row.id))) return null;

  // After an earlier rename, `row.name` has a suffix and `rowNames` still has the typed name.
  const [typedName = row.name] = entry.rowNames;
  const classes = [...snapshot.classes, ...replayOutbox({ ...syncDocument, snapshot }).classes];
  const name = findUnusedName(classes, { id: row.id, name: typedName });

  // A derived id keeps the create idempotent if the app exits before this entry is stored.
  const mutationId = createUuidV5('rename', entry.mutation.mutationId);
  const mutation = { ...entry.mutation, mutationId, rows: [{ ...row, name }] };
  return {
    syncDocument: { ...syncDocument, outbox: [{ ...entry, mutation }, ...laterEntries] },
    toast: { kind: 'success', message: `Name already in use. Saved as ${name}.` },
  };
}

function dependsOnClass(mutation: Mutation, classId: string): boolean {
  if (mutation.operation === 'create' && mutation.table === 'students') {
    return mutation.rows.some((row) => row.classId === classId);
  }
  return mutation.table === 'classes' && listRowIds(mutation).includes(classId);
}

function findUnusedName(classes: Class[], { id, name }: Pick<Class, 'id' | 'name'>): string {
  for (let suffixNumber = 2; ; suffixNumber += 1) {
    const suffix = ` (${suffixNumber})`;
    const codePoints = Array.from(name).slice(0, MAX_CLASS_NAME_LENGTH - suffix.length);
    const candidateName = codePoints.join('').trimEnd() + suffix;
    if (!isDuplicateClassName(classes, { id, name: candidateName })) return candidateName;
  }
}
