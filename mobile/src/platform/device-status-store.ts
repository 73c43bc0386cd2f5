import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { DeviceStatus } from '../device/device-status';
import type { ReadonlyStore } from '../device/readonly-store';

/** Follows the network and the app state for the lifetime of the process. */
export function createDeviceStatusStore(): ReadonlyStore<DeviceStatus> {
  const store = createStore<DeviceStatus>(() => ({
    isOnline: true,
    isForeground: AppState.currentState !== 'background',
  }));

  // The default reachability check polls a Google server on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while unknown, and a request is then worth trying.
  NetInfo.addEventListener(({ isConnected }) => store.setState({ isOnline: isConnected ?? true }));
  AppState.addEventListener('change', (appState) =>
    store.setState({ isForeground: appState !== 'background' }),
  );

  return store;
}
