import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Touchable } from '@/components/Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      className="min-h-11 justify-center"
      onPress={() => onChange(!isOn)}
    >
      <View className={clsx('w-[51px] flex-row rounded-full p-0.5', isOn ? 'bg-accent' : 'bg-outline')}>
        <Animated.View style={thumbStyle}>
          <View className="h-[27px] w-[27px] rounded-full bg-on-fill" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
