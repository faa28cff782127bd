import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useToastMessage } from '@/contexts/toast-context';

export function Toast(): ReactNode {
  const message = useToastMessage();

  return (
    <View className="pointer-events-none absolute inset-x-4 bottom-2 items-center">
      {message && (
        <Animated.View entering={FadeInDown.duration(180)} exiting={FadeOut.duration(150)}>
          <View className="flex-row items-center gap-2 rounded-bubble bg-foreground px-[18px] py-3">
            <Icon
              name={message.severity === 'success' ? 'checkmark-circle' : 'alert-circle'}
              color="background"
            />
            <Text variant="label" color="background" className="shrink font-semibold">
              {message.text}
            </Text>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
