import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LinkableSource } from '../../../api/schema';
import { getUserStorageKey } from '../../../store/userStorage';

interface PendingAuthorization {
  source: LinkableSource;
  state: string | null;
}

/** Holds the consent flow in progress, because the system can end the app while the browser is open. */
export function createAuthorizationStorage(userId: string) {
  const key = getUserStorageKey(userId, 'authorization');
  return {
    save: (authorization: PendingAuthorization) => AsyncStorage.setItem(key, JSON.stringify(authorization)),

    /** Removes the flow that began with `state` and returns its source, or null when there is none. */
    async takeSource(state: string | undefined): Promise<LinkableSource | null> {
      const pending = JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') as PendingAuthorization | null;
      if (!pending || pending.state !== state) return null;
      await AsyncStorage.removeItem(key);
      return pending.source;
    },
  };
}
