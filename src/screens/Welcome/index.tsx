import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Notice } from '@/components/Notice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { ScreenContent } from '@/components/ScreenContent';
import { Text } from '@/components/Text';
import { useIsCompactHeight } from '@/styles/use-compact-layout';

import { ExampleConversation } from './ExampleConversation';
import { useWelcomeScreen } from './use-welcome-screen';

export function WelcomeScreen(): ReactNode {
  const { notice, pendingAuthPage, isDisabled, openAuthPage } = useWelcomeScreen();
  const isCompactHeight = useIsCompactHeight();

  return (
    <Screen
      footer={
        <>
          <OfflineBanner message="Connect to the internet to sign in." />
          {notice && <Notice {...notice} />}
          <Button
            label="Create account"
            isBusy={pendingAuthPage === 'sign-up'}
            disabled={isDisabled}
            onPress={() => openAuthPage('sign-up')}
          />
          <Button
            label="Sign in"
            variant="secondary"
            isBusy={pendingAuthPage === 'sign-in'}
            disabled={isDisabled}
            onPress={() => openAuthPage('sign-in')}
          />
        </>
      }
    >
      <ScreenContent>
        <View className="flex-row items-center gap-3 pt-8">
          <Logo size={34} />
          <Text variant="heading">Sayso</Text>
        </View>
        <View className="grow justify-center">{!isCompactHeight && <ExampleConversation />}</View>
        <Text role="heading" variant={isCompactHeight ? 'title' : 'hero'}>
          {'Your words.\nOne clear reply.'}
        </Text>
        <Text variant="input" color="muted" className="pb-2">
          Give the gist. Sayso writes the reply, and asks you when something is missing.
        </Text>
      </ScreenContent>
    </Screen>
  );
}
