import {
  type AdapterState,
  BLE_ERROR_CODES,
  type BleClient,
} from '@classroom/mobile/src/bluetooth/ble-client';
import type { BluetoothPermission } from '@classroom/mobile/src/bluetooth/bluetooth-permission';

import type { PlatformProfile } from './platform-profiles';
import type { SimulatorStore } from './simulator-state';

const IOS_STARTUP_DELAY_MS = 50;

const ERROR_CODES_BY_STATE: Record<AdapterState, number | null> = {
  PoweredOn: null,
  PoweredOff: BLE_ERROR_CODES.bluetoothPoweredOff,
  Resetting: BLE_ERROR_CODES.bluetoothResetting,
  Unauthorized: BLE_ERROR_CODES.bluetoothUnauthorized,
  Unknown: BLE_ERROR_CODES.bluetoothInUnknownState,
  Unsupported: BLE_ERROR_CODES.bluetoothUnsupported,
};

export interface SimulatedAdapter extends Pick<BleClient, 'onStateChange'> {
  bluetoothPermission: BluetoothPermission;
  /** Does what constructing `BleManager` does. */
  startAdapter: () => void;
  /** Returns the error code with which scans and connections now fail, or null. */
  getErrorCode: () => number | null;
  countListeners: () => number;
}

export function createSimulatedAdapter(
  store: SimulatorStore,
  profile: PlatformProfile,
): SimulatedAdapter {
  const listeners = new Set<(state: AdapterState) => void>();
  let isStarted = profile.name === 'android';
  let emittedState = getState();

  function getState(): AdapterState {
    const { adapterState, permission } = store.getState();
    if (profile.name === 'android') return adapterState;
    if (!isStarted || permission === 'prompt') return 'Unknown';
    return permission === 'denied' ? 'Unauthorized' : adapterState;
  }

  function emitStateChange(): void {
    if (getState() === emittedState) return;
    emittedState = getState();
    for (const listener of listeners) listener(emittedState);
  }

  function isPermissionGranted(): boolean {
    return profile.name === 'ios' || store.getState().permission === 'granted';
  }

  function waitForPermissionAnswer(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(({ permission }) => {
        if (permission === 'prompt') return;
        unsubscribe();
        resolve();
      });
    });
  }

  // Deferred, so that the state event follows the disconnection events of the same change.
  store.subscribe(() => void Promise.resolve().then(emitStateChange));

  return {
    bluetoothPermission: {
      checkPermission: () => Promise.resolve(isPermissionGranted()),
      requestPermission: async () => {
        if (profile.name === 'android' && store.getState().permission === 'prompt') {
          await waitForPermissionAnswer();
        }
        return isPermissionGranted();
      },
    },
    startAdapter: () => {
      if (isStarted) return;
      setTimeout(() => {
        isStarted = true;
        emitStateChange();
      }, IOS_STARTUP_DELAY_MS);
    },
    onStateChange: (listener, emitCurrentState) => {
      listeners.add(listener);
      void Promise.resolve().then(() => {
        if (emitCurrentState && listeners.has(listener)) listener(getState());
      });
      return { remove: () => void listeners.delete(listener) };
    },
    getErrorCode: () =>
      isPermissionGranted()
        ? ERROR_CODES_BY_STATE[getState()]
        : BLE_ERROR_CODES.bluetoothUnauthorized,
    countListeners: () => listeners.size,
  };
}
