import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { Illustration } from '../../../components/Illustration';
import { Text } from '../../../components/Text';
import { useWeekPager } from '../hooks/useWeekPager';
import { WeekChart, WeekChartSkeleton } from './WeekChart';

interface WeeksCardProps {
  weekKey: string;
  hasWeekEnded: boolean;
  color: string;
}

export function WeeksCard({ weekKey, hasWeekEnded, color }: WeeksCardProps) {
  const { t } = useTranslation();
  const pager = useWeekPager(weekKey);
  return (
    <Card>
      <View className="flex-row items-center">
        <Text role="heading" variant="strong" className="flex-1">
          {t('profile.weeks.title')}
        </Text>
        {(pager.hasOlder || pager.hasNewer) && (
          <View className="-my-3 -mr-3 flex-row">
            <IconButton
              icon={ChevronLeft}
              label={t('profile.weeks.older')}
              isDisabled={!pager.hasOlder}
              onPress={pager.showOlder}
            />
            <IconButton
              icon={ChevronRight}
              label={t('profile.weeks.newer')}
              isDisabled={!pager.hasNewer}
              onPress={pager.showNewer}
            />
          </View>
        )}
      </View>
      {pager.status === 'loading' && <WeekChartSkeleton />}
      {pager.status === 'error' && (
        <ErrorState
          isInline
          title={t('profile.weeks.loadFailed')}
          error={pager.error}
          onRetry={pager.retry}
        />
      )}
      {pager.status === 'empty' && <EmptyChart />}
      {pager.status === 'ready' && (
        <WeekChart
          weeks={pager.weeks}
          barCount={pager.barCount}
          currentWeekKey={hasWeekEnded ? undefined : weekKey}
          color={color}
        />
      )}
    </Card>
  );
}

function EmptyChart() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-4">
      <Illustration name="route" width={108} />
      <View className="flex-1 items-start gap-2">
        <Text variant="caption" tone="muted">
          {t('profile.weeks.empty')}
        </Text>
        <Button isCompact label={t('profile.weeks.addRides')} onPress={() => router.navigate('/sources')} />
      </View>
    </View>
  );
}
