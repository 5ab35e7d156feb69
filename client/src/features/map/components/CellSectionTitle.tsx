import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { formatNumber } from '../../../i18n/format';
import { useTheme } from '../../../theme/useTheme';
import { createRegionStyle } from '../core/cellLayer';
import type { CellSection } from '../core/cellList';
import { getTargetStyles } from '../core/layers';

interface CellSwatchProps {
  kind: CellSection['key'];
  /** The scope's colour. */
  color: string;
}

/** A cell of this kind, as the map draws it. */
function CellSwatch({ kind, color }: CellSwatchProps) {
  const { colors } = useTheme();
  const { fillColor, strokeColor, strokeWidth } = {
    ...getTargetStyles(colors),
    safe: createRegionStyle(color, 0.6, 2),
    ridden: createRegionStyle(colors.muted, 0.2, 1),
  }[kind];
  const hasMark = kind === 'withinReach' || kind === 'ridden';
  return (
    <View
      className="h-5 w-5 items-center justify-center rounded-sm"
      style={{ backgroundColor: fillColor, borderColor: strokeColor, borderWidth: strokeWidth }}
    >
      {hasMark && <View className="h-1.5 w-1.5" style={{ backgroundColor: color }} />}
    </View>
  );
}

/** Names and counts one kind of cell, in the Map's legend and above each section of the list. */
export function CellSectionTitle({
  kind,
  color,
  cellCount,
}: CellSwatchProps & { cellCount: number | undefined }) {
  const { t } = useTranslation();
  return (
    <View accessible role="heading" className="flex-row items-center gap-3">
      <CellSwatch kind={kind} color={color} />
      <View className="flex-1">
        <Text variant="strong">{t(`map.targets.${kind}.title`)}</Text>
        <Text variant="caption" tone="muted">
          {t(`map.targets.${kind}.hint`)}
        </Text>
      </View>
      <Text variant="number">
        {cellCount === undefined ? t('map.summary.unknown') : formatNumber(cellCount)}
      </Text>
    </View>
  );
}
