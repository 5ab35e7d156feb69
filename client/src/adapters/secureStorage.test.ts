import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void valuesByKey.set(key, value)),
    deleteItemAsync: async (key) => void valuesByKey.delete(key),
  };
});

test('returns a value until it is removed', async () => {
  await secureStorage.setItem('session', 'value');
  expect(await secureStorage.getItem('session')).toBe('value');

  await secureStorage.removeItem('session');
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('keeps a value readable for the background task on a locked phone', async () => {
  await secureStorage.setItem('session', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'value', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
