import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { Toggle } from '@/components/Toggle';
import { useMemory, useSettingsActions } from '@/hooks/use-settings';
import { formatSignedNumber } from '@/utils/format';

import { SettingLabel } from './SettingLabel';

export function MemoryCard({ isEnabled }: { isEnabled: boolean }): ReactNode {
  const memory = useMemory();
  const { setMemoryEnabled, deleteMemory } = useSettingsActions();

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        <SettingLabel title="Memory" detail="Three numbers, never your text." />
        <Toggle label="Memory" isOn={isEnabled} onChange={setMemoryEnabled} />
      </View>
      {isEnabled && memory && (
        <>
          <View className="flex-row flex-wrap gap-2">
            <MemoryNumber
              label="Length"
              value={`${formatSignedNumber(Math.round(memory.avgLengthChange * 100))}%`}
            />
            <MemoryNumber
              label="Asks for shorter"
              value={`${Math.round(memory.shorterRequestRate * 100)}%`}
            />
            <MemoryNumber
              label="Formality"
              value={formatSignedNumber(Math.round(memory.formalityShift * 10) / 10)}
            />
          </View>
          <TextButton
            label="Delete memory"
            color="danger"
            className="-my-2.5 self-start"
            onPress={deleteMemory}
          />
        </>
      )}
    </Card>
  );
}

function MemoryNumber({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      className="min-w-[26%] grow items-center rounded-[14px] bg-surface-raised px-1 py-2.5"
    >
      <Text variant="subheading">{value}</Text>
      <Text variant="badge" color="muted">
        {label}
      </Text>
    </View>
  );
}
