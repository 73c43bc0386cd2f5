import { createWatchRow } from '../../../../test/support/row-factories';
import {
  formatWatchName,
  isDuplicateWatchLabel,
  sortWatches,
  suggestWatchLabel,
} from './watch-labels';

function createWatches(labels: (string | null)[]) {
  return labels.map((label, index) => createWatchRow(`watch${index}`, { label }));
}

describe('suggestWatchLabel', () => {
  test.each([
    ['starts at 1', [], 'Watch 1'],
    ['continues the sequence', ['Watch 2', 'Watch 1'], 'Watch 3'],
    ['fills a gap in the sequence', ['Watch 1', 'Watch 3'], 'Watch 2'],
    ['recognizes other spellings of a number', ['1', 'watch 02', 'WATCH #3'], 'Watch 4'],
    ['ignores other labels', ['Blue 1', null], 'Watch 1'],
  ])('%s', (_, labels, expectedLabel) => {
    expect(suggestWatchLabel(createWatches(labels))).toBe(expectedLabel);
  });
});

describe('formatWatchName', () => {
  test.each([
    ['Watch 3', 'Watch 3 · 93D5E2'],
    [null, '93D5E2'],
  ])('formats the label %p as %p', (label, expectedName) => {
    expect(formatWatchName({ label, shortId: '93D5E2' })).toBe(expectedName);
  });
});

describe('sortWatches', () => {
  test.each([
    ['Watch 2', 'Watch 10'],
    ['Watch 2', '3'],
    ['Watch 10', 'Blue'],
    ['Blue 2', 'Blue 10'],
    ['blue', 'Red'],
    ['Red', null],
  ])('puts %p before %p', (firstLabel, secondLabel) => {
    const sortedWatches = sortWatches(createWatches([secondLabel, firstLabel]));

    expect(sortedWatches.map(({ label }) => label)).toEqual([firstLabel, secondLabel]);
  });

  test('orders equal labels by short ID', () => {
    const watches = ['C40E77', '93D5E2'].map((shortId) => createWatchRow(shortId, { shortId }));

    expect(sortWatches(watches).map(({ shortId }) => shortId)).toEqual(['93D5E2', 'C40E77']);
  });

  test('does not mutate its argument', () => {
    const watches = createWatches(['Watch 2', 'Watch 1']);

    sortWatches(watches);

    expect(watches.map(({ label }) => label)).toEqual(['Watch 2', 'Watch 1']);
  });
});

describe('isDuplicateWatchLabel', () => {
  test.each([
    ["matches another watch's label", { id: 'watch1', label: 'Watch 1' }, true],
    ['ignores letter case', { id: 'watch1', label: 'WATCH 1' }, true],
    ['ignores extra spaces', { id: 'watch1', label: ' Watch  1 ' }, true],
    ['matches the bare number', { id: 'watch1', label: '1' }, true],
    ["skips the watch's own label", { id: 'watch0', label: 'Watch 1' }, false],
    ['accepts an unused label', { id: 'watch1', label: 'Watch 2' }, false],
    ['accepts a second unlabeled watch', { id: 'watch0', label: null }, false],
  ])('%s', (_, watch, expected) => {
    expect(isDuplicateWatchLabel(createWatches(['Watch 1', null]), watch)).toBe(expected);
  });
});
