import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const VARIANTS = {
  primary: { cardClass: 'border-accent bg-accent', iconColor: 'on-fill', textColor: 'on-fill' },
  secondary: { cardClass: 'border-border bg-surface', iconColor: 'accent-text', textColor: 'foreground' },
} as const;

interface StartCardProps {
  labelLines: string[];
  icon: IconName;
  variant: keyof typeof VARIANTS;
  onPress(): void;
}

export function StartCard({ labelLines, icon, variant, onPress }: StartCardProps): ReactNode {
  const { cardClass, iconColor, textColor } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={labelLines.join(' ')}
      className={clsx('min-h-32 flex-1 justify-between gap-3 rounded-card border py-4 pl-4 pr-2', cardClass)}
      onPress={onPress}
    >
      <Icon name={icon} color={iconColor} size={26} />
      <Text variant="subheading" color={textColor}>
        {labelLines.join('\n')}
      </Text>
    </Touchable>
  );
}
