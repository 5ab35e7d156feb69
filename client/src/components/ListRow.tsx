import { clsx } from 'clsx';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** By default a pressable row without `trailing` has a chevron. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({ onPress, hasChevron, isDisabled, ...content }: ListRowProps) {
  if (!onPress) {
    return (
      <View accessible={!content.trailing}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx('active:opacity-60', isDisabled && 'opacity-50')}
    >
      <RowContent {...content}>
        {(hasChevron ?? !content.trailing) && <Icon icon={ChevronRight} />}
      </RowContent>
    </Pressable>
  );
}
