import { screen } from '@testing-library/react-native';

import { getButton } from '../support/queries';
import { renderClassMenuItem, renderHome } from '../support/render-application';
import { ROOM_4 } from '../support/seed-account';
import { navigateBack, openDeepLink } from '../support/system-events';
import { enterText, pressButton, pressControl } from '../support/user-actions';

const EDITORS = [
  { editor: 'class editor', label: 'Name', getPath: (ids) => `/classes/${ids['Room 4']}/edit` },
  {
    editor: 'student editor',
    label: 'Initials or nickname',
    getPath: (ids) => `/students/${ids.AB}`,
  },
  {
    editor: 'new student form',
    label: 'Initials or nickname',
    getPath: (ids) => `/classes/${ids['Room 4']}/add-students`,
  },
  { editor: 'label editor', label: 'Label', getPath: (ids) => `/watches/${ids['Watch 1']}/label` },
];

describe('the discard prompt', () => {
  test.each(EDITORS)('keeps the text of the $editor when declined', async ({ label, getPath }) => {
    const { services, ids } = await renderHome(ROOM_4);
    services.requestConfirmation.mockResolvedValue(false);
    await openDeepLink(getPath(ids));
    await enterText(label, 'Unsaved');

    await navigateBack();

    expect(screen.getByLabelText(label)).toHaveDisplayValue('Unsaved');
  });

  test('closes the editor without saving when confirmed', async () => {
    await renderClassMenuItem('Edit');
    await enterText('Name', 'Room 5');

    await navigateBack();

    expect(getButton(/^Room 4,/)).toBeOnTheScreen();
  });

  test('appears for Cancel', async () => {
    const device = await renderClassMenuItem('Edit');
    await pressControl('radio', 'purple');

    await pressButton('Cancel');

    expect(device.getLastConfirmation().title).toBe('Discard changes?');
  });

  test('appears for a pasted list', async () => {
    const device = await renderClassMenuItem('Roster');
    await pressButton('Add student');
    await pressControl('tab', 'Paste a list');
    await enterText('Class list', 'Nora Quist');

    await navigateBack();

    expect(device.getLastConfirmation().title).toBe('Discard changes?');
  });

  test('does not appear without edits', async () => {
    const { services } = await renderClassMenuItem('Edit');

    await navigateBack();

    expect(services.requestConfirmation).not.toHaveBeenCalled();
  });

  test('does not appear for Save', async () => {
    const { services } = await renderClassMenuItem('Edit');
    await enterText('Name', 'Room 5');

    await pressButton('Save');

    expect(services.requestConfirmation).not.toHaveBeenCalled();
  });
});
