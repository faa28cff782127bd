import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ScreenContent } from '@/components/ScreenContent';
import { Text } from '@/components/Text';

const WAVEFORM_BAR_HEIGHTS = [8, 16, 24, 12, 20, 8];

export function NoTerms({ onAdd }: { onAdd(): void }): ReactNode {
  return (
    <ScreenContent>
      <EmptyState
        message="Add names and terms you dictate often."
        illustration={
          <View className="w-[166px] gap-3.5">
            <View className="h-12 flex-row items-center gap-[5px] self-start rounded-card rounded-bl-tail bg-surface-raised pl-3.5 pr-5">
              <Icon name="mic" color="muted" size={22} />
              {WAVEFORM_BAR_HEIGHTS.map((height, barIndex) => (
                <View key={barIndex} className="w-[5px] rounded-full bg-outline" style={{ height }} />
              ))}
            </View>
            <View className="self-end rounded-card rounded-br-tail border-[1.5px] border-dashed border-accent-text bg-accent-soft px-9 py-3">
              <Text variant="subheading" color="accent-text">
                Aa
              </Text>
            </View>
          </View>
        }
      >
        <Button
          label="Add your first term"
          variant="secondary"
          size="medium"
          className="min-w-[190px]"
          onPress={onAdd}
        />
      </EmptyState>
    </ScreenContent>
  );
}
