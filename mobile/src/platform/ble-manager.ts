import { BleManager } from 'react-native-ble-plx';

import type { BleClient } from '../bluetooth/ble-client';

/** Defers construction to the first call, because it raises the iOS permission prompt. */
export function createBleClientGetter(): () => BleClient {
  let bleManager: BleManager | undefined;
  return () => (bleManager ??= new BleManager());
}
