import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { useTheme } from '../theme/useTheme';

/** Positions in a 3 x 3 grid, row by row, without the centre. */
const RING_INDEXES = [0, 1, 2, 3, 5, 6, 7, 8];

/** A ring of eight squares around a hub. */
export function Logo({ size = 30 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 30 30">
        {RING_INDEXES.map((index) => (
          <Rect
            key={index}
            x={(index % 3) * 10.5}
            y={Math.floor(index / 3) * 10.5}
            width={9}
            height={9}
            rx={2.2}
            fill={colors.primary}
          />
        ))}
        <Circle cx={15} cy={15} r={4.2} fill={colors.foreground} />
      </Svg>
    </View>
  );
}
