import { randomUUID } from 'node:crypto';

import { createHttpBackend } from '@classroom/dev/src/preview/backend';
import { SAMPLE_CREDENTIALS } from '@classroom/dev/src/sample/sample-data';
import { seedRoster } from '@classroom/dev/src/sample/seed-roster';

export interface RosterSize {
  /** The student count of "Room 1", "Room 2" and so on. Students are "S1", "S2", ... across them. */
  classSizes: number[];
  /** How many of the preview's sample watches are paired. */
  watchCount?: number;
  /** The student of each watch. Defaults to the first students. */
  assignedStudentIndexes?: number[];
}

function buildClasses(classSizes: number[]) {
  let studentCount = 0;
  return classSizes.map((length, classIndex) => ({
    name: `Room ${classIndex + 1}`,
    color: 'blue' as const,
    displayNames: Array.from({ length }, () => `S${(studentCount += 1)}`),
  }));
}

/** Creates an account with the sample password and a roster of `rosterSize`, through the API. */
export async function seedAccount(apiUrl: string, rosterSize: RosterSize) {
  const { classSizes, watchCount = 0, assignedStudentIndexes } = rosterSize;
  const backend = createHttpBackend(apiUrl);
  const credentials = { ...SAMPLE_CREDENTIALS, email: `${randomUUID()}@school.example` };
  const authSession = await backend.authService.signUp(credentials);
  await seedRoster(
    { backend, authSession, createUuid: randomUUID },
    { classes: buildClasses(classSizes), watchCount, assignedStudentIndexes },
  );
  return { credentials, dataStore: backend.createDataStore(authSession.token) };
}
