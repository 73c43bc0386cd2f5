/** Android's runtime permissions. On iOS both resolve to true, and the BLE state reports denial. */
export interface BluetoothPermission {
  /** Resolves to whether the permission is granted, without a prompt. */
  checkPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
}
