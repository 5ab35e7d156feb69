import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Text } from '../../../components/Text';
import type { MapStyle } from '../../../ports/mapView';
import { getMapPalette } from '../../map/core/palette';
import { parseWeekKey } from '../../map/core/weekKey';
import type { Scope } from '../../map/hooks/useScopes';
import { useProfile } from '../../profile/api/useProfile';
import { useSourceLinks } from '../../sources/api/useSourceLinks';
import { formatPlatformCredit } from '../../sources/core/sourceNames';
import { isTerritoryInCity } from '../core/homeTerritory';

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
      <Scrim color={palette.background} />
      <View className="px-4 pb-8 pt-3">
        <View className="flex-row gap-3">
          <Text {...textProps} variant="headline" numberOfLines={2} className="flex-1">
            {city
              ? t('export.caption.squaresOfCity', { count, city })
              : t('export.caption.squares', { count })}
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

function Scrim({ color }: { color: string }) {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="captionScrim" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={1} />
          <Stop offset="0.65" stopColor={color} stopOpacity={0.88} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#captionScrim)" />
    </Svg>
  );
}
