import { randomUUID } from 'node:crypto';

import { createAccount } from './api-client';

export function buildClassRow(overrides = {}) {
  return { id: randomUUID(), name: 'Room 4', color: 'blue', ...overrides };
}

export function buildStudentRow(classId: string, overrides = {}) {
  return { id: randomUUID(), classId, displayName: 'AB', sortIndex: 0, ...overrides };
}

export function buildStudentRows(classId: string, count: number) {
  return Array.from({ length: count }, (_, sortIndex) => buildStudentRow(classId, { sortIndex }));
}

export function buildWatchRow(overrides = {}) {
  return {
    id: randomUUID(),
    hardwareId: 'SN-A1B2C3',
    shortId: 'A1B2C3',
    label: null,
    ...overrides,
  };
}

/** Creates an account whose class "Room 4" has one student, "AB", with a watch. */
export async function createAccountWithRoster(url: string) {
  const account = await createAccount(url);
  const classRow = buildClassRow();
  const studentRow = buildStudentRow(classRow.id);
  const watchRow = buildWatchRow();
  await account.createRows('classes', [classRow]);
  await account.createRows('students', [studentRow]);
  await account.createRows('watches', [watchRow]);
  await account.updateRows('students', [{ id: studentRow.id, watchId: watchRow.id }]);

  const rowIds = { classes: classRow.id, students: studentRow.id, watches: watchRow.id };
  return { ...account, rowIds };
}
