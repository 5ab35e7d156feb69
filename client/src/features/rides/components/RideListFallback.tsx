import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryFallback } from '../../../components/QueryFallback';
import { Skeleton } from '../../../components/Skeleton';
import type { useRides } from '../api/useRides';

/** The loading, error and empty states of the ride list. */
export function RideListFallback({ query }: { query: ReturnType<typeof useRides> }) {
  const { t } = useTranslation();

  if (query.data) {
    return (
      <EmptyState
        illustration="route"
        title={t('rides.list.emptyTitle')}
        message={t('rides.list.emptyMessage')}
      >
        <Button label={t('rides.list.sources')} onPress={() => router.navigate('/sources')} />
        <Button
          variant="secondary"
          label={t('rides.list.importFiles')}
          onPress={() => router.navigate('/sources/import')}
        />
      </EmptyState>
    );
  }
  return (
    <QueryFallback query={query} errorTitle={t('rides.list.loadFailed')}>
      <Skeleton className="mt-5 h-4 w-20" />
      {Array.from({ length: 4 }, (_, index) => (
        <Skeleton key={index} className="h-28" />
      ))}
    </QueryFallback>
  );
}
