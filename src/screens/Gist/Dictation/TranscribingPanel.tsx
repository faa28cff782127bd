import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useAnnouncement } from '@/hooks/use-announcement';

const TITLE = 'Writing it down…';

export function TranscribingPanel({ onCancel }: { onCancel(): void }): ReactNode {
  useAnnouncement(TITLE);
  return (
    <>
      <View className="items-center gap-2 py-8">
        <Spinner size="large" className="mb-3" />
        <Text role="heading" variant="heading">
          {TITLE}
        </Text>
        <Text variant="label" color="muted" className="text-center">
          The recording is deleted right after.
        </Text>
      </View>
      <TextButton label="Cancel" onPress={onCancel} />
    </>
  );
}
