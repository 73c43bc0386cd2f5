import { screen } from '@testing-library/react-native';

import { editOnOtherDevice, readBackendSnapshot, triggerSync } from '../support/device-events';
import { getButton, getHeading } from '../support/queries';
import { renderClassMenuItem, renderDashboard, renderHome } from '../support/render-application';
import { ROOM_4 } from '../support/seed-account';
import { navigateBack } from '../support/system-events';
import { doublePressButton, enterText, pressButton, pressControl } from '../support/user-actions';

async function renderNewClassEditor() {
  const device = await renderHome(ROOM_4);
  await pressButton('Add class');
  return device;
}

describe('a new class', () => {
  test('opens its roster when saved', async () => {
    await renderNewClassEditor();
    await enterText('Name', 'Art');

    await pressButton('Save');

    expect(getHeading('No students yet')).toBeOnTheScreen();
  });

  test('is on Home after going back from its roster', async () => {
    await renderNewClassEditor();
    await enterText('Name', '  Art  ');
    await pressButton('Save');

    await navigateBack();

    expect(getButton('Art, 0 students, 0 connected')).toBeOnTheScreen();
  });

  test('is created once for a double press', async () => {
    const device = await renderNewClassEditor();
    await enterText('Name', 'Art');

    await doublePressButton('Save');

    // A second attempt would be refused as a duplicate name, with a toast.
    expect(device.listToasts()).toEqual([]);
  });

  test('has eight colors to choose from', async () => {
    await renderNewClassEditor();

    expect(screen.getAllByRole('radio')).toHaveLength(8);
  });

  test('starts with a color that no other class has', async () => {
    await renderNewClassEditor();

    expect(screen.getByRole('radio', { name: 'teal' })).toBeChecked();
  });

  test.each([
    ['a blank name', '   ', 'Enter a class name.'],
    ['a name of 41 characters', 'x'.repeat(41), 'Use 40 characters or fewer.'],
    ['a duplicate name', ' room 4', 'You already have a class with this name.'],
  ])('cannot have %s', async (_title, name, message) => {
    await renderNewClassEditor();
    await enterText('Name', name);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});

describe('an existing class', () => {
  test('takes a new color without undoing a concurrent rename', async () => {
    const device = await renderClassMenuItem('Edit');
    await editOnOtherDevice(device, ({ updateClass }) =>
      updateClass(device.ids['Room 4'], { name: 'Room 5' }),
    );
    await triggerSync(device);

    await pressControl('radio', 'purple');
    await pressButton('Save');

    const { classes } = await readBackendSnapshot(device);
    expect(classes).toMatchObject([{ name: 'Room 5', color: 'purple' }]);
  });

  test('names the consequences before its deletion', async () => {
    const device = await renderClassMenuItem('Edit');

    await pressButton('Delete class');

    expect(device.getLastConfirmation()).toMatchObject({
      title: 'Delete Room 4?',
      message: expect.stringContaining('deletes its 2 students'),
      isDestructive: true,
    });
  });

  test('stays in the editor when its deletion is declined', async () => {
    const { services } = await renderClassMenuItem('Edit');
    services.requestConfirmation.mockResolvedValue(false);

    await pressButton('Delete class');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Room 4');
  });

  test.each([
    ['without', 'Room 4'],
    ['with', 'Room 5'],
  ])('closes its dashboard when deleted %s unsaved edits', async (_title, name) => {
    await renderDashboard();
    await pressButton('Dashboard options');
    await pressButton('Edit class');
    await enterText('Name', name);

    await pressButton('Delete class');

    expect(getHeading('No classes yet.')).toBeOnTheScreen();
  });

  test('leaves its watches unassigned when deleted', async () => {
    await renderClassMenuItem('Edit');

    await pressButton('Delete class');
    await pressButton('Watches');

    expect(getButton('Watch 1 · Unassigned')).toBeOnTheScreen();
  });
});
