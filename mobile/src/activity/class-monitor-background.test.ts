import { setUpClassMonitor } from '../../../test/support/set-up-class-monitor';

function setUpScreen({ isDashboard }: { isDashboard: boolean }) {
  const { classMonitor, deviceStatus } = setUpClassMonitor();
  return {
    classMonitor,
    deviceStatus,
    unregisterScreen: classMonitor.registerScreen({ classId: 'room4', isDashboard }),
    getBackgroundGapMs: () => classMonitor.store.getState().backgroundGapMs,
    /** Advances only the system time, since `performance.now()` pauses while a device sleeps. */
    suspendDevice: (durationMs: number) => {
      deviceStatus.setState({ isForeground: false });
      jest.setSystemTime(Date.now() + durationMs);
      deviceStatus.setState({ isForeground: true });
    },
  };
}

test.each([
  { durationMs: 4999, expectedGapMs: null },
  { durationMs: 5000, expectedGapMs: 5000 },
])(
  'reports $durationMs ms in the background as $expectedGapMs',
  ({ durationMs, expectedGapMs }) => {
    const { suspendDevice, getBackgroundGapMs } = setUpScreen({ isDashboard: true });

    suspendDevice(durationMs);

    expect(getBackgroundGapMs()).toBe(expectedGapMs);
  },
);

test('excludes the time in the foreground', () => {
  const { suspendDevice, getBackgroundGapMs } = setUpScreen({ isDashboard: true });
  jest.advanceTimersByTime(90_000);

  suspendDevice(60_000);

  expect(getBackgroundGapMs()).toBe(60_000);
});

test('reports no gap for a change of the network status', () => {
  const { deviceStatus, getBackgroundGapMs } = setUpScreen({ isDashboard: true });
  jest.advanceTimersByTime(90_000);

  deviceStatus.setState({ isOnline: false });

  expect(getBackgroundGapMs()).toBeNull();
});

test('reports no gap when no class is monitored', () => {
  const { suspendDevice, getBackgroundGapMs } = setUpScreen({ isDashboard: false });

  suspendDevice(60_000);

  expect(getBackgroundGapMs()).toBeNull();
});

test('reports a gap in a class session without an open dashboard', () => {
  const { classMonitor, suspendDevice, getBackgroundGapMs } = setUpScreen({ isDashboard: false });
  classMonitor.startClassSession('room4');

  suspendDevice(60_000);

  expect(getBackgroundGapMs()).toBe(60_000);
});

test('adds a gap to one that has not been dismissed', () => {
  const { suspendDevice, getBackgroundGapMs } = setUpScreen({ isDashboard: true });
  suspendDevice(60_000);

  suspendDevice(6000);

  expect(getBackgroundGapMs()).toBe(66_000);
});

test.each([
  ['it is dismissed', ({ classMonitor }) => classMonitor.dismissBackgroundGap()],
  ['a class session starts', ({ classMonitor }) => classMonitor.startClassSession('room4')],
  ['monitoring stops', ({ unregisterScreen }) => unregisterScreen()],
])('clears the gap when %s', (_, clearGap) => {
  const context = setUpScreen({ isDashboard: true });
  context.suspendDevice(60_000);

  clearGap(context);

  expect(context.getBackgroundGapMs()).toBeNull();
});
