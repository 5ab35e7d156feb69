import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type LeaderboardKind,
  leaderboardKindValues,
  type LeaderboardPeriod,
  leaderboardPeriodValues,
} from '../../../api/schema';
import { ChipGroup } from '../../../components/ChipGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { formatCountdown } from '../../../i18n/format';
import { useProfile } from '../../profile/api/useProfile';

interface LeaderboardHeaderProps {
  kind: LeaderboardKind;
  period: LeaderboardPeriod;
  onKindChange: (kind: LeaderboardKind) => void;
  onPeriodChange: (period: LeaderboardPeriod) => void;
}

export function LeaderboardHeader({ kind, period, onKindChange, onPeriodChange }: LeaderboardHeaderProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { data: profile, hasWeekEnded } = useProfile();
  const metric =
    period === 'week' && profile && !hasWeekEnded
      ? t('leaderboards.metricWithCountdown', { countdown: formatCountdown(profile.resetsAt, now) })
      : t(`leaderboards.metric.${period}`);

  return (
    <View className="gap-2 pb-2 pt-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-1">
        <Text role="heading" variant="title" className="shrink">
          {profile?.homeCity?.name}
        </Text>
        <Text variant="caption" tone="muted">
          {metric}
        </Text>
      </View>
      <SegmentedControl
        label={t('leaderboards.kind.label')}
        options={leaderboardKindValues.map((value) => ({ value, label: t(`leaderboards.kind.${value}`) }))}
        value={kind}
        onChange={onKindChange}
      />
      <ChipGroup
        label={t('leaderboards.period.label')}
        options={leaderboardPeriodValues.map((value) => ({
          value,
          label: t(`leaderboards.period.${value}`),
        }))}
        value={period}
        onChange={onPeriodChange}
      />
    </View>
  );
}
