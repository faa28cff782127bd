import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

const CHIPS = [
  { label: 'Shorter', instruction: 'shorter' },
  { label: 'Warmer', instruction: 'warmer' },
  { label: 'Formal', instruction: 'more formal' },
];

interface RevisionChipsProps {
  disabled: boolean;
  onPolish(): void;
  onRevise(instruction: string): void;
}

export function RevisionChips({ disabled, onPolish, onRevise }: RevisionChipsProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 -my-1"
      contentContainerClassName="gap-2 px-5"
    >
      <Touchable aria-label="Polish" disabled={disabled} className="py-1" onPress={onPolish}>
        <View className="flex-row items-center gap-1 rounded-full bg-accent-soft px-3 py-2">
          <Icon name="sparkles" color="accent-text" size={15} />
          <Text variant="label" color="accent-text" className="font-semibold">
            Polish
          </Text>
        </View>
      </Touchable>
      {CHIPS.map(({ label, instruction }) => (
        <Touchable key={label} disabled={disabled} className="py-1" onPress={() => onRevise(instruction)}>
          <View className="rounded-full border border-border px-3 py-[7px]">
            <Text variant="label" className="font-medium">
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}
