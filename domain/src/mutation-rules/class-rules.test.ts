import { expect, test } from 'vitest';

import {
  applyToSampleAccount,
  assignWatch,
  createClass,
  createIds,
  createStudents,
  deleteRow,
  listClassNames,
  renameStudent,
  updateClass,
} from '../../../test/support/mutation-factories';

test('rejects a new class whose name differs only in letter case', () => {
  const result = applyToSampleAccount(createClass('other', 'ROOM 4'));

  expect(result.rejections).toEqual([{ rowId: 'other', code: 'duplicate_name' }]);
});

test('ignores a create with an existing id', () => {
  expect(applyToSampleAccount(createClass('room4', 'Art', 10))).toEqual(applyToSampleAccount());
});

test.each([
  { classCount: 100, expectedCodes: [] },
  { classCount: 101, expectedCodes: ['limit_exceeded'] },
])('answers class number $classCount with $expectedCodes', ({ classCount, expectedCodes }) => {
  const creates = createIds('class', classCount - 1).map((id) => createClass(id));

  const result = applyToSampleAccount(...creates);

  expect(result.rejections.map(({ code }) => code)).toEqual(expectedCodes);
});

test('rejects a rename to the name of another class', () => {
  const result = applyToSampleAccount(
    createClass('art'),
    updateClass({ id: 'art', name: 'Room 4' }, 10),
  );

  expect(result.rejections).toEqual([{ rowId: 'art', code: 'duplicate_name' }]);
});

test('accepts a rename that changes only the letter case', () => {
  const result = applyToSampleAccount(updateClass({ id: 'room4', name: 'ROOM 4' }, 10));

  expect(listClassNames(result)).toEqual(['ROOM 4']);
});

test('does not check a superseded name for duplicates', () => {
  const result = applyToSampleAccount(
    createClass('art', 'Art', 20),
    updateClass({ id: 'art', name: 'Room 4' }, 10),
  );

  expect(result.rejections).toEqual([]);
});

test('keeps the newer of two colors', () => {
  const result = applyToSampleAccount(
    updateClass({ id: 'room4', color: 'gold' }, 20),
    updateClass({ id: 'room4', color: 'pink' }, 10),
  );

  expect(result.snapshot.classes[0]?.color).toBe('gold');
});

test('rejects an update of a missing class', () => {
  const result = applyToSampleAccount(updateClass({ id: 'missing', name: 'Art' }, 10));

  expect(result.rejections).toEqual([{ rowId: 'missing', code: 'row_not_found' }]);
});

test('deletes the students of a deleted class', () => {
  const result = applyToSampleAccount(deleteRow('classes', 'room4', 10));

  expect(result.snapshot.students).toEqual([]);
});

test('keeps the watches of a deleted class', () => {
  const result = applyToSampleAccount(
    assignWatch('watch1', 'AB', 5),
    deleteRow('classes', 'room4', 10),
  );

  expect(result.snapshot.watches).toHaveLength(2);
});

test('leaves only the timestamps of watches after the last class is deleted', () => {
  const result = applyToSampleAccount(deleteRow('classes', 'room4', 10));

  expect([...result.fieldTimestamps.keys()].filter((key) => !key.startsWith('watches/'))).toEqual(
    [],
  );
});

test.each([
  { change: 'rename', mutation: updateClass({ id: 'room4', name: 'Art' }, 20) },
  { change: 'new student', mutation: createStudents('room4', ['EF'], 20) },
  { change: 'student rename', mutation: renameStudent('AB', 'Ari', 20) },
  { change: 'watch assignment', mutation: assignWatch('watch1', 'AB', 20) },
])('rejects a class delete that is older than a $change', ({ mutation }) => {
  const result = applyToSampleAccount(mutation, deleteRow('classes', 'room4', 19));

  expect(result.rejections).toEqual([{ rowId: 'room4', code: 'row_changed' }]);
});
