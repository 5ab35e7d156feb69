import { notifyManager, QueryObserver } from '@tanstack/react-query';
import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { PROFILE_QUERY_KEY } from '../../../api/topics';
import { useHasWeekEnded } from '../../../hooks/useCurrentWeekData';
import { useUserScope } from '../../../store/SessionContext';
import { useEditOverlay } from '../../offline/hooks/useEditOverlay';
import { applyProfileEdit } from '../core/applyProfileEdit';

/** `useQuery` stays bound to its first QueryClient, but the route guard outlives each session's client. */
function useProfileQuery() {
  const { api, queryClient, session } = useUserScope();
  const observer = useMemo(
    () =>
      new QueryObserver(queryClient, {
        queryKey: PROFILE_QUERY_KEY,
        queryFn: ({ signal }) => api.get('/me', { signal }),
        enabled: session !== null,
      }),
    [api, queryClient, session],
  );
  const subscribe = useCallback(
    (onChange: () => void) => observer.subscribe(notifyManager.batchCalls(onChange)),
    [observer],
  );
  return useSyncExternalStore(subscribe, () => observer.getCurrentResult());
}

/** Returns the viewer's profile query with pending edits applied. It is disabled while signed out. */
export function useProfile() {
  const query = useProfileQuery();
  const hasWeekEnded = useHasWeekEnded(query, query.data?.resetsAt);
  const data = useEditOverlay(query, applyProfileEdit);
  return { ...query, data, hasWeekEnded };
}
