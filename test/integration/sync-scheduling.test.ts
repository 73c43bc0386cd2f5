import { RequestError } from '@classroom/domain/request-error';
import { expect, onTestFinished, test, vi } from 'vitest';

import { advanceTime, flushPromises, HOUR_MS, setUpDevices } from './support/set-up-devices';

test.each([
  { elapsedMs: 59_999, expectedOperations: [] },
  { elapsedMs: 60_000, expectedOperations: ['list'] },
  { elapsedMs: 120_000, expectedOperations: ['list', 'list'] },
])(
  'has polled $expectedOperations after $elapsedMs ms',
  async ({ elapsedMs, expectedOperations }) => {
    const { phone } = await setUpDevices();

    await advanceTime(elapsedMs);

    expect(phone.listSentOperations()).toEqual(expectedOperations);
  },
);

test('lists at launch', async () => {
  const { phone } = await setUpDevices();

  phone.restartApp();
  await flushPromises();

  expect(phone.listSentOperations()).toEqual(['list']);
});

test('does not list on a refresh while the outbox has a mutation', async () => {
  const { phone, abId } = await setUpDevices();
  phone.failNextRequest({ kind: 'unavailable' });
  phone.commands.renameStudent(abId, 'Ari');
  await flushPromises();

  await phone.refreshSnapshot();

  expect(phone.listSentOperations()).toEqual(['update', 'update']);
});

test('does not poll in the background', async () => {
  const { phone } = await setUpDevices();

  phone.deviceStatus.setState({ isForeground: false });
  await advanceTime(HOUR_MS);

  expect(phone.listSentOperations()).toEqual([]);
});

test.each(['isForeground', 'isOnline'])('lists when %s becomes true', async (field) => {
  const { phone } = await setUpDevices();

  phone.deviceStatus.setState({ [field]: false });
  phone.deviceStatus.setState({ [field]: true });
  await flushPromises();

  expect(phone.listSentOperations()).toEqual(['list']);
});

test.each(['isForeground', 'isOnline'])('retries at once when %s becomes true', async (field) => {
  const { phone, abId } = await setUpDevices();
  phone.failNextRequest({ kind: 'unavailable' });
  phone.commands.renameStudent(abId, 'Ari');
  await flushPromises();

  phone.deviceStatus.setState({ [field]: false });
  phone.deviceStatus.setState({ [field]: true });
  await flushPromises();

  expect(phone.getState().pendingMutationCount).toBe(0);
});

test.each([
  { randomValue: 0, expectedTimesSeconds: [0, 1, 3, 7, 15, 31, 61, 91] },
  { randomValue: 1, expectedTimesSeconds: [0, 2, 6, 14, 30, 62, 122, 182] },
])('doubles the retry delay up to its cap with a jitter of $randomValue', async (testCase) => {
  const { phone, abId } = await setUpDevices();
  const random = vi.spyOn(Math, 'random').mockReturnValue(testCase.randomValue);
  onTestFinished(() => random.mockRestore());
  const startTimeMs = Date.now();
  const requestTimesSeconds: number[] = [];
  phone.sendRequest.mockImplementation(async () => {
    requestTimesSeconds.push((Date.now() - startTimeMs) / 1000);
    throw new RequestError({ kind: 'unavailable' });
  });

  phone.commands.renameStudent(abId, 'Ari');
  await advanceTime(200_000);

  expect(requestTimesSeconds.slice(0, 8)).toEqual(testCase.expectedTimesSeconds);
});

test('does not shorten the retry delay for a new edit', async () => {
  const { phone, abId, cdId } = await setUpDevices();
  phone.failNextRequest({ kind: 'unavailable' });
  phone.commands.renameStudent(abId, 'Ari');
  await flushPromises();

  phone.commands.deleteStudent(cdId);
  await advanceTime(999);

  expect(phone.listSentOperations()).toEqual(['update']);
});

test('sets the offline state as soon as the device loses its network', async () => {
  const { phone } = await setUpDevices();

  phone.disconnectNetwork();

  expect(phone.getState().isOffline).toBe(true);
});

test('clears the offline state after a successful retry', async () => {
  const { phone } = await setUpDevices();
  phone.failNextRequest({ kind: 'timeout' });
  await phone.refreshSnapshot();

  await advanceTime(2000);

  expect(phone.getState().isOffline).toBe(false);
});

test('sends no request after dispose', async () => {
  const { phone, abId } = await setUpDevices();
  phone.commands.renameStudent(abId, 'Ari');

  phone.dispose();
  await advanceTime(HOUR_MS);

  expect(phone.listSentOperations()).toEqual([]);
});

test('leaves no timer after dispose', async () => {
  const { phone, tablet } = await setUpDevices();

  phone.dispose();
  tablet.dispose();

  expect(vi.getTimerCount()).toBe(0);
});
