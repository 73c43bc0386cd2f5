import { screen } from '@testing-library/react-native';

import { signOut } from '../support/account-steps';
import { streamPackets } from '../support/device-events';
import { getButton, getStudent } from '../support/queries';
import {
  openDashboard,
  renderClassMenuItem,
  renderConnectedDashboard,
  renderDashboard,
} from '../support/render-application';
import { ROOM_4 } from '../support/seed-account';
import { navigateBack } from '../support/system-events';
import { advanceTime, pressButton } from '../support/user-actions';

async function renderRunningSession() {
  const classes = { 'Room 4': ['AB', 'CD'], Art: ['EF'] };
  const device = await renderConnectedDashboard({ ...ROOM_4, classes });
  await pressButton('Start session');
  return device;
}

async function startArtSession() {
  await navigateBack();
  await openDashboard('Art');
  await pressButton('Start session');
}

describe('a class session', () => {
  test('counts no fidgeting before it starts', async () => {
    const device = await renderConnectedDashboard();
    await streamPackets(device, { 'Watch 1': 'low' }, 10_000);

    await pressButton('Start session');

    expect(getStudent('AB')).toHaveTextContent(/00:00/);
  });

  test('runs its timer', async () => {
    await renderRunningSession();

    await advanceTime(7000);

    expect(screen.getByRole('timer')).toHaveTextContent(/^00:07/);
  });

  test.each([
    ['calm', /00:00/],
    ['low', /00:20/],
    ['high', /00:20/],
  ])('totals 20 seconds of %s as %s', async (state, total) => {
    const device = await renderRunningSession();

    await streamPackets(device, { 'Watch 1': state }, 20_000);

    expect(getStudent('AB')).toHaveTextContent(total);
  });

  test('shows no total for a student without readings', async () => {
    await renderRunningSession();

    expect(getStudent('AB')).not.toHaveTextContent(/\d\d:\d\d/);
  });

  test('draws recent activity on a card with readings', async () => {
    const device = await renderRunningSession();

    await streamPackets(device, { 'Watch 1': 'low' }, 5000);

    expect(getStudent('AB')).toContainElement(screen.getByTestId('recent-activity'));
  });

  test('resets the totals of the previous one', async () => {
    const device = await renderRunningSession();
    await streamPackets(device, { 'Watch 1': 'low' }, 5000);
    await pressButton('End session');
    await advanceTime(1000);
    await pressButton('Done');

    await pressButton('Start session');

    expect(getStudent('AB')).toHaveTextContent(/00:00/);
  });

  test('is not ended by the second tap of a double tap on Start', async () => {
    await renderRunningSession();

    await pressButton('End session');

    expect(getButton('End session')).toBeOnTheScreen();
  });

  test('keeps counting while Home is open', async () => {
    const device = await renderRunningSession();
    await navigateBack();

    await streamPackets(device, { 'Watch 1': 'low' }, 10_000);
    await openDashboard('Room 4');

    expect(getStudent('AB')).toHaveTextContent(/00:10/);
  });

  test('shows its timer on the class tile', async () => {
    await renderRunningSession();
    await navigateBack();

    await advanceTime(3000);

    expect(getButton(/^Room 4,/)).toHaveTextContent(/Session running · 00:03/);
  });

  test.each([
    ['yields to another class after confirmation', true, /^Art,/],
    ['continues when starting another is declined', false, /^Room 4,/],
  ])('%s', async (_title, isConfirmed, runningClassName) => {
    const { services } = await renderRunningSession();
    services.requestConfirmation.mockResolvedValue(isConfirmed);

    await startArtSession();
    await navigateBack();

    expect(getButton(/session running$/)).toHaveAccessibleName(runningClassName);
  });

  test('adds a warning to sign-out', async () => {
    const device = await renderRunningSession();
    await navigateBack();

    await signOut();

    expect(device.getLastConfirmation().message).toMatch('The running session would end');
  });

  test('leaves no connection after sign-out', async () => {
    const { bleManager } = await renderRunningSession();
    await navigateBack();

    await signOut();

    expect(bleManager.getStatistics().connectionCount).toBe(0);
  });
});

describe('the wake lock', () => {
  test('is not held on the roster', async () => {
    const device = await renderClassMenuItem('Roster');

    expect(device.hasWakeLock()).toBe(false);
  });

  test('is held on the dashboard', async () => {
    const device = await renderDashboard();

    expect(device.hasWakeLock()).toBe(true);
  });

  test('is released when the dashboard closes', async () => {
    const device = await renderDashboard();

    await navigateBack();

    expect(device.hasWakeLock()).toBe(false);
  });

  test('is held on Home during a class session', async () => {
    const device = await renderRunningSession();

    await navigateBack();

    expect(device.hasWakeLock()).toBe(true);
  });

  test('is released at sign-out', async () => {
    const device = await renderRunningSession();
    await navigateBack();

    await signOut();

    expect(device.hasWakeLock()).toBe(false);
  });
});
