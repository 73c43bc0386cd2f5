import { createReadings, createStudentActivity } from '../../../test/support/activity-factories';
import { getRecentActivity } from './recent-activity';

test('returns 15 empty buckets for a student without readings', () => {
  expect(getRecentActivity(undefined, 600_000)).toEqual(Array(15).fill(null));
});

test('orders buckets from oldest to newest', () => {
  const activity = createStudentActivity([
    ...createReadings('calm', 0, 18_000),
    ...createReadings('high', 20_000, 38_000),
    ...createReadings('low', 40_000, 50_000),
  ]);

  expect(getRecentActivity(activity, 50_000).slice(-4)).toEqual([null, 'calm', 'high', 'low']);
});

test('reports the highest state in a bucket', () => {
  const activity = createStudentActivity([
    [0, 'calm'],
    [8000, 'high'],
    ...createReadings('low', 9000, 19_000),
  ]);

  expect(getRecentActivity(activity, 19_000).at(-1)).toBe('high');
});

test.each([
  { nowMs: 19_999, expectedIndex: 14 },
  { nowMs: 20_000, expectedIndex: 13 },
  { nowMs: 299_999, expectedIndex: 0 },
  { nowMs: 300_000, expectedIndex: -1 },
])('has the first bucket at index $expectedIndex at $nowMs ms', ({ nowMs, expectedIndex }) => {
  const activity = createStudentActivity(createReadings('high', 3000, 5000));

  expect(getRecentActivity(activity, nowMs).indexOf('high')).toBe(expectedIndex);
});

test('leaves a bucket inside a connection gap empty', () => {
  const activity = createStudentActivity([
    [10_000, 'low'],
    [40_000, 'low'],
  ]);

  expect(getRecentActivity(activity, 40_000).slice(-3)).toEqual(['low', null, 'low']);
});

test('fills a new bucket before its first reading arrives', () => {
  const activity = createStudentActivity(createReadings('low', 0, 18_000));

  expect(getRecentActivity(activity, 20_000).at(-1)).toBe('low');
});

test('includes a reading that is newer than nowMs', () => {
  const activity = createStudentActivity([[21_000, 'high']]);

  expect(getRecentActivity(activity, 19_000).at(-1)).toBe('high');
});
