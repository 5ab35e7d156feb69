import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton } from '../../../components/Skeleton';
import type { usePacks } from '../api/usePacks';
import { showPackList } from '../packNavigation';

/** The screen for a pack that is loading, failed to load or is not among the viewer's packs. */
export function PackFallback({ query }: { query: ReturnType<typeof usePacks> }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader fallbackHref="/packs" />}>
      {query.data ? (
        <EmptyState
          illustration="pack"
          title={t('packs.detail.missingTitle')}
          message={t('errors.codes.pack_not_found')}
        >
          <Button label={t('packs.detail.backToPacks')} onPress={showPackList} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} errorTitle={t('packs.loadFailed')}>
          <Skeleton className="h-14 w-2/3" />
          <Skeleton className="h-56" />
          <Skeleton className="h-20" />
          <Skeleton className="h-40" />
        </QueryFallback>
      )}
    </Screen>
  );
}
