import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** An `Avatar` or `IconTile`, in place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A `Pill` under the text, where it takes no width from a long title. */
  badge?: ReactNode;
  isDestructive?: boolean;
}

/** The layout that `ListRow`, `SwitchRow` and `RadioRow` share. `children` is the row's own indicator. */
export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  badge,
  isDestructive,
  children,
}: RowContentProps & { children?: ReactNode }) {
  return (
    <View className="min-h-control flex-row items-center gap-3 py-2.5">
      {icon && <Icon icon={icon} tone={isDestructive ? 'danger' : 'muted'} />}
      {leading}
      <View className="flex-1">
        <Text variant="strong" tone={isDestructive ? 'danger' : 'foreground'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {badge ? <View className="top-0.5 flex-row">{badge}</View> : null}
      </View>
      {trailing}
      {children}
    </View>
  );
}
