import { expect, test } from 'vitest';

import {
  applyToSampleAccount,
  createClass,
  createIds,
  createStudents,
  deleteRow,
  listDisplayNames,
  renameStudent,
} from '../../../test/support/mutation-factories';

test('rejects a student of a missing class', () => {
  const result = applyToSampleAccount(createStudents('missing', ['EF']));

  expect(result.rejections).toEqual([{ rowId: 'EF', code: 'class_not_found' }]);
});

test('keeps a rename when the create is repeated', () => {
  const result = applyToSampleAccount(
    renameStudent('AB', 'Ari', 10),
    createStudents('room4', ['AB'], 20),
  );

  expect(listDisplayNames(result)).toEqual(['Ari', 'CD']);
});

test('rejects student number 101 of a class', () => {
  const result = applyToSampleAccount(
    createStudents('room4', [...createIds('student', 98), 'excess']),
  );

  expect(result.rejections).toEqual([{ rowId: 'excess', code: 'limit_exceeded' }]);
});

test('rejects student number 2001 of an account', () => {
  const fullClasses = createIds('class', 19).flatMap((classId) => [
    createClass(classId),
    createStudents(classId, createIds(`${classId}-`, 100)),
  ]);

  const result = applyToSampleAccount(
    ...fullClasses,
    createClass('art'),
    createStudents('art', [...createIds('student', 98), 'excess']),
  );

  expect(result.rejections).toEqual([{ rowId: 'excess', code: 'limit_exceeded' }]);
});

test('rejects an update of a deleted student', () => {
  const result = applyToSampleAccount(
    deleteRow('students', 'AB', 10),
    renameStudent('AB', 'Ari', 20),
  );

  expect(result.rejections).toEqual([{ rowId: 'AB', code: 'row_not_found' }]);
});

test.each([
  { timestampMs: 19, expectedNames: ['Ari', 'CD'] },
  { timestampMs: 20, expectedNames: ['CD'] },
])(
  'leaves $expectedNames when a delete at $timestampMs ms follows a rename at 20 ms',
  (testCase) => {
    const result = applyToSampleAccount(
      renameStudent('AB', 'Ari', 20),
      deleteRow('students', 'AB', testCase.timestampMs),
    );

    expect(listDisplayNames(result)).toEqual(testCase.expectedNames);
  },
);
