import { Linking, Platform } from 'react-native';

import type { SystemSettingsPage } from '../services/services';

const ANDROID_INTENT_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function openSystemSettings(page: SystemSettingsPage): void {
  // iOS has a public link only to the app's own page.
  if (page === 'app' || Platform.OS === 'ios') {
    void Linking.openSettings();
  } else {
    void Linking.sendIntent(ANDROID_INTENT_ACTIONS[page]);
  }
}
