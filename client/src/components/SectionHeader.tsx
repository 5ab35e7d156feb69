import { View } from 'react-native';

import { Text } from './Text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 pt-2">
      <Text role="heading" variant="label" tone="muted">
        {title}
      </Text>
      {detail ? (
        <Text variant="label" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
