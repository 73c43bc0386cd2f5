import { listClassStudents } from '@classroom/domain/snapshot-queries';
import { expect, test } from 'vitest';

import { getWatchIdsByStudentId, listDisplayNames } from '../support/mutation-factories';
import { advanceTime, flushPromises, setUpDevices, WATCH } from './support/set-up-devices';

test('does not overwrite a field that the edit left unchanged', async () => {
  const { phone, tablet, classId } = await setUpDevices();
  tablet.commands.updateClass(classId, { name: 'Art', color: 'blue' });
  await advanceTime(1000);

  phone.commands.updateClass(classId, { name: 'Room 4', color: 'gold' });
  await flushPromises();

  expect(phone.getState().snapshot.classes).toMatchObject([{ name: 'Art', color: 'gold' }]);
});

test('does not restore a deleted student through a later rename', async () => {
  const { phone, tablet, abId } = await setUpDevices();
  tablet.commands.deleteStudent(abId);
  await advanceTime(1000);

  phone.commands.renameStudent(abId, 'Ari');
  await flushPromises();

  expect(listDisplayNames(phone.getState())).toEqual(['CD']);
});

test('applies a reorder that includes a deleted student', async () => {
  const { phone, tablet, classId, abId, cdId } = await setUpDevices();
  const [efId = ''] = tablet.commands.createStudents(classId, ['EF']);
  await flushPromises();
  await phone.refreshSnapshot();
  tablet.commands.deleteStudent(efId);
  await advanceTime(1000);

  phone.commands.reorderStudents([efId, cdId, abId]);
  await flushPromises();

  expect(listClassStudents(phone.getState().snapshot, classId)).toMatchObject([
    { id: cdId },
    { id: abId },
  ]);
});

test('keeps an offline rename through a later reorder', async () => {
  const { phone, tablet, abId, cdId } = await setUpDevices();
  phone.disconnectNetwork();
  phone.commands.renameStudent(abId, 'Ari');
  await advanceTime(1000);
  tablet.commands.reorderStudents([cdId, abId]);
  await flushPromises();

  await phone.connectNetwork();

  expect(listDisplayNames(phone.getState())).toEqual(['Ari', 'CD']);
});

test('keeps the later rename when the earlier one arrives last', async () => {
  const { phone, tablet, abId } = await setUpDevices();
  phone.disconnectNetwork();
  phone.commands.renameStudent(abId, 'Ari');
  await advanceTime(1000);
  tablet.commands.renameStudent(abId, 'Abe');
  await flushPromises();

  await phone.connectNetwork();

  expect(listDisplayNames(phone.getState())).toEqual(['Abe', 'CD']);
});

test('reverts an offline class delete that is older than a new student', async () => {
  const { phone, tablet, classId } = await setUpDevices();
  phone.disconnectNetwork();
  phone.commands.deleteClass(classId);
  await advanceTime(1000);
  tablet.commands.createStudents(classId, ['EF']);
  await flushPromises();

  await phone.connectNetwork();

  expect(listDisplayNames(phone.getState())).toEqual(['AB', 'CD', 'EF']);
});

test('shows no toast when two devices delete the same student', async () => {
  const { phone, tablet, abId } = await setUpDevices();
  tablet.commands.deleteStudent(abId);
  await flushPromises();

  phone.commands.deleteStudent(abId);
  await flushPromises();

  expect(phone.toastMessages).toEqual([]);
});

test('keeps the whole order of the later of two reorders', async () => {
  const { phone, tablet, classId, abId, cdId } = await setUpDevices();
  const [efId = ''] = tablet.commands.createStudents(classId, ['EF']);
  await flushPromises();
  await phone.refreshSnapshot();
  tablet.commands.reorderStudents([efId, abId, cdId]);
  await advanceTime(1000);

  phone.commands.reorderStudents([cdId, abId, efId]);
  await flushPromises();

  const students = listClassStudents(phone.getState().snapshot, classId);
  expect(students.map(({ displayName }) => displayName)).toEqual(['CD', 'AB', 'EF']);
});

test('writes every pair of a bulk assignment, also one that looked unchanged', async () => {
  const { phone, tablet, abId, cdId } = await setUpDevices();
  const firstWatchId = phone.commands.createWatch(WATCH);
  const secondWatchId = phone.commands.createWatch({ ...WATCH, hardwareId: 'SN-2' });
  phone.commands.assignWatches([{ studentId: abId, watchId: firstWatchId }]);
  await flushPromises();
  await tablet.refreshSnapshot();
  tablet.commands.assignWatches([{ studentId: abId, watchId: null }]);
  await advanceTime(1000);

  phone.commands.assignWatches([
    { studentId: abId, watchId: firstWatchId },
    { studentId: cdId, watchId: secondWatchId },
  ]);
  await flushPromises();

  expect(getWatchIdsByStudentId(phone.getState())).toEqual({
    [abId]: firstWatchId,
    [cdId]: secondWatchId,
  });
});

test('assigns a watch that another device paired first', async () => {
  const { phone, tablet, abId, cdId } = await setUpDevices();
  const tabletWatchId = tablet.commands.createWatch(WATCH);
  await flushPromises();

  const phoneWatchId = phone.commands.createWatch(WATCH);
  phone.commands.assignWatches([{ studentId: abId, watchId: phoneWatchId }]);
  await flushPromises();

  expect(getWatchIdsByStudentId(phone.getState())).toEqual({ [abId]: tabletWatchId, [cdId]: null });
});

test('keeps a new student whose watch was deleted on another device', async () => {
  const { phone, tablet, classId } = await setUpDevices();
  const watchId = tablet.commands.createWatch(WATCH);
  await flushPromises();
  await phone.refreshSnapshot();
  tablet.commands.deleteWatch(watchId);
  await advanceTime(1000);

  const [studentId = ''] = phone.commands.createStudents(classId, ['EF']);
  phone.commands.assignWatches([{ studentId, watchId }]);
  await flushPromises();

  expect(listDisplayNames(phone.getState())).toEqual(['AB', 'CD', 'EF']);
});
