import { randomUUID } from 'node:crypto';

import { createInMemoryBackend } from '@classroom/dev/src/fakes/in-memory-backend';
import { createInMemoryStorage } from '@classroom/dev/src/fakes/in-memory-storage';
import { addNetworkSwitch } from '@classroom/dev/src/preview/network-switch';
import type { Services } from '@classroom/mobile/src/services/services';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { createMockBleManager } from '../../support/mock-ble-manager';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** Builds `Services` from the fakes. Every confirmation is accepted unless a test mocks it. */
export function createTestDevice() {
  const backend = createInMemoryBackend({ createUuid: randomUUID });
  const bleManager = createMockBleManager({ profile: Platform.OS === 'ios' ? 'ios' : 'android' });
  const deviceStatus = createStore(() => ({ isOnline: true, isForeground: true }));
  let wakeLockCount = 0;

  const services = {
    ...addNetworkSwitch(backend, () => deviceStatus.getState().isOnline),
    getBleClient: bleManager.getBleClient,
    bluetoothPermission: bleManager.bluetoothPermission,
    openSystemSettings: jest.fn(),
    tokenStorage: createInMemoryStorage(),
    storage: createInMemoryStorage(),
    deviceStatus,
    createUuid: randomUUID,
    showToast: jest.fn(),
    requestConfirmation: jest.fn().mockResolvedValue(true),
    playVibration: jest.fn(),
    playChime: jest.fn(),
    acquireWakeLock: () => {
      wakeLockCount += 1;
      return () => {
        wakeLockCount -= 1;
      };
    },
    hideSplashScreen: jest.fn(),
  } satisfies Services;

  return {
    services,
    backend,
    bleManager,
    deviceStatus,
    hasWakeLock: () => wakeLockCount > 0,
    listToasts: () => services.showToast.mock.calls.map(([toast]) => toast),
    getLastConfirmation: () => services.requestConfirmation.mock.lastCall?.[0],
  };
}
