import { advanceTime, repeatStep } from './fake-time';
import { PROFILES, repeatWatch, setUpClassroom, setUpOpenDashboard } from './set-up-classroom';

describe.each(PROFILES)('%s', (profile) => {
  /** Its watch is connected, and sent "low" with sequence number 7 just now, at 10,000 ms. */
  async function setUpSilentWatch() {
    const classroom = await setUpOpenDashboard(profile, [{ isSilent: true }]);
    classroom.simulator.sendPacket('w1', [1, 7, 0, 0]);
    const handleReading = jest.fn();
    classroom.watchMonitor.subscribeToReadings(handleReading);
    return { ...classroom, handleReading };
  }

  test('passes an accepted packet to the reading listeners', async () => {
    const { simulator, handleReading } = await setUpSilentWatch();

    simulator.sendPacket('w1', [2, 8, 0, 0]);

    expect(handleReading.mock.calls).toEqual([
      [{ watchId: 'w1', state: 'high', sequenceNumber: 8, receivedAtMs: 10_000 }],
    ]);
  });

  test.each([
    { kind: 'the next', previousNumber: 8, sequenceNumber: 9 },
    { kind: 'a wrapped', previousNumber: 255, sequenceNumber: 0 },
    { kind: 'a later', previousNumber: 8, sequenceNumber: 200 },
    { kind: 'an earlier', previousNumber: 8, sequenceNumber: 7 },
  ])('accepts $kind sequence number', async ({ previousNumber, sequenceNumber }) => {
    const { simulator, getStatus } = await setUpSilentWatch();
    simulator.sendPacket('w1', [0, previousNumber, 0, 0]);

    simulator.sendPacket('w1', [2, sequenceNumber, 0, 0]);

    expect(getStatus('w1')).toBe('high');
  });

  test('accepts the last sequence number again on a new connection', async () => {
    const { simulator, getStatus } = await setUpSilentWatch();
    simulator.rebootWatch('w1');
    await advanceTime(3000);

    simulator.sendPacket('w1', [2, 7, 0, 0]);

    expect(getStatus('w1')).toBe('high');
  });

  test('accepts equal sequence numbers from eight watches', async () => {
    const classroom = await setUpOpenDashboard(profile, repeatWatch(8, { isSilent: true }));

    await repeatStep(8, 0, (index) =>
      classroom.simulator.sendPacket(`w${index + 1}`, [2, 7, 0, 0]),
    );

    expect(classroom.listLiveWatchIds()).toHaveLength(8);
  });

  describe.each([
    { kind: 'state byte 3', packet: [3, 8, 0, 0] },
    { kind: '3 bytes', packet: [2, 8, 0] },
    { kind: 'no bytes', packet: [] },
    { kind: 'a null value', packet: null },
    { kind: 'a repeated sequence number', packet: [2, 7, 0, 0] },
  ])('a packet with $kind', ({ packet }) => {
    test('leaves the link unchanged', async () => {
      const { simulator, getLink } = await setUpSilentWatch();
      await advanceTime(1000);

      simulator.sendPacket('w1', packet);

      expect(getLink('w1')).toMatchObject({ activityState: 'low', lastSeenAtMs: 10_000 });
    });

    test('does not postpone the disconnection at 30 s', async () => {
      const { simulator } = await setUpSilentWatch();
      await advanceTime(29_000);

      simulator.sendPacket('w1', packet);
      await advanceTime(1000);

      expect(simulator.getStatistics().connectionCount).toBe(0);
    });
  });

  test('replaces no other link for a packet', async () => {
    const { simulator, getLink } = await setUpOpenDashboard(profile, repeatWatch(2));
    const otherLink = getLink('w2');

    simulator.sendPacket('w1', 'high');

    expect(getLink('w2')).toBe(otherLink);
  });

  test('notifies the store once for a packet', async () => {
    const { simulator, watchMonitor } = await setUpSilentWatch();
    const handleChange = jest.fn();
    watchMonitor.store.subscribe(handleChange);

    simulator.sendPacket('w1', 'high');

    expect(handleChange).toHaveBeenCalledTimes(1);
  });

  describe('after the monitor is removed', () => {
    test('ignores a late packet', async () => {
      const { roster, handleReading } = await setUpSilentWatch();

      roster.assignWatch('s1', null);
      await advanceTime(1000);

      expect(handleReading).not.toHaveBeenCalled();
    });

    test('ignores the late error 2', async () => {
      const { watchMonitor, getLink } = await setUpSilentWatch();

      watchMonitor.reconnectWatch('w1');
      await advanceTime(100);

      expect(getLink('w1').connection).toBe('connecting');
    });
  });

  test('reports a connected watch without a packet as waiting for data', async () => {
    const { getStatus } = await setUpOpenDashboard(profile, [{ isSilent: true }]);

    expect(getStatus('w1')).toBe('waitingForData');
  });

  test.each([
    { ageMs: 15_000, status: 'low' },
    { ageMs: 15_001, status: 'noRecentData' },
    { ageMs: 29_999, status: 'noRecentData' },
    { ageMs: 30_000, status: 'notConnected' },
  ])('reports $status when the last packet is $ageMs ms old', async ({ ageMs, status }) => {
    const { getStatus } = await setUpSilentWatch();

    await advanceTime(ageMs);

    expect(getStatus('w1')).toBe(status);
  });

  test('shows the state again at the first packet after a stale period', async () => {
    const { simulator, getStatus } = await setUpSilentWatch();
    await advanceTime(20_000);

    simulator.sendPacket('w1', 'low');

    expect(getStatus('w1')).toBe('low');
  });

  describe.each([-3_600_000, 3_600_000])('after a system time change of %d ms', (offsetMs) => {
    test('keeps the age of the last packet', async () => {
      const { clock, getLink } = await setUpSilentWatch();
      await advanceTime(2000);

      jest.setSystemTime(Date.now() + offsetMs);

      expect(clock.getNowMs() - getLink('w1').lastSeenAtMs).toBe(2000);
    });

    test('adds only the elapsed time to the total', async () => {
      const { classMonitor, simulator, getFidgetMs } = await setUpSilentWatch();
      classMonitor.startClassSession('class-a');
      simulator.sendPacket('w1', 'low');
      await advanceTime(2000);

      jest.setSystemTime(Date.now() + offsetMs);
      simulator.sendPacket('w1', 'low');

      expect(getFidgetMs('s1')).toBe(2000);
    });
  });

  test('does not advance the last-seen time for a reconnection', async () => {
    const { simulator, getLink } = await setUpSilentWatch();

    simulator.dropConnection('w1');
    await advanceTime(10_000);

    expect(getLink('w1')).toMatchObject({ connection: 'connected', lastSeenAtMs: 10_000 });
  });

  test.each([
    { reportedRssi: -75, rssi: -75 },
    { reportedRssi: 0, rssi: null },
    { reportedRssi: 127, rssi: null },
    { reportedRssi: null, rssi: null },
  ])('stores a polled RSSI of $reportedRssi as $rssi', async ({ reportedRssi, rssi }) => {
    const { simulator, getLink } = await setUpOpenDashboard(profile, [{}]);

    simulator.updateWatch('w1', { rssi: reportedRssi });
    await advanceTime(6000);

    expect(getLink('w1').rssi).toBe(rssi);
  });

  test('starts no RSSI read while one is pending', async () => {
    const classroom = setUpClassroom(profile, [{ fault: 'rssiReadHangs' }]);
    const readRssi = jest.spyOn(classroom.simulator.getBleClient(), 'readRSSIForDevice');

    classroom.openDashboard();
    await advanceTime(60_000);

    expect(readRssi).toHaveBeenCalledTimes(1);
  });

  test.each([
    { reportedFirmware: '2.0.1\0\0', firmware: '2.0.1' },
    { reportedFirmware: null, firmware: null },
  ])('stores the firmware version $firmware', async ({ reportedFirmware, firmware }) => {
    const { getLink } = await setUpOpenDashboard(profile, [{ firmware: reportedFirmware }]);

    expect(getLink('w1')).toMatchObject({ connection: 'connected', firmware });
  });
});
