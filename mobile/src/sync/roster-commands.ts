import type { Mutation } from '@classroom/domain/mutation';
import { normalizeName } from '@classroom/domain/names';
import type { Class, Snapshot, Watch } from '@classroom/domain/snapshot';
import { findClass, findStudent, listClassStudents } from '@classroom/domain/snapshot-queries';
import { v5 as createUuidV5 } from 'uuid';

type WithoutMetadata<Member> = Member extends unknown
  ? Omit<Member, 'mutationId' | 'updatedAt'>
  : never;

/** A mutation before it has an id and a timestamp. */
export type Edit = WithoutMetadata<Mutation>;

interface WatchAssignment {
  studentId: string;
  /** Null unassigns the student's watch. */
  watchId: string | null;
}

/**
 * Each command queues one mutation and updates the store synchronously. Creates return row ids.
 * A command that changes nothing queues nothing. One that is invalid or past a limit shows a toast.
 */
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

interface RosterCommandsOptions {
  accountId: string;
  createUuid: () => string;
  getSnapshot: () => Snapshot;
  submitEdit: (edit: Edit) => void;
}

export function createRosterCommands({
  accountId,
  createUuid,
  getSnapshot,
  submitEdit,
}: RosterCommandsOptions): RosterCommands {
  return {
    createClass: ({ name, color }) => {
      const id = createUuid();
      submitEdit({ operation: 'create', table: 'classes', rows: [{ id, name, color }] });
      return id;
    },

    updateClass: (id, { name, color }) => {
      const currentClass = findClass(getSnapshot(), id);
      const isNameChanged = name !== undefined && normalizeName(name) !== currentClass?.name;
      const isColorChanged = color !== undefined && color !== currentClass?.color;
      const row = { id, ...(isNameChanged && { name }), ...(isColorChanged && { color }) };
      submitEdit({ operation: 'update', table: 'classes', rows: [row] });
    },

    deleteClass: (rowId) => submitEdit({ operation: 'delete', table: 'classes', rowId }),

    createStudents: (classId, displayNames) => {
      const lastSortIndex = listClassStudents(getSnapshot(), classId).at(-1)?.sortIndex ?? -1;
      const rows = displayNames.map((displayName, index) => ({
        id: createUuid(),
        classId,
        displayName,
        sortIndex: lastSortIndex + 1 + index,
      }));
      submitEdit({ operation: 'create', table: 'students', rows });
      return rows.map(({ id }) => id);
    },

    renameStudent: (id, displayName) =>
      submitEdit({ operation: 'update', table: 'students', rows: [{ id, displayName }] }),

    reorderStudents: (orderedStudentIds) => {
      if (isRosterOrder(getSnapshot(), orderedStudentIds)) return;
      const rows = orderedStudentIds.map((id, sortIndex) => ({ id, sortIndex }));
      submitEdit({ operation: 'update', table: 'students', rows });
    },

    deleteStudent: (rowId) => submitEdit({ operation: 'delete', table: 'students', rowId }),

    assignWatches: (assignments) => {
      const rows = assignments.map(({ studentId, watchId }) => ({ id: studentId, watchId }));
      submitEdit({ operation: 'update', table: 'students', rows });
    },

    createWatch: ({ hardwareId, shortId, label }) => {
      // Two devices that pair one watch derive the same id, so the second create succeeds.
      const id = createUuidV5(hardwareId, accountId);
      submitEdit({
        operation: 'create',
        table: 'watches',
        rows: [{ id, hardwareId, shortId, label }],
      });
      return id;
    },

    updateWatchLabel: (id, label) =>
      submitEdit({ operation: 'update', table: 'watches', rows: [{ id, label }] }),

    deleteWatch: (rowId) => submitEdit({ operation: 'delete', table: 'watches', rowId }),
  };
}

function isRosterOrder(snapshot: Snapshot, studentIds: string[]): boolean {
  const firstStudent = findStudent(snapshot, studentIds[0] ?? '');
  const students = firstStudent ? listClassStudents(snapshot, firstStudent.classId) : [];
  return studentIds.every((id, index) => students[index]?.id === id);
}
