import { createRefusal } from '@classroom/dev/src/fakes/fake-request';
import { screen } from '@testing-library/react-native';

import { getHeading } from '../support/queries';
import { renderApplication } from '../support/render-application';
import { CREDENTIALS, ROOM_4, seedAccount } from '../support/seed-account';
import { createTestDevice } from '../support/test-device';
import { enterText, pressButton } from '../support/user-actions';

/** Enters `email` on Sign-in, then presses the button that has `buttonName`. */
async function renderAuthForm(buttonName: string, email: string) {
  const device = createTestDevice();
  await seedAccount(device, ROOM_4);
  await renderApplication(device.services);
  await enterText('Email', email);
  await pressButton(buttonName);
  return device;
}

describe('account creation', () => {
  test('opens an empty Home', async () => {
    await renderAuthForm('Create account', 'aide@school.example');
    await enterText('Password', 'long-password');

    await pressButton('Create account');

    expect(getHeading('No classes yet.')).toBeOnTheScreen();
  });

  test.each([
    ['aide@school.example', '1234567', 'Use at least 8 characters.'],
    [CREDENTIALS.email, '12345678', 'This email already has an account. Sign in instead.'],
  ])('refuses %s with the password %s', async (email, password, message) => {
    await renderAuthForm('Create account', email);
    await enterText('Password', password);

    await pressButton('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});

describe('password reset', () => {
  test('requests a link for the email entered on Sign-in', async () => {
    const { services } = await renderAuthForm('Forgot password', 'aide+room4@school.example');
    jest.spyOn(services.authService, 'requestPasswordReset');

    await pressButton('Send reset link');

    expect(services.authService.requestPasswordReset).toHaveBeenCalledWith(
      'aide+room4@school.example',
    );
  });

  test('confirms the request', async () => {
    await renderAuthForm('Forgot password', CREDENTIALS.email);

    await pressButton('Send reset link');

    expect(getHeading('Check your email')).toBeOnTheScreen();
  });

  test('shows the message of a refusal', async () => {
    const { services } = await renderAuthForm('Forgot password', CREDENTIALS.email);
    const refusal = { status: 429, code: 'rate_limited', message: 'Too many attempts.' };
    jest
      .spyOn(services.authService, 'requestPasswordReset')
      .mockRejectedValue(createRefusal(refusal));

    await pressButton('Send reset link');

    expect(screen.getByRole('alert')).toHaveTextContent('Too many attempts.');
  });
});
