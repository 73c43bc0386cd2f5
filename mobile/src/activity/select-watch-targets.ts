import type { Snapshot } from '@classroom/domain/snapshot';
import { listClassStudents } from '@classroom/domain/snapshot-queries';

import type { WatchTargets } from '../bluetooth/watch-monitor';

interface TargetCriteria {
  runningClassId: string | null;
  lastOpenedClassId: string | null;
  hasOpenScreen: boolean;
}

function listClassWatchIds(snapshot: Snapshot, classId: string | null): string[] {
  if (classId === null) return [];
  return listClassStudents(snapshot, classId).flatMap(({ watchId }) => watchId ?? []);
}

/** Targets the watches of `runningClassId`, then those of `lastOpenedClassId`, in roster order. */
export function selectWatchTargets(
  snapshot: Snapshot,
  { runningClassId, lastOpenedClassId, hasOpenScreen }: TargetCriteria,
): WatchTargets {
  const priorityWatchIds = listClassWatchIds(snapshot, runningClassId);
  const lastOpenedWatchIds = listClassWatchIds(snapshot, lastOpenedClassId);
  return {
    ownedWatches: snapshot.watches,
    targetWatchIds: [...new Set([...priorityWatchIds, ...lastOpenedWatchIds])],
    priorityWatchIds,
    isConnectingEnabled: hasOpenScreen || runningClassId !== null,
  };
}
