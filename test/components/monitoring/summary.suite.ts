import { screen } from '@testing-library/react-native';

import { signIn, signOut } from '../support/account-steps';
import { setDeviceStatus, streamPackets } from '../support/device-events';
import { getHeading, getRowValue, getStudent, listLabels, queryButton } from '../support/queries';
import { relaunchApplication, renderConnectedDashboard } from '../support/render-application';
import { navigateBack, openDeepLink } from '../support/system-events';
import { advanceTime, pressButton } from '../support/user-actions';

/** Ends a 30 s class session: AB is high 4 s, calm 13 s, high 6 s and low 5 s. CD sends nothing. */
async function renderSummary({ isOnline = true } = {}) {
  const device = await renderConnectedDashboard();
  await setDeviceStatus(device, { isOnline });
  await pressButton('Start session');
  await advanceTime(2000);
  await streamPackets(device, { 'Watch 1': 'high' }, 4000);
  await streamPackets(device, { 'Watch 1': 'calm' }, 13_000);
  await streamPackets(device, { 'Watch 1': 'high' }, 6000);
  await streamPackets(device, { 'Watch 1': 'low' }, 5000);
  await pressButton('End session');
  return device;
}

describe('the session summary', () => {
  test.each([{ isOnline: true }, { isOnline: false }])(
    'lists the students in roster order with %j',
    async (status) => {
      await renderSummary(status);

      expect(listLabels(/^(AB|CD),/)).toEqual(['AB, 15 seconds, 54% of 28 sec', 'CD, no data']);
    },
  );

  test('shows "No data" instead of a zero total', async () => {
    await renderSummary();

    expect(getStudent('CD')).toHaveTextContent(/^CD\s*No data$/);
  });

  test('states the length of the class session', async () => {
    await renderSummary();

    expect(screen.getByText(/^Today, .+ · 30 sec$/)).toBeOnTheScreen();
  });

  test('has the total that stays on the card', async () => {
    const device = await renderSummary();

    await pressButton('Done');
    await streamPackets(device, { 'Watch 1': 'high' }, 5000);

    expect(getStudent('AB')).toHaveTextContent(/00:15/);
  });

  test('reopens from the dashboard', async () => {
    await renderSummary();
    await pressButton('Done');

    await pressButton('Session summary');

    expect(getStudent('AB')).toHaveTextContent(/54% of 28 sec/);
  });

  test('is no longer offered after the next start', async () => {
    await renderSummary();
    await pressButton('Done');
    await advanceTime(1000);

    await pressButton('Start session');

    expect(queryButton('Session summary')).toBeNull();
  });

  test('is empty after a sign-out', async () => {
    const { ids } = await renderSummary();
    await pressButton('Done');
    await navigateBack();
    await signOut();

    await signIn();
    await openDeepLink(`/classes/${ids['Room 4']}/summary`);

    expect(getHeading('No summary yet')).toBeOnTheScreen();
  });

  test('is empty after a relaunch', async () => {
    const { services, ids } = await renderSummary();

    await relaunchApplication(services);
    await openDeepLink(`/classes/${ids['Room 4']}/summary`);

    expect(getHeading('No summary yet')).toBeOnTheScreen();
  });
});

describe('the summary of one student', () => {
  test('divides the length of the class session among the states', async () => {
    await renderSummary();

    await pressButton(/^AB,/);

    expect(['Calm', 'Low', 'High', 'No data'].map(getRowValue)).toEqual([
      '00:13',
      '00:05',
      '00:10',
      '00:02',
    ]);
  });

  test('describes the high episodes', async () => {
    await renderSummary();

    await pressButton(/^AB,/);

    expect(['High episodes', 'Longest episode'].map(getRowValue)).toEqual(['2', '00:06']);
  });

  test('names no other student', async () => {
    await renderSummary();

    await pressButton(/^AB,/);

    expect(screen.queryByText('CD')).toBeNull();
  });

  test('explains the absence of readings', async () => {
    await renderSummary();

    await pressButton(/^CD,/);

    expect(screen.getByText('No readings arrived during this session.')).toBeOnTheScreen();
  });
});
