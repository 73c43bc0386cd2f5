import { screen } from '@testing-library/react-native';

import { editOnOtherDevice, setDeviceStatus } from '../support/device-events';
import { getButton } from '../support/queries';
import {
  relaunchApplication,
  renderClassMenuItem,
  renderHome,
} from '../support/render-application';
import { ROOM_4 } from '../support/seed-account';
import { enterText, pressButton } from '../support/user-actions';

async function saveClassName(name: string) {
  await enterText('Name', name);
  await pressButton('Save');
}

async function saveConflictingClassName() {
  const device = await renderClassMenuItem('Edit');
  await editOnOtherDevice(device, ({ createClass }) => createClass({ name: 'Art', color: 'teal' }));
  await saveClassName('Art');
  return device;
}

describe('sync status', () => {
  test('shows the offline banner without a network', async () => {
    const device = await renderHome(ROOM_4);

    await setDeviceStatus(device, { isOnline: false });

    expect(screen.getByRole('status')).toHaveTextContent('Offline – changes will sync.');
  });

  test('removes the offline banner when the network returns', async () => {
    const device = await renderHome(ROOM_4);
    await setDeviceStatus(device, { isOnline: false });

    await setDeviceStatus(device, { isOnline: true });

    expect(screen.queryByRole('status')).toBeNull();
  });

  test('shows an offline edit after a relaunch', async () => {
    const device = await renderClassMenuItem('Edit');
    await setDeviceStatus(device, { isOnline: false });
    await saveClassName('Room 5');

    await relaunchApplication(device.services);

    expect(getButton(/^Room 5,/)).toBeOnTheScreen();
  });

  test('reverts a rejected edit', async () => {
    await saveConflictingClassName();

    expect(getButton('Room 4, 2 students, 0 connected')).toBeOnTheScreen();
  });

  test('reports a rejected edit in one toast', async () => {
    const device = await saveConflictingClassName();

    expect(device.listToasts()).toEqual([
      { kind: 'error', message: 'Couldn’t rename Room 4. That name is already in use.' },
    ]);
  });

  test('reports a failed storage write', async () => {
    const device = await renderClassMenuItem('Edit');
    jest.spyOn(device.services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await saveClassName('Room 5');

    expect(device.listToasts()).toEqual([
      { kind: 'error', message: expect.stringMatching(/^Couldn’t save/) },
    ]);
  });
});
