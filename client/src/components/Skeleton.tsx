import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

/** A placeholder block, sized by `className`. Put it in a `SkeletonGroup`. */
export function Skeleton({ className }: { className: string }) {
  return <View className={clsx('rounded-control bg-border', className)} />;
}

/** Pulses its placeholders together, and reads as one "Loading" element. */
export function SkeletonGroup({
  children,
  className = 'gap-3',
}: {
  children: ReactNode;
  className?: string;
}) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={pulseStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}
