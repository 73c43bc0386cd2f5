import { screen } from '@testing-library/react-native';

import { setDeviceStatus } from '../support/device-events';
import { getButton, getHeading } from '../support/queries';
import { renderClassMenuItem, renderHome } from '../support/render-application';
import { CREDENTIALS, ROOM_4 } from '../support/seed-account';
import { enterText, pressButton } from '../support/user-actions';

async function renderSettings() {
  const device = await renderHome(ROOM_4);
  await pressButton('Settings');
  return device;
}

async function renderSettingsWithUnsentEdit() {
  const device = await renderClassMenuItem('Edit');
  await setDeviceStatus(device, { isOnline: false });
  await enterText('Name', 'Room 5');
  await pressButton('Save');
  await pressButton('Settings');
  return device;
}

async function deleteAccount(password: string) {
  await pressButton('Delete account');
  await enterText('Password', password);
  await pressButton('Delete my account');
}

describe('Settings', () => {
  test.each([
    ['account email', 'teacher@school.example'],
    ['medical notice', /^Not a medical device\./],
    ['privacy note', /Movement data stays on the watch\./],
  ])('shows the %s', async (_title, text) => {
    await renderSettings();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('counts the unsent edits', async () => {
    await renderSettingsWithUnsentEdit();

    expect(screen.getByText('1 change waiting to sync')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('needs no confirmation when nothing would be lost', async () => {
    const { services } = await renderSettings();
    services.requestConfirmation.mockResolvedValue(false);

    await pressButton('Sign out');

    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  test('warns of unsent edits', async () => {
    const device = await renderSettingsWithUnsentEdit();

    await pressButton('Sign out');

    expect(device.getLastConfirmation().message).toMatch('You would lose 1 change');
  });

  test('is canceled by a declined warning', async () => {
    const { services } = await renderSettingsWithUnsentEdit();
    services.requestConfirmation.mockResolvedValue(false);

    await pressButton('Sign out');

    expect(screen.getByText('teacher@school.example')).toBeOnTheScreen();
  });

  test('leaves no class for the next account to see', async () => {
    await renderSettings();
    await pressButton('Sign out');

    await pressButton('Create account');
    await enterText('Email', 'aide@school.example');
    await enterText('Password', 'long-password');
    await pressButton('Create account');

    expect(getHeading('No classes yet.')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('returns to Sign-in', async () => {
    await renderSettings();

    await deleteAccount(CREDENTIALS.password);

    expect(getButton('Sign in')).toBeOnTheScreen();
  });

  test('removes the account from the backend', async () => {
    const { backend } = await renderSettings();

    await deleteAccount(CREDENTIALS.password);

    await expect(backend.authService.signIn(CREDENTIALS)).rejects.toThrow('invalid_credentials');
  });

  test('reports a wrong password', async () => {
    await renderSettings();

    await deleteAccount('wrong-password');

    expect(screen.getByRole('alert')).toHaveTextContent('Wrong password');
  });

  test('reports a missing connection', async () => {
    const device = await renderSettings();
    await setDeviceStatus(device, { isOnline: false });

    await deleteAccount(CREDENTIALS.password);

    expect(screen.getByRole('alert')).toHaveTextContent('No connection, try again.');
  });
});
