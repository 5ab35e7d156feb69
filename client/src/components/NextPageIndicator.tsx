import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryFallback } from './QueryFallback';
import { Skeleton } from './Skeleton';

interface NextPageIndicatorProps {
  query: { hasNextPage: boolean; isFetching: boolean; error: unknown; loadMore: () => void };
}

/** The footer of a paged list: a skeleton while more rows exist, or why they did not load. */
export function NextPageIndicator({ query }: NextPageIndicatorProps) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;

  return (
    <View className="pt-3">
      <QueryFallback
        isInline
        query={{ ...query, refetch: query.loadMore }}
        errorTitle={t('common.nextPageFailed')}
      >
        <Skeleton className="h-14" />
      </QueryFallback>
    </View>
  );
}
