import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  color?: 'accent-text' | 'danger';
}

export function TextButton({
  label,
  icon,
  color = 'accent-text',
  className,
  ...props
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      className={clsx('min-h-11 min-w-11 flex-row items-center justify-center gap-1', className)}
      {...props}
    >
      {icon && <Icon name={icon} color={color} size={16} />}
      <Text variant="label" color={color} className="shrink font-semibold">
        {label}
      </Text>
    </Touchable>
  );
}
