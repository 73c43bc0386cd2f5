import { PALETTES } from '@classroom/mobile/src/ui/theme/palettes';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { setDeviceStatus, streamPackets } from '../support/device-events';
import { getCardSurface, getStudent } from '../support/queries';
import {
  openDashboard,
  relaunchApplication,
  renderConnectedDashboard,
} from '../support/render-application';
import { pressButton, pressControl } from '../support/user-actions';

async function togglePrivacyMode() {
  await pressButton('Dashboard options');
  await pressControl('switch', 'Discreet view');
  await pressButton('Done');
}

/** Runs a class session in privacy mode in which AB has been in `state` for 5 s. */
async function renderPrivacyMode({ state = 'high', isOnline = true } = {}) {
  const device = await renderConnectedDashboard();
  await setDeviceStatus(device, { isOnline });
  await togglePrivacyMode();
  await pressButton('Start session');
  await streamPackets(device, { 'Watch 1': state }, 5000);
  return device;
}

function listBackgroundColors() {
  const views = screen.root.findAll(({ type }) => type === 'View');
  return views.map(({ props }) => StyleSheet.flatten(props.style)?.backgroundColor);
}

describe('privacy mode', () => {
  test.each([
    ['calm', 'privacyCalm'],
    ['low', 'privacyLow'],
    ['high', 'privacyHigh'],
  ])('fills a %s card with %s', async (state, colorName) => {
    await renderPrivacyMode({ state });

    expect(getCardSurface('AB')).toHaveStyle({ backgroundColor: PALETTES.light[colorName] });
  });

  test('draws nothing red', async () => {
    await renderPrivacyMode();

    expect(listBackgroundColors()).not.toContain(PALETTES.light.high);
  });

  test('restores red when switched off', async () => {
    await renderPrivacyMode();

    await togglePrivacyMode();

    expect(listBackgroundColors()).toContain(PALETTES.light.high);
  });

  test('has no pulse', async () => {
    await renderPrivacyMode();

    expect(screen.queryByTestId('pulse')).toBeNull();
  });

  test.each([{ isOnline: true }, { isOnline: false }])(
    'shows only a short state beside the name with %j',
    async (status) => {
      await renderPrivacyMode(status);

      expect(getStudent('AB')).toHaveTextContent(/^AB\s*High$/);
    },
  );

  test('keeps the total out of the spoken label', async () => {
    await renderPrivacyMode();

    expect(getStudent('AB')).toHaveAccessibleName('AB, high, connected');
  });

  test('avoids the word "fidgeting" in Watch details', async () => {
    await renderPrivacyMode();

    await pressButton(/^AB,/);

    expect(screen.queryByText(/fidgeting/i)).toBeNull();
  });

  test('hides the totals in the session summary', async () => {
    await renderPrivacyMode();

    await pressButton('End session');

    expect(getStudent('AB')).toHaveTextContent('AB');
  });

  test('is remembered after a relaunch', async () => {
    const { services } = await renderPrivacyMode();

    await relaunchApplication(services);
    await openDashboard('Room 4');
    await pressButton('Dashboard options');

    expect(screen.getByRole('switch', { name: 'Discreet view' })).toBeChecked();
  });
});
