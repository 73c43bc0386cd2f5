import { screen } from '@testing-library/react-native';

import { getButton, getStudent, listLabels } from '../support/queries';
import { renderClassMenuItem } from '../support/render-application';
import { ROOM_4 } from '../support/seed-account';
import { enterText, pressButton, pressControl } from '../support/user-actions';

const NAME_LABEL = 'Initials or nickname';

/** Opens the editor of AB, who has Watch 1. CD has Watch 2, and Watch 3 is unassigned. */
async function renderStudentEditor() {
  const device = await renderClassMenuItem('Roster', { ...ROOM_4, watches: ['AB', 'CD', null] });
  await pressButton(/^AB,/);
  return device;
}

describe('the student editor', () => {
  test('renames the student', async () => {
    await renderStudentEditor();
    await enterText(NAME_LABEL, ' Ari ');

    await pressButton('Save');

    expect(getStudent('Ari')).toBeOnTheScreen();
  });

  test.each([
    ['a blank name', ' ', 'Enter initials or a nickname.'],
    ['a name of 31 characters', 'x'.repeat(31), 'Use 30 characters or fewer.'],
  ])('refuses %s', async (_title, displayName, message) => {
    await renderStudentEditor();
    await enterText(NAME_LABEL, displayName);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('points out a name that a classmate has', async () => {
    await renderStudentEditor();

    await enterText(NAME_LABEL, 'cd');

    expect(screen.getByRole('status')).toHaveTextContent(/^Another student in this class/);
  });

  test('assigns an unassigned watch without confirmation', async () => {
    const { services } = await renderStudentEditor();
    services.requestConfirmation.mockResolvedValue(false);

    await pressControl('radio', /A00003/);
    await pressButton('Save');

    expect(getStudent('AB')).toHaveTextContent(/A00003/);
  });

  test('asks before taking the watch of another student', async () => {
    const device = await renderStudentEditor();

    await pressControl('radio', /A00002/);

    expect(device.getLastConfirmation().title).toBe('Move watch from CD?');
  });

  test('moves the watch after confirmation', async () => {
    await renderStudentEditor();

    await pressControl('radio', /A00002/);
    await pressButton('Save');

    expect(listLabels(/^(AB|CD),/)).toEqual([expect.stringMatching('AB, Watch 2'), 'CD, No watch']);
  });

  test('keeps the selection when the move is declined', async () => {
    const { services } = await renderStudentEditor();
    services.requestConfirmation.mockResolvedValue(false);

    await pressControl('radio', /A00002/);

    expect(screen.getByRole('radio', { name: /A00001/ })).toBeChecked();
  });

  test('removes the watch with None', async () => {
    await renderStudentEditor();

    await pressControl('radio', 'None');
    await pressButton('Save');

    expect(getButton('AB, No watch')).toBeOnTheScreen();
  });

  test('keeps an edited name when unassigning', async () => {
    await renderStudentEditor();
    await enterText(NAME_LABEL, 'Ari');

    await pressButton('Unassign watch');

    expect(getButton('Ari, No watch')).toBeOnTheScreen();
  });

  test('deletes the student', async () => {
    await renderStudentEditor();

    await pressButton('Delete student');

    expect(screen.getByText('1 student · 1 watch')).toBeOnTheScreen();
  });

  test('stays open when the deletion is declined', async () => {
    const { services } = await renderStudentEditor();
    services.requestConfirmation.mockResolvedValue(false);

    await pressButton('Delete student');

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('AB');
  });
});
