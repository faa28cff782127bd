import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { SOFT_BACKGROUND_CLASSES, type SoftColor } from '@/styles/soft-backgrounds';

export interface NoticeProps {
  message: string;
  color?: SoftColor;
  icon?: IconName;
  className?: string;
}

export function Notice({
  message,
  color = 'danger',
  icon = 'alert-circle-outline',
  className,
}: NoticeProps): ReactNode {
  useAnnouncement(message);
  return (
    <View
      accessible
      role="alert"
      className={clsx(
        'min-h-11 flex-row items-center gap-2 rounded-[14px] px-3.5 py-2.5',
        SOFT_BACKGROUND_CLASSES[color],
        className,
      )}
    >
      <Icon name={icon} color={color} size={19} />
      <Text variant="label" color={color} className="flex-1 font-semibold">
        {message}
      </Text>
    </View>
  );
}
