import type { Class, Student, Watch } from '@classroom/domain/snapshot';

const TIMESTAMP = '2026-09-01T08:00:00.000Z';

export function createClassRow(id: string): Class {
  return { id, name: id, color: 'blue', createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
}

export function createStudentRow(id: string, overrides: Partial<Student> = {}): Student {
  return {
    id,
    classId: 'room4',
    displayName: id,
    sortIndex: 0,
    watchId: null,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createWatchRow(id: string, overrides: Partial<Watch> = {}): Watch {
  return { id, hardwareId: id, shortId: '93D5E2', label: null, createdAt: TIMESTAMP, ...overrides };
}
