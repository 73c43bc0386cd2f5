import { PALETTES } from '@classroom/mobile/src/ui/theme/palettes';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { sendPackets, setDeviceStatus, streamPackets } from '../support/device-events';
import { getButton, getStudent } from '../support/queries';
import { renderConnectedDashboard, renderDashboard } from '../support/render-application';
import { setWindow } from '../support/system-events';
import { advanceTime, pressButton } from '../support/user-actions';

const FIFTEEN_STUDENTS = {
  classes: { 'Room 4': Array.from({ length: 15 }, (_, index) => `S${index + 1}`) },
  watches: ['S15'],
};

/** Renders 15 cards in the area that a 390 × 844 phone leaves for them. Jest computes no layout. */
async function renderFullGrid(fontScale: number) {
  setWindow({ fontScale });
  const device = await renderConnectedDashboard(FIFTEEN_STUDENTS);
  const layout = { width: 370, height: 570 };
  fireEvent(screen.getByTestId('student-grid'), 'layout', { nativeEvent: { layout } });
  return device;
}

/** Reanimated removes the animation from the style that it passes to the host view. */
function getPulseStyle() {
  return StyleSheet.flatten(getStudent('AB').findByProps({ testID: 'pulse' }).props.style);
}

describe('font scale', () => {
  test('1 fits three cards in a row', async () => {
    await renderFullGrid(1);

    expect(getStudent('S1')).toHaveStyle({ width: 112 });
  });

  test('2 gives each card a whole row', async () => {
    await renderFullGrid(2);

    expect(getStudent('S1')).toHaveStyle({ width: 358 });
  });

  test('2 sets a minimum card height rather than a fixed one', async () => {
    await renderFullGrid(2);

    const { minHeight, height } = StyleSheet.flatten(getStudent('S1').props.style);
    expect({ minHeight, height }).toEqual({ minHeight: 180, height: undefined });
  });

  test('2 lets the High count scroll to the first high card', async () => {
    const device = await renderFullGrid(2);
    await sendPackets(device, { 'Watch 1': 'high' });

    await pressButton('1 High');

    // 14 rows of 180 points, each with a gap of 10.
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 2660 });
  });

  test('applies to card text up to 200%', async () => {
    await renderDashboard();

    expect(screen.getByText('AB')).toHaveProp('maxFontSizeMultiplier', 2);
  });
});

// In Yoga, unlike CSS, a growing count would push the session controls out of the row.
test('the counts do not grow in the single-row header of a tablet', async () => {
  setWindow({ width: 1180, height: 820 });

  await renderDashboard();

  expect(screen.getByLabelText('0 Calm')).toHaveStyle({ flexGrow: 0 });
});

describe('the pulse', () => {
  afterEach(() => {
    useReducedMotion.mockReturnValue(false);
  });

  test('surrounds only a high card', async () => {
    const device = await renderConnectedDashboard();

    await sendPackets(device, { 'Watch 1': 'high', 'Watch 2': 'low' });

    expect(getStudent('AB')).toContainElement(screen.getByTestId('pulse'));
  });

  test('repeats while the card is high', async () => {
    const device = await renderConnectedDashboard();

    await sendPackets(device, { 'Watch 1': 'high' });

    expect(getPulseStyle()).toHaveProperty('animationIterationCount', 'infinite');
  });

  test('is a static halo with Reduce Motion', async () => {
    useReducedMotion.mockReturnValue(true);
    const device = await renderConnectedDashboard();

    await sendPackets(device, { 'Watch 1': 'high' });

    expect(getPulseStyle()).not.toHaveProperty('animationName');
  });
});

describe('dark mode', () => {
  afterEach(() => {
    useColorScheme.mockReturnValue('light');
  });

  test('applies the dark palette to a card', async () => {
    useColorScheme.mockReturnValue('dark');
    const device = await renderConnectedDashboard();

    await sendPackets(device, { 'Watch 1': 'high' });

    expect(screen.getByText('AB')).toHaveStyle({ color: PALETTES.dark.onHigh });
  });
});

describe('a screen reader', () => {
  test('reads a card as one element', async () => {
    const device = await renderConnectedDashboard();
    await pressButton('Start session');

    await streamPackets(device, { 'Watch 1': 'high' }, 8000);

    expect(getButton('AB, high fidgeting, 8 seconds, connected')).toBeOnTheScreen();
  });

  test('reads when a disconnected watch was last seen', async () => {
    const device = await renderConnectedDashboard();
    await sendPackets(device, { 'Watch 1': 'calm' });

    await advanceTime(65_000);

    expect(getStudent('AB')).toHaveAccessibleName(/^AB, last seen 1 min ago/);
  });

  test('announces a banner once when several open screens have it', async () => {
    const device = await renderDashboard();

    await setDeviceStatus(device, { isOnline: false });

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Offline – changes will sync.'],
    ]);
  });
});
