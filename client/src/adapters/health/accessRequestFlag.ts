import AsyncStorage from '@react-native-async-storage/async-storage';

// Neither library tells whether the permission prompt was ever shown. Like the permission, the flag
// belongs to the installation and outlives a session.
const FLAG_KEY = 'health/has-requested-access';

export async function hasRequestedAccess(): Promise<boolean> {
  return (await AsyncStorage.getItem(FLAG_KEY)) !== null;
}

export function recordAccessRequest(): Promise<void> {
  return AsyncStorage.setItem(FLAG_KEY, 'true');
}
