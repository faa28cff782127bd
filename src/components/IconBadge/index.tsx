import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { SOFT_BACKGROUND_CLASSES, type SoftColor } from '@/styles/soft-backgrounds';

interface IconBadgeProps {
  icon: IconName;
  color?: SoftColor;
  size?: number;
}

export function IconBadge({ icon, color = 'accent-text', size = 56 }: IconBadgeProps): ReactNode {
  return (
    <View
      className={clsx('items-center justify-center rounded-full', SOFT_BACKGROUND_CLASSES[color])}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.46)} />
    </View>
  );
}
