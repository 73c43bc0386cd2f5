import { screen, within } from '@testing-library/react-native';

import { setDeviceStatus } from '../support/device-events';
import { getButton, getHeading, getStudent } from '../support/queries';
import {
  CONNECTION_DELAY_MS,
  renderClassMenuItem,
  renderHome,
} from '../support/render-application';
import { ROOM_4 } from '../support/seed-account';
import { emitEvent, navigateBack } from '../support/system-events';
import { advanceTime, pressButton, pressControl } from '../support/user-actions';

const NEW_WATCH = { serial: 'CW1-B71C08', rssi: -75 };

/** Opens Pairing from the roster of a class whose two students have no watch. */
async function renderPairing({ nearbyWatch = null, bluetooth = {}, watches = [] } = {}) {
  const device = await renderClassMenuItem('Roster', { ...ROOM_4, watches });
  device.bleManager.updateDevice(bluetooth);
  if (nearbyWatch) device.bleManager.addWatch(nearbyWatch);
  await pressButton('Pair watches');
  await advanceTime(CONNECTION_DELAY_MS);
  return device;
}

async function pairNewWatch() {
  await pressButton('B71C08');
  await advanceTime(CONNECTION_DELAY_MS);
}

describe('Pairing without Bluetooth', () => {
  test.each([
    [{ permission: 'denied' }, 'Allow Bluetooth to find watches'],
    [{ adapterState: 'PoweredOff' }, 'Turn on Bluetooth to find watches.'],
    [{ adapterState: 'Unsupported' }, 'This device can’t connect to watches'],
  ])('explains %j', async (bluetooth, title) => {
    await renderPairing({ bluetooth });

    expect(getHeading(title)).toBeOnTheScreen();
  });

  test.each(['denied', 'prompt'])(
    'starts no scan while the permission is %s',
    async (permission) => {
      const { bleManager } = await renderPairing({ bluetooth: { permission } });

      expect(bleManager.getStatistics().scanStartCount).toBe(0);
    },
  );

  test('links to the system settings of the app after a denial', async () => {
    const { services } = await renderPairing({ bluetooth: { permission: 'denied' } });

    await pressButton('Open Settings');

    expect(services.openSystemSettings).toHaveBeenCalledWith('app');
  });

  test.each([
    [{ permission: 'prompt' }, { permission: 'granted' }],
    [{ adapterState: 'PoweredOff' }, { adapterState: 'PoweredOn' }],
  ])('finds a watch once %j becomes %j', async (bluetooth, changes) => {
    const { bleManager } = await renderPairing({ bluetooth, nearbyWatch: NEW_WATCH });

    await emitEvent(() => bleManager.updateDevice(changes));
    await advanceTime(CONNECTION_DELAY_MS);

    expect(getButton('B71C08')).toBeOnTheScreen();
  });
});

describe('the pairing scan', () => {
  test('shows the signal of a discovered watch', async () => {
    await renderPairing({ nearbyWatch: NEW_WATCH });

    expect(within(getButton('B71C08')).getByLabelText('Signal 2 of 4 bars')).toBeOnTheScreen();
  });

  test('marks a watch of the account', async () => {
    await renderPairing({ watches: [null] });

    expect(getButton('A00001')).toHaveTextContent(/Already yours/);
  });

  test('reports no watches after 30 seconds', async () => {
    await renderPairing();

    await advanceTime(30_000);

    expect(getHeading('No watches nearby.')).toBeOnTheScreen();
  });

  test('can be repeated', async () => {
    const { bleManager } = await renderPairing();
    await advanceTime(30_000);
    bleManager.addWatch(NEW_WATCH);

    await pressButton('Scan again');
    await advanceTime(CONNECTION_DELAY_MS);

    expect(getButton('B71C08')).toBeOnTheScreen();
  });

  test('stops when the screen closes', async () => {
    const { bleManager } = await renderPairing();

    await navigateBack();

    expect(bleManager.getStatistics().isScanning).toBe(false);
  });
});

describe('pairing a watch', () => {
  test('marks its row as busy while connecting', async () => {
    await renderPairing({ nearbyWatch: NEW_WATCH });

    await pressButton('B71C08');

    expect(getButton('B71C08')).toBeBusy();
  });

  test('reports a failed connection', async () => {
    await renderPairing({ nearbyWatch: { ...NEW_WATCH, connectFailureCount: Infinity } });

    await pairNewWatch();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t connect\./);
  });

  test('labels it with the next free number', async () => {
    await renderPairing({ nearbyWatch: NEW_WATCH, watches: [null, null] });

    await pairNewWatch();

    expect(screen.getByText('Watch 3 · B71C08')).toBeOnTheScreen();
  });

  test.each([{ isOnline: true }, { isOnline: false }])(
    'connects it to a student with %j',
    async (status) => {
      const device = await renderPairing({ nearbyWatch: NEW_WATCH });
      await setDeviceStatus(device, status);

      await pairNewWatch();
      await pressControl('radio', 'AB');
      await navigateBack();

      expect(getStudent('AB')).toHaveAccessibleName('AB, Watch 1 · B71C08, Connected');
    },
  );

  test('asks before moving an assigned watch', async () => {
    const device = await renderPairing({ watches: ['AB'] });
    await pressButton('A00001');

    await pressControl('radio', 'CD');

    expect(device.getLastConfirmation().title).toBe('Move watch from AB?');
  });

  test('says what to do next when the account has no students', async () => {
    const { bleManager } = await renderHome();
    bleManager.addWatch(NEW_WATCH);
    await pressButton('Watches');
    await advanceTime(CONNECTION_DELAY_MS);

    await pairNewWatch();

    expect(getHeading('No students yet')).toBeOnTheScreen();
  });
});
