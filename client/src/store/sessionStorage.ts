import { z } from 'zod';

import type { Session } from '../api/schema';
import type { SecureStorage } from '../ports/secureStorage';

export const SESSION_KEY = 'session';

const sessionSchema = z.object({ token: z.string(), userId: z.string() });

/** An unreadable entry, as after a change of the Android keystore, counts as signed out. */
export async function readSession(secureStorage: SecureStorage): Promise<Session | null> {
  try {
    const json = await secureStorage.getItem(SESSION_KEY);
    return json === null ? null : sessionSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
