import AsyncStorage from '@react-native-async-storage/async-storage';

import { getUserStorageKey } from '../../../store/userStorage';
import type { HealthSyncState } from '../core/healthSyncState';

/**
 * A state exists only for a user who linked the health store on this phone. A link on the server is not
 * enough: on a borrowed phone it would import the owner's workouts.
 */
export function createHealthSyncStorage(userId: string) {
  const key = getUserStorageKey(userId, 'health-sync');
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as HealthSyncState | null,
    save: (state: HealthSyncState) => AsyncStorage.setItem(key, JSON.stringify(state)),
    clear: () => AsyncStorage.removeItem(key),
  };
}
