import type { Watch } from '@classroom/domain/snapshot';
import { shallow } from 'zustand/vanilla/shallow';

import { matchesWatch, type ScannedDevice } from './device-registry';
import type { DiscoveredWatch } from './watch-monitor';

interface ScanObservations {
  devices: ScannedDevice[];
  ownedWatches: Watch[];
  /** A device gets a new row only if it was seen after this time. */
  seenAfterMs: number;
}

function findOwnedWatchId(
  device: ScannedDevice,
  { devices, ownedWatches }: ScanObservations,
): string | null {
  const watch = ownedWatches.find((candidate) => matchesWatch(device, candidate));
  if (!watch) return null;
  const isShortIdCollision =
    device.hardwareId === null && devices.some(({ hardwareId }) => hardwareId === watch.hardwareId);
  return isShortIdCollision ? null : watch.id;
}

/** Refreshes `previousRows` and appends new ones. Unchanged rows and lists keep their identity. */
export function updateDiscoveredWatches(
  previousRows: DiscoveredWatch[],
  observations: ScanObservations,
): DiscoveredWatch[] {
  const rowsByDeviceId = new Map(previousRows.map((row) => [row.deviceId, row]));
  for (const device of observations.devices) {
    const { deviceId, shortId, rssi, seenAtMs } = device;
    const previousRow = rowsByDeviceId.get(deviceId);
    if (!previousRow && seenAtMs <= observations.seenAfterMs) continue;
    const row = { deviceId, shortId, rssi, watchId: findOwnedWatchId(device, observations) };
    if (!shallow(previousRow, row)) rowsByDeviceId.set(deviceId, row);
  }
  const rows = [...rowsByDeviceId.values()];
  return shallow(rows, previousRows) ? previousRows : rows;
}
