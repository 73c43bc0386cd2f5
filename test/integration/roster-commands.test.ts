import { listClassStudents } from '@classroom/domain/snapshot-queries';
import { expect, test } from 'vitest';

import { createIds, listDisplayNames } from '../support/mutation-factories';
import { flushPromises, setUpDevices, WATCH } from './support/set-up-devices';

type Devices = Awaited<ReturnType<typeof setUpDevices>>;

test.each<[string, (devices: Devices) => void]>([
  [
    'an unchanged class',
    ({ phone, classId }) => phone.commands.updateClass(classId, { name: ' Room 4', color: 'blue' }),
  ],
  ['an unchanged display name', ({ phone, abId }) => phone.commands.renameStudent(abId, 'AB ')],
  ['an unchanged order', ({ phone, abId, cdId }) => phone.commands.reorderStudents([abId, cdId])],
  [
    'an unchanged assignment',
    ({ phone, abId }) => phone.commands.assignWatches([{ studentId: abId, watchId: null }]),
  ],
  ['an empty list of assignments', ({ phone }) => phone.commands.assignWatches([])],
  ['an empty list of students', ({ phone, classId }) => phone.commands.createStudents(classId, [])],
])('queues nothing for %s', async (_title, runCommand) => {
  const devices = await setUpDevices();

  runCommand(devices);

  expect(devices.phone.getState().pendingMutationCount).toBe(0);
});

test('queues nothing when an owned watch is paired again', async () => {
  const { phone } = await setUpDevices();
  phone.commands.createWatch(WATCH);
  await flushPromises();

  phone.commands.createWatch(WATCH);

  expect(phone.getState().pendingMutationCount).toBe(0);
});

test('queues several new students as one mutation', async () => {
  const { phone, classId } = await setUpDevices();

  phone.commands.createStudents(classId, ['EF', 'GH']);

  expect(phone.getState().pendingMutationCount).toBe(1);
});

test('appends a student after a gap in the sort indexes', async () => {
  const { phone, classId, abId } = await setUpDevices();
  phone.commands.deleteStudent(abId);

  phone.commands.createStudents(classId, ['EF']);

  expect(listClassStudents(phone.getState().snapshot, classId)).toMatchObject([
    { displayName: 'CD', sortIndex: 1 },
    { displayName: 'EF', sortIndex: 2 },
  ]);
});

test('shows a name in its normalized form', async () => {
  const { phone, abId } = await setUpDevices();

  phone.commands.renameStudent(abId, '  Ari   B ');

  expect(listDisplayNames(phone.getState())).toEqual(['Ari B', 'CD']);
});

test('names the cause of an invalid edit', async () => {
  const { phone, abId } = await setUpDevices();

  phone.commands.renameStudent(abId, 'a'.repeat(31));

  expect(phone.toastMessages).toEqual(['Couldn’t rename AB. Use 30 characters or fewer.']);
});

test('adds no student from a list that exceeds the class limit', async () => {
  const { phone, classId } = await setUpDevices();

  phone.commands.createStudents(classId, createIds('S', 99));

  expect(listDisplayNames(phone.getState())).toEqual(['AB', 'CD']);
});

test('names the whole list when it exceeds the class limit', async () => {
  const { phone, classId } = await setUpDevices();

  phone.commands.createStudents(classId, createIds('S', 99));

  expect(phone.toastMessages).toEqual([
    'Couldn’t add S0 and 98 others. The limit is 100 per class, 2000 in all.',
  ]);
});
