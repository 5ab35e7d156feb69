import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const NOTICE_TONES = {
  accent: { className: 'border-accent/25 bg-accent-soft', icon: CircleCheck },
  warning: { className: 'border-warning/25 bg-warning-soft', icon: TriangleAlert },
  danger: { className: 'border-danger/25 bg-danger-soft', icon: CircleAlert },
  muted: { className: 'border-muted/25 bg-muted-soft', icon: Info },
};

export interface NoticeProps {
  tone?: keyof typeof NOTICE_TONES;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone = 'muted', icon, title, message, action }: NoticeProps) {
  return (
    <View className={clsx('flex-row gap-3 rounded-control border p-3.5', NOTICE_TONES[tone].className)}>
      <Icon icon={icon ?? NOTICE_TONES[tone].icon} tone={tone} />
      <View className="flex-1">
        {title ? (
          <Text variant="strong" tone={message || tone === 'muted' ? 'foreground' : tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant={title ? 'caption' : 'body'}>{message}</Text> : null}
        {action && (
          <Pressable
            role="button"
            onPress={() => action.onPress()}
            className="-mb-3 min-h-touch justify-center active:opacity-60"
          >
            <Text variant="strong" tone={tone === 'muted' ? 'accent' : tone}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
