import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title?: string;
  message: string;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-5 py-6">
      <View aria-hidden>{illustration}</View>
      <View className="max-w-[280px] gap-2">
        {title && (
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
        )}
        <Text color="muted" className="px-4 text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
