import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends RowContentProps {
  onPress?: () => void;
  /** By default a pressable row without `trailing` has a chevron. */
  hasChevron?: boolean;
}

export function ListRow({ onPress, hasChevron, ...content }: ListRowProps) {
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

      onPress={() => onPress()}
      className="active:opacity-60"
    >
      <RowContent {...content}>
        {(hasChevron ?? !content.trailing) && <Icon icon={ChevronRight} />}
      </RowContent>
    </Pressable>
  );
}
