import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LeaderboardKind, LeaderboardPeriod } from '../../../api/schema';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryFallback } from '../../../components/QueryFallback';
import { Skeleton } from '../../../components/Skeleton';
import type { useLeaderboard } from '../api/useLeaderboard';

interface LeaderboardFallbackProps {
  query: ReturnType<typeof useLeaderboard>;
  kind: LeaderboardKind;
  period: LeaderboardPeriod;
}

/** The loading, error and empty states of a leaderboard. */
export function LeaderboardFallback({ query, kind, period }: LeaderboardFallbackProps) {
  const { t } = useTranslation();

  if (query.isLoaded) {
    return (
      <EmptyState
        illustration="podium"
        title={t(`leaderboards.empty.${kind}.${period}`)}
        message={t(`leaderboards.empty.${kind}.message`)}
      >
        <Button
          label={t(`leaderboards.empty.${kind}.action`)}
          onPress={() => router.navigate(kind === 'pack' ? '/packs' : '/sources')}
        />
      </EmptyState>
    );
  }
  return (
    <QueryFallback query={query} errorTitle={t('leaderboards.loadFailed')}>
      <View className="flex-row items-end gap-2">
        <Skeleton className="h-40 flex-1" />
        <Skeleton className="h-48 flex-1" />
        <Skeleton className="h-40 flex-1" />
      </View>
      <Skeleton className="h-64" />
    </QueryFallback>
  );
}
