import type { SkippedActivity, SkippedActivityPage } from '../../../api/schema';
import { useApi } from '../../../api/useApi';
import { usePagedQuery } from '../../../hooks/usePagedQuery';

const getItemKey = (activity: SkippedActivity) => activity.id;

export function useSkippedActivities() {
  const api = useApi();
  return usePagedQuery<SkippedActivityPage>({
    queryKey: ['imports', 'skipped-activities'],
    fetchPage: (cursor, signal) => api.get('/skipped-activities', { query: { cursor }, signal }),
    getItemKey,
  });
}
