import { advanceTime, repeatStep } from './fake-time';
import { PROFILES, repeatWatch, setUpOpenDashboard } from './set-up-classroom';
import { identifyWatch, pairWatch, setUpPairing } from './set-up-pairing';

const NEW_WATCH = { ownership: 'unregistered' } as const;

describe.each(PROFILES)('%s', (profile) => {
  test('identifies a watch after the scan has ended', async () => {
    const classroom = await setUpPairing(profile, [NEW_WATCH]);
    await advanceTime(60_000);

    const result = await identifyWatch(classroom, 'w1');

    expect(result.status).toBe('identified');
  });

  test.each([
    { isInRange: false },
    { connectFailureCount: 1 },
    { fault: 'connectHangs' },
    { fault: 'discoveryHangs' },
    { fault: 'serialReadFails' },
    { serial: ' \0' },
    { serial: 'SN\u0001' },
  ] as const)('fails to identify a watch with %j', async (changes) => {
    const classroom = await setUpPairing(profile, [NEW_WATCH]);
    classroom.simulator.updateWatch('w1', changes);
    await advanceTime(5000);

    const result = await identifyWatch(classroom, 'w1');

    expect(result).toEqual({ status: 'failed' });
  });

  test('fails a pending identification when Bluetooth is switched off', async () => {
    const { pairing, simulator, getDeviceId } = await setUpPairing(profile, [NEW_WATCH]);
    const result = pairing.identifyWatch(getDeviceId('w1'));

    simulator.updateDevice({ adapterState: 'PoweredOff' });

    await expect(result).resolves.toEqual({ status: 'failed' });
  });

  test('fails a pending identification when another one starts', async () => {
    const { pairing, getDeviceId } = await setUpPairing(profile, repeatWatch(2, NEW_WATCH));
    const result = pairing.identifyWatch(getDeviceId('w1'));

    void pairing.identifyWatch(getDeviceId('w2'));

    await expect(result).resolves.toEqual({ status: 'failed' });
  });

  test('marks the row of a registered watch as owned', async () => {
    const classroom = await setUpPairing(profile, [{ ...NEW_WATCH, isNameless: true }]);

    await pairWatch(classroom, 'w1');

    expect(classroom.pairing.store.getState().discoveredWatches).toMatchObject([{ watchId: 'w1' }]);
  });

  test('shows a watch as connected as soon as it is registered', async () => {
    const classroom = await setUpPairing(profile, [NEW_WATCH]);

    await pairWatch(classroom, 'w1');

    expect(classroom.getLink('w1').connection).toBe('connected');
  });

  test('releases an unassigned watch when pairing closes', async () => {
    const classroom = await setUpPairing(profile, [NEW_WATCH]);
    await pairWatch(classroom, 'w1');

    classroom.pairing.closePairing();

    expect(classroom.simulator.getStatistics().connectionCount).toBe(0);
  });

  describe('after eight watches are paired in a row, each for a student', () => {
    async function pairEightWatches() {
      const classroom = await setUpPairing(profile, repeatWatch(8, NEW_WATCH));
      classroom.openDashboard();
      await repeatStep(8, 3000, async (index) => {
        await pairWatch(classroom, `w${index + 1}`);
        await advanceTime(4000);
        classroom.roster.assignWatch(`s${index + 1}`, `w${index + 1}`);
      });
      classroom.pairing.closePairing();
      await advanceTime(5000);
      return classroom;
    }

    test('shows all of them live', async () => {
      const classroom = await pairEightWatches();

      expect(classroom.listLiveWatchIds()).toHaveLength(8);
    });

    test('has kept the pairing connection of each', async () => {
      const classroom = await pairEightWatches();

      expect(classroom.listAttemptedWatchIds()).toHaveLength(8);
    });
  });

  test('holds only the last of ten watches paired without a student', async () => {
    const classroom = await setUpPairing(profile, repeatWatch(10, NEW_WATCH));

    await repeatStep(10, 0, (index) => pairWatch(classroom, `w${index + 1}`));

    expect(classroom.simulator.store.getState().connectedWatchIds).toEqual(['w10']);
  });

  describe('with all eight slots taken', () => {
    async function pairNinthWatch() {
      const classroom = await setUpOpenDashboard(profile, [...repeatWatch(8), NEW_WATCH]);
      classroom.closeDashboard();
      classroom.pairing.startScan();
      await pairWatch(classroom, 'w9');
      return classroom;
    }

    test('preempts only the last target', async () => {
      const classroom = await pairNinthWatch();

      expect(classroom.listLiveWatchIds()).toEqual(['w1', 'w2', 'w3', 'w4', 'w5', 'w6', 'w7']);
    });

    test('returns the slot once the new watch is identified', async () => {
      const classroom = await pairNinthWatch();

      await advanceTime(4000);

      expect(classroom.getStatus('w8')).toBe('calm');
    });

    test('never uses more than 8 slots', async () => {
      const { simulator } = await pairNinthWatch();

      await advanceTime(4000);

      expect(simulator.getStatistics().peakSlotCount).toBe(8);
    });
  });
});
