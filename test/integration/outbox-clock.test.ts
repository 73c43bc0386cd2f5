import { expect, test } from 'vitest';

import { listDisplayNames } from '../support/mutation-factories';
import { advanceTime, flushPromises, HOUR_MS, setUpDevices } from './support/set-up-devices';

function matchUpdatedAt(updatedAt: string) {
  return expect.objectContaining({ updatedAt });
}

test.each([HOUR_MS, -HOUR_MS])(
  'corrects a clock skew of %i ms after one response',
  async (skewMs) => {
    const { phone, abId } = await setUpDevices();
    phone.clock.skewMs = skewMs;
    await phone.refreshSnapshot();
    await advanceTime(5000);

    phone.commands.renameStudent(abId, 'Ari');
    await flushPromises();

    expect(phone.sendRequest).toHaveBeenLastCalledWith(matchUpdatedAt('2027-01-04T09:00:05.000Z'));
  },
);

test('sets updatedAt at edit time, not at send time', async () => {
  const { phone, abId } = await setUpDevices();
  phone.disconnectNetwork();
  await advanceTime(5000);

  phone.commands.renameStudent(abId, 'Ari');
  await advanceTime(HOUR_MS);
  await phone.connectNetwork();

  expect(phone.sendRequest).toHaveBeenLastCalledWith(matchUpdatedAt('2027-01-04T09:00:05.000Z'));
});

test('keeps the clock offset across a restart', async () => {
  const { phone, abId } = await setUpDevices();
  phone.clock.skewMs = HOUR_MS;
  await phone.refreshSnapshot();
  phone.disconnectNetwork();

  phone.restartApp();
  await advanceTime(5000);
  phone.commands.renameStudent(abId, 'Ari');
  await phone.connectNetwork();

  expect(phone.sendRequest).toHaveBeenLastCalledWith(matchUpdatedAt('2027-01-04T09:00:05.000Z'));
});

test('keeps the clock offset when app suspension delays a response', async () => {
  const { phone, abId } = await setUpDevices();
  phone.delayResponses(HOUR_MS);
  void phone.refreshSnapshot();
  await advanceTime(HOUR_MS);

  phone.commands.renameStudent(abId, 'Ari');
  await flushPromises();

  expect(phone.sendRequest).toHaveBeenLastCalledWith(matchUpdatedAt('2027-01-04T10:00:00.000Z'));
});

test('keeps the order of edits when the clock is set back between them', async () => {
  const { phone, abId } = await setUpDevices();
  phone.disconnectNetwork();

  phone.commands.renameStudent(abId, 'Ari');
  phone.clock.skewMs = -HOUR_MS;
  phone.commands.renameStudent(abId, 'Abe');
  await advanceTime(1000);
  await phone.connectNetwork();

  expect(listDisplayNames(phone.getState())).toEqual(['Abe', 'CD']);
});

test('keeps the order of edits when the clock is set back during a restart', async () => {
  const { phone, abId } = await setUpDevices();
  phone.disconnectNetwork();
  phone.commands.renameStudent(abId, 'Ari');

  phone.clock.skewMs = -HOUR_MS;
  phone.restartApp();
  await advanceTime(1000);
  phone.commands.renameStudent(abId, 'Abe');
  await phone.connectNetwork();

  expect(listDisplayNames(phone.getState())).toEqual(['Abe', 'CD']);
});

test('lets a later edit supersede one with a future timestamp', async () => {
  const { phone, tablet, abId } = await setUpDevices();
  phone.clock.skewMs = HOUR_MS;
  phone.commands.renameStudent(abId, 'Ari');
  await advanceTime(1000);

  tablet.commands.renameStudent(abId, 'Abe');
  await flushPromises();

  expect(listDisplayNames(tablet.getState())).toEqual(['Abe', 'CD']);
});

test('discards a future timestamp once the outbox is empty', async () => {
  const { phone, abId } = await setUpDevices();
  phone.clock.skewMs = HOUR_MS;
  phone.commands.renameStudent(abId, 'Ari');
  await advanceTime(5000);

  phone.commands.renameStudent(abId, 'Abe');
  await flushPromises();

  expect(phone.sendRequest).toHaveBeenLastCalledWith(matchUpdatedAt('2027-01-04T09:00:05.000Z'));
});

test('keeps a new edit later than a queued one with a future timestamp', async () => {
  const { phone, abId } = await setUpDevices();
  phone.delayResponses(100);
  phone.clock.skewMs = HOUR_MS;
  phone.commands.renameStudent(abId, 'Ari');
  phone.commands.renameStudent(abId, 'Abe');
  await advanceTime(100);

  phone.commands.renameStudent(abId, 'Ada');
  await advanceTime(200);

  expect(phone.sendRequest).toHaveBeenLastCalledWith(matchUpdatedAt('2027-01-04T10:00:00.002Z'));
});
