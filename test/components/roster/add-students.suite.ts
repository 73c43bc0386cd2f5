import { screen } from '@testing-library/react-native';

import { listLabels } from '../support/queries';
import { renderClassMenuItem } from '../support/render-application';
import { navigateBack } from '../support/system-events';
import {
  doublePressButton,
  enterText,
  pressButton,
  pressControl,
  pressReturnKey,
} from '../support/user-actions';

const NAME_LABEL = 'Initials or nickname';

async function renderNewStudentForm(watches = []) {
  const device = await renderClassMenuItem('Roster', { classes: { 'Room 4': [] }, watches });
  await pressButton('Add student');
  return device;
}

async function addStudent(displayName: string) {
  await enterText(NAME_LABEL, displayName);
  await pressReturnKey(NAME_LABEL);
}

describe('adding students one by one', () => {
  test('appends each name to the roster', async () => {
    await renderNewStudentForm();

    await addStudent('CD');
    await addStudent('AB');
    await navigateBack();

    expect(listLabels(/, No watch$/)).toEqual(['CD, No watch', 'AB, No watch']);
  });

  test('constructs no BLE client', async () => {
    const { bleManager } = await renderNewStudentForm();

    await addStudent('AB');

    expect(bleManager.getStatistics().isClientConstructed).toBe(false);
  });

  test('clears the field for the next name', async () => {
    await renderNewStudentForm();

    await addStudent('AB');

    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('');
  });

  test('keeps the keyboard open on Return', async () => {
    await renderNewStudentForm();

    expect(screen.getByLabelText(NAME_LABEL)).toHaveProp('submitBehavior', 'submit');
  });

  test('does not autocorrect initials', async () => {
    await renderNewStudentForm();

    expect(screen.getByLabelText(NAME_LABEL)).toHaveProp('autoCorrect', false);
  });

  test('adds one student for a double press', async () => {
    await renderNewStudentForm();
    await enterText(NAME_LABEL, 'AB');

    await doublePressButton('Add');
    await navigateBack();

    expect(listLabels(/, No watch$/)).toEqual(['AB, No watch']);
  });

  test('gives the selected watch to that student only', async () => {
    await renderNewStudentForm([null]);
    await pressControl('radio', /A00001/);

    await addStudent('AB');
    await addStudent('CD');
    await navigateBack();

    expect(listLabels(/^(AB|CD),/)).toEqual([expect.stringMatching('AB, Watch 1'), 'CD, No watch']);
  });

  test('says when the account has no watch to select', async () => {
    await renderNewStudentForm();

    expect(screen.getByText(/^No paired watches yet\./)).toBeOnTheScreen();
  });
});
