import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';

const TONE_CLASS_NAMES = {
  foreground: 'bg-border/70',
  accent: 'bg-primary/15',
  warning: 'bg-warning/15',
  danger: 'bg-danger/15',
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: keyof typeof TONE_CLASS_NAMES;
}

export function IconTile({ icon, tone = 'foreground' }: IconTileProps) {
  return (
    <View
      className={clsx('h-touch w-touch items-center justify-center rounded-control', TONE_CLASS_NAMES[tone])}
    >
      <Icon icon={icon} tone={tone} size={22} />
    </View>
  );
}
