import { createReadings } from '../../../test/support/activity-factories';
import { setUpClassMonitor } from '../../../test/support/set-up-class-monitor';

const ROOM_4_DASHBOARD = { classId: 'room4', isDashboard: true };

function setUpAlerts() {
  const context = setUpClassMonitor();
  const alertedStudentIds: string[] = [];
  context.classMonitor.subscribeToAlerts((studentId) => alertedStudentIds.push(studentId));
  return { ...context, alertedStudentIds };
}

test('alerts on an open dashboard without a class session', () => {
  const { classMonitor, watchMonitor, alertedStudentIds } = setUpAlerts();
  classMonitor.registerScreen(ROOM_4_DASHBOARD);

  watchMonitor.emitReadings('watch1', createReadings('high', 0, 30_000));

  expect(alertedStudentIds).toEqual(['ab']);
});

test('alerts in a class session without an open dashboard', () => {
  const { classMonitor, watchMonitor, alertedStudentIds } = setUpAlerts();
  classMonitor.startClassSession('room4');

  watchMonitor.emitReadings('watch1', createReadings('high', 0, 30_000));

  expect(alertedStudentIds).toEqual(['ab']);
});

test.each([
  ["the student's roster", { classId: 'room4', isDashboard: false }],
  ["another class's dashboard", { classId: 'room5', isDashboard: true }],
])('does not alert while only %s is open', (_, screen) => {
  const { classMonitor, watchMonitor, alertedStudentIds } = setUpAlerts();
  classMonitor.registerScreen(screen);

  watchMonitor.emitReadings('watch1', createReadings('high', 0, 30_000));

  expect(alertedStudentIds).toEqual([]);
});

test('restarts the 30 s when the student changes watches', () => {
  const { classMonitor, roster, watchMonitor, alertedStudentIds } = setUpAlerts();
  classMonitor.registerScreen(ROOM_4_DASHBOARD);
  watchMonitor.emitReadings('watch1', createReadings('high', 0, 20_000));

  roster.setWatchIds({ ab: 'watch4' });
  watchMonitor.emitReadings('watch4', createReadings('high', 22_000, 50_000));

  expect(alertedStudentIds).toEqual([]);
});

test('restarts the 30 s after a calm reading while the dashboard was closed', () => {
  const { classMonitor, watchMonitor, alertedStudentIds } = setUpAlerts();
  const unregisterScreen = classMonitor.registerScreen(ROOM_4_DASHBOARD);
  watchMonitor.emitReadings('watch1', createReadings('high', 0, 20_000));
  unregisterScreen();
  watchMonitor.emitReadings('watch1', [[21_000, 'calm']]);

  classMonitor.registerScreen(ROOM_4_DASHBOARD);
  watchMonitor.emitReadings('watch1', createReadings('high', 22_000, 50_000));

  expect(alertedStudentIds).toEqual([]);
});
