import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton } from '../../../components/Skeleton';
import type { useRideDetail } from '../api/useRideDetail';

/** The screen for a ride that is loading, failed to load or no longer exists. */
export function RideFallback({ query }: { query: ReturnType<typeof useRideDetail> }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader fallbackHref="/rides" />}>
      {query.isMissing ? (
        <EmptyState
          illustration="route"
          title={t('rides.detail.missingTitle')}
          message={t('rides.detail.missingMessage')}
        >
          <Button label={t('rides.detail.backToRides')} onPress={() => router.dismissTo('/rides')} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} errorTitle={t('rides.detail.loadFailed')}>
          <Skeleton className="h-72" />
          <Skeleton className="h-8 w-2/3" />
          <Skeleton className="h-14" />
          <Skeleton className="h-44" />
        </QueryFallback>
      )}
    </Screen>
  );
}
