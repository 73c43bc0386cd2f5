import { expect, test } from 'vitest';

import {
  applyToSampleAccount,
  deleteRow,
  listDisplayNames,
  renameStudent,
  updateStudents,
} from '../../test/support/mutation-factories';
import { applyMutation } from './apply-mutation';

test.each([
  { timestampMs: 19, expectedName: 'Ari' },
  { timestampMs: 20, expectedName: 'Abe' },
  { timestampMs: 21, expectedName: 'Abe' },
])('keeps $expectedName when a rename at $timestampMs ms follows one at 20 ms', (testCase) => {
  const result = applyToSampleAccount(
    renameStudent('AB', 'Ari', 20),
    renameStudent('AB', 'Abe', testCase.timestampMs),
  );

  expect(listDisplayNames(result)).toEqual([testCase.expectedName, 'CD']);
});

test('reports a superseded update as a success', () => {
  const result = applyToSampleAccount(
    renameStudent('AB', 'Ari', 20),
    renameStudent('AB', 'Abe', 10),
  );

  expect(result.rejections).toEqual([]);
});

test('applies an older update of a different field', () => {
  const result = applyToSampleAccount(
    updateStudents([{ id: 'AB', sortIndex: 5 }], 20),
    renameStudent('AB', 'Ari', 10),
  );

  expect(result.snapshot.students[0]).toMatchObject({ displayName: 'Ari', sortIndex: 5 });
});

test('never moves the updatedAt of a row backwards', () => {
  const result = applyToSampleAccount(
    updateStudents([{ id: 'AB', sortIndex: 5 }], 20),
    renameStudent('AB', 'Ari', 10),
  );

  expect(result.snapshot.students[0]?.updatedAt).toBe('1970-01-01T00:00:00.020Z');
});

test('clamps a future timestamp to the server time', () => {
  const result = applyToSampleAccount(renameStudent('AB', 'Ari', 9_000_000));

  expect(result.fieldTimestamps.get('students/AB/displayName')).toBe(1000);
});

test('clamps a timestamp before the epoch to zero', () => {
  const result = applyToSampleAccount(updateStudents([{ id: 'AB', watchId: null }], -5000));

  expect(result.fieldTimestamps.get('students/AB/watchId')).toBe(0);
});

test('applies the rows that follow a rejected row', () => {
  const rows = [
    { id: 'missing', displayName: 'Max' },
    { id: 'CD', displayName: 'Cy' },
  ];

  const result = applyToSampleAccount(updateStudents(rows, 10));

  expect(listDisplayNames(result)).toEqual(['AB', 'Cy']);
});

test('keeps the object identity of an unchanged row', () => {
  const data = applyToSampleAccount();

  const result = applyMutation(data, renameStudent('AB', 'Ari', 10), 1000);

  expect(result.snapshot.students[1]).toBe(data.snapshot.students[1]);
});

test('returns the same snapshot object when no value changes', () => {
  const data = applyToSampleAccount();

  const result = applyMutation(data, renameStudent('AB', 'AB', 10), 1000);

  expect(result.snapshot).toBe(data.snapshot);
});

test('does not modify its input', () => {
  const data = applyToSampleAccount();

  applyMutation(data, deleteRow('classes', 'room4', 10), 1000);

  expect(data).toEqual(applyToSampleAccount());
});
