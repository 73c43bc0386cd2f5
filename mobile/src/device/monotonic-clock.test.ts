import { createStore } from 'zustand/vanilla';

import { createMonotonicClock } from './monotonic-clock';

const HOUR_MS = 3_600_000;

function setUpClock() {
  jest.useFakeTimers();
  const deviceStatus = createStore(() => ({ isOnline: true, isForeground: true }));
  return { deviceStatus, clock: createMonotonicClock(deviceStatus) };
}

test('ignores a change of the system time in the foreground', () => {
  const { clock } = setUpClock();

  jest.advanceTimersByTime(1000);
  jest.setSystemTime(Date.now() + HOUR_MS);

  expect(clock.getNowMs()).toBe(1000);
});

test('adds the time that the device slept in the background', () => {
  const { clock, deviceStatus } = setUpClock();

  deviceStatus.setState({ isForeground: false });
  jest.setSystemTime(Date.now() + HOUR_MS);
  deviceStatus.setState({ isForeground: true });

  expect(clock.getNowMs()).toBe(3_600_000);
});

test('counts background time once when the device stayed awake', () => {
  const { clock, deviceStatus } = setUpClock();

  deviceStatus.setState({ isForeground: false });
  jest.advanceTimersByTime(5000);
  deviceStatus.setState({ isForeground: true });

  expect(clock.getNowMs()).toBe(5000);
});

test('does not run backwards when the system time is set back in the background', () => {
  const { clock, deviceStatus } = setUpClock();

  deviceStatus.setState({ isForeground: false });
  jest.advanceTimersByTime(5000);
  jest.setSystemTime(Date.now() - HOUR_MS);
  deviceStatus.setState({ isForeground: true });

  expect(clock.getNowMs()).toBe(5000);
});
