import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { mixColors } from '../theme/contrast';
import { PRESET_COLORS } from '../theme/presetColors';
import { useTheme } from '../theme/useTheme';
import { type IllustrationName, ILLUSTRATION_PATTERNS } from './illustrationPatterns';

const COLUMN_COUNT = 9;
const ROW_COUNT = 7;

/** Fades the empty grid towards its corners. */
function getGridOpacity(column: number, row: number): number {
  const distance = Math.hypot(column - (COLUMN_COUNT - 1) / 2, row - (ROW_COUNT - 1) / 2);
  return Math.max(0, 1 - distance / 5.2);
}

export function Illustration({ name, width = 162 }: { name: IllustrationName; width?: number }) {
  const { colors } = useTheme();
  const fills: Record<string, string> = {
    '#': colors.primary,
    '+': mixColors(colors.surface, colors.primary, 0.4),
    o: colors.muted,
    a: PRESET_COLORS.amber,
    '-': mixColors(colors.surface, PRESET_COLORS.amber, 0.2),
    s: PRESET_COLORS.sky,
    l: PRESET_COLORS.lavender,
  };
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * ROW_COUNT) / COLUMN_COUNT}
        viewBox={`0 0 ${COLUMN_COUNT} ${ROW_COUNT}`}
      >
        {ILLUSTRATION_PATTERNS[name].flatMap((symbols, row) =>
          Array.from(symbols, (symbol, column) => (
            <Rect
              key={`${row}-${column}`}
              x={column + 0.07}
              y={row + 0.07}
              width={0.86}
              height={0.86}
              rx={0.22}
              fill={fills[symbol] ?? colors.border}
              opacity={symbol in fills ? 1 : getGridOpacity(column, row)}
            />
          )),
        )}
      </Svg>
    </View>
  );
}
