import { randomUUID } from 'node:crypto';

import { createHttpBackend } from '@classroom/dev/src/preview/backend';
import {
  getSampleSerial,
  PAIRED_SHORT_IDS,
  SAMPLE_CREDENTIALS,
} from '@classroom/dev/src/sample/sample-data';
import { sendMutation } from '@classroom/mobile/src/sync/data-store';
import { createRosterCommands, type Edit } from '@classroom/mobile/src/sync/roster-commands';
import { EMPTY_SNAPSHOT } from '@classroom/domain/snapshot';

export interface RosterSize {
  /** The student count of "Room 1", "Room 2" and so on. Students are "S1", "S2", ... across them. */
  classSizes: number[];
  /** How many of the preview's sample watches are paired. */
  watchCount?: number;
  /** The student of each watch. Defaults to the first students. */
  assignedStudentIndexes?: number[];
}

function listEdits(accountId: string, rosterSize: RosterSize) {
  const { classSizes, watchCount = 0, assignedStudentIndexes = [] } = rosterSize;
  const edits: Edit[] = [];
  const commands = createRosterCommands({
    accountId,
    createUuid: randomUUID,
    getSnapshot: () => EMPTY_SNAPSHOT,
    submitEdit: (edit) => edits.push(edit),
  });

  const studentIds: string[] = [];
  classSizes.forEach((length, classIndex) => {
    const classId = commands.createClass({ name: `Room ${classIndex + 1}`, color: 'blue' });
    const displayNames = Array.from({ length }, (_, index) => `S${studentIds.length + index + 1}`);
    if (length > 0) studentIds.push(...commands.createStudents(classId, displayNames));
  });
  PAIRED_SHORT_IDS.slice(0, watchCount).forEach((shortId, index) => {
    const hardwareId = getSampleSerial(shortId);
    const watchId = commands.createWatch({ hardwareId, shortId, label: `Watch ${index + 1}` });
    const studentId = studentIds[assignedStudentIndexes[index] ?? index];
    if (studentId) commands.assignWatches([{ studentId, watchId }]);
  });
  return edits;
}

/** Creates an account with the sample password and a roster of `rosterSize`, through the API. */
export async function seedAccount(apiUrl: string, rosterSize: RosterSize) {
  const { authService, createDataStore } = createHttpBackend(apiUrl);
  const credentials = { ...SAMPLE_CREDENTIALS, email: `${randomUUID()}@school.example` };
  const { account, token } = await authService.signUp(credentials);
  const dataStore = createDataStore(token);

  for (const edit of listEdits(account.id, rosterSize)) {
    const metadata = { mutationId: randomUUID(), updatedAt: new Date().toISOString() };
    await sendMutation(dataStore, { ...edit, ...metadata });
  }
  return { credentials, dataStore };
}
