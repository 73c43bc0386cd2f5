import {
  DEVICE_INFORMATION_SERVICE_UUID,
  SERIAL_CHARACTERISTIC_UUID,
} from '@classroom/mobile/src/bluetooth/watch-protocol';

import { advanceTime } from '../fake-time';
import { getOutcome, setUpSimulator, trackOutcome } from './set-up-simulator';

describe.each([
  {
    profile: 'android',
    timeout: 2,
    noTimeout: 201,
    failure: 201,
    pendingCancel: 'resolved',
    idleCancel: 205,
    overlap: [2, 203],
    undiscoveredRead: 302,
    disconnectionCount: 1,
  },
  {
    profile: 'ios',
    timeout: 3,
    noTimeout: 'pending',
    failure: 200,
    pendingCancel: 2,
    idleCancel: 2,
    overlap: [2, 2],
    undiscoveredRead: 404,
    disconnectionCount: 0,
  },
] as const)('$profile', ({ profile, ...expected }) => {
  test('rejects an attempt at its timeout', async () => {
    const { client, deviceId } = await setUpSimulator(profile, { isInRange: false });

    const outcome = await getOutcome(client.connectToDevice(deviceId, { timeout: 8000 }), 8000);

    expect(outcome).toBe(expected.timeout);
  });

  test('applies the system’s timeout to an attempt without one', async () => {
    const { client, deviceId } = await setUpSimulator(profile, { isInRange: false });

    const outcome = await getOutcome(client.connectToDevice(deviceId), 30_000);

    expect(outcome).toBe(expected.noTimeout);
  });

  test('rejects a failed attempt', async () => {
    const { connectWatch } = await setUpSimulator(profile, { connectFailureCount: 1 });

    await expect(connectWatch()).resolves.toBe(expected.failure);
  });

  test('emits a disconnection with a null error for a failed attempt', async () => {
    const { client, deviceId, connectWatch } = await setUpSimulator(profile, {
      connectFailureCount: 1,
    });
    const handleDisconnection = jest.fn();
    client.onDeviceDisconnected(deviceId, handleDisconnection);

    await connectWatch();

    expect(handleDisconnection.mock.calls).toEqual([[null, { id: deviceId }]]);
  });

  test('settles the cancellation of a pending attempt', async () => {
    const { client, deviceId, connectWatch } = await setUpSimulator(profile, { isInRange: false });
    await connectWatch();

    const outcome = await getOutcome(client.cancelDeviceConnection(deviceId));

    expect(outcome).toBe(expected.pendingCancel);
  });

  test('rejects a cancellation when idle', async () => {
    const { client, deviceId } = await setUpSimulator(profile);

    const outcome = await getOutcome(client.cancelDeviceConnection(deviceId));

    expect(outcome).toBe(expected.idleCancel);
  });

  test('fails both of two overlapping attempts', async () => {
    const { client, deviceId, connectWatch } = await setUpSimulator(profile);
    const getFirstOutcome = trackOutcome(client.connectToDevice(deviceId));

    const secondOutcome = await connectWatch();

    expect([getFirstOutcome(), secondOutcome]).toEqual(expected.overlap);
  });

  test('drops a live connection for a new attempt only on Android', async () => {
    const { client, deviceId, connectWatch } = await setUpSimulator(profile);
    await connectWatch();
    const handleDisconnection = jest.fn();
    client.onDeviceDisconnected(deviceId, handleDisconnection);

    await connectWatch();

    expect(handleDisconnection).toHaveBeenCalledTimes(expected.disconnectionCount);
  });

  test('needs discovery again after a reconnection', async () => {
    const { simulator, client, id, deviceId, connectWatch, startMonitor } =
      await setUpSimulator(profile);
    await startMonitor();
    simulator.dropConnection(id);
    await connectWatch();

    const outcome = await getOutcome(
      client.readCharacteristicForDevice(
        deviceId,
        DEVICE_INFORMATION_SERVICE_UUID,
        SERIAL_CHARACTERISTIC_UUID,
      ),
    );

    expect(outcome).toBe(expected.undiscoveredRead);
  });
});

describe('during an attempt on an absent watch', () => {
  test.each([
    { profile: 'android', outcome: 2 },
    { profile: 'ios', outcome: 'resolved' },
  ] as const)('another attempt on $profile ends as $outcome', async ({ profile, outcome }) => {
    const { client, deviceId } = await setUpSimulator(profile);
    await getOutcome(client.connectToDevice('absent'));

    const attempt = client.connectToDevice(deviceId, { timeout: 8000 });

    await expect(getOutcome(attempt, 8000)).resolves.toBe(outcome);
  });

  test('Android delays a scan start', async () => {
    const { client, startScan } = await setUpSimulator('android');
    await getOutcome(client.connectToDevice('absent'));

    const events = startScan();
    await advanceTime(8000);

    expect(events).toEqual([]);
  });

  test('Android delays a disconnection', async () => {
    const { simulator, client, deviceId, connectWatch } = await setUpSimulator('android');
    await connectWatch();
    await getOutcome(client.connectToDevice('absent'));

    await getOutcome(client.cancelDeviceConnection(deviceId));

    expect(simulator.getStatistics().connectionCount).toBe(1);
  });
});
