import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Text } from '@/components/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/styles/font-scale';
import { goBack } from '@/utils/navigation';

interface StackHeaderProps {
  title: string;
  action?: ReactNode;
}

export function StackHeader({ title, action }: StackHeaderProps): ReactNode {
  return (
    <>
      <View className="flex-row items-center px-2 pb-2.5 pt-2">
        <IconButton label="Back" icon="chevron-back" variant="plainAccent" iconSize={26} onPress={goBack} />
        <Text
          role="heading"
          variant="input"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="flex-1 text-center font-semibold"
        >
          {title}
        </Text>
        <View className="w-11">{action}</View>
      </View>
      <OfflineBanner className="mx-5 mb-3" />
    </>
  );
}
