import type { Query, QueryClient } from '@tanstack/react-query';

/** The first element of a query key: the `LiveEvent` topic that announces a change to the query's data. */
export const QUERY_TOPICS = ['territory', 'rides', 'imports', 'packs', 'profile', 'notifications'] as const;
export type QueryTopic = (typeof QUERY_TOPICS)[number];

export const PROFILE_QUERY_KEY = ['profile'] as const;

/** The profile holds ride statistics, and a pack its owned cell count and rank. */
const DEPENDENT_TOPICS: Partial<Record<QueryTopic, QueryTopic>> = { rides: 'profile', territory: 'packs' };

/** Resolves when the active queries of `topics` have refetched or failed. */
export async function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly QueryTopic[],
): Promise<void> {
  const staleTopics = new Set<unknown>(topics.flatMap((topic) => [topic, DEPENDENT_TOPICS[topic] ?? topic]));
  const predicate = (query: Query) => staleTopics.has(query.queryKey[0]);
  // Invalidation alone would keep a running first fetch, whose response may predate the change.
  await queryClient.cancelQueries({ predicate, type: 'active' });
  await queryClient.invalidateQueries({ predicate });
}
