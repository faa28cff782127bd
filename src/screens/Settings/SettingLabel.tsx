import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

export function SettingLabel({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <View className="flex-1">
      <Text className="font-semibold">{title}</Text>
      <Text variant="caption" color="muted">
        {detail}
      </Text>
    </View>
  );
}
