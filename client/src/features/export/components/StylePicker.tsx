import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '../../../components/Text';
import type { MapStyle } from '../../../ports/mapView';
import { BASEMAP_COLORS } from '../../../theme/basemapColors';

const MAP_STYLES: MapStyle[] = ['light', 'dark', 'satellite'];

interface StylePickerProps {
  value: MapStyle;
  /** The territory's colour in the thumbnails. */
  color: string;
  onChange: (value: MapStyle) => void;
}

export function StylePicker({ value, color, onChange }: StylePickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('export.style.label')} className="-mx-1 -mt-1 flex-row gap-1">
      {MAP_STYLES.map((mapStyle) => {
        const isSelected = mapStyle === value;
        return (
          <Pressable
            key={mapStyle}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(mapStyle)}
            className="flex-1 gap-0.5 active:opacity-70"
          >
            <View
              className={clsx(
                'rounded-card border-2 p-0.5',
                isSelected ? 'border-accent' : 'border-transparent',
              )}
            >
              <View className="h-14 overflow-hidden rounded-control border border-border">
                <StyleThumbnail mapStyle={mapStyle} color={color} />
              </View>
            </View>
            <Text variant="label" tone={isSelected ? 'foreground' : 'muted'} className="text-center">
              {t(`export.style.${mapStyle}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

function StyleThumbnail({ mapStyle, color }: { mapStyle: MapStyle; color: string }) {
  const { land, park, water, minorRoad, majorRoad } = BASEMAP_COLORS[mapStyle];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 112 56"
      preserveAspectRatio="xMidYMid slice"
      fill="none"
    >
      <Rect width={112} height={56} fill={land} />
      <Path d="M4 4l22-3 3 16-22 4zM82 34l26-4 4 22-27 4zM22 44l13-1 2 13H23z" fill={park} />
      <Path d="M0 36c18-12 30 8 52 4s34-28 60-22" stroke={water} strokeWidth={4} />
      <Path
        d="M0 12L112 2M0 24l112-12M0 46l112-14M20 56l92-10M10 0l7 56M28 0l7 56M58 0l6 56M88 0l8 56M102 0l7 56"
        stroke={minorRoad}
      />
      <Path d="M0 54L74 0M42 0l8 56M60 22l52 30M0 30l112-6" stroke={majorRoad} strokeWidth={1.8} />
      <Path
        d="M40 22h11V11h11v11h11v22H51V33H40z"
        fill={color}
        fillOpacity={0.6}
        stroke={color}
        strokeWidth={1.2}
      />
    </Svg>
  );
}
