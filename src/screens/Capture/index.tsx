import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CharacterCounter } from '@/components/CharacterCounter';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenContent } from '@/components/ScreenContent';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { TextArea } from '@/components/TextArea';
import type { Reply } from '@/domain/reply';
import { MAX_MESSAGE_LENGTH } from '@/domain/text';
import { useRouteReply } from '@/hooks/use-replies';

import { ScreenshotCard } from './ScreenshotCard';
import { useCaptureScreen } from './use-capture-screen';

export function CaptureScreen(): ReactNode {
  const storedReply = useRouteReply();
  return storedReply !== undefined && <CaptureForm storedReply={storedReply} />;
}

function CaptureForm({ storedReply }: { storedReply: Reply | null }): ReactNode {
  const model = useCaptureScreen(storedReply);

  return (
    <Screen
      header={<StackHeader title="New reply" />}
      footer={
        <>
          {model.notice && <Notice {...model.notice} />}
          <Button label="Next" disabled={!model.canContinue} onPress={model.openGist} />
        </>
      }
    >
      <ScreenContent>
        <Text role="heading" variant="heading">
          What did they say?
        </Text>
        <TextArea
          aria-label="Their message"
          placeholder="Paste or type their message"
          value={model.text}
          onChangeText={model.changeText}
          isInvalid={model.characterCount > MAX_MESSAGE_LENGTH}
          counter={
            <CharacterCounter characterCount={model.characterCount} characterLimit={MAX_MESSAGE_LENGTH} />
          }
          className="max-h-[290px]"
        />
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            label="Paste"
            icon="clipboard-outline"
            variant="secondary"
            size="medium"
            className="grow-[6]"
            onPress={model.pasteText}
          />
          <Button
            label="Add screenshot"
            icon="image-outline"
            variant="secondary"
            size="medium"
            className="shrink grow"
            disabled={model.screenshot?.status === 'reading'}
            onPress={model.addScreenshot}
          />
        </View>
        {model.screenshot && (
          <ScreenshotCard screenshot={model.screenshot} onDismiss={model.dismissScreenshot} />
        )}
        <Text variant="caption" color="muted" className="-mb-2.5 mt-auto text-center">
          {'Sent to an AI model only to write your reply.\nNot stored on our servers.'}
        </Text>
      </ScreenContent>
    </Screen>
  );
}
