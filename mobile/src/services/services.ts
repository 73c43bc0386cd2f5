import type { AuthService } from '../auth/auth-service';
import type { BleClient } from '../bluetooth/ble-client';
import type { BluetoothPermission } from '../bluetooth/bluetooth-permission';
import type { Confirmation } from '../device/confirmation';
import type { DeviceStatus } from '../device/device-status';
import type { KeyValueStorage } from '../device/key-value-storage';
import type { ReadonlyStore } from '../device/readonly-store';
import type { Toast } from '../device/toast';
import type { DataStore } from '../sync/data-store';

export type SystemSettingsPage = 'app' | 'bluetooth' | 'location';

/** Everything outside the app's own code. Each entry point builds one for `<Application>`. */
export interface Services {
  authService: AuthService;
  createDataStore: (token: string) => DataStore;
  /** Constructs the BLE manager on the first call, which raises the iOS permission prompt. */
  getBleClient: () => BleClient;
  bluetoothPermission: BluetoothPermission;
  openSystemSettings: (page: SystemSettingsPage) => void;
  tokenStorage: KeyValueStorage;
  storage: KeyValueStorage;
  deviceStatus: ReadonlyStore<DeviceStatus>;
  createUuid: () => string;
  showToast: (toast: Toast) => void;
  /** Resolves to true if the user confirms. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>;
  /** Null on a device without a vibration motor. */
  playVibration: (() => void) | null;
  playChime: () => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
  hideSplashScreen: () => void;
}
