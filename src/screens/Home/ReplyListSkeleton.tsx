import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';

export function ReplyListSkeleton(): ReactNode {
  return (
    <Skeleton label="Loading replies" className="gap-9 pt-9">
      {[0, 1, 2].map((rowIndex) => (
        <View key={rowIndex} className="gap-3.5">
          <View className="h-4 w-4/5 rounded-full bg-surface-raised" />
          <View className="h-3 w-1/2 rounded-full bg-surface-raised" />
        </View>
      ))}
    </Skeleton>
  );
}
