import { editOnOtherDevice, triggerSync } from '../support/device-events';
import { getHeading, queryButton } from '../support/queries';
import { renderClassMenuItem, renderDashboard, renderHome } from '../support/render-application';
import { ROOM_4 } from '../support/seed-account';
import { openDeepLink } from '../support/system-events';
import { pressButton } from '../support/user-actions';

async function receiveClassDeletion(device) {
  await editOnOtherDevice(device, ({ deleteClass }) => deleteClass(device.ids['Room 4']));
  await triggerSync(device);
}

describe('a row deleted on another device', () => {
  test.each(['', '/roster', '/edit', '/menu', '/add-students', '/assign-watches', '/summary'])(
    'replaces /classes/[classId]%s with an explanation',
    async (subpath) => {
      const device = await renderHome(ROOM_4);
      await openDeepLink(`/classes/${device.ids['Room 4']}${subpath}`);

      await receiveClassDeletion(device);

      expect(getHeading('This class was removed')).toBeOnTheScreen();
    },
  );

  test('leads from a class to Home, past its other screens', async () => {
    const device = await renderDashboard();
    await pressButton('Roster');
    await receiveClassDeletion(device);

    await pressButton('Back to classes');

    expect(getHeading('No classes yet.')).toBeOnTheScreen();
  });

  test('releases the wake lock of a running class session', async () => {
    const device = await renderDashboard();
    await pressButton('Start session');

    await receiveClassDeletion(device);

    expect(device.hasWakeLock()).toBe(false);
  });

  test('replaces the student editor with an explanation', async () => {
    const device = await renderClassMenuItem('Roster');
    await pressButton(/^AB,/);

    await editOnOtherDevice(device, ({ deleteStudent }) => deleteStudent(device.ids.AB));
    await triggerSync(device);

    expect(getHeading('This student was removed')).toBeOnTheScreen();
  });

  test('removes Save from the header of its editor', async () => {
    const device = await renderClassMenuItem('Edit');

    await receiveClassDeletion(device);

    expect(queryButton('Save')).toBeNull();
  });

  test('replaces Watch details with an explanation', async () => {
    const device = await renderDashboard();
    await pressButton(/^AB,/);

    await editOnOtherDevice(device, ({ deleteWatch }) => deleteWatch(device.ids['Watch 1']));
    await triggerSync(device);

    expect(getHeading('This watch was removed')).toBeOnTheScreen();
  });
});
