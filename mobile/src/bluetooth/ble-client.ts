import type { ConnectionOptions, State, Subscription } from 'react-native-ble-plx';

export type AdapterState = `${State}`;

export interface BleError {
  errorCode: number;
}

export interface ScanResult {
  id: string;
  localName: string | null;
  rssi: number | null;
}

export interface CharacteristicValue {
  /** Base64. */
  value: string | null;
}

export type BleListener<Value> = (error: BleError | null, value: Value | null) => void;

/** The methods of react-native-ble-plx's `BleManager` that the app calls. */
export interface BleClient {
  onStateChange: (
    listener: (state: AdapterState) => void,
    emitCurrentState?: boolean,
  ) => Subscription;
  startDeviceScan: (
    serviceUuids: string[],
    options: { allowDuplicates?: boolean; scanMode?: number },
    listener: BleListener<ScanResult>,
  ) => Promise<void>;
  stopDeviceScan: () => Promise<void>;
  connectToDevice: (deviceId: string, options?: ConnectionOptions) => Promise<unknown>;
  cancelDeviceConnection: (deviceId: string) => Promise<unknown>;
  onDeviceDisconnected: (deviceId: string, listener: BleListener<{ id: string }>) => Subscription;
  discoverAllServicesAndCharacteristicsForDevice: (deviceId: string) => Promise<unknown>;
  readCharacteristicForDevice: (
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
  ) => Promise<CharacteristicValue>;
  monitorCharacteristicForDevice: (
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: BleListener<CharacteristicValue>,
  ) => Subscription;
  readRSSIForDevice: (deviceId: string) => Promise<{ rssi: number | null }>;
}

/** Values of the library's `BleErrorCode`. Importing that enum would load the native module. */
export const BLE_ERROR_CODES = {
  operationCancelled: 2,
  operationTimedOut: 3,
  bluetoothUnsupported: 100,
  bluetoothUnauthorized: 101,
  bluetoothPoweredOff: 102,
  bluetoothInUnknownState: 103,
  bluetoothResetting: 104,
  deviceConnectionFailed: 200,
  deviceDisconnected: 201,
  deviceAlreadyConnected: 203,
  deviceNotConnected: 205,
  serviceNotFound: 302,
  characteristicReadFailed: 402,
  characteristicNotFound: 404,
  scanStartFailed: 600,
  locationServicesDisabled: 601,
} as const;

export function hasErrorCode(error: unknown, errorCode: number): boolean {
  return error instanceof Error && 'errorCode' in error && error.errorCode === errorCode;
}
