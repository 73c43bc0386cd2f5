import type { Subscription } from 'react-native-ble-plx';

import type { DeviceStatus } from '../device/device-status';
import type { ReadonlyStore } from '../device/readonly-store';
import type { AdapterState, BleClient } from './ble-client';
import type { BluetoothPermission } from './bluetooth-permission';
import type { BluetoothStatus } from './watch-monitor';

const STATUSES_BY_ADAPTER_STATE: Record<AdapterState, BluetoothStatus> = {
  Unknown: 'unknown',
  Resetting: 'unknown',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'poweredOff',
  PoweredOn: 'ready',
};

export interface BluetoothAdapter {
  getStatus: () => BluetoothStatus;
  /** Returns whether scans and connections may run now. */
  isUsable: () => boolean;
  /** On the first call, checks the permission and, if it is granted, constructs the BLE client. */
  activate: () => void;
  requestPermission: () => Promise<boolean>;
  dispose: () => void;
}

interface BluetoothAdapterDependencies {
  getBleClient: () => BleClient;
  bluetoothPermission: BluetoothPermission;
  deviceStatus: ReadonlyStore<DeviceStatus>;
  onChange: () => void;
}

export function createBluetoothAdapter({
  getBleClient,
  bluetoothPermission,
  deviceStatus,
  onChange,
}: BluetoothAdapterDependencies): BluetoothAdapter {
  let permission: 'unknown' | 'requestingPermission' | 'denied' | 'granted' = 'unknown';
  let adapterState: AdapterState = 'Unknown';
  let stateSubscription: Subscription | undefined;
  let pendingRequest: Promise<boolean> | undefined;
  let isActivated = false;
  let isCheckingPermission = false;
  let isDisposed = false;

  function getStatus(): BluetoothStatus {
    return permission === 'granted' ? STATUSES_BY_ADAPTER_STATE[adapterState] : permission;
  }

  function setPermission(newPermission: typeof permission): void {
    if (isDisposed) return;
    permission = newPermission;
    if (permission === 'granted') {
      stateSubscription ??= getBleClient().onStateChange((state) => {
        adapterState = state;
        onChange();
      }, true);
    }
    onChange();
  }

  function checkPermission(): Promise<boolean> {
    return bluetoothPermission.checkPermission().catch(() => false);
  }

  async function refreshPermission(): Promise<void> {
    isActivated = true;
    isCheckingPermission = true;
    const isGranted = await checkPermission();
    isCheckingPermission = false;
    // Android's permission dialog sends the app to the background and back. Its answer decides.
    if (permission !== 'requestingPermission') setPermission(isGranted ? 'granted' : 'denied');
  }

  async function runPermissionRequest(): Promise<boolean> {
    isActivated = true;
    let isGranted = await checkPermission();
    if (!isGranted) {
      setPermission('requestingPermission');
      isGranted = await bluetoothPermission.requestPermission().catch(() => false);
    }
    pendingRequest = undefined;
    setPermission(isGranted ? 'granted' : 'denied');
    return getStatus() !== 'denied';
  }

  const unsubscribe = deviceStatus.subscribe(({ isForeground }, previousStatus) => {
    if (!isActivated || isForeground === previousStatus.isForeground) return;
    if (isForeground) void refreshPermission();
    else onChange();
  });

  return {
    getStatus,
    isUsable: () =>
      getStatus() === 'ready' && deviceStatus.getState().isForeground && !isCheckingPermission,
    activate: () => {
      if (!isActivated) void refreshPermission();
    },
    requestPermission: () => (pendingRequest ??= runPermissionRequest()),
    dispose: () => {
      isDisposed = true;
      permission = 'unknown';
      unsubscribe();
      stateSubscription?.remove();
    },
  };
}
