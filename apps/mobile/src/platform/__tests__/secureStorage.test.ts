import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: (key: string) => Promise.resolve(keychain.get(key) ?? null),
    setItemAsync: jest.fn((key: string, value: string) =>
      Promise.resolve(keychain.set(key, value)),
    ),
    deleteItemAsync: (key: string) => Promise.resolve(keychain.delete(key)),
  };
});

beforeEach(() => secureStorage.setItem('credentials', 'token-1'));

test('a stored item is read back', async () => {
  expect(await secureStorage.getItem('credentials')).toBe('token-1');
});

test('a removed item is null', async () => {
  await secureStorage.removeItem('credentials');

  expect(await secureStorage.getItem('credentials')).toBeNull();
});

test('an item from an earlier installation is null', async () => {
  await AsyncStorage.clear();

  expect(await secureStorage.getItem('credentials')).toBeNull();
});

test('an item is readable in the background, and stays on this device', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('credentials', 'token-1', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
