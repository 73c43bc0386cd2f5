import { roundStateDurations } from './round-state-durations';

const FRACTIONAL_DURATIONS = { calmMs: 1900, lowMs: 1900, highMs: 1900, missingMs: 1900 };

test('leaves whole seconds unchanged', () => {
  const durations = roundStateDurations({
    calmMs: 4000,
    lowMs: 3000,
    highMs: 2000,
    missingMs: 1000,
  });

  expect(durations).toEqual({ calm: 4000, low: 3000, high: 2000, noData: 1000 });
});

test('keeps low plus high equal to the displayed total', () => {
  const { low, high } = roundStateDurations(FRACTIONAL_DURATIONS);

  expect(low + high).toBe(3000);
});

test('keeps the sum equal to the displayed length of the class session', () => {
  const { calm, low, high, noData } = roundStateDurations(FRACTIONAL_DURATIONS);

  expect(calm + low + high + noData).toBe(7000);
});

test('gives no time to a state that never occurred', () => {
  expect(roundStateDurations({ ...FRACTIONAL_DURATIONS, lowMs: 0 }).low).toBe(0);
});
