import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { BluetoothPermission } from '../bluetooth/bluetooth-permission';

const ANDROID_12_API_LEVEL = 31;

function getRuntimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  if (Platform.Version < ANDROID_12_API_LEVEL) return ['android.permission.ACCESS_FINE_LOCATION'];
  return ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'];
}

async function checkPermission(): Promise<boolean> {
  const results = await Promise.all(
    getRuntimePermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every((isGranted) => isGranted);
}

/** After "never ask again" this resolves to false without a prompt; only Settings can grant it. */
async function requestPermission(): Promise<boolean> {
  if (await checkPermission()) return true;
  const permissions = getRuntimePermissions();
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((permission) => results[permission] === 'granted');
}

export const bluetoothPermission: BluetoothPermission = { checkPermission, requestPermission };
