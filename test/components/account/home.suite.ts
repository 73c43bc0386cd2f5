import { RequestError } from '@classroom/domain/request-error';
import { screen, userEvent } from '@testing-library/react-native';

import { getButton, getHeading, listLabels } from '../support/queries';
import {
  createSignedInDevice,
  relaunchApplication,
  renderApplication,
  renderConnectedDashboard,
  renderHome,
} from '../support/render-application';
import { ROOM_4 } from '../support/seed-account';
import { navigateBack } from '../support/system-events';
import { pressButton } from '../support/user-actions';

function createUnresponsiveDataStore() {
  return { listRows: () => new Promise(() => {}) };
}

async function renderFailedFirstLoad() {
  const device = await createSignedInDevice(ROOM_4);
  const dataStore = device.backend.createDataStore(device.authSession.token);
  jest.spyOn(dataStore, 'listRows').mockRejectedValueOnce(new RequestError({ kind: 'timeout' }));
  await renderApplication({ ...device.services, createDataStore: () => dataStore });
}

describe('launch', () => {
  test('holds the splash screen until the token has loaded', async () => {
    const { services } = await createSignedInDevice();
    jest.spyOn(services.tokenStorage, 'getItem').mockReturnValue(new Promise(() => {}));

    await renderApplication(services);

    expect(services.hideSplashScreen).not.toHaveBeenCalled();
  });

  test('hides the splash screen for the first screen', async () => {
    const { services } = await renderHome();

    expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  test('raises no Bluetooth permission prompt', async () => {
    const { bleManager } = await renderHome(ROOM_4);

    expect(bleManager.getStatistics().isClientConstructed).toBe(false);
  });

  test('shows progress during the first load', async () => {
    const { services } = await createSignedInDevice(ROOM_4);

    await renderApplication({ ...services, createDataStore: createUnresponsiveDataStore });

    expect(screen.getByText('Loading your classes…')).toBeOnTheScreen();
  });

  test('reports a failed first load', async () => {
    await renderFailedFirstLoad();

    expect(getHeading('Can’t load your classes')).toBeOnTheScreen();
  });

  test('does not present a failed first load as an empty account', async () => {
    await renderFailedFirstLoad();

    expect(screen.queryByText(/No classes yet/)).toBeNull();
  });

  test('retries a failed first load on request', async () => {
    await renderFailedFirstLoad();

    await pressButton('Try again');

    expect(getButton(/^Room 4,/)).toBeOnTheScreen();
  });

  test('shows the cached classes before any response', async () => {
    const { services } = await renderHome(ROOM_4);

    await relaunchApplication({ ...services, createDataStore: createUnresponsiveDataStore });

    expect(getButton(/^Room 4,/)).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('lists the classes in order of creation', async () => {
    await renderHome({ classes: { 'Room 4': ['AB', 'CD'], Art: ['EF'], Music: [] } });

    expect(listLabels(/connected$/)).toEqual([
      'Room 4, 2 students, 0 connected',
      'Art, 1 student, 0 connected',
      'Music, 0 students, 0 connected',
    ]);
  });

  test('counts the watches that are connected now', async () => {
    await renderConnectedDashboard();

    await navigateBack();

    expect(getButton('Room 4, 2 students, 2 connected')).toBeOnTheScreen();
  });

  test.each(['Edit', 'Roster', 'Delete'])('offers %s after a long press', async (name) => {
    await renderHome(ROOM_4);

    await userEvent.longPress(getButton(/^Room 4,/));

    expect(getButton(name)).toBeOnTheScreen();
  });

  test('deletes a class from its menu', async () => {
    await renderHome(ROOM_4);
    await pressButton('Options for Room 4');

    await pressButton('Delete');

    expect(getHeading('No classes yet.')).toBeOnTheScreen();
  });

  test('keeps a class whose deletion is declined', async () => {
    const { services } = await renderHome(ROOM_4);
    services.requestConfirmation.mockResolvedValue(false);
    await pressButton('Options for Room 4');

    await pressButton('Delete');
    await pressButton('Done');

    expect(getButton(/^Room 4,/)).toBeOnTheScreen();
  });
});
