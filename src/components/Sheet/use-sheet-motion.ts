import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const ENTRY_OFFSET = 240;
const CLOSE_DRAG_DISTANCE = 80;
const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

interface SheetMotion {
  dragGesture: PanGesture;
  animatedStyle: AnimatedStyle<ViewStyle>;
}

export function useSheetMotion(onClose: () => void): SheetMotion {
  const offset = useSharedValue(ENTRY_OFFSET);

  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, TIMING));
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
    });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { dragGesture, animatedStyle };
}
