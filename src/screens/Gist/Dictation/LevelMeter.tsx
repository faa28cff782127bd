import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { normalizeLevel } from '@/domain/dictation';

import { METERING_INTERVAL_MS } from './record-audio';

const BAR_COUNT = 28;
const MIN_BAR_HEIGHT = 5;
const MAX_BAR_HEIGHT = 64;

/** Draws the latest levels, newest on the right. */
export function LevelMeter({ levelsDb }: { levelsDb: number[] }): ReactNode {
  return (
    <View aria-hidden className="flex-row items-center gap-[5px]" style={{ height: MAX_BAR_HEIGHT }}>
      {Array.from({ length: BAR_COUNT }, (_, barIndex) => (
        <LevelBar
          key={barIndex}
          level={normalizeLevel(levelsDb.at(barIndex - BAR_COUNT) ?? -Infinity)}
          opacity={0.3 + (0.7 * barIndex) / BAR_COUNT}
        />
      ))}
    </View>
  );
}

function LevelBar({ level, opacity }: { level: number; opacity: number }): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    height: withTiming(Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT), { duration: METERING_INTERVAL_MS }),
  }));

  return (
    <Animated.View style={animatedStyle}>
      <View className="w-[5px] flex-1 rounded-full bg-accent-text" style={{ opacity }} />
    </Animated.View>
  );
}
