import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns an AsyncStorage key that belongs to one user and is removed when their session ends. */
export function getUserStorageKey(userId: string, name: string): string {
  return `user/${userId}/${name}`;
}

export async function listStorageKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function clearUserStorage(userId: string): Promise<void> {
  const keys = await listStorageKeys(getUserStorageKey(userId, ''));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
