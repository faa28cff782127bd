import { type ReactNode, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { ApiErrorNotice } from '@/components/ApiErrorNotice';
import { Button } from '@/components/Button';
import { CharacterCounter } from '@/components/CharacterCounter';
import { Screen } from '@/components/Screen';
import { ScreenContent } from '@/components/ScreenContent';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { TextArea } from '@/components/TextArea';
import type { Reply } from '@/domain/reply';
import { MAX_MESSAGE_LENGTH } from '@/domain/text';
import { useRouteReply } from '@/hooks/use-replies';

import { CapturedMessage } from './CapturedMessage';
import { Dictation } from './Dictation';
import { useGistScreen } from './use-gist-screen';

const COUNTER_THRESHOLD = MAX_MESSAGE_LENGTH * 0.9;

const FORM_BY_MODE = {
  reply: {
    title: 'New reply',
    label: 'What do you want to say?',
    placeholder: 'A few rough words, in any language',
    heightClass: 'max-h-[180px]',
  },
  draft: {
    title: 'Polish my draft',
    label: 'Draft',
    placeholder: 'Type or dictate it as it comes. Sayso makes only the smallest changes.',
    heightClass: 'max-h-[340px]',
  },
};

export function GistScreen(): ReactNode {
  const storedReply = useRouteReply();
  return storedReply !== undefined && <GistForm storedReply={storedReply} />;
}

function GistForm({ storedReply }: { storedReply: Reply | null }): ReactNode {
  const { characterCount, ...model } = useGistScreen(storedReply);
  const { title, label, placeholder, heightClass } = FORM_BY_MODE[model.mode];
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <>
          {model.errorCode && <ApiErrorNotice code={model.errorCode} />}
          <View className="flex-row items-center gap-2.5">
            <Dictation onTranscript={model.insertTranscript} />
            <Button label="Write" className="flex-1" disabled={!model.canWrite} onPress={model.writeReply} />
          </View>
        </>
      }
    >
      {/* The field is last, so scrolling to the end keeps it visible when the keyboard shrinks the viewport. */}
      <ScreenContent ref={scrollViewRef} onLayout={() => scrollViewRef.current?.scrollToEnd()}>
        {storedReply && <CapturedMessage reply={storedReply} onEdit={model.editMessage} />}
        <Text role="heading" variant="heading" className="pt-2">
          {label}
        </Text>
        <TextArea
          autoFocus={characterCount === 0}
          aria-label={label}
          placeholder={placeholder}
          value={model.gist}
          onChangeText={model.setGist}
          onSelectionChange={({ nativeEvent }) => model.setSelection(nativeEvent.selection)}
          isInvalid={characterCount > MAX_MESSAGE_LENGTH}
          counter={
            characterCount > COUNTER_THRESHOLD && (
              <CharacterCounter characterCount={characterCount} characterLimit={MAX_MESSAGE_LENGTH} />
            )
          }
          className={heightClass}
        />
      </ScreenContent>
    </Screen>
  );
}
