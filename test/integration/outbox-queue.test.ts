import { findStudent } from '@classroom/domain/snapshot-queries';
import { expect, test } from 'vitest';

import {
  getWatchIdsByStudentId,
  listClassNames,
  listDisplayNames,
} from '../support/mutation-factories';
import { advanceTime, flushPromises, setUpDevices, WATCH } from './support/set-up-devices';

test('shows an edit before any request is sent', async () => {
  const { phone, abId } = await setUpDevices();

  phone.commands.renameStudent(abId, 'Ari');

  expect(listDisplayNames(phone.getState())).toEqual(['Ari', 'CD']);
});

test('returns a watch to its previous student when its move is reverted', async () => {
  const { phone, abId, cdId } = await setUpDevices();
  const watchId = phone.commands.createWatch(WATCH);
  phone.commands.assignWatches([{ studentId: abId, watchId }]);
  await flushPromises();

  phone.failNextRequest({ kind: 'refused', status: 400, code: 'invalid_request', message: '' });
  phone.commands.assignWatches([{ studentId: cdId, watchId }]);
  await flushPromises();

  expect(getWatchIdsByStudentId(phone.getState())).toEqual({ [abId]: watchId, [cdId]: null });
});

test('replays a queued edit over a newer value from the server', async () => {
  const { phone, tablet, abId, cdId } = await setUpDevices();
  phone.disconnectNetwork();
  phone.commands.renameStudent(cdId, 'Cy');
  phone.commands.renameStudent(abId, 'Ari');
  await advanceTime(1000);
  tablet.commands.renameStudent(abId, 'Abe');
  await flushPromises();

  phone.delayResponses(100);
  await phone.connectNetwork();
  await advanceTime(100);

  expect(listDisplayNames(phone.getState())).toEqual(['Ari', 'Cy']);
});

test('replays a queued class whose name the server already has', async () => {
  const { phone, tablet, cdId } = await setUpDevices();
  tablet.commands.createClass({ name: 'Art', color: 'pink' });
  await flushPromises();

  phone.delayResponses(100);
  phone.commands.renameStudent(cdId, 'Cy');
  phone.commands.createClass({ name: 'Art', color: 'gold' });
  await advanceTime(100);

  expect(listClassNames(phone.getState())).toEqual(['Art', 'Art', 'Room 4']);
});

test('sends an offline edit after a restart', async () => {
  const { phone, abId, listServerRows } = await setUpDevices();
  phone.disconnectNetwork();
  phone.commands.renameStudent(abId, 'Ari');

  phone.restartApp();
  await phone.connectNetwork();

  expect(listDisplayNames(await listServerRows())).toEqual(['Ari', 'CD']);
});

test('sends one request at a time', async () => {
  const { phone, abId, cdId } = await setUpDevices();
  phone.delayResponses(100);

  phone.commands.renameStudent(abId, 'Ari');
  phone.commands.deleteStudent(cdId);
  void phone.refreshSnapshot();
  await advanceTime(99);

  expect(phone.listSentOperations()).toEqual(['update']);
});

test('sends only the queued mutations on reconnection, oldest first', async () => {
  const { phone, classId, abId, cdId } = await setUpDevices();
  phone.disconnectNetwork();
  phone.commands.deleteStudent(cdId);
  phone.commands.createStudents(classId, ['EF']);
  phone.commands.renameStudent(abId, 'Ari');

  await phone.connectNetwork();

  expect(phone.listSentOperations()).toEqual(['delete', 'create', 'update']);
});

test('keeps an edit that is made while a list request is in flight', async () => {
  const { phone, abId, listServerRows } = await setUpDevices();
  phone.delayResponses(100);
  void phone.refreshSnapshot();
  await advanceTime(50);

  phone.commands.renameStudent(abId, 'Ari');
  await advanceTime(150);

  expect(findStudent((await listServerRows()).snapshot, abId)?.displayName).toBe('Ari');
});

test('does not restore a deleted class when its create is retried', async () => {
  const { phone, tablet } = await setUpDevices();
  phone.dropNextResponse();
  const classId = phone.commands.createClass({ name: 'Art', color: 'gold' });
  await flushPromises();
  await tablet.refreshSnapshot();
  tablet.commands.deleteClass(classId);
  await flushPromises();

  await phone.refreshSnapshot();

  expect(listClassNames(phone.getState())).toEqual(['Room 4']);
});

test('keeps the object identity of rows that a response did not change', async () => {
  const { phone, tablet, abId, cdId } = await setUpDevices();
  const unchangedStudent = findStudent(phone.getState().snapshot, cdId);
  tablet.commands.renameStudent(abId, 'Ari');
  await flushPromises();

  await phone.refreshSnapshot();

  expect(findStudent(phone.getState().snapshot, cdId)).toBe(unchangedStudent);
});

test('does not update the store when a list changes nothing', async () => {
  const { phone } = await setUpDevices();
  const previousState = phone.getState();

  await phone.refreshSnapshot();

  expect(phone.getState()).toBe(previousState);
});
