import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-primary', tone: 'on-primary' },
  secondary: { className: 'border border-border bg-surface', tone: 'foreground' },
  danger: { className: 'bg-danger', tone: 'background' },
  ghost: { className: '', tone: 'muted' },
  link: { className: '', tone: 'accent' },
} as const;

const DISABLED_APPEARANCE = { className: 'bg-border', tone: 'muted' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** 44 pt high instead of 52, for a button inside a card or row. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const isTextOnly = variant === 'ghost' || variant === 'link';
  const { className: appearanceClassName, tone } =
    isDisabled && !isTextOnly ? DISABLED_APPEARANCE : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control px-4 py-2 active:opacity-70',
        isCompact || isTextOnly ? 'min-h-touch' : 'min-h-control',
        appearanceClassName,
        isDisabled && 'opacity-70',
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isLoading && <Icon icon={icon} tone={tone} />}
      <Text variant="subheading" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
