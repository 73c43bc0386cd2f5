import { randomUUID } from 'node:crypto';

import {
  type AccountData,
  applyMutation,
  type MutationResult,
} from '@classroom/domain/apply-mutation';
import type { CreatedRow, Mutation, TableName, UpdatedRow } from '@classroom/domain/mutation';
import { EMPTY_SNAPSHOT, type Snapshot } from '@classroom/domain/snapshot';

const SERVER_TIME_MS = 1000;

function buildMetadata(timestampMs: number) {
  return { mutationId: randomUUID(), updatedAt: new Date(timestampMs).toISOString() };
}

export function createClass(id: string, name = id, timestampMs = 0): Mutation {
  const rows: CreatedRow<'classes'>[] = [{ id, name, color: 'blue' }];
  return { operation: 'create', table: 'classes', rows, ...buildMetadata(timestampMs) };
}

/** Without `name`, each student's display name is its id. */
export function createStudents(
  classId: string,
  ids: string[],
  timestampMs = 0,
  name?: string,
): Mutation {
  const rows = ids.map((id, sortIndex) => ({ id, classId, displayName: name ?? id, sortIndex }));
  return { operation: 'create', table: 'students', rows, ...buildMetadata(timestampMs) };
}

export function createWatch(id: string, timestampMs = 0, hardwareId = id): Mutation {
  const rows = [{ id, hardwareId, shortId: 'A1B2C3', label: null }];
  return { operation: 'create', table: 'watches', rows, ...buildMetadata(timestampMs) };
}

export function updateClass(row: UpdatedRow<'classes'>, timestampMs: number): Mutation {
  return { operation: 'update', table: 'classes', rows: [row], ...buildMetadata(timestampMs) };
}

export function updateStudents(rows: UpdatedRow<'students'>[], timestampMs: number): Mutation {
  return { operation: 'update', table: 'students', rows, ...buildMetadata(timestampMs) };
}

export function renameStudent(id: string, displayName: string, timestampMs: number): Mutation {
  return updateStudents([{ id, displayName }], timestampMs);
}

export function assignWatch(watchId: string | null, id: string, timestampMs: number): Mutation {
  return updateStudents([{ id, watchId }], timestampMs);
}

export function updateWatchLabel(id: string, label: string | null, timestampMs: number): Mutation {
  const rows = [{ id, label }];
  return { operation: 'update', table: 'watches', rows, ...buildMetadata(timestampMs) };
}

export function deleteRow(table: TableName, rowId: string, timestampMs: number): Mutation {
  return { operation: 'delete', table, rowId, ...buildMetadata(timestampMs) };
}

export function createIds(prefix: string, count: number): string[] {
  return Array.from({ length: count }, (_value, index) => `${prefix}${index}`);
}

/**
 * Applies `mutations` at a server time of 1000 ms to an account created at 0 ms: the class `room4`
 * with the students `AB` and `CD`, and the unassigned watches `watch1` and `watch2`.
 */
export function applyToSampleAccount(...mutations: Mutation[]): MutationResult {
  const emptyAccount: AccountData = { snapshot: EMPTY_SNAPSHOT, fieldTimestamps: new Map() };
  return [
    createClass('room4', 'Room 4'),
    createStudents('room4', ['AB', 'CD']),
    createWatch('watch1'),
    createWatch('watch2'),
    ...mutations,
  ].reduce<MutationResult>((data, mutation) => applyMutation(data, mutation, SERVER_TIME_MS), {
    ...emptyAccount,
    rejections: [],
  });
}

export function getWatchIdsByStudentId({ snapshot }: { snapshot: Snapshot }) {
  return Object.fromEntries(snapshot.students.map(({ id, watchId }) => [id, watchId]));
}

export function listDisplayNames({ snapshot }: { snapshot: Snapshot }): string[] {
  return snapshot.students.map(({ displayName }) => displayName).sort();
}

export function listClassNames({ snapshot }: { snapshot: Snapshot }): string[] {
  return snapshot.classes.map(({ name }) => name).sort();
}
