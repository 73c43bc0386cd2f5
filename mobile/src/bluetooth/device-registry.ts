import type { Watch } from '@classroom/domain/snapshot';

import type { MonotonicClock } from '../device/monotonic-clock';
import type { ScanResult } from './ble-client';
import type { DeviceIdCache } from './device-id-cache';
import { normalizeRssi } from './signal-bars';
import { parseAdvertisedShortId } from './watch-protocol';

/** A BLE device that has advertised the activity service. */
export interface ScannedDevice {
  deviceId: string;
  shortId: string | null;
  /** Null until a connection has read it. */
  hardwareId: string | null;
  rssi: number | null;
  seenAtMs: number;
  /** When its last connection or attempt ended. */
  closedAtMs: number | null;
  /** When its last attempt started, if that attempt failed. */
  failedAttemptAtMs: number | null;
}

type Closure = Pick<ScannedDevice, 'failedAttemptAtMs'>;

export interface DeviceRegistry {
  listDevices: () => ScannedDevice[];
  recordScanResult: (result: ScanResult) => void;
  recordIdentity: (deviceId: string, hardwareId: string) => void;
  recordClosure: (deviceId: string, closure: Closure) => void;
  clearFailures: () => void;
}

/** Returns whether `device` may be `watch`. Short ids can collide, so only a connection proves it. */
export function matchesWatch(device: ScannedDevice, watch: Watch): boolean {
  if (device.hardwareId !== null) return device.hardwareId === watch.hardwareId;
  return device.shortId === watch.shortId || device.deviceId.toUpperCase() === watch.hardwareId;
}

export function createDeviceRegistry(cache: DeviceIdCache, clock: MonotonicClock): DeviceRegistry {
  const devices = new Map<string, ScannedDevice>();

  function updateDevice(deviceId: string, changes: Partial<ScannedDevice>): void {
    const device = devices.get(deviceId);
    if (device) devices.set(deviceId, { ...device, ...changes });
  }

  return {
    listDevices: () => [...devices.values()],
    recordScanResult: ({ id, localName, rssi }) => {
      const knownDevice = devices.get(id);
      devices.set(id, {
        deviceId: id,
        // Some scan results of a named watch lack the name.
        shortId: parseAdvertisedShortId(localName) ?? knownDevice?.shortId ?? null,
        hardwareId: knownDevice?.hardwareId ?? cache.findHardwareId(id),
        rssi: normalizeRssi(rssi),
        seenAtMs: clock.getNowMs(),
        closedAtMs: knownDevice?.closedAtMs ?? null,
        failedAttemptAtMs: knownDevice?.failedAttemptAtMs ?? null,
      });
    },
    recordIdentity: (deviceId, hardwareId) => {
      updateDevice(deviceId, { hardwareId });
      cache.saveEntry({ deviceId, hardwareId });
    },
    recordClosure: (deviceId, closure) =>
      updateDevice(deviceId, { ...closure, closedAtMs: clock.getNowMs() }),
    clearFailures: () => {
      for (const deviceId of devices.keys()) updateDevice(deviceId, { failedAttemptAtMs: null });
    },
  };
}
