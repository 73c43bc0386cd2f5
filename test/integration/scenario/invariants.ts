import { isDeepStrictEqual } from 'node:util';

import type { Snapshot } from '@classroom/domain/snapshot';

import type { ScenarioResult } from './run-scenario';

export function indexRowsById({ classes, students, watches }: Snapshot) {
  const rows = [...classes, ...students, ...watches];
  return new Map<string, Record<string, unknown>>(rows.map((row) => [row.id, row]));
}

/** Returns the final state of each device that has unsent edits or differs from the server. */
export function findDivergedStates({ devices, serverSnapshot }: ScenarioResult) {
  const serverRows = indexRowsById(serverSnapshot);
  return devices
    .map(({ finalState }) => finalState)
    .filter(
      ({ pendingMutationCount, snapshot }) =>
        pendingMutationCount > 0 || !isDeepStrictEqual(indexRowsById(snapshot), serverRows),
    );
}

/** Returns the id of each class or student that left the server's snapshot and came back. */
export function findRestoredRowIds({ serverLog }: ScenarioResult) {
  const restoredRowIds: string[] = [];
  const deletedRowIds = new Set<string>();
  let previousRowIds: string[] = [];
  for (const { response } of serverLog) {
    const rowIds = [...response.snapshot.classes, ...response.snapshot.students].map(
      ({ id }) => id,
    );
    restoredRowIds.push(...rowIds.filter((id) => deletedRowIds.has(id)));
    for (const id of previousRowIds) if (!rowIds.includes(id)) deletedRowIds.add(id);
    previousRowIds = rowIds;
  }
  return restoredRowIds;
}

/** Returns the id of each watch that had two students at any time, on the server or on a screen. */
export function findSharedWatchIds({ serverLog, devices }: ScenarioResult) {
  const snapshots = [
    ...serverLog.map(({ response }) => response.snapshot),
    ...devices.flatMap(({ shownSnapshots }) => shownSnapshots),
  ];
  return snapshots.flatMap(({ students }) => {
    const watchIds = students.flatMap(({ watchId }) => watchId ?? []);
    return watchIds.filter((watchId, index) => watchIds.indexOf(watchId) !== index);
  });
}
