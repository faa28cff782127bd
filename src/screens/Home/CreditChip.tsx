import type { ReactNode } from 'react';

import { Badge, type BadgeProps } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import { type AccountStatus, useAccount } from '@/hooks/use-account';
import { formatCount } from '@/utils/format';
import { openPaywall } from '@/utils/navigation';

export function CreditChip({ hasReplies }: { hasReplies: boolean }): ReactNode {
  const account = useAccount();
  if (account === null) return null;

  const badge = describeCredit(account, hasReplies);
  return (
    <Touchable
      aria-label={badge.label}
      accessibilityHint="Opens the subscription plans"
      className="min-h-11 justify-center"
      onPress={openPaywall}
    >
      <Badge size="large" {...badge} />
    </Touchable>
  );
}

function describeCredit(account: AccountStatus, hasReplies: boolean): BadgeProps {
  if (account.subscription !== null)
    return { label: 'Subscribed', color: 'success', icon: 'checkmark-circle' };
  if (account.creditRemaining === 0) return { label: 'No credits', color: 'warning', icon: 'flash-off' };

  const unit = account.freeCreditGranted && !hasReplies ? 'free credit' : 'credit';
  return { label: formatCount(account.creditRemaining, unit), color: 'accent-text', icon: 'flash' };
}
