import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  actions: readonly MenuAction[];
}

/** A sheet of actions. Choosing one calls `onClose` and then the action. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
