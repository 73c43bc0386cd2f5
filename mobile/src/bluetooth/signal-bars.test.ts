import { getSignalBarCount } from './signal-bars';

test.each([
  [-60, 4],
  [-61, 3],
  [-70, 3],
  [-71, 2],
  [-80, 2],
  [-81, 1],
  [null, 0],
  [0, 0],
  [127, 0],
])('maps an RSSI of %s to %d bars', (rssi, expectedCount) => {
  expect(getSignalBarCount(rssi)).toBe(expectedCount);
});
