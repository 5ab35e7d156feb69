import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useErrorMessage } from '../../../api/useErrorMessage';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useNow } from '../../../hooks/useNow';
import { OfflineBar } from '../../offline/components/OfflineBar';
import { useSkippedActivities } from '../api/useSkippedActivities';
import { GroupedRow } from './GroupedRow';
import { RowSpinner } from './RowSpinner';
import { RowsSkeleton } from './RowsSkeleton';
import { SkippedActivityRow } from './SkippedActivityRow';

export function SkippedActivitiesScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const query = useSkippedActivities();
  const refreshControl = useRefreshControl(query.refetch);
  const activities = query.items;
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('sources.skipped.title')} fallbackHref="/sources" />}
    >
      <OfflineBar />
      <FlatList
        data={activities}
        extraData={now}
        contentContainerClassName="grow px-4 pt-2"
        refreshControl={refreshControl}
        onEndReached={query.loadMore}
        ListHeaderComponent={activities.length > 0 ? <ListHeader query={query} /> : null}
        ListEmptyComponent={<ListPlaceholder query={query} />}
        ListFooterComponent={<View className="py-2">{query.isFetchingNextPage && <RowSpinner />}</View>}
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={activities.length}>
            <SkippedActivityRow activity={item} now={now} />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

interface QueryProps {
  query: ReturnType<typeof useSkippedActivities>;
}

function ListHeader({ query }: QueryProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <View className="gap-3 pb-3">
      <Text tone="muted">{t('sources.skipped.description')}</Text>
      {query.isError && !isOffline && <LoadError query={query} />}
    </View>
  );
}

function ListPlaceholder({ query }: QueryProps) {
  const { t } = useTranslation();
  if (query.isPending) return <RowsSkeleton />;
  if (!query.data) return <LoadError query={query} />;
  return (
    <EmptyState
      illustration="check"
      title={t('sources.skipped.emptyTitle')}
      message={t('sources.skipped.emptyMessage')}
    >
      <Button
        variant="secondary"
        label={t('sources.skipped.showRides')}
        onPress={() => router.navigate('/rides')}
      />
    </EmptyState>
  );
}

function LoadError({ query }: QueryProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <ErrorState
      isInline={query.items.length > 0}
      title={t('sources.skipped.loadError')}
      message={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
    />
  );
}
