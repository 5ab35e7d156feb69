import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { formatNumber } from '../../../i18n/format';
import { useTheme } from '../../../theme/useTheme';
import { applyOpacity } from '../core/cellLayer';
import type { CellSection } from '../core/cellList';

interface CellSwatchProps {
  kind: CellSection['key'];
  /** The scope's colour. */
  color: string;
}

/** A cell of this kind, as the map draws it. */
function CellSwatch({ kind, color }: CellSwatchProps) {
  const { colors } = useTheme();
  const ownFill = applyOpacity(color, 0.6);
  const rivalFill = applyOpacity(colors.muted, 0.2);
  const { fill, outline, mark } = {
    withinReach: { fill: rivalFill, outline: colors.foreground, mark: color },
    atRisk: { fill: ownFill, outline: colors.danger, mark: colors.danger },
    safe: { fill: ownFill, outline: color, mark: undefined },
    ridden: { fill: rivalFill, outline: rivalFill, mark: color },
  }[kind];
  return (
    <View
      className="h-5 w-5 items-center justify-center rounded-sm border-2"
      style={{ backgroundColor: fill, borderColor: outline }}
    >
      <View className="h-1.5 w-1.5" style={{ backgroundColor: mark }} />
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
        {cellCount === undefined ? t('common.format.noValue') : formatNumber(cellCount)}
      </Text>
    </View>
  );
}
