import { CREDENTIALS } from './seed-account';
import { enterText, pressButton } from './user-actions';

export async function enterCredentials(overrides = {}) {
  const { email, password } = { ...CREDENTIALS, ...overrides };
  await enterText('Email', email);
  await enterText('Password', password);
}

export async function signIn(overrides = {}) {
  await enterCredentials(overrides);
  await pressButton('Sign in');
}

/** From Home to Sign-in. */
export async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
}
