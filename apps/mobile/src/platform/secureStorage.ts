import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './services';

// Background tasks read the token while the device is locked. It is excluded from backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall, so an item counts only with its marker in AsyncStorage. */
function getMarkerKey(key: string): string {
  return `secureStorage/${key}`;
}

export const secureStorage: SecureStorage = {
  getItem: async (key) => {
    const hasMarker = (await AsyncStorage.getItem(getMarkerKey(key))) !== null;
    return hasMarker ? SecureStore.getItemAsync(key, options) : null;
  },
  setItem: async (key, value) => {
    await SecureStore.setItemAsync(key, value, options);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
