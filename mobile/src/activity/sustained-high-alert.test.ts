import { createReadings, type TimedState } from '../../../test/support/activity-factories';
import { createSustainedHighAlert } from './sustained-high-alert';

function setUpAlert() {
  const alert = createSustainedHighAlert();
  const listener = jest.fn();
  const unsubscribe = alert.subscribeToAlerts(listener);
  const addReadings = (studentId: string, readings: TimedState[]) =>
    readings.forEach(([receivedAtMs, state]) =>
      alert.addReading(studentId, { state, receivedAtMs }),
    );
  return { listener, unsubscribe, addReadings };
}

test.each([
  { highMs: 29_999, expectedCount: 0 },
  { highMs: 30_000, expectedCount: 1 },
])('emits $expectedCount alerts after $highMs ms of high', ({ highMs, expectedCount }) => {
  const { listener, addReadings } = setUpAlert();

  addReadings('ab', [...createReadings('high', 0, 28_000), [highMs, 'high']]);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  { intervalMs: 299_999, expectedCount: 1 },
  { intervalMs: 300_000, expectedCount: 2 },
])(
  'has emitted $expectedCount alerts $intervalMs ms after the first',
  ({ intervalMs, expectedCount }) => {
    const { listener, addReadings } = setUpAlert();

    addReadings('ab', [...createReadings('high', 0, 328_000), [30_000 + intervalMs, 'high']]);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  },
);

test.each([
  { gapMs: 10_000, expectedCount: 1 },
  { gapMs: 10_001, expectedCount: 0 },
])('emits $expectedCount alerts across a gap of $gapMs ms', ({ gapMs, expectedCount }) => {
  const { listener, addReadings } = setUpAlert();

  addReadings('ab', [...createReadings('high', 0, 20_000), [20_000 + gapMs, 'high']]);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test.each(['calm', 'low'])('restarts the 30 s after a %s reading', (state) => {
  const { listener, addReadings } = setUpAlert();
  addReadings('ab', createReadings('high', 0, 20_000));

  addReadings('ab', [[21_000, state], ...createReadings('high', 22_000, 50_000)]);

  expect(listener).not.toHaveBeenCalled();
});

test('stays silent for a second episode within 5 minutes', () => {
  const { listener, addReadings } = setUpAlert();
  addReadings('ab', createReadings('high', 0, 30_000));

  addReadings('ab', [[31_000, 'calm'], ...createReadings('high', 32_000, 90_000)]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('throttles each student separately', () => {
  const { listener, addReadings } = setUpAlert();

  addReadings('ab', createReadings('high', 0, 30_000));
  addReadings('cd', createReadings('high', 30_000, 60_000));

  expect(listener.mock.calls).toEqual([['ab'], ['cd']]);
});

test('does not call an unsubscribed listener', () => {
  const { listener, unsubscribe, addReadings } = setUpAlert();

  unsubscribe();
  addReadings('ab', createReadings('high', 0, 30_000));

  expect(listener).not.toHaveBeenCalled();
});
