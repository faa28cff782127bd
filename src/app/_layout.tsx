import { BricolageGrotesque_700Bold } from '@expo-google-fonts/bricolage-grotesque/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { SessionProvider, useSession } from '@/contexts/session-context';
import { ShareProvider } from '@/contexts/share-context';
import { ToastProvider } from '@/contexts/toast-context';
import { useAppLifecycle } from '@/hooks/use-app-lifecycle';
import { useNavigationTheme } from '@/styles/use-navigation-theme';

export { CrashScreen as ErrorBoundary } from '@/screens/Crash';

export default function RootLayout(): ReactNode {
  const theme = useNavigationTheme();
  const [areFontsLoaded, fontError] = useFonts({ BricolageGrotesque_700Bold, ...Ionicons.font });
  useAppLifecycle();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <ThemeProvider value={theme}>
          <ToastProvider>
            <ShareProvider>
              <SessionProvider>{(areFontsLoaded || fontError !== null) && <RootStack />}</SessionProvider>
            </ShareProvider>
          </ToastProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactNode {
  const { session } = useSession();
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={session !== null}>
        <Stack.Screen name="(private)" />
      </Stack.Protected>
      <Stack.Protected guard={session === null}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
    </Stack>
  );
}
