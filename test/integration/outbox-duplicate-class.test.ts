import { expect, test } from 'vitest';

import { listClassNames, listDisplayNames } from '../support/mutation-factories';
import { advanceTime, flushPromises, setUpDevices } from './support/set-up-devices';

/** The offline phone has queued the class `name` with a student. The tablet has synced `name`. */
async function setUpDuplicateClass(name: string) {
  const devices = await setUpDevices();
  const { phone, tablet } = devices;
  phone.disconnectNetwork();
  const duplicateClassId = phone.commands.createClass({ name, color: 'gold' });
  phone.commands.createStudents(duplicateClassId, ['EF']);
  tablet.commands.createClass({ name, color: 'pink' });
  await advanceTime(1000);
  return { ...devices, duplicateClassId };
}

test('keeps the students of an offline class whose name is taken', async () => {
  const { phone, listServerRows } = await setUpDuplicateClass('Art');

  await phone.connectNetwork();

  expect(listDisplayNames(await listServerRows())).toEqual(['AB', 'CD', 'EF']);
});

test('names the renamed class in a toast', async () => {
  const { phone } = await setUpDuplicateClass('Art');

  await phone.connectNetwork();

  expect(phone.toastMessages).toEqual(['Name already in use. Saved as Art (2).']);
});

test('resends the create with its original updatedAt', async () => {
  const { phone } = await setUpDuplicateClass('Art');

  await phone.connectNetwork();

  expect(phone.sendRequest.mock.calls[1]).toMatchObject([
    { table: 'classes', updatedAt: '2027-01-04T09:00:00.001Z' },
  ]);
});

test('increments the suffix when the new name is rejected too', async () => {
  const { phone, tablet } = await setUpDuplicateClass('Art');
  phone.delayResponses(100);
  await phone.connectNetwork();

  tablet.commands.createClass({ name: 'Art (2)', color: 'pink' });
  await advanceTime(400);

  expect(listClassNames(phone.getState())).toEqual(['Art', 'Art (2)', 'Art (3)', 'Room 4']);
});

test('skips a suffix that a queued class uses', async () => {
  const { phone } = await setUpDuplicateClass('Art');
  phone.commands.createClass({ name: 'Art (2)', color: 'teal' });

  await phone.connectNetwork();

  expect(listClassNames(phone.getState())).toEqual(['Art', 'Art (2)', 'Art (3)', 'Room 4']);
});

test('shortens a name of 40 code points to fit the suffix', async () => {
  const { phone } = await setUpDuplicateClass('🦊'.repeat(40));

  await phone.connectNetwork();

  expect(listClassNames(phone.getState())).toContain(`${'🦊'.repeat(36)} (2)`);
});

test('does not restore the renamed class when its outbox is replayed after a delete', async () => {
  const { phone, storageKey, duplicateClassId } = await setUpDuplicateClass('Art');
  const staleText = await phone.storage.getItem(storageKey);
  await phone.connectNetwork();
  phone.commands.deleteClass(duplicateClassId);
  await flushPromises();

  await phone.storage.setItem(storageKey, staleText ?? '');
  phone.restartApp();
  await flushPromises();

  expect(listClassNames(phone.getState())).toEqual(['Art', 'Room 4']);
});

test('reverts a duplicate class on which no mutation depends', async () => {
  const { phone, tablet } = await setUpDevices();
  tablet.commands.createClass({ name: 'Art', color: 'pink' });
  await flushPromises();

  phone.commands.createClass({ name: 'art', color: 'gold' });
  await flushPromises();

  expect(listClassNames(phone.getState())).toEqual(['Art', 'Room 4']);
});
