import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const PARTICLE_COUNT = 14;
/** Lets the sheet or dialog around the animation arrive first. */
const START_DELAY_MS = 200;
const DURATION_MS = 900;

/** Pops `children` once, on mount, in a burst of squares. With reduced motion it only shows them. */
export function Celebration({ color, children }: { color: string; children: ReactNode }) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const popStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.6, 1], [0.8, 1.1, 1]) }],
  }));
  useEffect(() => {
    progress.set(
      withDelay(START_DELAY_MS, withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) })),
    );
  }, [progress]);

  return (
    <View className="items-center justify-center">
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} color={color} progress={progress} />
      ))}
      <Animated.View style={popStyle}>{children}</Animated.View>
    </View>
  );
}

function Particle({
  index,
  color,
  progress,
}: {
  index: number;
  color: string;
  progress: SharedValue<number>;
}) {
  const angleDegrees = (index * 360) / PARTICLE_COUNT;
  const distance = index % 2 === 0 ? 96 : 68;
  const burstStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.1, 0.75, 1], [0, 1, 1, 0]),
    transform: [{ rotate: `${angleDegrees}deg` }, { translateX: progress.get() * distance }],
  }));
  return (
    <View pointerEvents="none" className="absolute">
      <Animated.View style={burstStyle}>
        <View className="h-2.5 w-2.5 rounded-sm" style={{ backgroundColor: color }} />
      </Animated.View>
    </View>
  );
}
