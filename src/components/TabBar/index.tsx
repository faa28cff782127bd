import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '@/styles/font-scale';

const TABS = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'vocabulary', label: 'Vocabulary', icon: 'book' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-accent bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent-text' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            className="flex-1 items-center gap-1 pb-1.5 pt-2.5"
            onPress={() => navigation.navigate(routeName)}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={25} />
            <Text
              variant="badge"
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="font-medium"
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
