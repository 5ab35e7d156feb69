import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';

/** One line of status that floats on the map. */
export function MapPill({ label, leading }: { label: string; leading: ReactNode }) {
  return (
    <View
      accessible
      pointerEvents="none"
      className="max-w-full flex-row items-center gap-1.5 rounded-full border border-border bg-surface px-3 py-1.5 shadow-md"
    >
      {leading}
      <Text variant="label" maxFontSizeMultiplier={1.4} className="shrink">
        {label}
      </Text>
    </View>
  );
}
