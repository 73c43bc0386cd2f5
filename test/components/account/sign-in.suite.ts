import { createHttpAuthService } from '@classroom/mobile/src/api/http-auth-service';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { enterCredentials, signIn } from '../support/account-steps';
import { setDeviceStatus, triggerSync } from '../support/device-events';
import { getButton } from '../support/queries';
import {
  renderApplication,
  renderClassMenuItem,
  renderConnectedDashboard,
} from '../support/render-application';
import { ROOM_4, seedAccount } from '../support/seed-account';
import { createTestDevice } from '../support/test-device';
import {
  advanceTime,
  doublePressButton,
  enterText,
  pressButton,
  pressReturnKey,
} from '../support/user-actions';

async function renderSignIn() {
  const device = createTestDevice();
  await seedAccount(device, ROOM_4);
  await renderApplication(device.services);
  return device;
}

describe('sign-in', () => {
  test('opens Home with the classes of the account', async () => {
    await renderSignIn();

    await signIn();

    expect(getButton('Room 4, 2 students, 0 connected')).toBeOnTheScreen();
  });

  test('accepts a capitalized email with a trailing space', async () => {
    await renderSignIn();

    await signIn({ email: 'Teacher@School.example ' });

    expect(getButton('Add class')).toBeOnTheScreen();
  });

  test('submits from the Return key of the password field', async () => {
    await renderSignIn();
    await enterCredentials();

    await pressReturnKey('Password');

    expect(getButton('Add class')).toBeOnTheScreen();
  });

  test.each([
    [{ email: '' }, 'Enter your email.'],
    [{ email: 'teacher' }, 'Enter an email like name@school.org.'],
    [{ password: '' }, 'Enter your password.'],
    [{ password: 'wrong-password' }, 'Wrong email or password'],
  ])('shows an inline error for %j', async (overrides, message) => {
    await renderSignIn();

    await signIn(overrides);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('announces an inline error to screen readers', async () => {
    await renderSignIn();

    await signIn({ password: 'wrong-password' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Wrong email or password',
    );
  });

  test('clears a refusal when the password is edited', async () => {
    await renderSignIn();
    await signIn({ password: 'wrong-password' });

    await enterText('Password', 'another-password');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('reports a missing connection', async () => {
    const device = await renderSignIn();
    await setDeviceStatus(device, { isOnline: false });

    await signIn();

    expect(screen.getByRole('alert')).toHaveTextContent('No connection, try again.');
  });

  test('reports a token that cannot be stored', async () => {
    const { services } = await renderSignIn();
    jest.spyOn(services.tokenStorage, 'setItem').mockRejectedValue(new Error('Keychain error'));

    await signIn();

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save your sign-in/);
  });

  test('sends one request for a double press', async () => {
    const { services } = await renderSignIn();
    jest.spyOn(services.authService, 'signIn').mockReturnValue(new Promise(() => {}));
    await enterCredentials();

    await doublePressButton('Sign in');

    expect(services.authService.signIn).toHaveBeenCalledTimes(1);
  });

  test('masks the password by default', async () => {
    await renderSignIn();

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  });

  test('reveals the password on request', async () => {
    await renderSignIn();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('sign-in with an unresponsive server', () => {
  beforeEach(async () => {
    jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
    const authService = createHttpAuthService('https://api.example');
    await renderApplication({ ...createTestDevice().services, authService });
    await enterCredentials();
    await pressReturnKey('Password');
  });

  afterEach(() => fetch.mockRestore());

  test('stays busy until the timeout', async () => {
    await advanceTime(14_999);

    expect(getButton('Sign in')).toBeBusy();
  });

  test('reports the timeout after 15 seconds', async () => {
    await advanceTime(15_000);

    expect(screen.getByRole('alert')).toHaveTextContent("Can't reach sign-in, try again.");
  });
});

describe('an auth session revoked by the server', () => {
  test('returns to Sign-in with an explanation', async () => {
    const device = await renderConnectedDashboard();
    await device.backend.authService.signOut(device.authSession.token);

    await triggerSync(device);

    expect(screen.getByRole('status')).toHaveTextContent(/^You were signed out\./);
  });

  test('keeps an unsent edit for the next sign-in', async () => {
    const device = await renderClassMenuItem('Edit');
    await setDeviceStatus(device, { isOnline: false });
    await enterText('Name', 'Room 5');
    await pressButton('Save');
    await device.backend.authService.signOut(device.authSession.token);
    await setDeviceStatus(device, { isOnline: true });

    await signIn();

    expect(getButton(/^Room 5,/)).toBeOnTheScreen();
  });
});
