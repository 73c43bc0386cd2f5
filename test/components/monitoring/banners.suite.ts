import { screen } from '@testing-library/react-native';

import { sendPackets, setDeviceStatus, streamPackets } from '../support/device-events';
import {
  openDashboard,
  renderConnectedDashboard,
  renderDashboard,
  renderHome,
} from '../support/render-application';
import { ROOM_4 } from '../support/seed-account';
import { emitEvent } from '../support/system-events';
import { advanceTime, pressButton } from '../support/user-actions';

async function renderDashboardWithBluetooth(bluetooth) {
  const device = await renderHome(ROOM_4);
  device.bleManager.updateDevice(bluetooth);
  await openDashboard('Room 4');
  // Long enough for the warning that no watch is reporting, which must not appear as well.
  await advanceTime(10_000);
  return device;
}

async function renderDashboardAfterBackgroundGap() {
  const device = await renderConnectedDashboard();
  await sendPackets(device, { 'Watch 1': 'calm' });
  await setDeviceStatus(device, { isForeground: false });
  await advanceTime(45_000);
  await setDeviceStatus(device, { isForeground: true });
  return device;
}

describe('dashboard banners', () => {
  test.each([
    [{ adapterState: 'PoweredOff' }, /Bluetooth is off/],
    [{ permission: 'denied' }, /isn’t allowed to use Bluetooth/],
    [{ adapterState: 'Unsupported' }, /has no Bluetooth Low Energy/],
  ])('give one explanation for %j', async (bluetooth, message) => {
    await renderDashboardWithBluetooth(bluetooth);

    expect(screen.getByRole('status')).toHaveTextContent(message);
  });

  test.each([
    ['bluetooth', { adapterState: 'PoweredOff' }, 'Open Settings'],
    ['app', { permission: 'denied' }, 'Allow Bluetooth'],
  ])('open the %s settings for %j', async (settingsPage, bluetooth, buttonName) => {
    const { services } = await renderDashboardWithBluetooth(bluetooth);

    await pressButton(buttonName);

    expect(services.openSystemSettings).toHaveBeenCalledWith(settingsPage);
  });

  test('report Bluetooth being switched off during monitoring', async () => {
    const { bleManager } = await renderConnectedDashboard();

    await emitEvent(() => bleManager.updateDevice({ adapterState: 'PoweredOff' }));

    expect(screen.getByRole('status')).toHaveTextContent(/Bluetooth is off/);
  });

  test('disappear when Bluetooth is switched on', async () => {
    const { bleManager } = await renderDashboardWithBluetooth({ adapterState: 'PoweredOff' });

    await emitEvent(() => bleManager.updateDevice({ adapterState: 'PoweredOn' }));

    expect(screen.queryByRole('status')).toBeNull();
  });

  test('list the students past the limit of 8 connections', async () => {
    const displayNames = ['S1', 'S2', 'S3', 'S4', 'S5', 'S6', 'S7', 'S8', 'S9', 'S10'];
    await renderDashboard({ classes: { 'Room 4': displayNames }, watches: displayNames });

    await advanceTime(8000);

    expect(screen.getByRole('status')).toHaveTextContent(/Not connected: S9, S10\.$/);
  });

  test('list the students past a device limit of 3 connections', async () => {
    const displayNames = ['S1', 'S2', 'S3', 'S4', 'S5'];
    const device = await renderDashboard({
      classes: { 'Room 4': displayNames },
      watches: displayNames,
    });
    device.bleManager.updateDevice({ connectionLimit: 3 });

    await streamPackets(device, { 'Watch 1': 'calm' }, 28_000);

    expect(screen.getByRole('status')).toHaveTextContent(/Not connected: S4, S5\.$/);
  });

  test('allow the watches 10 seconds to start reporting', async () => {
    await renderDashboard();

    await advanceTime(9000);

    expect(screen.queryByRole('status')).toBeNull();
  });

  test('warn when no watch has reported for 10 seconds', async () => {
    await renderDashboard();

    await advanceTime(10_000);

    expect(screen.getByRole('status')).toHaveTextContent(/^No watch is reporting\./);
  });

  test('stay hidden while one watch reports', async () => {
    const device = await renderConnectedDashboard();

    await streamPackets(device, { 'Watch 1': 'calm' }, 15_000);

    expect(screen.queryByRole('status')).toBeNull();
  });

  test('state the time spent in the background', async () => {
    await renderDashboardAfterBackgroundGap();

    expect(screen.getByText(/^No data for 45 sec /)).toBeOnTheScreen();
  });

  test('let the background gap be dismissed', async () => {
    await renderDashboardAfterBackgroundGap();

    await pressButton('Dismiss');

    expect(screen.queryByText(/^No data for/)).toBeNull();
  });

  test('include the offline banner', async () => {
    const device = await renderDashboard();

    await setDeviceStatus(device, { isOnline: false });

    expect(screen.getByRole('status')).toHaveTextContent('Offline – changes will sync.');
  });
});
