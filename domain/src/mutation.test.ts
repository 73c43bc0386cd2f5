import { expect, test } from 'vitest';

import { mutationSchema } from './mutation';

const ID = '0b6f1c1e-52d3-4a7b-9c55-3f2a6d8e9b10';
const STUDENT = { id: ID, classId: ID, displayName: 'AB', sortIndex: 0 };
const WATCH = { id: ID, hardwareId: 'SN-A1B2C3', shortId: 'A1B2C3', label: null };

function parseMutation(overrides: object) {
  return mutationSchema.safeParse({
    operation: 'create',
    table: 'students',
    mutationId: ID,
    updatedAt: '2027-01-04T09:00:00.000Z',
    rows: [STUDENT],
    ...overrides,
  });
}

test('converts ids to lower case', () => {
  expect(parseMutation({ mutationId: ID.toUpperCase() }).data?.mutationId).toBe(ID);
});

test.each([
  { kind: 'an activity reading', overrides: { rows: [{ ...STUDENT, fidgetMs: 20 }] } },
  { kind: 'an assignment in a create', overrides: { rows: [{ ...STUDENT, watchId: ID }] } },
  {
    kind: 'a change of class',
    overrides: { operation: 'update', rows: [{ id: ID, classId: ID }] },
  },
])('rejects $kind as an unknown field', ({ overrides }) => {
  expect(parseMutation(overrides).error?.issues).toMatchObject([{ code: 'unrecognized_keys' }]);
});

test.each([
  { table: 'students', row: STUDENT, field: 'id', value: 'AB' },
  { table: 'students', row: STUDENT, field: 'sortIndex', value: -1 },
  { table: 'students', row: STUDENT, field: 'sortIndex', value: 0.5 },
  { table: 'students', row: STUDENT, field: 'sortIndex', value: 1_000_001 },
  { table: 'watches', row: WATCH, field: 'shortId', value: 'a1b2c3' },
  { table: 'watches', row: WATCH, field: 'hardwareId', value: '' },
  { table: 'watches', row: WATCH, field: 'hardwareId', value: 'SN\u0000' },
])('rejects $value as $field', ({ table, row, field, value }) => {
  const result = parseMutation({ table, rows: [{ ...row, [field]: value }] });

  expect(result.error?.issues).toMatchObject([{ path: ['rows', 0, field] }]);
});

test('rejects a mutation without rows', () => {
  expect(parseMutation({ rows: [] }).error?.issues).toMatchObject([{ path: ['rows'] }]);
});

test('rejects an updatedAt without a time zone', () => {
  const result = parseMutation({ updatedAt: '2027-01-04T09:00:00' });

  expect(result.error?.issues).toMatchObject([{ path: ['updatedAt'] }]);
});
