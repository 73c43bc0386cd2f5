import { advanceTime, advanceUntil } from './fake-time';
import { PROFILES, setUpClassroom, setUpOpenDashboard } from './set-up-classroom';

describe.each(PROFILES)('%s', (profile) => {
  async function setUpLastPacket() {
    const classroom = await setUpOpenDashboard(profile, [{ isSilent: true }]);
    classroom.simulator.sendPacket('w1', 'low');
    return classroom;
  }

  describe('when packets stop over a live link', () => {
    test.each([
      { ageMs: 29_999, connection: 'connected' },
      { ageMs: 30_000, connection: 'lost' },
    ])('is $connection after $ageMs ms', async ({ ageMs, connection }) => {
      const { getLink } = await setUpLastPacket();

      await advanceTime(ageMs);

      expect(getLink('w1').connection).toBe(connection);
    });

    test('has reconnected after 35 s', async () => {
      const classroom = await setUpLastPacket();

      await advanceTime(35_000);

      expect(classroom.listAttemptedWatchIds()).toEqual(['w1', 'w1']);
    });

    test('stays lost through silent reconnections', async () => {
      const { watchMonitor, simulator, getLink } = await setUpLastPacket();
      await advanceTime(30_000);
      const connections = new Set();
      watchMonitor.store.subscribe(() => connections.add(getLink('w1').connection));

      simulator.updateWatch('w1', { connectFailureCount: 1 });
      await advanceTime(90_000);

      expect([...connections]).toEqual(['lost']);
    });

    test('is live at the first valid packet after the reconnection', async () => {
      const { simulator, getStatus } = await setUpLastPacket();
      await advanceTime(35_000);

      simulator.sendPacket('w1', 'high');

      expect(getStatus('w1')).toBe('high');
    });
  });

  test('is lost 30 s after connecting if no packet ever arrives', async () => {
    const { openDashboard, getLink } = setUpClassroom(profile, [{ isSilent: true }]);
    openDashboard();
    await advanceUntil(() => getLink('w1').connection === 'connected');

    const elapsedMs = await advanceUntil(() => getLink('w1').connection === 'lost');

    expect(elapsedMs).toBe(30_000);
  });

  test.each([
    { ageMs: 0, connection: 'disconnected' },
    { ageMs: 29_999, connection: 'disconnected' },
    { ageMs: 30_000, connection: 'lost' },
  ])('is $connection $ageMs ms after the system drops the link', async ({ ageMs, connection }) => {
    const { simulator, getLink } = await setUpLastPacket();

    simulator.updateWatch('w1', { isInRange: false });
    await advanceTime(ageMs);

    expect(getLink('w1')).toMatchObject({ connection, lastSeenAtMs: 10_000 });
  });

  test('does not show the previous connection’s state after a reconnection', async () => {
    const { simulator, getStatus } = await setUpLastPacket();

    simulator.dropConnection('w1');
    await advanceTime(3000);

    expect(getStatus('w1')).toBe('waitingForData');
  });

  test('keeps a connection that opened just before the watch became lost', async () => {
    const { simulator, getStatus } = await setUpLastPacket();
    simulator.updateWatch('w1', { isInRange: false });
    await advanceTime(28_500);

    simulator.updateWatch('w1', { isInRange: true, isSilent: false });
    await advanceTime(3000);

    expect(getStatus('w1')).toBe('low');
  });

  test('never becomes lost after a class change', async () => {
    const { openDashboard, getLink } = await setUpLastPacket();

    openDashboard('class-b');
    await advanceTime(60_000);

    expect(getLink('w1').connection).toBe('disconnected');
  });

  test('never becomes lost in the background', async () => {
    const { deviceStatus, getLink } = await setUpLastPacket();

    deviceStatus.setState({ isForeground: false });
    await advanceTime(60_000);

    expect(getLink('w1').connection).toBe('disconnected');
  });

  test('stops being lost when it is unassigned', async () => {
    const { roster, getLink } = await setUpLastPacket();
    await advanceTime(35_000);

    roster.assignWatch('s1', null);

    expect(getLink('w1').connection).toBe('disconnected');
  });
});
