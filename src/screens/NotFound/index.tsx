import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconBadge } from '@/components/IconBadge';
import { Screen } from '@/components/Screen';
import { ScreenContent } from '@/components/ScreenContent';
import { useSession } from '@/contexts/session-context';

export function NotFoundScreen(): ReactNode {
  const { session } = useSession();
  const startHref = session === null ? '/welcome' : '/';

  return (
    <Screen footer={<Button label="Back to Sayso" onPress={() => router.dismissTo(startHref)} />}>
      <ScreenContent>
        <EmptyState
          illustration={<IconBadge icon="compass-outline" size={88} />}
          title="Nothing here"
          message="That link doesn’t lead anywhere in Sayso."
        />
      </ScreenContent>
    </Screen>
  );
}
