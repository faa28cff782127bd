import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';

export function NoReplies(): ReactNode {
  return (
    <EmptyState
      message="No replies yet. Share or paste a message to start."
      illustration={
        <View className="w-[166px] gap-3.5">
          <View className="h-12 w-[116px] justify-center gap-1.5 rounded-card rounded-bl-tail bg-surface-raised px-[18px]">
            <View className="h-[7px] w-[76px] rounded-full bg-outline" />
            <View className="h-[7px] w-[46px] rounded-full bg-outline" />
          </View>
          <View className="h-[52px] w-[102px] flex-row items-center justify-center gap-[7px] self-end rounded-card rounded-br-tail border-[1.5px] border-dashed border-accent-text bg-accent-soft">
            {[0, 1, 2].map((dotIndex) => (
              <View key={dotIndex} className="h-[9px] w-[9px] rounded-full bg-accent-text" />
            ))}
          </View>
        </View>
      }
    />
  );
}
