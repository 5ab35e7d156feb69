import { clsx } from 'clsx';
import { Pressable, View, type ViewProps } from 'react-native';

interface CardProps extends ViewProps {
  /** Drops the padding and gap, for content that reaches the border or sets its own. */
  isFlush?: boolean;
  onPress?: () => void;
}

export function Card({ isFlush, onPress, className, ...viewProps }: CardProps) {
  const cardClassName = clsx(
    'overflow-hidden rounded-card border border-border bg-surface',
    !isFlush && 'gap-3 p-4',
    className,
  );
  if (!onPress) return <View className={cardClassName} {...viewProps} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(cardClassName, 'active:opacity-70')}
      {...viewProps}
    />
  );
}
