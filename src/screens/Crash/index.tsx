import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconBadge } from '@/components/IconBadge';
import { Screen } from '@/components/Screen';
import { ScreenContent } from '@/components/ScreenContent';

/** Replaces the root layout, so the root layout's providers are not available here. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <KeyboardProvider>
      <Screen footer={<Button label="Try again" onPress={retry} />}>
        <ScreenContent>
          <EmptyState
            illustration={<IconBadge icon="warning-outline" color="warning" size={88} />}
            title="Something went wrong"
            message="Nothing was deleted. If this keeps happening, close Sayso and open it again."
          />
        </ScreenContent>
      </Screen>
    </KeyboardProvider>
  );
}
