import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { getReadableColor, mixColors } from '../theme/contrast';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

const TINT_RATIO = 0.15;

interface PillProps {
  label: string;
  tone?: 'accent' | 'warning' | 'danger' | 'muted';
  /** A user's or pack's colour, in place of `tone`. */
  color?: string;
  icon?: LucideIcon;
}

export function Pill({ label, tone = 'muted', color, icon: Glyph }: PillProps) {
  const { colors } = useTheme();
  const baseColor = color ?? colors[tone === 'accent' ? 'primary' : tone];
  const backgroundColor = mixColors(colors.surface, baseColor, TINT_RATIO);
  const textColor = getReadableColor(baseColor, backgroundColor);
  return (
    <View
      className="max-w-full shrink flex-row items-center gap-1 rounded-full px-2.5 py-0.5"
      style={{ backgroundColor }}
    >
      {Glyph && <Glyph aria-hidden color={textColor} size={13} />}
      <Text variant="label" numberOfLines={1} className="shrink" style={{ color: textColor }}>
        {label}
      </Text>
    </View>
  );
}
