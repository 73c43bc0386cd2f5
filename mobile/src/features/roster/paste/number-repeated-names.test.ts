import { numberRepeatedNames } from './number-repeated-names';

test.each([
  ['keeps unique names', ['MO', 'TQ'], ['UV'], ['MO', 'TQ']],
  ['numbers repeats from 1', ['MO', 'MO'], [], ['MO 1', 'MO 2']],
  ['counts an existing name as number 1', ['MO'], ['MO'], ['MO 2']],
  ['ignores letter case', ['zee'], ['Zee'], ['zee 2']],
  ['skips numbers in use', ['MO'], ['MO 1', 'MO 2'], ['MO 3']],
  ['keeps a free number', ['MO 5'], ['MO 1'], ['MO 5']],
  ['replaces a number in use', ['MO 1', 'MO 2'], ['MO 1'], ['MO 2', 'MO 3']],
  ['leaves empty names empty', ['', ''], [], ['', '']],
])('%s', (_, displayNames, existingNames, expectedNames) => {
  expect(numberRepeatedNames(displayNames, existingNames)).toEqual(expectedNames);
});

test('shortens a name of the maximum length to fit its number', () => {
  const name = 'abcdefghijklmnopqrstuvwxyzabcd';

  expect(numberRepeatedNames([name, name], [])[1]).toBe('abcdefghijklmnopqrstuvwx 2');
});
