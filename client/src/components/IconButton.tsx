import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import type { Tone } from './Text';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** Draws a bordered square behind the icon, for a button on top of a map. */
  isFloating?: boolean;
  /** Makes the button a toggle, filled while on. */
  isSelected?: boolean;
  isDisabled?: boolean;
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  onPress,
  isFloating,
  isSelected,
  isDisabled,
  tone = 'foreground',
}: IconButtonProps) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-touch w-touch items-center justify-center rounded-control active:opacity-60',
        isSelected ? 'bg-primary' : isFloating && 'border border-border bg-surface',
        isDisabled && 'opacity-30',
      )}
    >
      <Icon icon={icon} tone={isSelected ? 'on-primary' : tone} size={isFloating ? 20 : 24} />
    </Pressable>
  );
}
