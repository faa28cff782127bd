import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Touchable, type TouchableProps } from '@/components/Touchable';

const VARIANTS = {
  primary: { backgroundClass: 'bg-accent', color: 'on-fill' },
  soft: { backgroundClass: 'bg-accent-soft', color: 'accent-text' },
  neutral: { backgroundClass: 'bg-surface-raised', color: 'foreground' },
  plain: { backgroundClass: '', color: 'muted' },
  plainAccent: { backgroundClass: '', color: 'accent-text' },
} as const;

interface IconButtonProps extends TouchableProps {
  label: string;
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  /** The diameter of the circle. The touch target is at least 44 points. */
  size?: number;
  iconSize?: number;
}

export function IconButton({
  label,
  icon,
  variant = 'plain',
  size = 44,
  iconSize = 22,
  className,
  ...props
}: IconButtonProps): ReactNode {
  const { backgroundClass, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      className={clsx('min-h-11 min-w-11 items-center justify-center', className)}
      {...props}
    >
      <View
        className={clsx('items-center justify-center rounded-full', backgroundClass)}
        style={{ width: size, height: size }}
      >
        <Icon name={icon} color={color} size={iconSize} />
      </View>
    </Touchable>
  );
}
