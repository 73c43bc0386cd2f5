import type { Class, Snapshot, Watch } from '@classroom/domain/snapshot';

import type { ReadonlyStore } from '../device/readonly-store';

export interface RosterState {
  /** `loaded` once a cached or listed snapshot exists; `failed` if the first list failed. */
  loadStatus: 'loading' | 'failed' | 'loaded';
  /** The last server snapshot with the outbox replayed on top. */
  snapshot: Snapshot;
  isOffline: boolean;
  pendingMutationCount: number;
}

export interface WatchAssignment {
  studentId: string;
  /** Null unassigns the student's watch. */
  watchId: string | null;
}

/** Each command queues one mutation and updates the store synchronously. Creates return row ids. */
export interface RosterCommands {
  createClass: (fields: Pick<Class, 'name' | 'color'>) => string;
  updateClass: (classId: string, changes: Partial<Pick<Class, 'name' | 'color'>>) => void;
  deleteClass: (classId: string) => void;
  createStudents: (classId: string, displayNames: string[]) => string[];
  renameStudent: (studentId: string, displayName: string) => void;
  reorderStudents: (orderedStudentIds: string[]) => void;
  deleteStudent: (studentId: string) => void;
  assignWatches: (assignments: WatchAssignment[]) => void;
  createWatch: (fields: Pick<Watch, 'hardwareId' | 'shortId' | 'label'>) => string;
  updateWatchLabel: (watchId: string, label: string | null) => void;
  deleteWatch: (watchId: string) => void;
}

export interface RosterSync {
  store: ReadonlyStore<RosterState>;
  commands: RosterCommands;
  /** Sends the outbox and lists at once. Resolves when that has succeeded or failed. */
  refreshSnapshot: () => Promise<void>;
  /** Stops all timers. No request or storage write starts afterwards. */
  dispose: () => void;
}
