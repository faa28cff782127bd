import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { MAX_COMPACT_FONT_SCALE } from '@/styles/font-scale';
import { SOFT_BACKGROUND_CLASSES, type SoftColor } from '@/styles/soft-backgrounds';

const SIZES = {
  small: { paddingClass: 'px-2.5 py-1', iconSize: 13, textVariant: 'badge' },
  large: { paddingClass: 'px-3.5 py-[7px]', iconSize: 15, textVariant: 'label' },
} as const;

export interface BadgeProps {
  label: string;
  color: SoftColor;
  icon?: IconName;
  size?: keyof typeof SIZES;
}

export function Badge({ label, color, icon, size = 'small' }: BadgeProps): ReactNode {
  const { paddingClass, iconSize, textVariant } = SIZES[size];
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 rounded-full',
        paddingClass,
        SOFT_BACKGROUND_CLASSES[color],
      )}
    >
      {icon && <Icon name={icon} color={color} size={iconSize} />}
      <Text
        variant={textVariant}
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="font-semibold"
      >
        {label}
      </Text>
    </View>
  );
}
