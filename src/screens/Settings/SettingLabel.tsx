import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

interface SettingLabelProps {
  title: string;
  detail: string;
  maxDetailLineCount?: number;
}

export function SettingLabel({ title, detail, maxDetailLineCount }: SettingLabelProps): ReactNode {
  return (
    <View className="flex-1">
      <Text className="font-semibold">{title}</Text>
      <Text variant="caption" color="muted" numberOfLines={maxDetailLineCount}>
        {detail}
      </Text>
    </View>
  );
}
