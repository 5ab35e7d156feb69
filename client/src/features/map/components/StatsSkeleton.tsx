import { View } from 'react-native';

import { Skeleton } from '../../../components/Skeleton';

export function StatsSkeleton() {
  return (
    <View className="h-[54px] flex-row gap-2">
      {[0, 1, 2].map((index) => (
        <View key={index} className="flex-1 justify-around">
          <Skeleton className="h-7 w-12" />
          <Skeleton className="h-3 w-16" />
        </View>
      ))}
    </View>
  );
}
