import type { Snapshot } from '@classroom/domain/snapshot';
import { listClassStudents } from '@classroom/domain/snapshot-queries';

import type { WatchTargets } from '../bluetooth/watch-monitor';

interface TargetCriteria {
  runningClassId: string | null;
  lastOpenedClassId: string | null;
  hasOpenScreen: boolean;
}

/** Targets the watches of `runningClassId`, then those of `lastOpenedClassId`, in roster order. */
export function selectWatchTargets(
  snapshot: Snapshot,
  { runningClassId, lastOpenedClassId, hasOpenScreen }: TargetCriteria,
): WatchTargets {
  const targetWatchIds = [...new Set([runningClassId, lastOpenedClassId])]
    .filter((classId) => classId !== null)
    .flatMap((classId) => listClassStudents(snapshot, classId))
    .map(({ watchId }) => watchId)
    .filter((watchId) => watchId !== null);
  return {
    ownedWatches: snapshot.watches,
    targetWatchIds,
    isConnectingEnabled: hasOpenScreen || runningClassId !== null,
  };
}
