import { randomUUID } from 'node:crypto';

import type { Mutation } from '@classroom/domain/mutation';
import { sendMutation } from '@classroom/mobile/src/sync/data-store';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import {
  assignWatch,
  createClass,
  createStudents,
  createWatch,
  deleteRow,
  getWatchIdsByStudentId,
  listClassNames,
  listDisplayNames,
  renameStudent,
  updateStudents,
} from '../support/mutation-factories';
import { createAccount, TEST_BACKENDS, type TestBackend } from './support/test-backends';

const CLASS_ID = randomUUID();
const AB_ID = randomUUID();
const CD_ID = randomUUID();
const WATCH_ID = randomUUID();
const OTHER_ID = randomUUID();

describe.each(TEST_BACKENDS)('DataStore of $backendName', ({ startBackend }) => {
  let backend: TestBackend;
  beforeAll(async () => {
    backend = await startBackend();
  });
  afterAll(() => backend.stop());

  /**
   * Sends `mutations` to a new account with "Room 4", its students AB and CD, and one watch.
   * Returns a list response with the rejections of the last mutation.
   */
  async function sendToSampleAccount(...mutations: Mutation[]) {
    const { dataStore } = await createAccount(backend);
    const setupMutations = [
      createClass(CLASS_ID, 'Room 4'),
      createStudents(CLASS_ID, [AB_ID], 0, 'AB'),
      createStudents(CLASS_ID, [CD_ID], 0, 'CD'),
      createWatch(WATCH_ID, 0, 'SN-A1B2C3'),
    ];
    let response;
    for (const mutation of [...setupMutations, ...mutations]) {
      response = await sendMutation(dataStore, mutation);
    }
    return { ...(await dataStore.listRows()), rejections: response?.rejections };
  }

  test('lists every field of the stored rows', async () => {
    const createdAt = '1970-01-01T00:00:00.000Z';

    const { snapshot } = await sendToSampleAccount(
      deleteRow('students', CD_ID, 10),
      assignWatch(WATCH_ID, AB_ID, 20),
    );

    expect(snapshot).toEqual({
      classes: [{ id: CLASS_ID, name: 'Room 4', color: 'blue', createdAt, updatedAt: createdAt }],
      students: [
        {
          id: AB_ID,
          classId: CLASS_ID,
          displayName: 'AB',
          sortIndex: 0,
          watchId: WATCH_ID,
          updatedAt: '1970-01-01T00:00:00.020Z',
        },
      ],
      watches: [
        { id: WATCH_ID, hardwareId: 'SN-A1B2C3', shortId: 'A1B2C3', label: null, createdAt },
      ],
    });
  });

  test('lists no rows of another account', async () => {
    await sendToSampleAccount();
    const { dataStore } = await createAccount(backend);

    const { snapshot } = await dataStore.listRows();

    expect(snapshot).toEqual({ classes: [], students: [], watches: [] });
  });

  test('answers a mutation with the resulting rows', async () => {
    const { dataStore } = await createAccount(backend);

    const response = await sendMutation(dataStore, createClass(CLASS_ID, ' Room  4 '));

    expect(listClassNames(response)).toEqual(['Room 4']);
  });

  test('keeps the newer of two updates', async () => {
    const result = await sendToSampleAccount(
      renameStudent(AB_ID, 'Ari', 21),
      renameStudent(AB_ID, 'Abe', 20),
    );

    expect(listDisplayNames(result)).toEqual(['Ari', 'CD']);
  });

  test('clamps future timestamps to the time of arrival', async () => {
    const result = await sendToSampleAccount(
      renameStudent(AB_ID, 'Ari', Date.parse('2999-01-01')),
      renameStudent(AB_ID, 'Abe', Date.parse('2998-01-01')),
    );

    expect(listDisplayNames(result)).toEqual(['Abe', 'CD']);
  });

  test('swaps two watches in one mutation', async () => {
    const result = await sendToSampleAccount(
      createWatch(OTHER_ID),
      assignWatch(WATCH_ID, AB_ID, 10),
      assignWatch(OTHER_ID, CD_ID, 10),
      updateStudents(
        [
          { id: AB_ID, watchId: OTHER_ID },
          { id: CD_ID, watchId: WATCH_ID },
        ],
        20,
      ),
    );

    expect(getWatchIdsByStudentId(result)).toEqual({ [AB_ID]: OTHER_ID, [CD_ID]: WATCH_ID });
  });

  test('ignores an assignment older than the deletion of a watch that is paired again', async () => {
    const result = await sendToSampleAccount(
      deleteRow('watches', WATCH_ID, 20),
      createWatch(WATCH_ID, 30),
      assignWatch(WATCH_ID, AB_ID, 10),
    );

    expect(getWatchIdsByStudentId(result)).toEqual({ [AB_ID]: null, [CD_ID]: null });
  });

  test('deletes the students of a deleted class', async () => {
    const { snapshot } = await sendToSampleAccount(deleteRow('classes', CLASS_ID, 10));

    expect(snapshot.students).toEqual([]);
  });

  test.each([
    { kind: 'create of an existing id', mutation: createClass(CLASS_ID, 'Room 4') },
    { kind: 'delete of a missing class', mutation: deleteRow('classes', OTHER_ID, 10) },
    { kind: 'delete of a missing student', mutation: deleteRow('students', OTHER_ID, 10) },
    { kind: 'delete of a missing watch', mutation: deleteRow('watches', OTHER_ID, 10) },
  ])('accepts a $kind', async ({ mutation }) => {
    const { rejections } = await sendToSampleAccount(mutation);

    expect(rejections).toEqual([]);
  });

  test.each([
    { code: 'duplicate_name', mutation: createClass(OTHER_ID, 'ROOM 4') },
    { code: 'row_not_found', mutation: renameStudent(OTHER_ID, 'Max', 10) },
    { code: 'row_changed', mutation: deleteRow('students', AB_ID, 10) },
    { code: 'class_not_found', mutation: createStudents(OTHER_ID, [OTHER_ID], 10, 'EF') },
    { code: 'watch_not_found', mutation: assignWatch(OTHER_ID, AB_ID, 10) },
    {
      code: 'limit_exceeded',
      mutation: createStudents(
        CLASS_ID,
        Array.from({ length: 99 }, () => randomUUID()),
        10,
        'EF',
      ),
    },
  ])('reports the rejection $code', async ({ code, mutation }) => {
    const { rejections } = await sendToSampleAccount(renameStudent(AB_ID, 'Ari', 20), mutation);

    expect(rejections).toMatchObject([{ code }]);
  });

  test('applies nothing for a repeated mutationId', async () => {
    const create = createClass(OTHER_ID, 'Art', 10);

    const result = await sendToSampleAccount(create, deleteRow('classes', OTHER_ID, 20), create);

    expect(listClassNames(result)).toEqual(['Room 4']);
  });

  test('returns the recorded rejections for a repeated mutationId', async () => {
    const create = createClass(OTHER_ID, 'Room 4', 10);

    const result = await sendToSampleAccount(create, deleteRow('classes', CLASS_ID, 20), create);

    expect(result.rejections).toEqual([{ rowId: OTHER_ID, code: 'duplicate_name' }]);
  });

  test('refuses an invalid name', async () => {
    await expect(sendToSampleAccount(renameStudent(AB_ID, ' ', 10))).rejects.toMatchObject({
      failure: { kind: 'refused', status: 400, code: 'invalid_request' },
    });
  });
});
