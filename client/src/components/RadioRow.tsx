import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...content }: RadioRowProps) {
  return (
    <Pressable role="radio" aria-checked={isSelected} onPress={() => onPress()} className="active:opacity-60">
      <RowContent {...content}>
        <View
          className={clsx(
            'h-6 w-6 items-center justify-center rounded-full',
            isSelected ? 'bg-primary' : 'border-2 border-muted',
          )}
        >
          {isSelected && <Icon icon={Check} tone="on-primary" size={16} />}
        </View>
      </RowContent>
    </Pressable>
  );
}
