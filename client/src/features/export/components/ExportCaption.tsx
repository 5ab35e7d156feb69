import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { VerticalFade } from '../../../components/VerticalFade';
import type { MapStyle } from '../../../ports/mapView';
import { getMapPalette } from '../../map/core/palette';
import { parseWeekKey } from '../../map/core/weekKey';
import type { Scope } from '../../map/hooks/useScopes';
import { useProfile } from '../../profile/api/useProfile';
import { useSourceLinks } from '../../sources/api/useSourceLinks';
import { formatPlatformCredit } from '../../sources/core/sourceNames';
import { isTerritoryInCity } from '../core/homeTerritory';

const SCRIM_STOPS = [
  { offset: 0, opacity: 1 },
  { offset: 0.65, opacity: 0.88 },
  { offset: 1, opacity: 0 },
];

export interface ExportCaptionProps {
  mapStyle: MapStyle;
  scope: Scope;
  cellIds: readonly string[];
  /** Undefined for explored cells. */
  weekKey: string | undefined;
}

/** Part of the image, so it ignores the theme and font scale. The bottom edge belongs to the map's attribution. */
export function ExportCaption({ mapStyle, scope: { name }, cellIds, weekKey }: ExportCaptionProps) {
  const { t } = useTranslation();
  const palette = getMapPalette(mapStyle);
  const homeCity = useProfile().data?.homeCity;
  const city = useMemo(
    () => (homeCity && isTerritoryInCity(cellIds, homeCity) ? homeCity.name : undefined),
    [cellIds, homeCity],
  );
  const credit = formatPlatformCredit(useSourceLinks().data ?? []);
  const count = cellIds.length;
  const textProps = { allowFontScaling: false, style: { color: palette.foreground } };

  return (
    <View>
      <VerticalFade color={palette.background} stops={SCRIM_STOPS} />
      <View className="px-4 pb-8 pt-3">
        <View className="flex-row gap-3">
          <Text {...textProps} variant="headline" numberOfLines={2} className="flex-1">
            {city
              ? t('export.caption.cellsOfCity', { count, city })
              : t('common.format.cellCount', { count })}
          </Text>
          <Text {...textProps} variant="label" className="pt-3" style={{ color: palette.accent }}>
            {t('common.appName')}
          </Text>
        </View>
        <Text {...textProps} variant="caption" className="opacity-80">
          {weekKey
            ? t('export.caption.week', { name, ...parseWeekKey(weekKey) })
            : t('export.caption.explored', { name })}
        </Text>
        {credit ? (
          <Text {...textProps} variant="tag" className="opacity-80">
            {credit}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
