import { View } from 'react-native';

import { Text } from './Text';

export function ScreenTitle({ title, description }: { title: string; description?: string }) {
  return (
    <View className="gap-2 pb-1">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {description ? <Text tone="muted">{description}</Text> : null}
    </View>
  );
}
