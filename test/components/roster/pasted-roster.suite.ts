import { screen } from '@testing-library/react-native';

import { setDeviceStatus } from '../support/device-events';
import { getButton, listLabels } from '../support/queries';
import { renderClassMenuItem } from '../support/render-application';
import { enterText, pressButton, pressControl } from '../support/user-actions';

const CLASS_LIST = 'Nora Quist\nOmar Reyes';

async function renderPastedList(text: string, displayNames: string[] = []) {
  const device = await renderClassMenuItem('Roster', { classes: { 'Room 4': displayNames } });
  await pressButton('Add student');
  await pressControl('tab', 'Paste a list');
  await enterText('Class list', text);
  return device;
}

describe('a pasted list', () => {
  test.each([{ isOnline: true }, { isOnline: false }])(
    'is added as initials with %j',
    async (status) => {
      const device = await renderPastedList(CLASS_LIST);
      await setDeviceStatus(device, status);

      await pressButton('Add 2 students');

      expect(listLabels(/, No watch$/)).toEqual(['NQ, No watch', 'OR, No watch']);
    },
  );

  test('leaves no full name in storage', async () => {
    const { services } = await renderPastedList('');
    const setItemSpy = jest.spyOn(services.storage, 'setItem');
    await enterText('Class list', CLASS_LIST);

    await pressButton('Add 2 students');

    const storedNames = setItemSpy.mock.calls.join().match(/NQ|Nora|Quist/g);
    expect(new Set(storedNames)).toEqual(new Set(['NQ']));
  });

  test('keeps a name that was typed on the other tab', async () => {
    await renderPastedList(CLASS_LIST);
    await pressControl('tab', 'One by one');
    await enterText('Initials or nickname', 'Zed');
    await pressControl('tab', 'Paste a list');

    await pressButton('Add 2 students');

    expect(screen.getByLabelText('Initials or nickname')).toHaveDisplayValue('Zed');
  });

  test('omits an unchecked row', async () => {
    await renderPastedList(CLASS_LIST);

    await pressControl('checkbox', 'Nora Quist');
    await pressButton('Add 1 student');

    expect(listLabels(/, No watch$/)).toEqual(['OR, No watch']);
  });

  test('uses the edited initials of a row', async () => {
    await renderPastedList(CLASS_LIST);

    await enterText('Initials for Omar Reyes', 'Oz');
    await pressButton('Add 2 students');

    expect(listLabels(/, No watch$/)).toEqual(['NQ, No watch', 'Oz, No watch']);
  });

  test('keeps the edit of a row when a line is inserted above it', async () => {
    await renderPastedList(CLASS_LIST);
    await enterText('Initials for Omar Reyes', 'Oz');

    await enterText('Class list', `Pia Stone\n${CLASS_LIST}`);

    expect(screen.getByLabelText('Initials for Omar Reyes')).toHaveDisplayValue('Oz');
  });

  test('reverses the initials when last names come first', async () => {
    await renderPastedList('Quist Nora');

    await pressControl('switch', 'Last name comes first');

    expect(screen.getByLabelText('Initials for Quist Nora')).toHaveDisplayValue('NQ');
  });

  test('numbers initials that the class already has', async () => {
    await renderPastedList(CLASS_LIST, ['NQ']);

    expect(screen.getByLabelText('Initials for Nora Quist')).toHaveDisplayValue('NQ 2');
  });

  test('cannot be added while it is empty', async () => {
    await renderPastedList('');

    expect(getButton('Add students')).toBeDisabled();
  });

  test('cannot be added while a row has no initials', async () => {
    await renderPastedList(CLASS_LIST);

    await enterText('Initials for Omar Reyes', '');

    expect(getButton('Add students')).toBeDisabled();
  });

  test.each([
    ['no names', '123\n---', /^No names found\./],
    ['more than 100 KB', 'x'.repeat(102_401), /^This is more than 100 KB/],
    ['more names than a class holds', 'Nora Quist\n'.repeat(130), /130 names.+room for 100 more/],
  ])('is refused with %s', async (_title, text, message) => {
    await renderPastedList(text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('survives a visit to the other tab', async () => {
    await renderPastedList('Nora Quist');

    await pressControl('tab', 'One by one');
    await pressControl('tab', 'Paste a list');

    expect(screen.getByLabelText('Class list')).toHaveDisplayValue('Nora Quist');
  });
});
