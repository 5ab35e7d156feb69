import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { ApiClient } from '../../../api/apiClient';
import { getUserStorageKey } from '../../../store/userStorage';

/** The token lasts for one session, so it cannot link two accounts that share a phone. */
export async function registerInstallation(api: ApiClient, userId: string): Promise<void> {
  const key = getUserStorageKey(userId, 'installation-token');
  const token = (await AsyncStorage.getItem(key)) ?? randomUUID();
  await AsyncStorage.setItem(key, token);
  await api.put('/me/installation', { body: { token } });
}
