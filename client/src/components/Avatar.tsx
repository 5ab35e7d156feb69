import EyeOff from 'lucide-react-native/icons/eye-off';
import { Text, View } from 'react-native';

import { getContrastingColor } from '../theme/contrast';
import { NEUTRAL_COLOR } from '../theme/presetColors';

interface AvatarProps {
  /** A hidden rider has neither `name` nor `color`. */
  name?: string | null;
  color?: string | null;
  size?: number;
}

export function Avatar({ name, color, size = 36 }: AvatarProps) {
  const backgroundColor = color ?? NEUTRAL_COLOR;
  const contentColor = getContrastingColor(backgroundColor);
  // Array.from splits by code point, which keeps a surrogate pair whole.
  const initial = Array.from(name?.trim().toUpperCase() ?? '')[0];
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.28, backgroundColor }}
    >
      {initial ? (
        <Text
          allowFontScaling={false}
          className="font-display"
          style={{ color: contentColor, fontSize: size * 0.52, lineHeight: size * 0.66 }}
        >
          {initial}
        </Text>
      ) : (
        <EyeOff color={contentColor} size={size * 0.5} />
      )}
    </View>
  );
}
