import { Application } from '@classroom/mobile/src/application';
import { saveAuthSession } from '@classroom/mobile/src/auth/auth-session-storage';
import type { Services } from '@classroom/mobile/src/services/services';
import { render, type RenderOptions, screen } from '@testing-library/react-native';

import { ROOM_4, type RosterSeed, seedAccount } from './seed-account';
import { createTestDevice } from './test-device';
import { advanceTime, pressButton } from './user-actions';

/** Long enough for the mock BLE manager to find and connect three watches. */
export const CONNECTION_DELAY_MS = 3000;

export type SignedInDevice = Awaited<ReturnType<typeof createSignedInDevice>>;

/** Returns a device that has a stored auth session and has not launched the app yet. */
export async function createSignedInDevice(seed: RosterSeed = {}) {
  const device = createTestDevice();
  const account = await seedAccount(device, seed);
  await saveAuthSession(device.services, account.authSession);
  return { ...device, ...account };
}

/** Launches the app and waits for its first screen. Requires fake timers. */
export async function renderApplication(
  services: Services,
  options?: RenderOptions,
): Promise<void> {
  render(<Application services={services} />, options);
  await advanceTime(0);
}

export async function renderHome(seed?: RosterSeed): Promise<SignedInDevice> {
  const device = await createSignedInDevice(seed);
  await renderApplication(device.services);
  return device;
}

/** Quits the app and launches it again, so that only what it stored remains. */
export async function relaunchApplication(services: Services): Promise<void> {
  screen.unmount();
  await renderApplication(services);
}

export function openDashboard(className: string): Promise<void> {
  return pressButton(new RegExp(`^${className},`));
}

/** Opens the dashboard of "Room 4". No time has passed, so no watch is connected yet. */
export async function renderDashboard(seed: RosterSeed = ROOM_4): Promise<SignedInDevice> {
  const device = await renderHome(seed);
  await openDashboard('Room 4');
  return device;
}

/** Opens the dashboard of "Room 4" and waits until its watches are connected. */
export async function renderConnectedDashboard(seed: RosterSeed = ROOM_4): Promise<SignedInDevice> {
  const device = await renderDashboard(seed);
  await advanceTime(CONNECTION_DELAY_MS);
  return device;
}

/** Opens `menuItem` from the menu of "Room 4" on Home. */
export async function renderClassMenuItem(
  menuItem: 'Edit' | 'Roster',
  seed: RosterSeed = ROOM_4,
): Promise<SignedInDevice> {
  const device = await renderHome(seed);
  await pressButton('Options for Room 4');
  await pressButton(menuItem);
  return device;
}
