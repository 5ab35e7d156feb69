import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';

interface ListGroupItemProps {
  index: number;
  itemCount: number;
  children: ReactNode;
}

/** One row of a virtualized list that looks like a `ListGroup`. */
export function ListGroupItem({ index, itemCount, children }: ListGroupItemProps) {
  return (
    <View
      className={clsx(
        'border-x border-border bg-surface px-4',
        index === 0 && 'rounded-t-card border-t',
        index === itemCount - 1 && 'rounded-b-card border-b',
      )}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}
