import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '../../src/ports/secureStorage';

/** Unencrypted, but it survives a reload as the keychain survives a restart. */
export class FakeSecureStorage implements SecureStorage {
  getItem(key: string) {
    return AsyncStorage.getItem(`dev/secure/${key}`);
  }

  setItem(key: string, value: string) {
    return AsyncStorage.setItem(`dev/secure/${key}`, value);
  }

  removeItem(key: string) {
    return AsyncStorage.removeItem(`dev/secure/${key}`);
  }
}
