import { setUpClassMonitor } from '../../../test/support/set-up-class-monitor';

test.each([
  { isDashboard: true, expectedCount: 1 },
  { isDashboard: false, expectedCount: 0 },
])(
  'holds $expectedCount wake locks if isDashboard is $isDashboard',
  ({ isDashboard, expectedCount }) => {
    const { classMonitor, getWakeLockCount } = setUpClassMonitor();

    classMonitor.registerScreen({ classId: 'room4', isDashboard });

    expect(getWakeLockCount()).toBe(expectedCount);
  },
);

test('releases the wake lock when the dashboard closes', () => {
  const { classMonitor, getWakeLockCount } = setUpClassMonitor();
  const unregisterScreen = classMonitor.registerScreen({ classId: 'room4', isDashboard: true });

  unregisterScreen();

  expect(getWakeLockCount()).toBe(0);
});

test('keeps one wake lock when the dashboard closes during a class session', () => {
  const { classMonitor, getWakeLockCount } = setUpClassMonitor();
  const unregisterScreen = classMonitor.registerScreen({ classId: 'room4', isDashboard: true });
  classMonitor.startClassSession('room4');

  unregisterScreen();

  expect(getWakeLockCount()).toBe(1);
});

test.each([
  ['the class session ends', ({ classMonitor }) => classMonitor.endClassSession()],
  ['the running class is deleted', ({ roster }) => roster.deleteClass('room4')],
  ['the monitor is disposed', ({ classMonitor }) => classMonitor.dispose()],
])('releases the wake lock when %s', (_, stopClassSession) => {
  const context = setUpClassMonitor();
  context.classMonitor.startClassSession('room4');

  stopClassSession(context);

  expect(context.getWakeLockCount()).toBe(0);
});

test('acquires the wake lock again for the next class session', () => {
  const { classMonitor, getWakeLockCount } = setUpClassMonitor();
  classMonitor.startClassSession('room4');
  classMonitor.endClassSession();

  classMonitor.startClassSession('room5');

  expect(getWakeLockCount()).toBe(1);
});
