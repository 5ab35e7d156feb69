import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface VerticalFadeProps {
  color: string;
  /** `offset` runs from 0 at the top to 1 at the bottom. */
  stops: readonly { offset: number; opacity: number }[];
}

/** Covers its parent with `color`, whose opacity changes from top to bottom. */
export function VerticalFade({ color, stops }: VerticalFadeProps) {
  const gradientId = useId();
  return (
    // Android caches a shape that is sized in percent across a resize, so the view box stretches instead.
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {stops.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
