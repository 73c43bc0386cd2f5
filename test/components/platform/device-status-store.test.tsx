import { createDeviceStatusStore } from '@classroom/mobile/src/platform/device-status-store';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function setUpStore() {
  const store = createDeviceStatusStore();
  const [emitNetworkState] = NetInfo.addEventListener.mock.lastCall;
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  return { store, emitNetworkState, emitAppState };
}

test.each([
  { isConnected: true, isOnline: true },
  { isConnected: false, isOnline: false },
  { isConnected: null, isOnline: true },
])('sets isOnline to $isOnline when isConnected is $isConnected', ({ isConnected, isOnline }) => {
  const { store, emitNetworkState } = setUpStore();

  emitNetworkState({ isConnected, isInternetReachable: false });

  expect(store.getState().isOnline).toBe(isOnline);
});

test.each([
  { appState: 'active', isForeground: true },
  { appState: 'inactive', isForeground: true },
  { appState: 'background', isForeground: false },
])('sets isForeground to $isForeground in the $appState state', ({ appState, isForeground }) => {
  const { store, emitAppState } = setUpStore();

  emitAppState(appState);

  expect(store.getState().isForeground).toBe(isForeground);
});

test('disables the reachability requests to a third party', () => {
  setUpStore();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
