import { requestConfirmation as requestNativeConfirmation } from '@classroom/mobile/src/platform/confirmation';
import type { Services } from '@classroom/mobile/src/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { v4 as createRandomUuid } from 'uuid';

import type { WatchSimulator } from '../simulator/watch-simulator';
import type { Backend } from './backend';
import type { Feedback } from './feedback';
import { addNetworkSwitch } from './network-switch';

interface PreviewServiceParts extends Pick<Services, 'deviceStatus'> {
  backend: Backend;
  simulator: WatchSimulator;
  feedback: Feedback;
}

/** Browsers have no `randomUUID` on a page served over HTTP from a LAN address. */
export function createUuid(): string {
  return createRandomUuid({ random: getRandomBytes(16) });
}

export function createPreviewServices(parts: PreviewServiceParts): Services {
  const { backend, simulator, feedback, deviceStatus } = parts;
  return {
    ...addNetworkSwitch(backend, () => deviceStatus.getState().isOnline),
    ...feedback.services,
    // On iOS, a dialog drawn by the root could not open above a modal screen.
    ...Platform.select({ native: { requestConfirmation: requestNativeConfirmation } }),
    getBleClient: simulator.getBleClient,
    bluetoothPermission: simulator.bluetoothPermission,
    tokenStorage: AsyncStorage,
    storage: AsyncStorage,
    deviceStatus,
    createUuid,
    hideSplashScreen: SplashScreen.hide,
  };
}
