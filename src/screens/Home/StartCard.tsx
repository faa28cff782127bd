import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '@/styles/font-scale';

// Fits the longest label line. With large text, the cards wrap into a column instead of breaking a word.
const MIN_CARD_WIDTH = 128;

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
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      aria-label={labelLines.join(' ')}
      className={clsx('min-h-32 flex-1 justify-between gap-3 rounded-card border py-4 pl-4 pr-2', cardClass)}
      style={{ minWidth: MIN_CARD_WIDTH * Math.min(fontScale, MAX_COMPACT_FONT_SCALE) }}
      onPress={onPress}
    >
      <Icon name={icon} color={iconColor} size={26} />
      <Text variant="subheading" color={textColor}>
        {labelLines.join('\n')}
      </Text>
    </Touchable>
  );
}
