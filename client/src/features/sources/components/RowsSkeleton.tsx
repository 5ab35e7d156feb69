import { View } from 'react-native';

import { ListGroup } from '../../../components/ListGroup';
import { Skeleton } from '../../../components/Skeleton';

const ROW_COUNT = 4;

export function RowsSkeleton() {
  return (
    <ListGroup>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-2.5">
          <Skeleton className="h-touch w-touch" />
          <View className="gap-2">
            <Skeleton className="h-3.5 w-24" />
            <Skeleton className="h-3 w-36" />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}
