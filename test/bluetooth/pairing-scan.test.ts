import { advanceTime, repeatStep } from './fake-time';
import { PROFILES, setUpClassroom, setUpOpenDashboard } from './set-up-classroom';
import { setUpPairing } from './set-up-pairing';

describe.each(PROFILES)('%s', (profile) => {
  test('lists a new watch', async () => {
    const { pairing, getDeviceId } = await setUpPairing(profile, [
      { ownership: 'unregistered', rssi: -72 },
    ]);

    expect(pairing.store.getState().discoveredWatches).toEqual([
      { deviceId: getDeviceId('w1'), shortId: '100001', rssi: -72, watchId: null },
    ]);
  });

  test('lists a nameless watch without a short id', async () => {
    const { pairing } = await setUpPairing(profile, [
      { ownership: 'unregistered', isNameless: true },
    ]);

    expect(pairing.store.getState().discoveredWatches).toMatchObject([{ shortId: null }]);
  });

  test('keeps a row unchanged through scan results that lack the name', async () => {
    const { pairing } = await setUpPairing(profile, [{}]);
    const handleChange = jest.fn();
    pairing.store.subscribe(handleChange);

    await advanceTime(10_000);

    expect(handleChange).not.toHaveBeenCalled();
  });

  test('lists watches in order of discovery', async () => {
    const { pairing, simulator } = await setUpPairing(profile, [
      { isInRange: false, rssi: -40 },
      {},
    ]);

    simulator.updateWatch('w1', { isInRange: true });
    await advanceTime(1000);

    expect(pairing.store.getState().discoveredWatches).toMatchObject([
      { watchId: 'w2' },
      { watchId: 'w1' },
    ]);
  });

  test.each([
    { elapsedMs: 29_999, scanStatus: 'scanning' },
    { elapsedMs: 30_000, scanStatus: 'ended' },
  ])(
    'is $scanStatus $elapsedMs ms after 20 s in the Unknown state',
    async ({ elapsedMs, scanStatus }) => {
      const { pairing, simulator } = setUpClassroom(profile, []);
      simulator.updateDevice({ adapterState: 'Unknown' });
      pairing.startScan();
      await advanceTime(20_000);

      simulator.updateDevice({ adapterState: 'PoweredOn' });
      await advanceTime(elapsedMs);

      expect(pairing.store.getState().scanStatus).toBe(scanStatus);
    },
  );

  test('stops the scanner after 30 s', async () => {
    const { simulator } = await setUpPairing(profile, []);

    await advanceTime(30_000);

    expect(simulator.getStatistics().isScanning).toBe(false);
  });

  test('omits a departed watch from a rescan', async () => {
    const { pairing, simulator } = await setUpPairing(profile, [{}]);
    simulator.updateWatch('w1', { isInRange: false });

    pairing.startScan();
    await advanceTime(1000);

    expect(pairing.store.getState().discoveredWatches).toEqual([]);
  });

  test('starts no scan without the permission', async () => {
    const { pairing, simulator } = setUpClassroom(profile, [{}]);
    const startDeviceScan = jest.spyOn(simulator.getBleClient(), 'startDeviceScan');
    simulator.updateDevice({ permission: 'denied' });

    pairing.startScan();
    await advanceTime(5000);

    expect(startDeviceScan).not.toHaveBeenCalled();
  });

  test('scans once the permission prompt is accepted', async () => {
    const { pairing, simulator } = setUpClassroom(profile, [{}]);
    simulator.updateDevice({ permission: 'prompt' });
    pairing.startScan();
    await advanceTime(40_000);

    simulator.updateDevice({ permission: 'granted' });
    await advanceTime(1000);

    expect(pairing.store.getState().discoveredWatches).toHaveLength(1);
  });

  test('continues the reconnection scan after pairing closes', async () => {
    const classroom = await setUpOpenDashboard(profile, [{ isInRange: false }]);
    classroom.pairing.startScan();
    await advanceTime(1000);

    classroom.pairing.closePairing();
    classroom.simulator.updateWatch('w1', { isInRange: true });
    await advanceTime(3000);

    expect(classroom.getStatus('w1')).toBe('calm');
  });

  describe('when pairing opens ten times in 20 s', () => {
    async function openPairingTenTimes() {
      const { pairing, simulator, watchMonitor } = setUpClassroom(profile, [{}]);
      const statuses = new Set();
      const resultCounts: number[] = [];
      watchMonitor.store.subscribe(({ bluetoothStatus }) => statuses.add(bluetoothStatus));
      await repeatStep(10, 1000, async () => {
        pairing.startScan();
        await advanceTime(1000);
        resultCounts.push(pairing.store.getState().discoveredWatches.length);
        pairing.closePairing();
      });
      return { statuses, resultCounts, scanStartCount: simulator.getStatistics().scanStartCount };
    }

    test('starts the scanner 4 times', async () => {
      const { scanStartCount } = await openPairingTenTimes();

      expect(scanStartCount).toBe(4);
    });

    test('has no scan failure', async () => {
      const { statuses } = await openPairingTenTimes();

      expect([...statuses]).toEqual(['ready']);
    });

    test('lists the watch each time', async () => {
      const { resultCounts } = await openPairingTenTimes();

      expect(resultCounts).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1, 1]);
    });
  });
});
