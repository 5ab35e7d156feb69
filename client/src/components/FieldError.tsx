import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5">
      <Icon icon={CircleAlert} tone="danger" size={17} />
      <Text role="alert" variant="caption" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
