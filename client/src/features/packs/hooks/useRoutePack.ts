import { useLocalSearchParams } from 'expo-router';

import { usePacks } from '../api/usePacks';

/** Returns the packs query with the pack that the route's `packId` names. */
export function useRoutePack() {
  const { packId } = useLocalSearchParams<{ packId: string }>();
  const query = usePacks();
  return { query, pack: query.data?.find(({ id }) => id === packId) };
}
