import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** One point of an explanation, such as a consequence listed in a dialog. */
export function Bullet({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon icon={icon} />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}
