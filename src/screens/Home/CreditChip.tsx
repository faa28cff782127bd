import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { BadgeProps } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { type AccountStatus, useAccount } from '@/hooks/use-account';
import { MAX_COMPACT_FONT_SCALE } from '@/styles/font-scale';
import { SOFT_BACKGROUND_CLASSES } from '@/styles/soft-backgrounds';
import { formatCount } from '@/utils/format';
import { openPaywall } from '@/utils/navigation';

export function CreditChip({ hasReplies }: { hasReplies: boolean }): ReactNode {
  const account = useAccount();
  if (account === null) return null;

  const { label, color, icon } = describeCredit(account, hasReplies);
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Opens the subscription plans"
      className="min-h-11 justify-center"
      onPress={openPaywall}
    >
      <View
        className={clsx(
          'flex-row items-center gap-1 rounded-full px-3.5 py-[7px]',
          SOFT_BACKGROUND_CLASSES[color],
        )}
      >
        <Icon name={icon} color={color} size={15} />
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          className="font-semibold"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

function describeCredit(account: AccountStatus, hasReplies: boolean): Required<BadgeProps> {
  if (account.subscription !== null)
    return { label: 'Subscribed', color: 'success', icon: 'checkmark-circle' };
  if (account.creditRemaining === 0) return { label: 'No credits', color: 'warning', icon: 'flash-off' };

  const unit = account.freeCreditGranted && !hasReplies ? 'free credit' : 'credit';
  return { label: formatCount(account.creditRemaining, unit), color: 'accent-text', icon: 'flash' };
}
