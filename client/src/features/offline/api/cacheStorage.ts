import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AsyncStorage as PersisterStorage } from '@tanstack/react-query-persist-client';

import { listStorageKeys } from '../../../store/userStorage';

/** Android cannot read a row that exceeds its 2 MB cursor window. */
const MAX_ENTRY_BYTES = 1_800_000;
/** Android's AsyncStorage holds 6 MB in all, and the edit queue must always fit. */
const MAX_CACHE_BYTES = 4_000_000;

interface CacheStorageOptions {
  keyPrefix: string;
  /** The entry that is never evicted. */
  pinnedKey: string;
}

/** AsyncStorage within size limits: the entries written longest ago are evicted first. */
export function createCacheStorage({ keyPrefix, pinnedKey }: CacheStorageOptions): PersisterStorage {
  // Iterates in the order of writing.
  const byteCountsByKey = new Map<string, number>();

  function recordEntry(key: string, value: string): number {
    const byteCount = new TextEncoder().encode(value).length;
    byteCountsByKey.delete(key);
    byteCountsByKey.set(key, byteCount);
    return byteCount;
  }

  function removeItem(key: string): Promise<void> {
    byteCountsByKey.delete(key);
    return AsyncStorage.removeItem(key);
  }

  function listKeysToEvict(): string[] {
    let totalBytes = [...byteCountsByKey.values()].reduce((sum, byteCount) => sum + byteCount, 0);
    const keys: string[] = [];
    for (const [key, byteCount] of byteCountsByKey) {
      if (totalBytes <= MAX_CACHE_BYTES) break;
      if (key === pinnedKey) continue;
      keys.push(key);
      totalBytes -= byteCount;
    }
    return keys;
  }

  /** An unreadable entry is returned empty, which the persister discards as corrupt. */
  async function readEntry(key: string): Promise<[string, string]> {
    const value = (await AsyncStorage.getItem(key).catch(() => null)) ?? '';
    recordEntry(key, value);
    return [key, value];
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem,
    async setItem(key, value) {
      if (recordEntry(key, value) > MAX_ENTRY_BYTES) return removeItem(key);
      // AsyncStorage runs operations in order, so the space is free before the write.
      await Promise.all([...listKeysToEvict().map(removeItem), AsyncStorage.setItem(key, value)]);
    },
    entries: async () => Promise.all((await listStorageKeys(keyPrefix)).map(readEntry)),
  };
}
