import type { SimulatedDevice } from '@classroom/dev/src/simulator/simulator-state';

import type { AppDriver } from './app-driver';

export function updateBluetooth(app: AppDriver, changes: Partial<SimulatedDevice>): Promise<void> {
  return app.page.evaluate((device) => preview.simulator.updateDevice(device), changes);
}

export function removeAllWatches(app: AppDriver): Promise<void> {
  return app.page.evaluate(() => preview.removeAllWatches());
}

export function disconnectNetwork(app: AppDriver): Promise<void> {
  return app.page.evaluate(() => preview.deviceStatus.setState({ isOnline: false }));
}

/** Makes the app sync at once. */
export async function reconnectNetwork(app: AppDriver): Promise<void> {
  await disconnectNetwork(app);
  await app.page.evaluate(() => preview.deviceStatus.setState({ isOnline: true }));
}

/** Leaves every later request to `apiPath` without a response. */
export async function stallRequests(app: AppDriver, apiPath: string): Promise<void> {
  await app.page.route(`**${apiPath}`, () => undefined);
}

/** Chromium logs every 4xx response as a console error. */
export function ignoreHttpStatus(app: AppDriver, status: number): void {
  app.ignoreFinding(new RegExp(`responded with a status of ${status}`));
}
