import { hashKey, type Query, type QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';

import { PROFILE_QUERY_KEY } from '../../../api/topics';
import type { CrashReporter } from '../../../ports/crashReporter';
import { getUserStorageKey } from '../../../store/userStorage';
import { createCacheStorage } from './cacheStorage';

/** Increment when the shape of a cached response changes; entries of other versions are discarded. */
const CACHE_VERSION = '1';
const MAX_AGE_MS = 90 * 24 * 60 * 60_000;

/**
 * Restores the user's queries, then saves each one to its own entry whenever its data changes.
 * Resolves with the function that stops saving.
 */
export async function persistQueries(
  queryClient: QueryClient,
  userId: string,
  crashReporter: CrashReporter,
): Promise<() => void> {
  const prefix = getUserStorageKey(userId, 'query');
  const getStorageKey = (queryHash: string) => `${prefix}-${queryHash}`;
  const recordError = (error: unknown) => crashReporter.recordError(error);

  // The route guard needs the profile, so without it an offline start could show nothing.
  const storage = createCacheStorage({
    keyPrefix: prefix,
    pinnedKey: getStorageKey(hashKey(PROFILE_QUERY_KEY)),
  });
  const persister = experimental_createQueryPersister({
    storage,
    prefix,
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
  });

  await persister.restoreQueries(queryClient).catch(recordError);
  await queryClient.invalidateQueries();

  return queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (query.meta?.isTransient) return;
    if (event.type === 'updated' && event.action.type === 'success') {
      persister.persistQuery(query).catch(recordError);
    } else if (event.type === 'removed') {
      Promise.resolve(storage.removeItem(getStorageKey(query.queryHash))).catch(recordError);
    }
  });
}
