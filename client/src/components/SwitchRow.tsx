import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RowContent, type RowContentProps } from './RowContent';

const THUMB_OFFSET = 20;

interface SwitchRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch: one large touch target, and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...content }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 150 }) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-checked={value}

      onPress={() => onChange(!value)}
      className="active:opacity-60"
    >
      <RowContent {...content}>
        <View className={clsx('w-12 items-start rounded-full p-0.5', value ? 'bg-primary' : 'bg-muted/40')}>
          <Animated.View style={thumbStyle}>
            <View className="h-6 w-6 rounded-full bg-white" />
          </Animated.View>
        </View>
      </RowContent>
    </Pressable>
  );
}
