import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconBadge } from '@/components/IconBadge';
import { Touchable } from '@/components/Touchable';
import { type AccountStatus, useAccount } from '@/hooks/use-account';
import { useIsCompactWidth } from '@/styles/use-compact-layout';
import { formatCount, formatPeriod } from '@/utils/format';
import { openPaywall } from '@/utils/navigation';

import { SettingLabel } from './SettingLabel';

export function SubscriptionCard(): ReactNode {
  const account = useAccount();
  const isCompactWidth = useIsCompactWidth();

  return (
    <Card>
      <Touchable className="flex-row items-center gap-3 px-4 py-3" onPress={openPaywall}>
        {!isCompactWidth && <IconBadge icon="flash" size={40} />}
        <SettingLabel
          title="Subscription"
          maxDetailLineCount={1}
          detail={account === null ? 'See the plans' : describeAccount(account)}
        />
        <Icon name="chevron-forward" color="muted" size={18} />
      </Touchable>
    </Card>
  );
}

function describeAccount({ subscription, creditRemaining, email }: AccountStatus): string {
  const status = subscription
    ? `${formatPeriod(subscription.period)} plan`
    : `${formatCount(creditRemaining, 'credit')} left`;
  return `${status} · ${email}`;
}
