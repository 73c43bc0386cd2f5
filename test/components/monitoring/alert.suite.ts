import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setDeviceStatus, streamPackets } from '../support/device-events';
import {
  createSignedInDevice,
  openDashboard,
  relaunchApplication,
  renderApplication,
  renderConnectedDashboard,
  renderDashboard,
} from '../support/render-application';
import { ROOM_4 } from '../support/seed-account';
import { navigateBack } from '../support/system-events';
import { pressButton, pressControl } from '../support/user-actions';

const HIGH = { 'Watch 1': 'high' };

async function renderDashboardWithAlert(optionName: string) {
  const device = await renderConnectedDashboard();
  await pressButton('Dashboard options');
  await pressControl('radio', optionName);
  await pressButton('Done');
  // Selecting an option plays it once.
  jest.clearAllMocks();
  return device;
}

function countAlerts({ services }) {
  return {
    chimeCount: services.playChime.mock.calls.length,
    vibrationCount: services.playVibration.mock.calls.length,
  };
}

describe('the sustained-high alert', () => {
  test.each([
    ['Off', { chimeCount: 0, vibrationCount: 0 }],
    ['Vibrate', { chimeCount: 0, vibrationCount: 1 }],
    ['Chime', { chimeCount: 1, vibrationCount: 0 }],
  ])('follows the option %s after 30 seconds', async (optionName, expectedCounts) => {
    const device = await renderDashboardWithAlert(optionName);

    await streamPackets(device, HIGH, 30_000);

    expect(countAlerts(device)).toEqual(expectedCounts);
  });

  test.each([
    [0, 29_999],
    [1, 90_000],
  ])('plays %i times in %i ms of high', async (chimeCount, durationMs) => {
    const device = await renderDashboardWithAlert('Chime');

    await streamPackets(device, HIGH, durationMs);

    expect(device.services.playChime).toHaveBeenCalledTimes(chimeCount);
  });

  test('plays while offline', async () => {
    const device = await renderDashboardWithAlert('Chime');
    await setDeviceStatus(device, { isOnline: false });

    await streamPackets(device, HIGH, 30_000);

    expect(device.services.playChime).toHaveBeenCalledTimes(1);
  });

  test('plays on Home during a class session', async () => {
    const device = await renderDashboardWithAlert('Chime');
    await pressButton('Start session');
    await navigateBack();

    await streamPackets(device, HIGH, 30_000);

    expect(device.services.playChime).toHaveBeenCalledTimes(1);
  });

  test('names the student to screen readers', async () => {
    const device = await renderConnectedDashboard();

    await streamPackets(device, HIGH, 30_000);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'AB may need attention',
    );
  });
});

describe('the alert option', () => {
  test('is Off by default', async () => {
    await renderDashboard();

    await pressButton('Dashboard options');

    expect(screen.getByRole('radio', { name: 'Off' })).toBeChecked();
  });

  test('is remembered after a relaunch', async () => {
    const { services } = await renderDashboardWithAlert('Chime');

    await relaunchApplication(services);
    await openDashboard('Room 4');
    await pressButton('Dashboard options');

    expect(screen.getByRole('radio', { name: 'Chime' })).toBeChecked();
  });

  test('omits Vibrate on a device without a vibration motor', async () => {
    const { services } = await createSignedInDevice(ROOM_4);
    await renderApplication({ ...services, playVibration: null });

    await openDashboard('Room 4');
    await pressButton('Dashboard options');

    expect(screen.queryByRole('radio', { name: 'Vibrate' })).toBeNull();
  });

  test('reports a failed storage write', async () => {
    const device = await renderDashboard();
    await pressButton('Dashboard options');
    jest.spyOn(device.services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await pressControl('radio', 'Chime');

    expect(device.listToasts()).toEqual([
      { kind: 'error', message: 'Couldn’t save this setting.' },
    ]);
  });
});
