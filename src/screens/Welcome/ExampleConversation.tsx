import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Bubble } from '@/components/Bubble';
import { Text } from '@/components/Text';

export function ExampleConversation(): ReactNode {
  return (
    <View accessible className="gap-3">
      <Bubble variant="message" className="max-w-[90%] self-start">
        <Text variant="label">Can you send the floor plan today?</Text>
      </Bubble>
      <Bubble variant="gist" className="max-w-[90%] self-end">
        <Text variant="label" color="muted">
          not today, Friday is realistic
        </Text>
      </Bubble>
      <Bubble variant="reply" className="ml-12">
        <Text variant="input" color="on-fill" className="pr-6">
          I can’t send it today, but Friday is realistic.
        </Text>
      </Bubble>
    </View>
  );
}
