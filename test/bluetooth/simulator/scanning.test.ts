import { createWatchSimulator } from '@classroom/dev/src/simulator/watch-simulator';

import { advanceTime, repeatStep } from '../fake-time';
import { setUpSimulator } from './set-up-simulator';

test.each([
  { profile: 'ios', permission: 'granted', states: ['Unknown', 'PoweredOn'] },
  { profile: 'ios', permission: 'denied', states: ['Unknown', 'Unauthorized'] },
  { profile: 'ios', permission: 'prompt', states: ['Unknown'] },
  { profile: 'android', permission: 'denied', states: ['PoweredOn'] },
] as const)(
  '$profile with permission $permission reports $states',
  async ({ profile, permission, states }) => {
    jest.useFakeTimers();
    const simulator = createWatchSimulator({ profile });
    simulator.updateDevice({ permission });
    const handleState = jest.fn();

    simulator.getBleClient().onStateChange(handleState, true);
    await advanceTime(1000);

    expect(handleState.mock.calls.flat()).toEqual(states);
  },
);

test.each([
  { profile: 'ios', idCount: 2 },
  { profile: 'android', idCount: 1 },
] as const)(
  'two $profile devices know one watch by $idCount device ids',
  ({ profile, idCount }) => {
    const firstWatch = createWatchSimulator({ profile, deviceName: 'first' }).addWatch();
    const secondWatch = createWatchSimulator({ profile, deviceName: 'second' }).addWatch();

    expect(new Set([firstWatch.deviceId, secondWatch.deviceId]).size).toBe(idCount);
  },
);

test.each([
  { profile: 'ios', device: { adapterState: 'Unknown' }, errorCode: 103 },
  { profile: 'ios', device: { adapterState: 'PoweredOff' }, errorCode: 102 },
  { profile: 'android', device: { permission: 'denied' }, errorCode: 101 },
  { profile: 'android', device: { isLocationEnabled: false }, errorCode: 601 },
] as const)(
  'a scan on $profile with $device ends with error $errorCode',
  async ({ profile, device, errorCode }) => {
    const { simulator, startScan } = await setUpSimulator(profile);
    simulator.updateDevice(device);

    const events = startScan();
    await advanceTime(1000);

    expect(events).toEqual([errorCode]);
  },
);

test('omits the local name from some scan results', async () => {
  const { startScan } = await setUpSimulator('android');

  const events = startScan();
  await advanceTime(200);

  expect(events).toMatchObject([{ localName: null }, { localName: 'CW123456' }]);
});

test('reports a watch once on iOS without allowDuplicates', async () => {
  const { startScan } = await setUpSimulator('ios');

  const events = startScan({ allowDuplicates: false });
  await advanceTime(1000);

  expect(events).toHaveLength(1);
});

test('reports no connected watch', async () => {
  const { startScan, connectWatch } = await setUpSimulator('ios');
  await connectWatch();

  const events = startScan();
  await advanceTime(1000);

  expect(events).toEqual([]);
});

test('leaks the first listener when a second scan starts', async () => {
  const { simulator, client, startScan } = await setUpSimulator('ios');
  startScan();
  startScan();

  await client.stopDeviceScan();

  expect(simulator.getStatistics().listenerCount).toBe(1);
});

test('does not resume a scan when Bluetooth comes back on', async () => {
  const { simulator, startScan } = await setUpSimulator('ios');
  const events = startScan();

  simulator.updateDevice({ adapterState: 'PoweredOff' });
  simulator.updateDevice({ adapterState: 'PoweredOn' });
  await advanceTime(1000);

  expect(events).toEqual([102]);
});

test.each([
  { startCount: 4, errorCodes: [] },
  { startCount: 5, errorCodes: [600] },
])(
  'Android answers a scan after $startCount starts with $errorCodes',
  async ({ startCount, errorCodes }) => {
    const { startScan } = await setUpSimulator('android', { isInRange: false });
    await repeatStep(startCount, 5000, () => startScan());

    const events = startScan();
    await advanceTime(1000);

    expect(events).toEqual(errorCodes);
  },
);

test('Android reports nothing from a scan older than 10 minutes', async () => {
  const { simulator, id, startScan } = await setUpSimulator('android', { isInRange: false });
  const events = startScan();
  jest.advanceTimersByTime(600_000);

  simulator.updateWatch(id, { isInRange: true });
  await advanceTime(1000);

  expect(events).toEqual([]);
});
