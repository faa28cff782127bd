import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ReplyRequestsProvider } from '@/contexts/reply-requests-context';
import { useSession } from '@/contexts/session-context';
import { UserProvider } from '@/contexts/user-context';
import { useForegroundRetention } from '@/hooks/use-foreground-retention';
import { useShareNavigation } from '@/hooks/use-share-navigation';

export const unstable_settings = { anchor: '(tabs)' };

export default function PrivateLayout(): ReactNode {
  const { session } = useSession();
  if (session === null) return null;

  return (
    <UserProvider key={session.token} session={session}>
      <ReplyRequestsProvider>
        <PrivateStack />
      </ReplyRequestsProvider>
    </UserProvider>
  );
}

function PrivateStack(): ReactNode {
  useForegroundRetention();
  useShareNavigation();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
    </Stack>
  );
}
