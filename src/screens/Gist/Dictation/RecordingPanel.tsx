import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { formatCountdown } from '@/utils/format';

import { LevelMeter } from './LevelMeter';
import type { RecordingProgress } from './record-audio';

interface RecordingPanelProps {
  progress: RecordingProgress;
  onStop(): void;
  onCancel(): void;
}

export function RecordingPanel({ progress, onStop, onCancel }: RecordingPanelProps): ReactNode {
  return (
    <>
      <View className="items-center gap-4 pb-3">
        <View className="flex-row items-center gap-2">
          <View className="h-[9px] w-[9px] rounded-full bg-danger" />
          <Text role="heading" className="font-semibold">
            Listening
          </Text>
        </View>
        <View accessible role="timer" className="items-center">
          <Text variant="timer" style={{ fontVariant: ['tabular-nums'] }}>
            {formatCountdown(progress.remainingMs)}
          </Text>
          <Text variant="caption" color="muted">
            left
          </Text>
        </View>
        <LevelMeter levelsDb={progress.levelsDb} />
      </View>
      <Button label="Stop" icon="stop" onPress={onStop} />
      <TextButton label="Cancel" onPress={onCancel} />
    </>
  );
}
