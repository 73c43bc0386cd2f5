import { expect, test } from 'vitest';

import { applyToSampleAccount, createStudents } from '../../test/support/mutation-factories';
import { getRemainingStudentCapacity, listClassStudents } from './snapshot-queries';

test('orders students with equal sort indexes by id', () => {
  const { snapshot } = applyToSampleAccount(createStudents('room4', ['ZZ', 'AA']));

  const students = listClassStudents(snapshot, 'room4');

  expect(students.map(({ id }) => id)).toEqual(['AB', 'ZZ', 'AA', 'CD']);
});

test('subtracts the class size from the class limit', () => {
  expect(getRemainingStudentCapacity(applyToSampleAccount().snapshot, 'room4')).toBe(98);
});
