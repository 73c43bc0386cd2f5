import { BLE_ERROR_CODES } from '@classroom/mobile/src/bluetooth/ble-client';
import { v5 as createUuidV5 } from 'uuid';

export type ProfileName = 'ios' | 'android';

/** The values in which react-native-ble-plx 3.5.1 differs between the platforms. */
export interface PlatformProfile {
  name: ProfileName;
  connectTimeoutErrorCode: number;
  connectFailureErrorCode: number;
  overlappingConnectErrorCode: number;
  idleCancelErrorCode: number;
  missingServiceErrorCode: number;
  /** How many errors a characteristic monitor receives when its watch disconnects. */
  monitorErrorCount: number;
  getDeviceId: (watchId: string) => string;
}

/** Returns an upper-case UUID that depends only on `text`. */
export function hashText(text: string): string {
  return createUuidV5(text, createUuidV5.URL).toUpperCase();
}

function getMacAddress(watchId: string): string {
  return hashText(watchId)
    .slice(-12)
    .replace(/..(?=.)/g, '$&:');
}

export function createPlatformProfile(name: ProfileName, deviceName: string): PlatformProfile {
  if (name === 'ios') {
    return {
      name,
      connectTimeoutErrorCode: BLE_ERROR_CODES.operationTimedOut,
      connectFailureErrorCode: BLE_ERROR_CODES.deviceConnectionFailed,
      overlappingConnectErrorCode: BLE_ERROR_CODES.operationCancelled,
      idleCancelErrorCode: BLE_ERROR_CODES.operationCancelled,
      missingServiceErrorCode: BLE_ERROR_CODES.characteristicNotFound,
      monitorErrorCount: 2,
      getDeviceId: (watchId) => hashText(`${deviceName}/${watchId}`),
    };
  }
  return {
    name,
    connectTimeoutErrorCode: BLE_ERROR_CODES.operationCancelled,
    connectFailureErrorCode: BLE_ERROR_CODES.deviceDisconnected,
    overlappingConnectErrorCode: BLE_ERROR_CODES.deviceAlreadyConnected,
    idleCancelErrorCode: BLE_ERROR_CODES.deviceNotConnected,
    missingServiceErrorCode: BLE_ERROR_CODES.serviceNotFound,
    monitorErrorCount: 1,
    getDeviceId: getMacAddress,
  };
}
