import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroupItem } from '../../../components/ListGroupItem';
import { NextPageIndicator } from '../../../components/NextPageIndicator';
import { QueryFallback } from '../../../components/QueryFallback';
import { RefetchError } from '../../../components/RefetchError';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useNow } from '../../../hooks/useNow';
import { OfflineBar } from '../../offline/components/OfflineBar';
import { useSkippedActivities } from '../api/useSkippedActivities';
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
        contentContainerClassName="grow px-4 pb-4 pt-2"
        refreshControl={refreshControl}
        onEndReached={query.loadMore}
        ListHeaderComponent={activities.length > 0 ? <ListHeader query={query} /> : null}
        ListEmptyComponent={<ListPlaceholder query={query} />}
        ListFooterComponent={<NextPageIndicator query={query} />}
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={activities.length}>
            <SkippedActivityRow activity={item} now={now} />
          </ListGroupItem>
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
  return (
    <View className="gap-3 pb-3">
      <Text tone="muted">{t('sources.skipped.description')}</Text>
      <RefetchError query={query} />
    </View>
  );
}

function ListPlaceholder({ query }: QueryProps) {
  const { t } = useTranslation();
  if (!query.data) {
    return (
      <QueryFallback query={query} errorTitle={t('sources.skipped.loadFailed')}>
        <RowsSkeleton />
      </QueryFallback>
    );
  }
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
