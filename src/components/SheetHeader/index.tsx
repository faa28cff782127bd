import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { SoftColor } from '@/styles/soft-backgrounds';

interface SheetHeaderProps {
  icon: IconName;
  color?: SoftColor;
  title: string;
  message: string;
}

export function SheetHeader({ icon, color, title, message }: SheetHeaderProps): ReactNode {
  useAnnouncement(title);
  return (
    <View className="gap-3 pb-2">
      <IconBadge icon={icon} color={color} />
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="input">{message}</Text>
    </View>
  );
}
