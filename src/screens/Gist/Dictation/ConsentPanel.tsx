import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconLine } from '@/components/IconLine';
import { SheetHeader } from '@/components/SheetHeader';

interface ConsentPanelProps {
  onAllow(): void;
  onDecline(): void;
}

export function ConsentPanel({ onAllow, onDecline }: ConsentPanelProps): ReactNode {
  return (
    <>
      <SheetHeader
        icon="mic"
        title="Use dictation?"
        message="Audio and your vocabulary are sent to a transcription service."
      />
      <View className="gap-3 pb-3">
        <IconLine icon="trash-outline" text="The recording isn’t kept on your phone." />
        <IconLine icon="settings-outline" text="You can turn this off in Settings." />
      </View>
      <Button label="Allow" onPress={onAllow} />
      <Button label="Not now" variant="secondary" onPress={onDecline} />
    </>
  );
}
