import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '../i18n/format';
import { Text, type Tone } from './Text';

interface StatProps {
  value: number | string;
  label: string;
  tone?: Tone;
}

/** A large number above its unit. Put it in a `StatRow`. */
export function Stat({ value, label, tone }: StatProps) {
  const text = typeof value === 'number' ? formatNumber(value) : value;
  return (
    <View accessible role="group" aria-label={`${text} ${label}`} className="min-w-[20%] grow">
      <Text variant="headline" tone={tone}>
        {text}
      </Text>
      <Text variant="caption" tone="muted" className="-mt-0.5">
        {label}
      </Text>
    </View>
  );
}

/** Spreads statistics over one line, and wraps them when large text or numbers need the room. */
export function StatRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
