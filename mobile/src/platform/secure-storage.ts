import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../device/key-value-storage';

// Keeps the token out of a backup that is restored to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain or the Android keystore. Keys must match `/^[\w.-]+$/`. */
export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
