import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryFallback } from './QueryFallback';
import { Skeleton } from './Skeleton';

interface NextPageIndicatorProps {
  query: {
    hasNextPage: boolean;
    isFetching: boolean;
    isFetchNextPageError: boolean;
    error: unknown;
    loadMore: () => void;
  };
}

/** The footer of a paged list: a skeleton while more rows exist, or why they did not load. */
export function NextPageIndicator({ query }: NextPageIndicatorProps) {
  const { t } = useTranslation();
  const hasRefetchFailed = query.error && !query.isFetchNextPageError;
  if (!query.hasNextPage || hasRefetchFailed) return null;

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
