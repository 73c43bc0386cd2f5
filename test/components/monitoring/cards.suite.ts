import { PALETTES } from '@classroom/mobile/src/ui/theme/palettes';
import { screen, within } from '@testing-library/react-native';

import { sendPackets, setDeviceStatus } from '../support/device-events';
import { getButton, getCardSurface, getStudent, listLabels } from '../support/queries';
import {
  CONNECTION_DELAY_MS,
  openDashboard,
  relaunchApplication,
  renderConnectedDashboard,
  renderDashboard,
  renderHome,
} from '../support/render-application';
import { ROOM_4 } from '../support/seed-account';
import { emitEvent, setWindow } from '../support/system-events';
import { advanceTime, pressButton } from '../support/user-actions';

describe('a student card', () => {
  test.each([
    ['calm', 'Calm'],
    ['low', 'Low fidgeting'],
    ['high', 'High fidgeting'],
  ])('labels a %s packet "%s"', async (state, label) => {
    const device = await renderConnectedDashboard();

    await sendPackets(device, { 'Watch 1': state });

    expect(within(getStudent('AB')).getByText(label)).toBeOnTheScreen();
  });

  test.each(['calm', 'low', 'high'])('takes the color of a %s packet', async (state) => {
    const device = await renderConnectedDashboard();

    await sendPackets(device, { 'Watch 1': state });

    expect(getCardSurface('AB')).toHaveStyle({ backgroundColor: PALETTES.light[state] });
  });

  test('keeps its position when its state changes', async () => {
    const device = await renderConnectedDashboard();

    await sendPackets(device, { 'Watch 1': 'calm', 'Watch 2': 'high' });

    expect(listLabels(/^(AB|CD),/)).toEqual([
      'AB, calm, connected',
      'CD, high fidgeting, connected',
    ]);
  });

  test('ignores a packet with an unknown state byte', async () => {
    const device = await renderConnectedDashboard();
    await sendPackets(device, { 'Watch 1': 'low' });

    await emitEvent(() => device.bleManager.sendPacket('Watch 1', [3, 99, 0, 0]));

    expect(getStudent('AB')).toHaveTextContent(/Low fidgeting/);
  });

  test('reads "No watch" without an assignment', async () => {
    await renderDashboard({ ...ROOM_4, watches: [] });

    expect(getStudent('AB')).toHaveTextContent(/No watch/);
  });

  test('opens the student editor without an assignment', async () => {
    await renderDashboard({ ...ROOM_4, watches: [] });

    await pressButton(/^AB,/);

    expect(screen.getByLabelText('Initials or nickname')).toHaveDisplayValue('AB');
  });

  test.each([
    ['Not connected', { isInRange: false }],
    ['Connecting…', { fault: 'connectHangs' }],
    ['Waiting for data', { isSilent: true }],
  ])('reads "%s" for a watch with %j', async (label, settings) => {
    const { bleManager } = await renderDashboard();
    bleManager.updateWatch('Watch 1', settings);

    await advanceTime(CONNECTION_DELAY_MS);

    expect(within(getStudent('AB')).getByText(label)).toBeOnTheScreen();
  });

  test.each([
    ['High fidgeting', 15_000],
    ['No recent data', 15_001],
    ['Last seen 2 min ago', 125_000],
  ])('reads "%s" %i ms after its last packet', async (label, silenceMs) => {
    const device = await renderConnectedDashboard();
    await sendPackets(device, { 'Watch 1': 'high' });

    await advanceTime(silenceMs);

    expect(within(getStudent('AB')).getByText(label)).toBeOnTheScreen();
  });

  test('turns grey when its reading is stale', async () => {
    const device = await renderConnectedDashboard();
    await sendPackets(device, { 'Watch 1': 'high' });

    await advanceTime(15_001);

    expect(getCardSurface('AB')).toHaveStyle({ backgroundColor: PALETTES.light.noData });
  });

  test('turns grey as soon as its connection drops', async () => {
    const device = await renderConnectedDashboard();
    await sendPackets(device, { 'Watch 1': 'calm' });

    await emitEvent(() => device.bleManager.dropConnection('Watch 1'));

    expect(getCardSurface('AB')).toHaveStyle({ backgroundColor: PALETTES.light.noData });
  });
});

describe('the dashboard', () => {
  test('counts the students in each state', async () => {
    const classes = { 'Room 4': ['AB', 'CD', 'EF', 'GH'] };
    const device = await renderConnectedDashboard({ classes, watches: ['AB', 'CD', 'EF'] });

    await sendPackets(device, { 'Watch 1': 'calm', 'Watch 2': 'high', 'Watch 3': 'calm' });

    expect(listLabels(/^\d /)).toEqual(['2 Calm', '0 Low', '1 High', '1 No data']);
  });

  test('carries the medical notice', async () => {
    await renderDashboard();

    expect(screen.getByText(/^Not a medical device\./)).toBeOnTheScreen();
  });

  test('offers to add a student to an empty class', async () => {
    await renderDashboard({ classes: { 'Room 4': [] } });

    expect(getButton('Add student')).toBeOnTheScreen();
  });

  test('draws its own Back button on a wide tablet', async () => {
    setWindow({ width: 1180, height: 820 });
    await renderDashboard();

    await pressButton('Back');

    expect(getButton('Add class')).toBeOnTheScreen();
  });

  test('shows no toast for two GATT 133 failures', async () => {
    const device = await renderDashboard();
    device.bleManager.updateWatch('Watch 1', { connectFailureCount: 2 });

    await advanceTime(23_000);

    expect(device.listToasts()).toEqual([]);
  });

  test('goes live after an offline launch', async () => {
    const device = await renderHome(ROOM_4);
    await setDeviceStatus(device, { isOnline: false });
    await relaunchApplication(device.services);

    await openDashboard('Room 4');
    await advanceTime(CONNECTION_DELAY_MS);
    await sendPackets(device, { 'Watch 1': 'low' });

    expect(getStudent('AB')).toHaveTextContent(/Low fidgeting/);
  });
});
