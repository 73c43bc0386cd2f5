import { advanceTime, advanceUntil, repeatStep } from './fake-time';
import { PROFILES, repeatWatch, setUpClassroom, setUpOpenDashboard } from './set-up-classroom';

describe.each(PROFILES)('%s', (profile) => {
  test('constructs no BLE client for a roster without watches', async () => {
    const watches = repeatWatch(2, { ownership: 'unregistered' });
    const { simulator, deviceStatus } = await setUpOpenDashboard(profile, watches);

    deviceStatus.setState({ isForeground: false });
    deviceStatus.setState({ isForeground: true });
    await advanceTime(1000);

    expect(simulator.getStatistics().isClientConstructed).toBe(false);
  });

  test('constructs no BLE client before a class is opened', async () => {
    const { simulator } = setUpClassroom(profile, [{}]);

    await advanceTime(10_000);

    expect(simulator.getStatistics().isClientConstructed).toBe(false);
  });

  test('attempts only the assigned watches of the open class', async () => {
    const classroom = await setUpOpenDashboard(profile, [
      { ownership: 'unregistered' },
      { ownership: 'unregistered', isNameless: true },
      { ownership: 'unassigned' },
      { classId: 'class-b' },
      { isInRange: false },
      {},
    ]);

    expect(classroom.listAttemptedWatchIds()).toEqual(['w6']);
  });

  test('keeps a connection after the dashboard closes', async () => {
    const classroom = await setUpOpenDashboard(profile, [{}]);

    classroom.closeDashboard();
    await advanceTime(60_000);

    expect(classroom.getStatus('w1')).toBe('calm');
  });

  test('does not retry a dropped watch after the dashboard closes', async () => {
    const classroom = await setUpOpenDashboard(profile, [{}]);
    classroom.closeDashboard();

    classroom.simulator.dropConnection('w1');
    await advanceTime(20_000);

    expect(classroom.listAttemptedWatchIds()).toEqual(['w1']);
  });

  test('retries a dropped watch without a screen while a class session runs', async () => {
    const classroom = await setUpOpenDashboard(profile, [{}]);
    classroom.classMonitor.startClassSession('class-a');
    classroom.closeDashboard();

    classroom.simulator.dropConnection('w1');
    await advanceTime(5000);

    expect(classroom.getStatus('w1')).toBe('calm');
  });

  test.each([
    { stage: 'connecting', delayMs: 290 },
    { stage: 'discovery', delayMs: 490 },
    { stage: 'the serial read', delayMs: 520 },
  ])('releases a watch when the class changes at the end of $stage', async ({ delayMs }) => {
    const classroom = setUpClassroom(profile, [{}, { classId: 'class-b' }]);
    classroom.openDashboard();
    await advanceUntil(() => classroom.getLink('w1').connection === 'connecting');
    await advanceTime(delayMs);

    classroom.openDashboard('class-b');
    await advanceTime(5000);

    expect(classroom.simulator.store.getState().connectedWatchIds).toEqual(['w2']);
  });

  test('releases a watch that is unassigned before its native attempt starts', async () => {
    const classroom = setUpClassroom(profile, [{}]);
    classroom.openDashboard();
    await advanceUntil(() => classroom.simulator.getStatistics().isScanning);
    // The synchronous advance starts the attempt, but runs no promise callback.
    jest.advanceTimersByTime(250);

    classroom.roster.assignWatch('s1', null);
    await advanceTime(5000);

    expect(classroom.simulator.getStatistics().connectionCount).toBe(0);
  });

  describe('when a student moves from a watch that sends high to one that sends calm', () => {
    async function setUpMovedStudent() {
      const classroom = await setUpOpenDashboard(profile, [{ activityState: 'high' }, {}]);
      classroom.classMonitor.startClassSession('class-a');
      classroom.simulator.sendPacket('w1', 'high');
      await advanceTime(4000);
      classroom.simulator.sendPacket('w1', 'high');
      classroom.roster.assignWatch('s1', 'w2');
      return classroom;
    }

    test('shows no state until the new watch sends one', async () => {
      const classroom = await setUpMovedStudent();

      expect(classroom.getCardStatus('s1')).toBe('waitingForData');
    });

    test('shows the state of the new watch', async () => {
      const classroom = await setUpMovedStudent();

      await advanceTime(10_000);

      expect(classroom.getCardStatus('s1')).toBe('calm');
    });

    test('adds nothing to the total after the move', async () => {
      const classroom = await setUpMovedStudent();

      await advanceTime(10_000);

      expect(classroom.getFidgetMs('s1')).toBe(4000);
    });
  });

  describe('when one of eight watches is deleted', () => {
    test('keeps the other seven live without a gap', async () => {
      const classroom = await setUpOpenDashboard(profile, repeatWatch(8));
      const liveCounts = new Set();
      classroom.watchMonitor.store.subscribe(() =>
        liveCounts.add(classroom.listLiveWatchIds().length),
      );

      classroom.roster.deleteWatch('w3');
      await advanceTime(40_000);

      expect([...liveCounts]).toEqual([7]);
    });

    test('removes its link', async () => {
      const { roster, watchMonitor } = await setUpOpenDashboard(profile, repeatWatch(8));

      roster.deleteWatch('w3');
      await advanceTime(40_000);

      expect(watchMonitor.store.getState().linksByWatchId).not.toHaveProperty('w3');
    });
  });

  test('holds no more resources after 20 class changes', async () => {
    const watches = [...repeatWatch(3), ...repeatWatch(3, { classId: 'class-b' })];
    const classroom = await setUpOpenDashboard(profile, watches);
    const initialResources = classroom.countResources();

    await repeatStep(20, 1700, (index) =>
      classroom.openDashboard(['class-b', 'class-a'][index % 2]),
    );
    await advanceTime(30_000);

    expect(classroom.countResources()).toEqual(initialResources);
  });

  test('holds no resources after disposal', async () => {
    const classroom = await setUpOpenDashboard(profile, [{}, {}, { fault: 'connectHangs' }]);
    classroom.pairing.startScan();
    classroom.simulator.updateWatch('w2', { isInRange: false });
    classroom.watchMonitor.reconnectWatch('w2');
    await advanceTime(3000);

    classroom.watchMonitor.dispose();
    await advanceTime(100);

    expect(classroom.countResources()).toEqual({
      listenerCount: 0,
      connectionCount: 0,
      timerCount: 0,
    });
  });
});
