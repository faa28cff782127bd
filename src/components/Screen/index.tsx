import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '@/components/Toast';

const MIN_FOOTER_PADDING = 12;

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const footerPadding = Math.max(insets.bottom, MIN_FOOTER_PADDING);

  // Any screen can be the first one after launch.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <View className="flex-1 bg-background">
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, so the footer must not keep that padding above it.
        keyboardVerticalOffset={footer ? MIN_FOOTER_PADDING - footerPadding : 0}
        style={{ flex: 1, paddingTop: insets.top }}
      >
        {header}
        <View className="flex-1">
          {children}
          <Toast />
        </View>
        {footer && (
          <View className="gap-2.5 px-5 pt-2.5" style={{ paddingBottom: footerPadding }}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
