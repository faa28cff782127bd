import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { Text } from '@/components/Text';
import { formatNumber } from '@/utils/format';

interface CharacterCounterProps {
  characterCount: number;
  characterLimit: number;
}

export function CharacterCounter({ characterCount, characterLimit }: CharacterCounterProps): ReactNode {
  const isOverLimit = characterCount > characterLimit;
  const ratio = `${formatNumber(characterCount)} / ${formatNumber(characterLimit)}`;

  return (
    <Text
      variant="caption"
      color={isOverLimit ? 'danger' : 'muted'}
      className={clsx('px-4 text-right', isOverLimit && 'font-semibold')}
    >
      {isOverLimit ? `Too long · ${ratio}` : ratio}
    </Text>
  );
}
