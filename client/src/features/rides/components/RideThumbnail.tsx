import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../theme/useTheme';
import { buildThumbnailPaths, THUMBNAIL_SIZE, type ThumbnailSource } from '../core/thumbnail';

interface RideThumbnailProps {
  ride: ThumbnailSource;
  color: string;
  size?: number;
}

export const RideThumbnail = memo(function RideThumbnail({ ride, color, size = 88 }: RideThumbnailProps) {
  const { colors } = useTheme();
  const paths = buildThumbnailPaths(ride);

  return (
    <View aria-hidden className="overflow-hidden rounded-control bg-background">
      <Svg width={size} height={size} viewBox={`0 0 ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}>
        <Path d={paths.crossedCells} fill={color} fillOpacity={0.3} />
        {paths.ringCells ? <Path d={paths.ringCells} fill={color} fillOpacity={0.7} /> : null}
        {paths.grid ? (
          <Path d={paths.grid} fill="none" stroke={colors.muted} strokeOpacity={0.3} strokeWidth={0.6} />
        ) : null}
        <Path
          d={paths.track}
          fill="none"
          stroke={colors.foreground}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
