import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { VerticalFade } from '../../../components/VerticalFade';
import { PRESET_COLORS } from '../../../theme/presetColors';
import { useTheme } from '../../../theme/useTheme';
import {
  ARTWORK_COLUMN_COUNT,
  ARTWORK_ROW_COUNT,
  createGridPath,
  createStreetsPath,
  createTerritoryPaths,
  MAIN_ROADS_PATH,
  PARKS_PATH,
  RIVER_PATH,
  ROUTE_PATH,
  ROUTE_START,
} from '../core/artwork';

const TERRITORIES = [
  { symbol: 't', color: PRESET_COLORS.turquoise, opacity: 0.4 },
  { symbol: 'l', color: PRESET_COLORS.lavender, opacity: 0.45 },
  { symbol: 'o', color: PRESET_COLORS.orange, opacity: 0.5 },
  { symbol: 'y', color: PRESET_COLORS.yellow, opacity: 0.45 },
  { symbol: 'b', color: PRESET_COLORS.sky, opacity: 0.42 },
  { symbol: 'p', color: PRESET_COLORS.raspberry, opacity: 0.42 },
  { symbol: 'v', color: PRESET_COLORS.magenta, opacity: 0.4 },
  { symbol: 'g', color: PRESET_COLORS.green, opacity: 0.34 },
  { symbol: 'G', color: PRESET_COLORS.green, opacity: 0.75 },
].map((territory) => ({ ...territory, ...createTerritoryPaths(territory.symbol) }));

const STREETS_PATH = createStreetsPath();
const GRID_PATH = createGridPath();
// Half a cell is cropped on each side, which hides the corners that the rotation uncovers.
const VIEW_BOX = `0.5 0.5 ${ARTWORK_COLUMN_COUNT - 1} ${ARTWORK_ROW_COUNT}`;
const EDGE_FADE_STOPS = [
  { offset: 0, opacity: 0.55 },
  { offset: 0.16, opacity: 0 },
  { offset: 0.74, opacity: 0 },
  { offset: 0.97, opacity: 1 },
];

/** Fills its parent with a painted city, fading into the background at the top and bottom. */
export const TerritoryArtwork = memo(function TerritoryArtwork() {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="absolute inset-0 overflow-hidden">
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
        <G transform="rotate(-1.5 6 7)" fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={STREETS_PATH} stroke={colors.muted} strokeOpacity={0.17} strokeWidth={0.025} />
          <Path d={PARKS_PATH} fill={colors.primary} fillOpacity={0.14} />
          <Path d={RIVER_PATH} stroke={PRESET_COLORS.blue} strokeOpacity={0.35} strokeWidth={0.18} />
          <Path d={MAIN_ROADS_PATH} stroke={colors.muted} strokeOpacity={0.3} strokeWidth={0.06} />
          {TERRITORIES.map(({ symbol, color, opacity, fill }) => (
            <Path key={symbol} d={fill} fill={color} fillOpacity={opacity} />
          ))}
          <Path d={GRID_PATH} stroke={colors.foreground} strokeOpacity={0.14} strokeWidth={0.025} />
          {TERRITORIES.map(({ symbol, color, outline }) => (
            <Path key={symbol} d={outline} stroke={color} strokeWidth={0.04} />
          ))}
          <Path d={ROUTE_PATH} stroke={colors.background} strokeOpacity={0.7} strokeWidth={0.18} />
          <Path d={ROUTE_PATH} stroke={colors.foreground} strokeWidth={0.09} />
          <Circle
            cx={ROUTE_START.x}
            cy={ROUTE_START.y}
            r={0.18}
            fill={colors.primary}
            stroke={colors.foreground}
            strokeWidth={0.08}
          />
        </G>
      </Svg>
      <View className="absolute -inset-px">
        <VerticalFade color={colors.background} stops={EDGE_FADE_STOPS} />
      </View>
    </View>
  );
});
