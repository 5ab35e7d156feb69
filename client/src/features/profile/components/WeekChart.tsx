import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { WeekSummary } from '../../../api/schema';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { formatDate, formatDayAndMonth, formatNumber } from '../../../i18n/format';
import { openMap } from '../../map/openMap';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 72;
const SKELETON_CLASS_NAMES = ['h-8', 'h-14', 'h-10', 'h-20', 'h-16', 'h-24'];

interface WeekChartProps {
  /** Newest first. */
  weeks: WeekSummary[];
  barCount: number;
  currentWeekKey: string | undefined;
  color: string;
}

export function WeekChart({ weeks, barCount, currentWeekKey, color }: WeekChartProps) {
  const maxCellCount = Math.max(1, ...weeks.map((week) => week.ownedCellCount));
  const slots = Array.from({ length: barCount }, (_, index) => weeks[barCount - 1 - index]);
  return (
    <View className="min-h-[113px] flex-row">
      {slots.map((week, index) =>
        week ? (
          <WeekBar
            key={week.weekKey}
            week={week}
            heightRatio={week.ownedCellCount / maxCellCount}
            isCurrent={week.weekKey === currentWeekKey}
            color={color}
          />
        ) : (
          <View key={index} className="flex-1 justify-end pb-[19px]">
            <View className="mx-1 h-1 rounded-full bg-border" />
          </View>
        ),
      )}
    </View>
  );
}

interface WeekBarProps {
  week: WeekSummary;
  heightRatio: number;
  isCurrent: boolean;
  color: string;
}

function WeekBar({ week: { weekKey, ownedCellCount }, heightRatio, isCurrent, color }: WeekBarProps) {
  const { t } = useTranslation();
  const now = useNow();
  const monday = parseISO(weekKey);
  const textProps = {
    tone: isCurrent ? 'foreground' : 'muted',
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    className: 'min-h-[15px] text-center',
  } as const;
  return (
    <Pressable
      role="button"
      aria-label={t(isCurrent ? 'profile.weeks.currentBar' : 'profile.weeks.pastBar', {
        count: ownedCellCount,
        date: formatDate(monday, now),
      })}
      onPress={() => (isCurrent ? openMap({ mode: 'week' }) : router.navigate(`/week/${weekKey}`))}
      className="flex-1 justify-end gap-1 active:opacity-60"
    >
      <Text variant="label" {...textProps}>
        {formatNumber(ownedCellCount)}
      </Text>
      <View
        className="mx-1 rounded-lg"
        style={{
          height: Math.max(MIN_BAR_HEIGHT, heightRatio * MAX_BAR_HEIGHT),
          backgroundColor: color,
          opacity: isCurrent ? 1 : 0.4,
        }}
      />
      <Text variant="tag" {...textProps}>
        {isCurrent ? t('profile.weeks.now') : formatDayAndMonth(monday)}
      </Text>
    </Pressable>
  );
}

export function WeekChartSkeleton() {
  return (
    <SkeletonGroup className="h-[113px] flex-row items-end gap-2">
      {SKELETON_CLASS_NAMES.map((heightClassName) => (
        <Skeleton key={heightClassName} className={`flex-1 ${heightClassName}`} />
      ))}
    </SkeletonGroup>
  );
}
