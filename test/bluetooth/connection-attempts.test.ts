import { advanceTime, advanceUntil, repeatStep } from './fake-time';
import { PROFILES, repeatWatch, setUpClassroom, setUpOpenDashboard } from './set-up-classroom';

describe.each(PROFILES)('%s', (profile) => {
  test('makes one attempt per watch when connecting outlasts ten advertisements', async () => {
    const classroom = await setUpOpenDashboard(profile, repeatWatch(2, { connectDelayMs: 1000 }));

    expect(classroom.listAttemptedWatchIds()).toEqual(['w1', 'w2']);
  });

  describe('with seven watches absent', () => {
    const watches = [...repeatWatch(7, { isInRange: false }), {}];

    test('shows the eighth live within 3 s', async () => {
      const classroom = setUpClassroom(profile, watches);

      classroom.openDashboard();
      await advanceTime(3000);

      expect(classroom.listLiveWatchIds()).toEqual(['w8']);
    });

    test('makes no attempt on them', async () => {
      const classroom = await setUpOpenDashboard(profile, watches);

      expect(classroom.listAttemptedWatchIds()).toEqual(['w8']);
    });
  });

  describe('with a first watch that never accepts', () => {
    test('delays the others by one 8 s timeout at most', async () => {
      const classroom = setUpClassroom(profile, [{ fault: 'connectHangs' }, {}, {}]);

      classroom.openDashboard();
      await advanceTime(8000 + 3500);

      expect(classroom.listLiveWatchIds()).toEqual(['w2', 'w3']);
    });

    test('retries it after the watches that have not failed', async () => {
      const slowWatches = repeatWatch(3, { connectDelayMs: 2000 });
      const classroom = setUpClassroom(profile, [{ fault: 'connectHangs' }, ...slowWatches]);

      classroom.openDashboard();
      await advanceTime(20_000);

      expect(classroom.listAttemptedWatchIds()).toEqual(['w1', 'w2', 'w3', 'w4', 'w1']);
    });

    test('retries it every 10 s', async () => {
      const classroom = setUpClassroom(profile, [{ fault: 'connectHangs' }]);
      classroom.openDashboard();
      await advanceUntil(() => classroom.listAttemptedWatchIds().length === 1);

      const intervalMs = await advanceUntil(() => classroom.listAttemptedWatchIds().length === 2);

      expect(intervalMs).toBe(10_000);
    });
  });

  describe.each(['dropsBeforeDiscovery', 'discoveryHangs', 'serialReadFails'] as const)(
    'when the setup fails (%s)',
    (fault) => {
      test('releases the slot', async () => {
        const classroom = await setUpOpenDashboard(profile, [{ fault }, ...repeatWatch(8)]);

        await advanceTime(5000);

        expect(classroom.listLiveWatchIds()).toHaveLength(8);
      });

      test('disconnects the watch', async () => {
        const { simulator } = await setUpOpenDashboard(profile, [{ fault }]);

        expect(simulator.getStatistics().connectionCount).toBe(0);
      });

      test('retries the setup', async () => {
        const classroom = await setUpOpenDashboard(profile, [{ fault }]);

        classroom.simulator.updateWatch('w1', { fault: null });
        await advanceTime(3000);

        expect(classroom.getStatus('w1')).toBe('calm');
      });
    },
  );

  test('connects on the third attempt after two GATT 133 failures', async () => {
    const classroom = setUpClassroom(profile, [{ connectFailureCount: 2 }]);

    classroom.openDashboard();
    await advanceTime(23_000);

    expect(classroom.getStatus('w1')).toBe('calm');
  });

  test('reconnects two watches that return together after dropping 1 s apart', async () => {
    const { simulator, listLiveWatchIds } = await setUpOpenDashboard(profile, repeatWatch(2));
    simulator.updateWatch('w1', { isInRange: false });
    await advanceTime(1000);
    simulator.updateWatch('w2', { isInRange: false });
    await advanceTime(5000);

    simulator.updateWatch('w1', { isInRange: true });
    simulator.updateWatch('w2', { isInRange: true });
    await advanceTime(4000);

    expect(listLiveWatchIds()).toEqual(['w1', 'w2']);
  });

  test('waits 1 s before reconnecting to the same device id', async () => {
    const classroom = await setUpOpenDashboard(profile, [{}]);

    classroom.simulator.dropConnection('w1');
    const delayMs = await advanceUntil(() => classroom.listAttemptedWatchIds().length === 2);

    expect(delayMs).toBe(1000);
  });

  test('finds a watch that arrives at minute 40', async () => {
    const options = { advertisingIntervalMs: 1000 };
    const classroom = await setUpOpenDashboard(profile, [{ isInRange: false }], options);
    jest.advanceTimersByTime(40 * 60_000);

    classroom.simulator.updateWatch('w1', { isInRange: true });
    await advanceTime(5000);

    expect(classroom.getStatus('w1')).toBe('calm');
  });

  test('stops scanning when every target is connected', async () => {
    const { simulator } = await setUpOpenDashboard(profile, repeatWatch(2));

    expect(simulator.getStatistics().isScanning).toBe(false);
  });

  test('holds no more resources after 50 reconnections', async () => {
    const classroom = await setUpOpenDashboard(profile, repeatWatch(2));
    const initialResources = classroom.countResources();

    await repeatStep(50, 4000, () => classroom.simulator.dropConnection('w1'));
    await advanceTime(30_000);

    expect(classroom.countResources()).toEqual(initialResources);
  });
});
