import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '../../../components/Divider';

interface GroupedRowProps {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** One row's slice of a `ListGroup` card, for a virtualized list. */
export function GroupedRow({ index, rowCount, children }: GroupedRowProps) {
  return (
    <View
      className={clsx(
        'border-x border-border bg-surface px-4',
        index === 0 && 'rounded-t-card border-t',
        index === rowCount - 1 && 'rounded-b-card border-b',
      )}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}
