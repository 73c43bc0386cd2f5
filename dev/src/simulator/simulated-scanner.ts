import {
  BLE_ERROR_CODES,
  type BleClient,
  type BleListener,
  type ScanResult,
} from '@classroom/mobile/src/bluetooth/ble-client';
import { ACTIVITY_SERVICE_UUID, getShortId } from '@classroom/mobile/src/bluetooth/watch-protocol';

import { SimulatedBleError } from './simulated-ble-error';
import type { SimulatorContext } from './simulator-context';
import type { SimulatedWatch } from './simulator-state';

const ANDROID_MAX_SCAN_STARTS = 5;
const ANDROID_SCAN_START_WINDOW_MS = 30_000;
const ANDROID_MAX_SCAN_DURATION_MS = 600_000;
/** One in this many scan results of a watch lacks the local name, starting with the first. */
const NAMELESS_RESULT_PERIOD = 4;

interface SimulatedScanner extends Pick<BleClient, 'startDeviceScan' | 'stopDeviceScan'> {
  isScanning: () => boolean;
  countStarts: () => number;
  countListeners: () => number;
}

function getLocalName({ serial, isNameless }: SimulatedWatch): string | null {
  return serial === null || isNameless ? null : `CW${getShortId(serial.toUpperCase())}`;
}

export function createSimulatedScanner(
  { store, profile, adapter, enqueueOperation }: SimulatorContext,
  advertisingIntervalMs: number,
): SimulatedScanner {
  const isAndroid = profile.name === 'android';
  const listeners: BleListener<ScanResult>[] = [];
  const startTimesMs: number[] = [];
  // The library can remove only its latest scan listener, so a second start leaks the first.
  let isLastListenerRemovable = false;
  let dequeueStart: (() => void) | undefined;
  let resultTimer: ReturnType<typeof setInterval> | undefined;

  function endScan(): void {
    dequeueStart?.();
    clearInterval(resultTimer);
    resultTimer = undefined;
  }

  function getAndroidStartErrorCode(): number | null {
    if (!store.getState().isLocationEnabled) return BLE_ERROR_CODES.locationServicesDisabled;
    const windowStartMs = startTimesMs.at(-ANDROID_MAX_SCAN_STARTS) ?? -Infinity;
    const isThrottled = performance.now() - windowStartMs < ANDROID_SCAN_START_WINDOW_MS;
    return isThrottled ? BLE_ERROR_CODES.scanStartFailed : null;
  }

  function emitError(errorCode: number): void {
    for (const listener of [...listeners]) listener(new SimulatedBleError(errorCode), null);
  }

  function startResults({ hasDuplicates }: { hasDuplicates: boolean }): void {
    const startedAtMs = performance.now();
    const resultCountsByWatchId = new Map<string, number>();
    resultTimer = setInterval(() => {
      if (isAndroid && performance.now() - startedAtMs > ANDROID_MAX_SCAN_DURATION_MS) return;
      const { watches, connectedWatchIds } = store.getState();
      for (const watch of watches) {
        if (!watch.isInRange || connectedWatchIds.includes(watch.id)) continue;
        const resultCount = resultCountsByWatchId.get(watch.id) ?? 0;
        if (resultCount > 0 && !hasDuplicates) continue;
        resultCountsByWatchId.set(watch.id, resultCount + 1);
        const localName = resultCount % NAMELESS_RESULT_PERIOD === 0 ? null : getLocalName(watch);
        const result = { id: watch.deviceId, localName, rssi: watch.rssi };
        for (const listener of [...listeners]) listener(null, result);
      }
    }, advertisingIntervalMs);
  }

  store.subscribe(() => {
    const errorCode = adapter.getErrorCode();
    if (errorCode === null || resultTimer === undefined) return;
    endScan();
    if (store.getState().hasPowerOffEvents) emitError(errorCode);
  });

  return {
    startDeviceScan: (serviceUuids, { allowDuplicates = false }, listener) => {
      endScan();
      listeners.push(listener);
      isLastListenerRemovable = true;
      const errorCode = adapter.getErrorCode() ?? (isAndroid ? getAndroidStartErrorCode() : null);
      if (errorCode !== null) return Promise.resolve().then(() => emitError(errorCode));
      startTimesMs.push(performance.now());
      dequeueStart = enqueueOperation((dequeue) => {
        if (serviceUuids.includes(ACTIVITY_SERVICE_UUID)) {
          startResults({ hasDuplicates: isAndroid || allowDuplicates });
        }
        dequeue();
      });
      return Promise.resolve();
    },
    stopDeviceScan: () => {
      endScan();
      if (isLastListenerRemovable) listeners.pop();
      isLastListenerRemovable = false;
      return Promise.resolve();
    },
    isScanning: () => resultTimer !== undefined,
    countStarts: () => startTimesMs.length,
    countListeners: () => listeners.length,
  };
}
