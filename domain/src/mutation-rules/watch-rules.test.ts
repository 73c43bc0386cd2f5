import { describe, expect, test } from 'vitest';

import {
  applyToSampleAccount,
  assignWatch,
  createIds,
  createWatch,
  deleteRow,
  getWatchIdsByStudentId,
  updateStudents,
  updateWatchLabel,
} from '../../../test/support/mutation-factories';

describe('pairing', () => {
  test('keeps the label when a watch is paired again', () => {
    const result = applyToSampleAccount(
      updateWatchLabel('watch1', 'Blue', 10),
      createWatch('watch1', 20),
    );

    expect(result.snapshot.watches[0]?.label).toBe('Blue');
  });

  test('rejects a second id for one hardware id', () => {
    const result = applyToSampleAccount(createWatch('other', 10, 'watch1'));

    expect(result.rejections).toEqual([{ rowId: 'other', code: 'duplicate_name' }]);
  });

  test('stops at 200 watches', () => {
    const result = applyToSampleAccount(...createIds('extra', 199).map((id) => createWatch(id)));

    expect(result.snapshot.watches).toHaveLength(200);
  });
});

describe('assignment', () => {
  test('moves a watch from its previous student', () => {
    const result = applyToSampleAccount(
      assignWatch('watch1', 'AB', 10),
      assignWatch('watch1', 'CD', 20),
    );

    expect(getWatchIdsByStudentId(result)).toEqual({ AB: null, CD: 'watch1' });
  });

  test('swaps two watches in one mutation', () => {
    const result = applyToSampleAccount(
      assignWatch('watch1', 'AB', 10),
      assignWatch('watch2', 'CD', 10),
      updateStudents(
        [
          { id: 'AB', watchId: 'watch2' },
          { id: 'CD', watchId: 'watch1' },
        ],
        20,
      ),
    );

    expect(getWatchIdsByStudentId(result)).toEqual({ AB: 'watch2', CD: 'watch1' });
  });

  test('leaves a student without a watch when the watch has a newer assignment', () => {
    const result = applyToSampleAccount(
      assignWatch('watch2', 'AB', 10),
      assignWatch('watch1', 'CD', 30),
      assignWatch('watch1', 'AB', 20),
    );

    expect(getWatchIdsByStudentId(result)).toEqual({ AB: null, CD: 'watch1' });
  });

  test('keeps a watch when an older assignment names the same student', () => {
    const result = applyToSampleAccount(
      assignWatch('watch1', 'AB', 20),
      assignWatch('watch1', 'AB', 10),
    );

    expect(getWatchIdsByStudentId(result)).toEqual({ AB: 'watch1', CD: null });
  });

  test('releases the watch even when its new student has a newer assignment', () => {
    const result = applyToSampleAccount(
      assignWatch('watch1', 'CD', 10),
      assignWatch('watch2', 'AB', 30),
      assignWatch('watch1', 'AB', 20),
    );

    expect(getWatchIdsByStudentId(result)).toEqual({ AB: 'watch2', CD: null });
  });

  test('releases the watch even when its new student is deleted', () => {
    const result = applyToSampleAccount(
      assignWatch('watch1', 'AB', 10),
      deleteRow('students', 'CD', 30),
      assignWatch('watch1', 'CD', 20),
    );

    expect(getWatchIdsByStudentId(result)).toEqual({ AB: null });
  });

  test('applies an older assignment to a student whose watch was moved away', () => {
    const result = applyToSampleAccount(
      assignWatch('watch1', 'AB', 10),
      assignWatch('watch1', 'CD', 30),
      assignWatch('watch2', 'AB', 20),
    );

    expect(getWatchIdsByStudentId(result)).toEqual({ AB: 'watch2', CD: 'watch1' });
  });

  test('does not count an unassignment as the last assignment of the watch', () => {
    const result = applyToSampleAccount(
      assignWatch('watch1', 'AB', 10),
      assignWatch(null, 'AB', 30),
      assignWatch('watch1', 'CD', 20),
    );

    expect(getWatchIdsByStudentId(result)).toEqual({ AB: null, CD: 'watch1' });
  });

  test('does not count a pairing as the last assignment of the watch', () => {
    const result = applyToSampleAccount(createWatch('watch1', 30), assignWatch('watch1', 'AB', 20));

    expect(getWatchIdsByStudentId(result)).toEqual({ AB: 'watch1', CD: null });
  });

  test('ignores an assignment from before the watch was deleted', () => {
    const result = applyToSampleAccount(
      deleteRow('watches', 'watch1', 20),
      createWatch('watch1', 30),
      assignWatch('watch1', 'AB', 10),
    );

    expect(getWatchIdsByStudentId(result)).toEqual({ AB: null, CD: null });
  });

  test('rejects an assignment of a missing watch', () => {
    const result = applyToSampleAccount(assignWatch('missing', 'AB', 10));

    expect(result.rejections).toEqual([{ rowId: 'AB', code: 'watch_not_found' }]);
  });
});

describe('deletion', () => {
  test('unassigns a deleted watch', () => {
    const result = applyToSampleAccount(
      assignWatch('watch1', 'AB', 10),
      deleteRow('watches', 'watch1', 20),
    );

    expect(getWatchIdsByStudentId(result)).toEqual({ AB: null, CD: null });
  });

  test.each([
    { change: 'label', mutation: updateWatchLabel('watch1', 'Blue', 20) },
    { change: 'pairing', mutation: createWatch('watch1', 20) },
    { change: 'assignment', mutation: assignWatch('watch1', 'AB', 20) },
  ])('rejects a delete that is older than the last $change', ({ mutation }) => {
    const result = applyToSampleAccount(mutation, deleteRow('watches', 'watch1', 19));

    expect(result.rejections).toEqual([{ rowId: 'watch1', code: 'row_changed' }]);
  });
});
