import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CloseButton } from '@/components/CloseButton';
import { IconLine } from '@/components/IconLine';
import { Logo } from '@/components/Logo';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { ScreenContent } from '@/components/ScreenContent';
import { Text } from '@/components/Text';
import { type AccountStatus, useAccount } from '@/hooks/use-account';
import { useIsCompactHeight } from '@/styles/use-compact-layout';
import { formatCount, formatDate, formatPeriod } from '@/utils/format';
import { goBack } from '@/utils/navigation';

import { PlanList } from './PlanList';
import { PurchaseActions } from './PurchaseActions';
import { StatusCard } from './StatusCard';
import { usePaywallScreen } from './use-paywall-screen';

export function PaywallScreen(): ReactNode {
  const model = usePaywallScreen();
  const account = useAccount();
  const isCompactHeight = useIsCompactHeight();
  const subscription = account?.subscription;

  return (
    <Screen
      header={
        <CloseButton
          className={clsx('z-10 mr-2.5 mt-2 self-end', isCompactHeight && '-mb-10')}
          onPress={goBack}
        />
      }
      footer={
        <>
          <OfflineBanner />
          {subscription ? <Button label="Done" onPress={goBack} /> : <PurchaseActions model={model} />}
        </>
      }
    >
      <ScreenContent>
        {!isCompactHeight && <Logo size={52} />}
        <Text role="heading" variant={isCompactHeight ? 'heading' : 'title'} className="pt-1">
          {subscription ? 'You’re subscribed' : 'Keep replying in\nyour own words'}
        </Text>
        {account && <Text color="muted">{describeAccount(account)}</Text>}
        {!isCompactHeight && (
          <View className="gap-2 pb-2">
            <IconLine icon="checkmark-circle" text="Write, change and polish without credits" />
            <IconLine icon="checkmark-circle" text="Cancel any time" />
          </View>
        )}
        {subscription ? (
          <StatusCard
            icon="checkmark"
            color="success"
            title={`${formatPeriod(subscription.period)} plan`}
            message={`Active until ${formatDate(subscription.expiresAt)}. Change or cancel it in your app store.`}
          />
        ) : (
          <PlanList model={model} />
        )}
      </ScreenContent>
    </Screen>
  );
}

function describeAccount({ subscription, creditRemaining, freeCreditGranted }: AccountStatus): string {
  if (subscription !== null) return 'Your replies use no credits while your plan is active.';
  if (creditRemaining > 0)
    return `You have ${formatCount(creditRemaining, 'credit')} left. Each reply, change or polish uses one.`;
  return `${freeCreditGranted ? 'You’ve used your free credits.' : 'You have no credits.'} What you typed is saved.`;
}
