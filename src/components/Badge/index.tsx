import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/styles/font-scale';
import { SOFT_BACKGROUND_CLASSES, type SoftColor } from '@/styles/soft-backgrounds';

export interface BadgeProps {
  label: string;
  color: SoftColor;
  icon?: IconName;
}

export function Badge({ label, color, icon }: BadgeProps): ReactNode {
  return (
    <View
      className={clsx('flex-row items-center gap-1 rounded-full px-2.5 py-1', SOFT_BACKGROUND_CLASSES[color])}
    >
      {icon && <Icon name={icon} color={color} size={13} />}
      <Text
        variant="badge"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="font-semibold"
      >
        {label}
      </Text>
    </View>
  );
}
