import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import type { QueuedEdit } from '../core/edit';
import type { EditStorage } from '../core/EditQueue';

/** The server validates each edit's content. */
const storedEditsSchema = z.array(z.looseObject({ id: z.string(), type: z.string() }));

/** The key lies outside `getUserStorageKey`, so the queue survives the end of a session and of its cache. */
export function createEditStorage(userId: string): EditStorage {
  const key = `edits/${userId}`;
  return {
    async load() {
      const json = await AsyncStorage.getItem(key);
      return json === null ? [] : (storedEditsSchema.parse(JSON.parse(json)) as QueuedEdit[]);
    },
    save: (edits) =>
      edits.length > 0 ? AsyncStorage.setItem(key, JSON.stringify(edits)) : AsyncStorage.removeItem(key),
  };
}
