import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Text } from '@/components/Text';

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps): ReactNode {
  return (
    <View className="gap-3 px-5 pb-3 pt-5">
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {action}
      </View>
      <OfflineBanner />
    </View>
  );
}
