import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSheetMotion } from './use-sheet-motion';

const MIN_VERTICAL_PADDING = 16;

interface SheetProps extends PropsWithChildren {
  /** Called on a tap outside, a downward drag, the Android back button and the screen reader's escape. */
  onClose(): void;
  /** Ignores taps outside, which are often accidental. */
  hasUnsavedInput?: boolean;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet({ onClose, hasUnsavedInput = false, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { dragGesture, animatedStyle } = useSheetMotion(onClose);
  // A modal would otherwise cover a screen that an incoming share opens.
  const isFocused = useIsFocused();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isFocused}
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android, a modal is a separate window outside the app's gesture root. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={Math.min(0, MIN_VERTICAL_PADDING - insets.bottom)}
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + MIN_VERTICAL_PADDING }}
        >
          <Pressable
            role="button"
            aria-label="Dismiss"
            className="absolute inset-0 bg-scrim"
            disabled={hasUnsavedInput}
            onPress={onClose}
          />
          <Animated.View style={[{ flexShrink: 1 }, animatedStyle]}>
            <View className="shrink rounded-t-sheet bg-surface" onAccessibilityEscape={onClose}>
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} className="items-center pb-5 pt-2.5">
                  <View className="h-[5px] w-9 rounded-full bg-border" />
                </View>
              </GestureDetector>
              <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
                <View
                  className="gap-2.5 px-5"
                  style={{ paddingBottom: Math.max(insets.bottom, MIN_VERTICAL_PADDING) }}
                >
                  {children}
                </View>
              </ScrollView>
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}
