import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../hooks/useIsOffline';
import { ErrorState } from './ErrorState';

interface RefetchErrorProps {
  query: { error: unknown; refetch: () => unknown; isFetchNextPageError?: boolean };
  title?: string;
  className?: string;
}

/** A query's failure above the content that stays. Offline, the screen already names the cause. */
export function RefetchError({ query, title, className }: RefetchErrorProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // `NextPageIndicator` shows the failure of a further page.
  if (!query.error || query.isFetchNextPageError || isOffline) return null;

  return (
    <View className={className}>
      <ErrorState
        isInline
        title={title ?? t('common.refreshFailed')}
        error={query.error}
        onRetry={query.refetch}
      />
    </View>
  );
}
