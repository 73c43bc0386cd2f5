import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';

import { createHttpAuthService } from './src/api/http-auth-service';
import { createHttpDataStore } from './src/api/http-data-store';
import { Application } from './src/application';
import { createBleClientGetter } from './src/platform/ble-manager';
import { bluetoothPermission } from './src/platform/bluetooth-permission';
import { createChimePlayer } from './src/platform/chime';
import { requestConfirmation } from './src/platform/confirmation';
import { createDeviceStatusStore } from './src/platform/device-status-store';
import { secureStorage } from './src/platform/secure-storage';
import { openSystemSettings } from './src/platform/system-settings';
import { showToast } from './src/platform/toast';
import { createVibrationPlayer } from './src/platform/vibration';
import { acquireWakeLock } from './src/platform/wake-lock';
import type { Services } from './src/services/services';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services: Services = {
  authService: createHttpAuthService(apiUrl),
  createDataStore: (token) => createHttpDataStore({ apiUrl, token }),
  getBleClient: createBleClientGetter(),
  bluetoothPermission,
  openSystemSettings,
  tokenStorage: secureStorage,
  storage: AsyncStorage,
  deviceStatus: createDeviceStatusStore(),
  createUuid: randomUUID,
  showToast,
  requestConfirmation,
  playVibration: createVibrationPlayer(),
  playChime: createChimePlayer(),
  acquireWakeLock,
  hideSplashScreen: SplashScreen.hide,
};

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <Application services={services} />);
