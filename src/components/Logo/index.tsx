import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The Sayso mark: a speech bubble that holds an equals sign. */
export function Logo({ size }: { size: number }): ReactNode {
  const barStyle = { width: size * 0.5, height: size * 0.12 };
  return (
    <View
      aria-hidden
      className="items-center justify-center bg-accent"
      style={{
        width: size,
        height: size,
        gap: size * 0.12,
        borderRadius: size * 0.4,
        borderBottomRightRadius: size * 0.1,
      }}
    >
      <View className="rounded-full bg-on-fill" style={barStyle} />
      <View className="rounded-full bg-on-fill" style={barStyle} />
    </View>
  );
}
