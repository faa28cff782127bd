import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { ScreenContent } from '@/components/ScreenContent';
import { TabHeader } from '@/components/TabHeader';
import { useSettings } from '@/hooks/use-settings';

import { AccountCard } from './AccountCard';
import { ConsentCard } from './ConsentCard';
import { MemoryCard } from './MemoryCard';
import { RetentionCard } from './RetentionCard';
import { SubscriptionCard } from './SubscriptionCard';

export function SettingsScreen(): ReactNode {
  const settings = useSettings();

  return (
    <Screen header={<TabHeader title="Settings" />}>
      {settings && (
        <ScreenContent>
          <SubscriptionCard />
          <RetentionCard retentionDays={settings.retentionDays} />
          <MemoryCard isEnabled={settings.memoryEnabled} />
          <ConsentCard consentAt={settings.dictationConsentAt} />
          <AccountCard />
        </ScreenContent>
      )}
    </Screen>
  );
}
