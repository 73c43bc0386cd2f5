import { advanceTime } from '../fake-time';
import { setUpSimulator } from './set-up-simulator';

const toValue = (bytes: number[]) => ({ value: Buffer.from(bytes).toString('base64') });

test('notifies every 2 s', async () => {
  const { startMonitor } = await setUpSimulator('ios');
  const { events } = await startMonitor();

  await advanceTime(4000);

  expect(events).toEqual([toValue([0, 0, 0, 0]), toValue([0, 1, 0, 0])]);
});

test('notifies a state change at once', async () => {
  const { simulator, id, startMonitor } = await setUpSimulator('ios');
  const { events } = await startMonitor();

  simulator.updateWatch(id, { activityState: 'high' });

  expect(events).toEqual([toValue([2, 0, 0, 0])]);
});

test('sends nothing from a silent watch', async () => {
  const { simulator, id, startMonitor } = await setUpSimulator('ios', { isSilent: true });
  const { events } = await startMonitor();

  simulator.updateWatch(id, { activityState: 'high' });
  await advanceTime(10_000);

  expect(events).toEqual([]);
});

test('moves an automatic watch from calm to high through low', async () => {
  const { startMonitor } = await setUpSimulator('ios', { isAutomatic: true });
  const { events } = await startMonitor();
  jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(0);

  await advanceTime(4000);

  expect(events).toEqual([toValue([1, 0, 0, 0]), toValue([2, 1, 0, 0])]);
});

test('wraps the sequence number after 255', async () => {
  const { startMonitor } = await setUpSimulator('ios');
  const { events } = await startMonitor();

  await advanceTime(257 * 2000);

  expect(events.slice(-2)).toEqual([toValue([0, 255, 0, 0]), toValue([0, 0, 0, 0])]);
});

test('restarts the sequence numbers after a reboot', async () => {
  const { simulator, id, startMonitor } = await setUpSimulator('ios');
  simulator.sendPacket(id, 'calm');
  simulator.rebootWatch(id);
  const { events } = await startMonitor();

  simulator.sendPacket(id, 'low');

  expect(events).toEqual([toValue([1, 0, 0, 0])]);
});

test('delivers a late packet before error 2 to a removed monitor', async () => {
  const { startMonitor } = await setUpSimulator('android');
  const { events, subscription } = await startMonitor();

  subscription.remove();
  await advanceTime(10_000);

  expect(events).toEqual([toValue([0, 0, 0, 0]), 2]);
});

test.each([
  { profile: 'android', errorCodes: [201] },
  { profile: 'ios', errorCodes: [201, 201] },
] as const)(
  'gives a monitor $errorCodes at a disconnection on $profile',
  async ({ profile, errorCodes }) => {
    const { simulator, id, startMonitor } = await setUpSimulator(profile);
    const { events } = await startMonitor();

    simulator.removeWatch(id);
    await advanceTime(10_000);

    expect(events).toEqual(errorCodes);
  },
);

test('ends a monitor without a callback when Bluetooth goes off without events', async () => {
  const { simulator, startMonitor } = await setUpSimulator('android');
  const { events } = await startMonitor();

  simulator.updateDevice({ adapterState: 'PoweredOff', hasPowerOffEvents: false });
  simulator.updateDevice({ adapterState: 'PoweredOn' });
  await advanceTime(10_000);

  expect(events).toEqual([]);
});

test('names an unknown watch id in its error', async () => {
  const { simulator } = await setUpSimulator('ios');

  expect(() => simulator.sendPacket('SN-0', 'low')).toThrow('No simulated watch has the id "SN-0"');
});
