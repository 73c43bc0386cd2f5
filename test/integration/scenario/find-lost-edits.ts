// This oracle shares no code with applyMutation. Where that function keeps timestamps as state and
// handles mutations in order of arrival, the oracle sorts the whole request log by edit time.
import { indexRowsById } from './invariants';
import type { ScenarioResult } from './run-scenario';

/** One row of a mutation, at the mutation's first arrival. */
interface RowEdit {
  mutationId: string;
  operation: 'create' | 'update' | 'delete';
  row: { id: string } & Record<string, unknown>;
  timestampMs: number;
  logIndex: number;
  isAccepted: boolean;
}

/** Returns a description of each edit that was lost without a rejection or a later edit. */
export function findLostEdits(result: ScenarioResult): string[] {
  const edits = listEditsByTime(result);
  return [
    ...findUnsentOrReorderedMutations(result, edits),
    ...findMissingCreates(result, edits),
    ...findUnjustifiedRemovals(result, edits),
    ...findOverwrittenFields(result, edits),
    ...findLostAssignments(result, edits),
  ];
}

function listEditsByTime({ serverLog }: ScenarioResult): RowEdit[] {
  const mutationIds = serverLog.map(({ mutation }) => mutation?.mutationId);
  const edits = serverLog.flatMap(({ mutation, response }, logIndex) => {
    if (!mutation || mutationIds.indexOf(mutation.mutationId) < logIndex) return [];
    const { mutationId, operation, updatedAt } = mutation;
    const timestampMs = Math.min(Date.parse(updatedAt), Date.parse(response.serverTime));
    const rows = operation === 'delete' ? [{ id: mutation.rowId }] : mutation.rows;
    return rows.map((row) => {
      const isAccepted = !response.rejections.some(({ rowId }) => rowId === row.id);
      return { mutationId, operation, row, timestampMs, logIndex, isAccepted };
    });
  });
  // The sort is stable, so equal timestamps stay in order of arrival.
  return edits.sort((first, second) => first.timestampMs - second.timestampMs);
}

function findUnsentOrReorderedMutations({ devices }: ScenarioResult, edits: RowEdit[]) {
  const sortedIds = edits.map(({ mutationId }) => mutationId);
  return devices.flatMap(({ queuedMutationIds }) =>
    queuedMutationIds.flatMap((id, index) => {
      if (!sortedIds.includes(id)) return `mutation ${id} never reached the server`;
      const previousId = queuedMutationIds[index - 1] ?? id;
      const isReordered = sortedIds.indexOf(id) < sortedIds.indexOf(previousId);
      return isReordered ? `mutation ${id} is older than its predecessor ${previousId}` : [];
    }),
  );
}

function findMissingCreates({ serverLog }: ScenarioResult, edits: RowEdit[]) {
  return serverLog.flatMap(({ mutation, response }, logIndex) => {
    if (mutation?.operation !== 'create') return [];
    const rows = indexRowsById(response.snapshot);
    return edits
      .filter((edit) => edit.logIndex === logIndex && edit.isAccepted && !rows.has(edit.row.id))
      .map(({ row }) => `row ${row.id} is missing after its create`);
  });
}

// A row may be removed only by a delete of it or its class that is no older than its edits.
function findUnjustifiedRemovals({ serverLog }: ScenarioResult, edits: RowEdit[]) {
  const rowsByLogIndex = serverLog.map(({ response }) => indexRowsById(response.snapshot));
  return rowsByLogIndex.flatMap((rows, logIndex) => {
    const removedRows = [...(rowsByLogIndex[logIndex - 1] ?? [])].filter(([id]) => !rows.has(id));
    return removedRows.flatMap(([id, { classId }]) => {
      const deletion = edits.find(
        (edit) => edit.logIndex === logIndex && edit.operation === 'delete',
      );
      if (!deletion?.isAccepted || ![id, classId].includes(deletion.row.id)) {
        return `row ${id} was removed without a delete`;
      }
      return edits
        .filter(({ isAccepted, operation }) => isAccepted && operation !== 'delete')
        .filter(({ row }) => row.id === id || row.watchId === id)
        .filter((edit) => edit.logIndex < logIndex && edit.timestampMs > deletion.timestampMs)
        .map(({ mutationId }) => `an older delete removed row ${id} after mutation ${mutationId}`);
    });
  });
}

function findOverwrittenFields({ serverLog, serverSnapshot }: ScenarioResult, edits: RowEdit[]) {
  const rowsByLogIndex = serverLog.map(({ response }) => indexRowsById(response.snapshot));
  return [...indexRowsById(serverSnapshot)].flatMap(([id, finalRow]) => {
    // A watch can be created many times. Only the create that inserted the final row sets fields.
    const insertLogIndex = rowsByLogIndex.findLastIndex((rows) => !rows.has(id)) + 1;
    const writtenRows = edits
      .filter((edit) => edit.isAccepted && edit.row.id === id && edit.logIndex >= insertLogIndex)
      .filter((edit) => edit.operation === 'update' || edit.logIndex === insertLogIndex)
      .map(({ row }) => row);
    return Object.entries(Object.assign({}, ...writtenRows))
      .filter(([field, value]) => field !== 'watchId' && finalRow[field] !== value)
      .map(([field, value]) => `${field} of row ${id} is ${finalRow[field]}, expected ${value}`);
  });
}

// A student holds the watch of their latest assignment, unless a later edit moved or deleted it.
function findLostAssignments({ serverSnapshot }: ScenarioResult, edits: RowEdit[]) {
  return serverSnapshot.students.flatMap(({ id, watchId }) => {
    const assignmentIndex = edits.findLastIndex(
      ({ isAccepted, row }) => isAccepted && row.id === id && 'watchId' in row,
    );
    const assignedWatchId = edits[assignmentIndex]?.row.watchId ?? null;
    const isReleasedLater = edits
      .slice(assignmentIndex + 1)
      .some(({ operation, isAccepted, row }) =>
        operation === 'delete'
          ? isAccepted && row.id === assignedWatchId
          : row.watchId === assignedWatchId,
      );
    if (watchId === assignedWatchId || (watchId === null && isReleasedLater)) return [];
    return `watchId of student ${id} is ${watchId}, expected ${assignedWatchId}`;
  });
}
