import { Application } from '@classroom/mobile/src/application';
import { saveAuthSession } from '@classroom/mobile/src/auth/auth-session-storage';
import type { Services } from '@classroom/mobile/src/services/services';
import { render } from '@testing-library/react-native';

import { type RosterSeed, seedAccount } from './seed-account';
import { createTestDevice } from './test-device';
import { advanceTime } from './user-actions';

export type SignedInDevice = Awaited<ReturnType<typeof createSignedInDevice>>;

/** Returns a device that has a stored auth session and has not launched the app yet. */
export async function createSignedInDevice(seed: RosterSeed = {}) {
  const device = createTestDevice();
  const account = await seedAccount(device, seed);
  await saveAuthSession(device.services, account.authSession);
  return { ...device, ...account };
}

/** Launches the app and waits for its first screen. Requires fake timers. */
export async function renderApplication(services: Services): Promise<void> {
  render(<Application services={services} />);
  await advanceTime(0);
}

export async function renderHome(seed?: RosterSeed): Promise<SignedInDevice> {
  const device = await createSignedInDevice(seed);
  await renderApplication(device.services);
  return device;
}
