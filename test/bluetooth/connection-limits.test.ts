import { advanceTime } from './fake-time';
import { PROFILES, repeatWatch, setUpClassroom, setUpOpenDashboard } from './set-up-classroom';

describe.each(PROFILES)('%s', (profile) => {
  describe('with twelve watches present', () => {
    test('never uses more than 8 slots', async () => {
      const { simulator } = await setUpOpenDashboard(profile, repeatWatch(12));

      expect(simulator.getStatistics().peakSlotCount).toBe(8);
    });

    test('reports the last four of the roster as over the limit', async () => {
      const classroom = await setUpOpenDashboard(profile, repeatWatch(12));

      expect(classroom.listOverLimitWatchIds()).toEqual(['w9', 'w10', 'w11', 'w12']);
    });

    test('does not scan', async () => {
      const { simulator } = await setUpOpenDashboard(profile, repeatWatch(12));

      expect(simulator.getStatistics().isScanning).toBe(false);
    });

    test('gives a freed slot to the next watch of the roster', async () => {
      const classroom = await setUpOpenDashboard(profile, repeatWatch(12));

      classroom.simulator.updateWatch('w1', { isInRange: false });
      await advanceTime(3000);

      expect(classroom.getStatus('w9')).toBe('calm');
    });

    test('keeps the over-limit list while a freed slot is refilled', async () => {
      const classroom = await setUpOpenDashboard(profile, repeatWatch(12));

      classroom.simulator.dropConnection('w1');

      expect(classroom.listOverLimitWatchIds()).toEqual(['w9', 'w10', 'w11', 'w12']);
    });
  });

  describe('when another class has taken the slot of a watch in the running class session', () => {
    async function setUpTakenSlot() {
      const watches = [...repeatWatch(7), ...repeatWatch(3, { classId: 'class-b' })];
      const classroom = await setUpOpenDashboard(profile, watches);
      classroom.classMonitor.startClassSession('class-a');
      classroom.openDashboard('class-b');
      classroom.simulator.updateWatch('w1', { isInRange: false });
      await advanceTime(10_000);
      return classroom;
    }

    // Freeing the slot adds one 250 ms scan batch to the usual 3 s.
    test('shows that watch live within 3250 ms of its return', async () => {
      const { simulator, getStatus } = await setUpTakenSlot();

      simulator.updateWatch('w1', { isInRange: true });
      await advanceTime(3250);

      expect(getStatus('w1')).toBe('calm');
    });

    test('retries that watch after a failed attempt', async () => {
      const { simulator, getStatus } = await setUpTakenSlot();

      simulator.updateWatch('w1', { isInRange: true, connectFailureCount: 1 });
      await advanceTime(15_000);

      expect(getStatus('w1')).toBe('calm');
    });

    test('preempts only the last connected watch of the other class', async () => {
      const classroom = await setUpTakenSlot();

      classroom.simulator.updateWatch('w1', { isInRange: true });
      await advanceTime(10_000);

      expect(classroom.listOverLimitWatchIds()).toEqual(['w9', 'w10']);
    });

    test('preempts nothing while that watch is absent', async () => {
      const classroom = await setUpTakenSlot();

      expect(classroom.listOverLimitWatchIds()).toEqual(['w1', 'w10']);
    });
  });

  test('reports no absent watch as over the limit while a slot is free', async () => {
    const watches = [...repeatWatch(7), ...repeatWatch(5, { isInRange: false })];

    const classroom = await setUpOpenDashboard(profile, watches);

    expect(classroom.listOverLimitWatchIds()).toEqual([]);
  });

  describe('on a device whose limit is 3', () => {
    async function setUpLimitedDevice() {
      const classroom = setUpClassroom(profile, [...repeatWatch(6), { ownership: 'unregistered' }]);
      classroom.simulator.updateDevice({ connectionLimit: 3 });
      classroom.openDashboard();
      await advanceTime(30_000);
      return classroom;
    }

    test('keeps three watches live', async () => {
      const classroom = await setUpLimitedDevice();

      await advanceTime(60_000);

      expect(classroom.listLiveWatchIds()).toEqual(['w1', 'w2', 'w3']);
    });

    test('reports the rest as over the limit', async () => {
      const classroom = await setUpLimitedDevice();

      expect(classroom.listOverLimitWatchIds()).toEqual(['w4', 'w5', 'w6']);
    });

    test('connects the rest when the limit rises', async () => {
      const classroom = await setUpLimitedDevice();

      classroom.simulator.updateDevice({ connectionLimit: 7 });
      await advanceTime(15_000);

      expect(classroom.listLiveWatchIds()).toHaveLength(6);
    });

    test('can still identify a new watch', async () => {
      const { pairing, getDeviceId } = await setUpLimitedDevice();
      pairing.startScan();

      const result = pairing.identifyWatch(getDeviceId('w7'));
      await advanceTime(2000);

      await expect(result).resolves.toMatchObject({ status: 'identified' });
    });
  });

  test('does not infer a device limit from two failures of the fourth watch', async () => {
    const watches = [...repeatWatch(3), { connectFailureCount: 2 }];
    const classroom = await setUpOpenDashboard(profile, watches);

    await advanceTime(5000);

    expect(classroom.listOverLimitWatchIds()).toEqual([]);
  });

  test('does not infer a device limit below a connection count already reached', async () => {
    const classroom = await setUpOpenDashboard(profile, repeatWatch(5));

    classroom.simulator.updateWatch('w5', { fault: 'connectHangs' });
    classroom.simulator.dropConnection('w5');
    await advanceTime(40_000);

    expect(classroom.listOverLimitWatchIds()).toEqual([]);
  });
});
