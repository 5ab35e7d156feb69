import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { IconButton } from '../../../components/IconButton';
import { QueryFallback } from '../../../components/QueryFallback';
import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { formatWeekDates } from '../../../i18n/format';
import { useViewerId } from '../../../store/SessionContext';
import { OfflineBar } from '../../offline/components/OfflineBar';
import { usePastCellMap } from '../api/useCellMap';
import { getOwnedCellIds } from '../core/layers';
import { parseWeekKey, shiftWeekKey } from '../core/weekKey';
import { StatsSkeleton } from './StatsSkeleton';

export function PastWeekCard({ weekKey, hasNextWeek }: { weekKey: string; hasNextWeek: boolean }) {
  const { t } = useTranslation();
  const { week, year } = parseWeekKey(weekKey);
  const shiftWeek = (weekCount: number) => router.setParams({ weekKey: shiftWeekKey(weekKey, weekCount) });

  return (
    <Card isFlush>
      <View className="gap-3 px-4 py-3">
        <View className="-mr-3 flex-row items-center">
          <View className="flex-1">
            <Text role="heading" variant="heading">
              {t('map.week.title', { week, year })}
            </Text>
            <Text variant="caption" tone="muted">
              {formatWeekDates(weekKey)}
            </Text>
          </View>
          <IconButton icon={ChevronLeft} label={t('map.week.previous')} onPress={() => shiftWeek(-1)} />
          <IconButton
            icon={ChevronRight}
            label={t('map.week.next')}
            isDisabled={!hasNextWeek}
            onPress={() => shiftWeek(1)}
          />
        </View>
        <Divider />
        <WeekStats weekKey={weekKey} />
      </View>
      <OfflineBar />
    </Card>
  );
}

function WeekStats({ weekKey }: { weekKey: string }) {
  const { t } = useTranslation();
  const viewerId = useViewerId();
  const { data: cellMap, ...query } = usePastCellMap(weekKey);
  if (!cellMap) {
    return (
      <QueryFallback isInline query={query} errorTitle={t('map.loadFailed')}>
        <StatsSkeleton />
      </QueryFallback>
    );
  }

  const visitedCount = cellMap.visitedCellIds.length;
  const ownedCount = getOwnedCellIds(cellMap, viewerId).length;
  if (visitedCount === 0) {
    return (
      <Text tone="muted" className="py-4">
        {t('map.week.empty')}
      </Text>
    );
  }
  return (
    <StatRow>
      <Stat tone="accent" value={ownedCount} label={t('map.summary.owned', { count: ownedCount })} />
      <Stat value={visitedCount} label={t('map.week.ridden', { count: visitedCount })} />
    </StatRow>
  );
}
