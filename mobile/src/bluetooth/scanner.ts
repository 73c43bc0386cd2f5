import type { MonotonicClock } from '../device/monotonic-clock';
import { BLE_ERROR_CODES, type BleClient, type ScanResult } from './ble-client';
import { getScanStartDelayMs, MAX_SCAN_STARTS } from './scan-throttle';
import type { BluetoothStatus } from './watch-monitor';
import { ACTIVITY_SERVICE_UUID } from './watch-protocol';

// Android stops delivering the results of a scan that is 10 minutes old.
const RESTART_INTERVAL_MS = 240_000;
const RETRY_DELAY_MS = 10_000;
// Nothing reports a successful start, so a scan counts as working after this long without an error.
const CONFIRMATION_DELAY_MS = 1000;

const LOW_LATENCY_SCAN_MODE = 2;
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: LOW_LATENCY_SCAN_MODE };

const FAILURES_BY_ERROR_CODE: Record<number, BluetoothStatus> = {
  [BLE_ERROR_CODES.bluetoothUnauthorized]: 'denied',
  [BLE_ERROR_CODES.bluetoothPoweredOff]: 'poweredOff',
  [BLE_ERROR_CODES.locationServicesDisabled]: 'locationOff',
};

/** `idle` stops the scan only once it could start again without delay. `off` stops it at once. */
export type ScannerMode = 'on' | 'idle' | 'off';

export interface Scanner {
  setMode: (mode: ScannerMode) => void;
  isScanning: () => boolean;
  /** Returns why the requested scan is not running, or null if it has not failed. */
  getFailure: () => BluetoothStatus | null;
}

interface ScannerDependencies {
  getBleClient: () => BleClient;
  clock: MonotonicClock;
  onResult: (result: ScanResult) => void;
}

export function createScanner({ getBleClient, clock, onResult }: ScannerDependencies): Scanner {
  let mode: ScannerMode = 'off';
  let isStarted = false;
  let failure: BluetoothStatus | null = null;
  let startTimesMs: number[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  function runUnthrottled(action: () => void): void {
    const delayMs = getScanStartDelayMs(startTimesMs, clock.getNowMs());
    if (delayMs === 0) action();
    else throttleTimer = setTimeout(action, delayMs);
  }

  function startScan(): void {
    isStarted = true;
    startTimesMs = [...startTimesMs, clock.getNowMs()].slice(-MAX_SCAN_STARTS);
    timer = setTimeout(confirmScan, CONFIRMATION_DELAY_MS);
    getBleClient()
      .startDeviceScan([ACTIVITY_SERVICE_UUID], SCAN_OPTIONS, (error, result) => {
        if (error) handleFailure(FAILURES_BY_ERROR_CODE[error.errorCode] ?? 'scanFailed');
        else if (result) onResult(result);
      })
      .catch(() => handleFailure('scanFailed'));
  }

  function confirmScan(): void {
    failure = null;
    timer = setTimeout(() => {
      stopScan();
      startScan();
    }, RESTART_INTERVAL_MS - CONFIRMATION_DELAY_MS);
  }

  function stopScan(): void {
    clearTimeout(timer);
    if (!isStarted) return;
    isStarted = false;
    // This removes the scan listener synchronously, so a rejection leaves nothing to clean up.
    getBleClient()
      .stopDeviceScan()
      .catch(() => undefined);
  }

  function handleFailure(newFailure: BluetoothStatus): void {
    stopScan();
    if (mode !== 'on') return;
    failure = newFailure;
    timer = setTimeout(() => runUnthrottled(startScan), RETRY_DELAY_MS);
  }

  return {
    setMode: (newMode) => {
      if (newMode === mode) return;
      mode = newMode;
      failure = null;
      clearTimeout(throttleTimer);
      if (mode === 'idle' && isStarted) runUnthrottled(stopScan);
      else if (mode !== 'on') stopScan();
      else if (!isStarted) runUnthrottled(startScan);
    },
    isScanning: () => isStarted && failure === null,
    getFailure: () => failure,
  };
}
