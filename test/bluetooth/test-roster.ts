import type { Snapshot } from '@classroom/domain/snapshot';
import { getShortId } from '@classroom/mobile/src/bluetooth/watch-protocol';
import type { RosterState } from '@classroom/mobile/src/sync/roster-sync';
import { createStore } from 'zustand/vanilla';

const createdAt = '2030-01-01T08:00:00.000Z';
const updatedAt = createdAt;

/** A roster store with the classes class-a and class-b, edited without the sync code. */
export function createTestRoster() {
  const store = createStore<RosterState>(() => ({
    loadStatus: 'loaded',
    isOffline: false,
    pendingMutationCount: 0,
    snapshot: {
      classes: ['class-a', 'class-b'].map((id) => ({
        id,
        name: id,
        color: 'blue',
        createdAt,
        updatedAt,
      })),
      students: [],
      watches: [],
    },
  }));

  function updateSnapshot(getChanges: (snapshot: Snapshot) => Partial<Snapshot>) {
    store.setState(({ snapshot }) => ({ snapshot: { ...snapshot, ...getChanges(snapshot) } }));
  }

  function unassignWatch({ students }: Snapshot, watchId: string | null) {
    return students.map((student) =>
      student.watchId === watchId ? { ...student, watchId: null } : student,
    );
  }

  return {
    store,
    addStudent: (id: string, classId: string) =>
      updateSnapshot(({ students }) => ({
        students: [
          ...students,
          { id, classId, displayName: id, sortIndex: students.length, watchId: null, updatedAt },
        ],
      })),
    registerWatch: (id: string, hardwareId: string) =>
      updateSnapshot(({ watches }) => ({
        watches: [
          ...watches,
          { id, hardwareId, shortId: getShortId(hardwareId), label: null, createdAt },
        ],
      })),
    assignWatch: (studentId: string, watchId: string | null) =>
      updateSnapshot((snapshot) => ({
        students: unassignWatch(snapshot, watchId).map((student) =>
          student.id === studentId ? { ...student, watchId } : student,
        ),
      })),
    deleteWatch: (watchId: string) =>
      updateSnapshot((snapshot) => ({
        students: unassignWatch(snapshot, watchId),
        watches: snapshot.watches.filter(({ id }) => id !== watchId),
      })),
  };
}
