import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';

export function IconLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} color="accent-text" />
      <Text variant="label" color="muted" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
