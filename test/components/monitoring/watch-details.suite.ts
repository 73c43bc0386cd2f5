import { screen } from '@testing-library/react-native';

import { readBackendSnapshot, sendPackets } from '../support/device-events';
import { getHeading, getRowValue, getStudent } from '../support/queries';
import { CONNECTION_DELAY_MS, renderDashboard } from '../support/render-application';
import { advanceTime, enterText, pressButton, pressControl } from '../support/user-actions';

/** Opens the details of AB's watch, which has `settings`. */
async function renderWatchDetails(settings = {}) {
  const device = await renderDashboard();
  device.bleManager.updateWatch('Watch 1', settings);
  await advanceTime(CONNECTION_DELAY_MS);
  await sendPackets(device, { 'Watch 1': 'low' });
  await pressButton(/^AB,/);
  return device;
}

describe('Watch details', () => {
  test('describes a connected watch', async () => {
    await renderWatchDetails({ rssi: -66, firmware: '2.0.1' });

    const values = ['Status', 'Signal', 'Last seen', 'Firmware'].map(getRowValue);

    expect(values).toEqual(['Connected', '−66 dBm', 'Just now', '2.0.1']);
  });

  test('claims nothing about a watch that was never seen', async () => {
    await renderWatchDetails({ isInRange: false });

    expect(['Status', 'Signal', 'Last seen'].map(getRowValue)).toEqual([
      'Not connected',
      'Unknown',
      'Not yet',
    ]);
  });

  test('omits a firmware version that is not reported', async () => {
    await renderWatchDetails({ firmware: null });

    expect(screen.queryByText('Firmware')).toBeNull();
  });

  test('follows the current state', async () => {
    const device = await renderWatchDetails();

    await sendPackets(device, { 'Watch 1': 'high' });

    expect(screen.getByText('High fidgeting')).toBeOnTheScreen();
  });

  test('shows a silent watch as lost', async () => {
    await renderWatchDetails();

    await advanceTime(35_000);

    expect(getRowValue('Status')).toBe('Connection lost');
  });

  test('opens a new connection on Reconnect', async () => {
    const { bleManager } = await renderWatchDetails({ firmware: '2.0.1' });
    // The firmware version is read once for each connection.
    bleManager.updateWatch('Watch 1', { firmware: '2.0.2' });

    await pressButton('Reconnect');
    await advanceTime(CONNECTION_DELAY_MS);

    expect(getRowValue('Firmware')).toBe('2.0.2');
  });

  test('unassigns the watch', async () => {
    await renderWatchDetails();

    await pressButton('Unassign');
    await pressButton('Done');

    expect(getStudent('AB')).toHaveAccessibleName('AB, no watch');
  });

  test('explains why an assigned watch may be unreachable', async () => {
    await renderWatchDetails({ isInRange: false });

    expect(screen.getByRole('status')).toHaveTextContent(
      'It may be off, out of range or connected to another device.',
    );
  });

  test('explains that an unassigned watch is not being connected', async () => {
    await renderWatchDetails();

    await pressButton('Unassign');

    expect(screen.getByRole('status')).toHaveTextContent(/^A watch connects when you open/);
  });

  test('does not pass the last reading to the next student', async () => {
    await renderWatchDetails();
    await pressButton('Unassign');

    await pressButton('Assign to student…');
    await pressControl('radio', 'CD');
    await advanceTime(CONNECTION_DELAY_MS);

    expect(getStudent('CD')).toHaveTextContent(/Waiting for data/);
  });

  test('deletes the watch after confirmation', async () => {
    const device = await renderWatchDetails();

    await pressButton('Forget watch');

    const { watches } = await readBackendSnapshot(device);
    expect(watches).toMatchObject([{ label: 'Watch 2' }]);
  });

  test('stays open when the deletion is declined', async () => {
    const { services } = await renderWatchDetails();
    services.requestConfirmation.mockResolvedValue(false);

    await pressButton('Forget watch');

    expect(getHeading('Watch 1 · A00001')).toBeOnTheScreen();
  });

  test('shows an edited label beside the short id', async () => {
    await renderWatchDetails();
    await pressButton('Edit label');

    await enterText('Label', 'Green strap');
    await pressButton('Save');

    expect(getHeading('Green strap · A00001')).toBeOnTheScreen();
  });

  test('points out a repeated label', async () => {
    await renderWatchDetails();
    await pressButton('Edit label');

    await enterText('Label', 'watch 2');

    expect(screen.getByRole('status')).toHaveTextContent(/^Another watch has this label/);
  });
});
