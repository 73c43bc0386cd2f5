import { createInMemoryStorage } from '@classroom/dev/src/fakes/in-memory-storage';

import { advanceTime } from './fake-time';
import { PROFILES, setUpOpenDashboard } from './set-up-classroom';
import { identifyWatch, setUpPairing } from './set-up-pairing';

describe.each(PROFILES)('%s', (profile) => {
  test('normalizes the serial into the hardware id', async () => {
    const classroom = await setUpPairing(profile, [
      { ownership: 'unregistered', serial: ' sé-4f:2a\0\0' },
    ]);

    const result = await identifyWatch(classroom, 'w1');

    expect(result).toEqual({ status: 'identified', hardwareId: 'SÉ-4F:2A', shortId: '0S4F2A' });
  });

  test.each([
    { missingPart: 'serial characteristic', firmware: '1.0' },
    { missingPart: 'Device Information service', firmware: null },
  ])('identifies a watch without the $missingPart by its device id', async ({ firmware }) => {
    const classroom = await setUpPairing(profile, [
      { ownership: 'unregistered', serial: null, firmware },
    ]);

    const result = await identifyWatch(classroom, 'w1');

    expect(result).toMatchObject({ hardwareId: classroom.getDeviceId('w1') });
  });

  test('reconnects a watch without a serial by its device id', async () => {
    const { getStatus } = await setUpOpenDashboard(profile, [{ serial: null }]);

    expect(getStatus('w1')).toBe('calm');
  });

  describe('on a device other than the one that paired the watch', () => {
    const options = { deviceName: 'second tablet' };

    test('connects without pairing', async () => {
      const { getStatus } = await setUpOpenDashboard(profile, [{}], options);

      expect(getStatus('w1')).toBe('calm');
    });

    test('lists the watch as owned', async () => {
      const { pairing } = await setUpPairing(profile, [{}], options);

      expect(pairing.store.getState().discoveredWatches).toMatchObject([{ watchId: 'w1' }]);
    });
  });

  test('connects a nameless watch after a restart by its stored device id', async () => {
    const storage = createInMemoryStorage();
    await identifyWatch(await setUpPairing(profile, [{ isNameless: true }], { storage }), 'w1');

    const { getStatus } = await setUpOpenDashboard(profile, [{ isNameless: true }], { storage });

    expect(getStatus('w1')).toBe('calm');
  });

  test.each([
    { fault: 'corrupt', methods: { getItem: () => Promise.resolve('[{"deviceId') } },
    { fault: 'unreadable', methods: { getItem: () => Promise.reject(new Error('read failed')) } },
    { fault: 'unwritable', methods: { setItem: () => Promise.reject(new Error('write failed')) } },
  ])('connects a named watch when the stored device ids are $fault', async ({ methods }) => {
    const storage = { ...createInMemoryStorage(), ...methods };

    const { getStatus } = await setUpOpenDashboard(profile, [{}], { storage });

    expect(getStatus('w1')).toBe('calm');
  });

  describe('with an unregistered watch that has the short id of an absent target', () => {
    const setUpCollision = () =>
      setUpOpenDashboard(profile, [
        { serial: 'A-123456', isInRange: false },
        { serial: 'B-123456', ownership: 'unregistered', activityState: 'high' },
      ]);

    test('attributes nothing to the target', async () => {
      const { getLink } = await setUpCollision();

      expect(getLink('w1')).toMatchObject({ connection: 'disconnected', lastSeenAtMs: null });
    });

    test('disconnects after reading the serial', async () => {
      const { simulator } = await setUpCollision();

      expect(simulator.getStatistics().connectionCount).toBe(0);
    });

    test('makes no second attempt on it', async () => {
      const classroom = await setUpCollision();

      await advanceTime(30_000);

      expect(classroom.listAttemptedWatchIds()).toEqual(['w2']);
    });

    test('connects the target when it arrives', async () => {
      const { simulator, getStatus } = await setUpCollision();

      simulator.updateWatch('w1', { isInRange: true });
      await advanceTime(3000);

      expect(getStatus('w1')).toBe('calm');
    });
  });

  test('tells two targets with one short id apart', async () => {
    const classroom = await setUpOpenDashboard(profile, [
      { serial: 'A-123456', isInRange: false },
      { serial: 'B-123456' },
    ]);

    expect(classroom.listLiveWatchIds()).toEqual(['w2']);
  });

  test('lists a watch as new when the owned watch with its short id is connected', async () => {
    const { pairing } = await setUpOpenDashboard(profile, [
      { serial: 'A-123456' },
      { serial: 'B-123456', ownership: 'unregistered' },
    ]);

    pairing.startScan();
    await advanceTime(1000);

    expect(pairing.store.getState().discoveredWatches).toMatchObject([{ watchId: null }]);
  });

  test('accepts no packet from a second watch with the serial of a connected one', async () => {
    const classroom = await setUpOpenDashboard(profile, [
      { serial: 'A-123456' },
      { serial: 'A-123456', ownership: 'unregistered' },
    ]);
    await identifyWatch(classroom, 'w2');

    classroom.simulator.sendPacket('w2', 'high');

    expect(classroom.getStatus('w1')).toBe('calm');
  });

  test('rejects a known device id whose serial has changed', async () => {
    const { simulator, getStatus } = await setUpOpenDashboard(profile, [{}]);

    simulator.updateWatch('w1', { serial: 'XX-100001' });
    simulator.rebootWatch('w1');
    await advanceTime(10_000);

    expect(getStatus('w1')).toBe('notConnected');
  });
});
