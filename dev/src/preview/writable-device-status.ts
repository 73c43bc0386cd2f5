import type { DeviceStatus } from '@classroom/mobile/src/device/device-status';
import { createDeviceStatusStore } from '@classroom/mobile/src/platform/device-status-store';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Follows the real status. A field that is set on it keeps that value until the real one changes. */
export function createWritableDeviceStatus(): StoreApi<DeviceStatus> {
  const realStatus = createDeviceStatusStore();
  const store = createStore(realStatus.getState);
  realStatus.subscribe(({ isOnline, isForeground }, previousStatus) => {
    if (isOnline !== previousStatus.isOnline) store.setState({ isOnline });
    if (isForeground !== previousStatus.isForeground) store.setState({ isForeground });
  });
  return store;
}
