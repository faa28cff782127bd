import { type ReactNode, useEffect } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

interface SkeletonProps extends ViewProps {
  label: string;
}

/** Animates the opacity of the placeholder shapes in `children`. */
export function Skeleton({ label, ...props }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.45, { duration: 750 }), -1, true)), [opacity]);

  return (
    <Animated.View style={animatedStyle}>
      <View accessible role="progressbar" aria-label={label} {...props} />
    </Animated.View>
  );
}
