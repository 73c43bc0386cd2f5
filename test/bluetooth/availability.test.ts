import { advanceTime, repeatStep } from './fake-time';
import { PROFILES, repeatWatch, setUpClassroom, setUpOpenDashboard } from './set-up-classroom';

describe.each(PROFILES)('%s', (profile) => {
  describe.each([true, false])(
    'with Bluetooth off (disconnection events: %s)',
    (hasPowerOffEvents) => {
      async function setUpBluetoothOff() {
        const classroom = await setUpOpenDashboard(profile, repeatWatch(3));
        classroom.simulator.updateDevice({ adapterState: 'PoweredOff', hasPowerOffEvents });
        await advanceTime(0);
        return classroom;
      }

      test('shows no watch live', async () => {
        const classroom = await setUpBluetoothOff();

        expect(classroom.listLiveWatchIds()).toEqual([]);
      });

      test('reports poweredOff', async () => {
        const classroom = await setUpBluetoothOff();

        expect(classroom.getBluetoothStatus()).toBe('poweredOff');
      });

      test('reports the watches lost after 30 s', async () => {
        const classroom = await setUpBluetoothOff();

        await advanceTime(30_000);

        expect(classroom.getLink('w1').connection).toBe('lost');
      });

      test('shows every watch live after it is switched on', async () => {
        const classroom = await setUpBluetoothOff();

        classroom.simulator.updateDevice({ adapterState: 'PoweredOn' });
        await advanceTime(5000);

        expect(classroom.listLiveWatchIds()).toEqual(['w1', 'w2', 'w3']);
      });
    },
  );

  test.each([
    { device: { adapterState: 'Unsupported' }, status: 'unsupported' },
    { device: { adapterState: 'Unknown' }, status: 'unknown' },
    { device: { permission: 'denied' }, status: 'denied' },
  ] as const)('reports $status for $device', async ({ device, status }) => {
    const classroom = setUpClassroom(profile, [{}]);
    classroom.simulator.updateDevice(device);

    classroom.openDashboard();
    await advanceTime(1000);

    expect(classroom.getBluetoothStatus()).toBe(status);
  });

  describe('in the background', () => {
    async function setUpBackground() {
      const classroom = await setUpOpenDashboard(profile, [{}, { isInRange: false }]);
      classroom.deviceStatus.setState({ isForeground: false });
      await advanceTime(5000);
      const returnToForeground = () => {
        classroom.deviceStatus.setState({ isForeground: true });
        return advanceTime(3000);
      };
      return { ...classroom, returnToForeground };
    }

    test('stops scanning', async () => {
      const { simulator } = await setUpBackground();

      expect(simulator.getStatistics().isScanning).toBe(false);
    });

    test('disconnects', async () => {
      const { simulator } = await setUpBackground();

      expect(simulator.getStatistics().connectionCount).toBe(0);
    });

    test('reconnects on return', async () => {
      const classroom = await setUpBackground();

      await classroom.returnToForeground();

      expect(classroom.getStatus('w1')).toBe('calm');
    });

    test('reports a withdrawn permission on return', async () => {
      const classroom = await setUpBackground();
      classroom.simulator.updateDevice({ permission: 'denied' });

      await classroom.returnToForeground();

      expect(classroom.getBluetoothStatus()).toBe('denied');
    });

    test('does not request a withdrawn permission on return', async () => {
      const { simulator, returnToForeground } = await setUpBackground();
      const requestPermission = jest.spyOn(simulator.bluetoothPermission, 'requestPermission');
      simulator.updateDevice({ permission: 'denied' });

      await returnToForeground();

      expect(requestPermission).not.toHaveBeenCalled();
    });
  });

  test('resolves a request for a denied permission to false', async () => {
    const classroom = await setUpOpenDashboard(profile, [{}]);
    classroom.simulator.updateDevice({ permission: 'denied' });

    await expect(classroom.watchMonitor.requestPermission()).resolves.toBe(false);
  });
});

describe('with the Android permission dialog open', () => {
  async function setUpDialog() {
    const classroom = setUpClassroom('android', [{}]);
    classroom.simulator.updateDevice({ permission: 'prompt' });
    classroom.openDashboard();
    void classroom.watchMonitor.requestPermission();
    await advanceTime(100);
    classroom.deviceStatus.setState({ isForeground: false });
    return classroom;
  }

  test('still reports requestingPermission if the app returns before the answer', async () => {
    const classroom = await setUpDialog();

    classroom.deviceStatus.setState({ isForeground: true });
    await advanceTime(100);

    expect(classroom.getBluetoothStatus()).toBe('requestingPermission');
  });

  test('connects once the permission is granted', async () => {
    const classroom = await setUpDialog();

    classroom.simulator.updateDevice({ permission: 'granted' });
    classroom.deviceStatus.setState({ isForeground: true });
    await advanceTime(3000);

    expect(classroom.getStatus('w1')).toBe('calm');
  });
});

describe('with Location off on Android', () => {
  async function setUpLocationOff() {
    const classroom = setUpClassroom('android', [{ isInRange: false }]);
    classroom.simulator.updateDevice({ isLocationEnabled: false });
    classroom.openDashboard();
    await advanceTime(1000);
    return classroom;
  }

  test('reports locationOff', async () => {
    const classroom = await setUpLocationOff();

    expect(classroom.getBluetoothStatus()).toBe('locationOff');
  });

  test('keeps that status through the scan retries', async () => {
    const { watchMonitor } = await setUpLocationOff();
    const handleChange = jest.fn();
    watchMonitor.store.subscribe(handleChange);

    await advanceTime(60_000);

    expect(handleChange).not.toHaveBeenCalled();
  });

  test('leaks no listener through the scan retries', async () => {
    const { simulator } = await setUpLocationOff();

    await advanceTime(60_000);

    expect(simulator.getStatistics().listenerCount).toBe(1);
  });

  test('recovers without user action when Location is switched on', async () => {
    const classroom = await setUpLocationOff();

    classroom.simulator.updateDevice({ isLocationEnabled: true });
    await advanceTime(11_000);

    expect(classroom.getBluetoothStatus()).toBe('ready');
  });
});

test('reports scanFailed when Android refuses the scan', async () => {
  const classroom = setUpClassroom('android', [{}]);
  const bleClient = classroom.simulator.getBleClient();
  await repeatStep(5, 0, () => bleClient.startDeviceScan([], {}, jest.fn()));

  classroom.openDashboard();
  await advanceTime(1000);

  expect(classroom.getBluetoothStatus()).toBe('scanFailed');
});
