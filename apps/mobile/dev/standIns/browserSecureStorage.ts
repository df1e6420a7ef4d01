import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '../../src/platform/services';

/** Survives a reload, as the keychain survives a restart. It does not encrypt. */
export const browserSecureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(`secure/${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure/${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure/${key}`),
};
