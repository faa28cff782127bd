import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';

const VARIANTS = {
  primary: { backgroundClass: 'bg-accent', color: 'on-fill' },
  secondary: { backgroundClass: 'bg-surface-raised', color: 'foreground' },
  danger: { backgroundClass: 'bg-danger-fill', color: 'on-fill' },
} as const;

const SIZES = {
  large: { sizeClass: 'min-h-[54px] px-4', textVariant: 'input' },
  medium: { sizeClass: 'min-h-12 px-3', textVariant: 'label' },
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactNode {
  const { backgroundClass, color } = VARIANTS[variant];
  const { sizeClass, textVariant } = SIZES[size];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-button py-2',
        backgroundClass,
        sizeClass,
        className,
      )}
      {...props}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text variant={textVariant} color={color} className="shrink text-center font-semibold">
        {label}
      </Text>
    </Touchable>
  );
}
