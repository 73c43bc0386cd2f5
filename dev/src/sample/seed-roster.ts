import type { AuthSession } from '@classroom/domain/account';
import type { TableName } from '@classroom/domain/mutation';
import { EMPTY_SNAPSHOT } from '@classroom/domain/snapshot';
import { sendMutation } from '@classroom/mobile/src/sync/data-store';
import {
  createRosterCommands,
  type Edit,
  type RosterCommands,
} from '@classroom/mobile/src/sync/roster-commands';

import type { Backend } from '../preview/backend';
import { getSampleSerial, PAIRED_SHORT_IDS, type SAMPLE_CLASSES } from './sample-data';

interface RosterContent {
  classes: typeof SAMPLE_CLASSES;
  /** How many of the sample watches are paired. */
  watchCount: number;
  /** The student of each watch, counted across the classes. Defaults to the first students. */
  assignedStudentIndexes?: number[];
}

interface SeedTarget {
  backend: Backend;
  authSession: AuthSession;
  createUuid: () => string;
}

type RowIdsByTable = Record<TableName, string[]>;

function createRows(commands: RosterCommands, content: RosterContent): RowIdsByTable {
  const rowIds: RowIdsByTable = { classes: [], students: [], watches: [] };
  for (const { name, color, displayNames } of content.classes) {
    const classId = commands.createClass({ name, color });
    rowIds.classes.push(classId);
    if (displayNames.length > 0) {
      rowIds.students.push(...commands.createStudents(classId, displayNames));
    }
  }

  const assignedStudentIds =
    content.assignedStudentIndexes?.map((index) => rowIds.students[index]) ?? rowIds.students;
  PAIRED_SHORT_IDS.slice(0, content.watchCount).forEach((shortId, index) => {
    const hardwareId = getSampleSerial(shortId);
    const watchId = commands.createWatch({ hardwareId, shortId, label: `Watch ${index + 1}` });
    rowIds.watches.push(watchId);
    const studentId = assignedStudentIds[index];
    if (studentId) commands.assignWatches([{ studentId, watchId }]);
  });
  return rowIds;
}

/** Adds `content` to the empty account of `authSession`. Resolves to the ids of the new rows. */
export async function seedRoster(
  { backend, authSession, createUuid }: SeedTarget,
  content: RosterContent,
): Promise<RowIdsByTable> {
  const edits: Edit[] = [];
  const commands = createRosterCommands({
    accountId: authSession.account.id,
    createUuid,
    getSnapshot: () => EMPTY_SNAPSHOT,
    submitEdit: (edit) => edits.push(edit),
  });
  const rowIds = createRows(commands, content);

  const dataStore = backend.createDataStore(authSession.token);
  // Each edit gets its own millisecond, because Home sorts the classes by creation time.
  const firstEditAtMs = Date.now() - edits.length;
  for (const [index, edit] of edits.entries()) {
    const updatedAt = new Date(firstEditAtMs + index).toISOString();
    await sendMutation(dataStore, { ...edit, mutationId: createUuid(), updatedAt });
  }
  return rowIds;
}
