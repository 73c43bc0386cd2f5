import { PALETTES } from '@classroom/mobile/src/ui/theme/palettes';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getHeading, getStudent, listLabels } from '../support/queries';
import {
  CONNECTION_DELAY_MS,
  openDashboard,
  relaunchApplication,
  renderClassMenuItem,
} from '../support/render-application';
import { emitEvent } from '../support/system-events';
import { advanceTime, pressButton } from '../support/user-actions';

const THREE_STUDENTS = { classes: { 'Room 4': ['AB', 'CD', 'EF'] } };

function listDisplayNames() {
  return listLabels(/, No watch$/).map((label) => label.split(',')[0]);
}

function performAccessibilityAction(displayName: string, actionName: string) {
  const event = { nativeEvent: { actionName } };
  return emitEvent(() => fireEvent(getStudent(displayName), 'accessibilityAction', event));
}

describe('the roster', () => {
  test('labels each student with the status of their watch', async () => {
    const { bleManager } = await renderClassMenuItem('Roster', {
      ...THREE_STUDENTS,
      watches: ['AB', 'CD'],
    });
    bleManager.updateWatch('Watch 2', { isInRange: false });

    await advanceTime(CONNECTION_DELAY_MS);

    expect(listLabels(/^\w\w, /)).toEqual([
      'AB, Watch 1 · A00001, Connected',
      'CD, Watch 2 · A00002, Not connected',
      'EF, No watch',
    ]);
  });

  test('marks a connected watch with a green dot', async () => {
    await renderClassMenuItem('Roster');

    await advanceTime(CONNECTION_DELAY_MS);

    const dot = within(getStudent('AB')).getByLabelText('Connected');
    expect(dot).toHaveStyle({ backgroundColor: PALETTES.light.connected });
  });

  test('leads to Pairing when the account has no watch', async () => {
    await renderClassMenuItem('Roster', THREE_STUDENTS);

    await pressButton('Pair now');

    expect(getHeading('Looking for watches…')).toBeOnTheScreen();
  });

  test('recommends initials', async () => {
    await renderClassMenuItem('Roster');

    expect(screen.getByText(/^Use initials or nicknames/)).toBeOnTheScreen();
  });

  test('keeps the dismissed hint hidden after a relaunch', async () => {
    const { services } = await renderClassMenuItem('Roster');
    await pressButton('Dismiss');

    await relaunchApplication(services);
    await openDashboard('Room 4');
    await pressButton('Roster');

    expect(screen.queryByText(/^Use initials or nicknames/)).toBeNull();
  });

  // Gestures are recognized natively, so these two tests start at the libraries' callbacks.
  test('reorders the students after a drag', async () => {
    await renderClassMenuItem('Roster', THREE_STUDENTS);

    await emitEvent(() => fireEvent(getStudent('AB'), 'reorder', { from: 0, to: 2 }));

    expect(listDisplayNames()).toEqual(['CD', 'EF', 'AB']);
  });

  test('deletes a student from a swiped row', async () => {
    await renderClassMenuItem('Roster', THREE_STUDENTS);
    await emitEvent(() => fireEvent(getStudent('CD'), 'swipeableOpenStartDrag'));

    await pressButton('Delete CD');

    expect(listDisplayNames()).toEqual(['AB', 'EF']);
  });
});

describe('the accessibility actions of a roster row', () => {
  test.each([
    ['AB', ['Move down', 'Delete']],
    ['CD', ['Move up', 'Move down', 'Delete']],
    ['EF', ['Move up', 'Delete']],
  ])('for %s are %j', async (displayName, expectedLabels) => {
    await renderClassMenuItem('Roster', THREE_STUDENTS);

    const { accessibilityActions } = getStudent(displayName).props;

    expect(accessibilityActions.map(({ label }) => label)).toEqual(expectedLabels);
  });

  test.each([
    ['moveUp', ['CD', 'AB', 'EF']],
    ['moveDown', ['AB', 'EF', 'CD']],
    ['delete', ['AB', 'EF']],
  ])('apply %s to the roster', async (actionName, expectedNames) => {
    await renderClassMenuItem('Roster', THREE_STUDENTS);

    await performAccessibilityAction('CD', actionName);

    expect(listDisplayNames()).toEqual(expectedNames);
  });

  test('announce the new position', async () => {
    await renderClassMenuItem('Roster', THREE_STUDENTS);

    await performAccessibilityAction('CD', 'moveDown');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Position 3 of 3');
  });

  test('keep a student whose deletion is declined', async () => {
    const { services } = await renderClassMenuItem('Roster', THREE_STUDENTS);
    services.requestConfirmation.mockResolvedValue(false);

    await performAccessibilityAction('CD', 'delete');

    expect(listDisplayNames()).toEqual(['AB', 'CD', 'EF']);
  });
});
