import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SkippedActivity } from '../../../api/schema';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { formatDateTime } from '../../../i18n/format';
import { getSourceName } from '../core/sourceNames';
import { RESULT_ICONS } from './resultIcons';

export function SkippedActivityRow({ activity, now }: { activity: SkippedActivity; now: Date }) {
  const { t } = useTranslation();
  const { title, source, result, startedAt, skippedAt } = activity;
  return (
    <View accessible className="flex-row gap-3 py-3">
      <IconTile icon={RESULT_ICONS[result]} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {title || t('sources.skipped.untitled')}
        </Text>
        <Text variant="caption" tone="muted">
          {formatDateTime(startedAt ?? skippedAt, now)} · {getSourceName(source)}
        </Text>
        <Text variant="label" tone="warning" className="pt-1.5">
          {t(`sources.results.${result}.label`)}
        </Text>
        <Text variant="caption">{t(`sources.results.${result}.detail`)}</Text>
      </View>
    </View>
  );
}
