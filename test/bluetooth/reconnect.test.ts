import { advanceTime, advanceUntil } from './fake-time';
import { PROFILES, repeatWatch, setUpClassroom, setUpOpenDashboard } from './set-up-classroom';

describe.each(PROFILES)('reconnectWatch on %s', (profile) => {
  test('skips the retry interval', async () => {
    const classroom = setUpClassroom(profile, [{ connectFailureCount: 1 }]);
    classroom.openDashboard();
    await advanceTime(2000);

    classroom.watchMonitor.reconnectWatch('w1');

    expect(classroom.listAttemptedWatchIds()).toEqual(['w1', 'w1']);
  });

  test('replaces an open connection', async () => {
    const classroom = await setUpOpenDashboard(profile, [{}]);

    classroom.watchMonitor.reconnectWatch('w1');
    await advanceTime(5000);

    expect(classroom.listAttemptedWatchIds()).toEqual(['w1', 'w1']);
  });

  test('starts no second attempt while the watch is connecting', async () => {
    const classroom = setUpClassroom(profile, [{ connectDelayMs: 3000 }]);
    classroom.openDashboard();
    await advanceTime(1000);

    classroom.watchMonitor.reconnectWatch('w1');
    await advanceTime(10_000);

    expect(classroom.listAttemptedWatchIds()).toEqual(['w1']);
  });

  test('does not wait for the hanging attempt of another watch', async () => {
    const classroom = setUpClassroom(profile, [{ fault: 'connectHangs' }, {}]);
    classroom.openDashboard();
    await advanceTime(1000);

    classroom.watchMonitor.reconnectWatch('w2');
    await advanceTime(3000);

    expect(classroom.getStatus('w2')).toBe('calm');
  });

  test.each([
    { elapsedMs: 9999, connection: 'connecting' },
    { elapsedMs: 10_000, connection: 'disconnected' },
  ])(
    'shows an absent watch as $connection after $elapsedMs ms',
    async ({ elapsedMs, connection }) => {
      const classroom = await setUpOpenDashboard(profile, [{ isInRange: false }]);

      classroom.watchMonitor.reconnectWatch('w1');
      await advanceTime(elapsedMs);

      expect(classroom.getLink('w1').connection).toBe(connection);
    },
  );

  test('connects an owned watch that is not a target', async () => {
    const classroom = setUpClassroom(profile, [{ ownership: 'unassigned' }]);

    classroom.watchMonitor.reconnectWatch('w1');
    await advanceTime(20_000);

    expect(classroom.getStatus('w1')).toBe('calm');
  });

  test('releases a watch that is not a target when the last class screen closes', async () => {
    const classroom = await setUpOpenDashboard(profile, [{ ownership: 'unassigned' }]);
    classroom.watchMonitor.reconnectWatch('w1');
    await advanceUntil(() => classroom.isLive('w1'));

    classroom.closeDashboard();

    expect(classroom.simulator.getStatistics().connectionCount).toBe(0);
  });

  test('gives an over-limit target the slot of the last connected target', async () => {
    const classroom = await setUpOpenDashboard(profile, repeatWatch(9));

    classroom.watchMonitor.reconnectWatch('w9');
    await advanceTime(20_000);

    expect(classroom.listOverLimitWatchIds()).toEqual(['w8']);
  });

  test('takes no slot from a target for a watch that is not one', async () => {
    const classroom = await setUpOpenDashboard(profile, [
      ...repeatWatch(8),
      { ownership: 'unassigned' },
    ]);

    classroom.watchMonitor.reconnectWatch('w9');
    await advanceTime(20_000);

    expect(classroom.listAttemptedWatchIds()).toHaveLength(8);
  });
});
