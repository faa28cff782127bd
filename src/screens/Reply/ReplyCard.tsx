import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Bubble } from '@/components/Bubble';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { findUndoableRevision, type Reply, type Tone } from '@/domain/reply';
import { findModelSource, markChangedWords } from '@/domain/reply-changes';
import { useAnnouncement } from '@/hooks/use-announcement';

import { getReplyTextVariant } from './reply-typography';

const TONE_LABELS: Record<Tone, string> = {
  casual: 'Casual',
  friendly: 'Friendly',
  neutral: 'Neutral',
  formal: 'Formal',
};

interface ReplyCardProps {
  reply: Reply;
  /** False once a later request has failed or asked a question. */
  isLatestResult: boolean;
  onUndo(): void;
  onEdit(): void;
}

export function ReplyCard({ reply, isLatestResult, onUndo, onEdit }: ReplyCardProps): ReactNode {
  const { replyText } = reply;
  const variant = getReplyTextVariant(replyText);
  const source = findModelSource(reply);
  const correctedText = source?.isCorrection ? source.text : null;
  const segments = useMemo(
    () =>
      correctedText === null
        ? [{ text: replyText, isChanged: false }]
        : markChangedWords(correctedText, replyText),
    [correctedText, replyText],
  );
  useAnnouncement(replyText);

  return (
    <View className="ml-5">
      <Animated.View entering={FadeIn.duration(220)}>
        <Bubble variant="reply">
          <Text variant={variant} color="on-fill">
            {segments.map(({ text, isChanged }, index) =>
              isChanged ? (
                <Text
                  key={index}
                  testID="changed-text"
                  variant={variant}
                  color="on-fill"
                  className="bg-accent-highlight underline"
                >
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        </Bubble>
      </Animated.View>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <View className="min-h-11 shrink grow flex-row items-center gap-1">
          <Icon name="language" color="muted" size={15} />
          <Text variant="caption" color="muted" className="shrink">
            {`${reply.languageName} · ${TONE_LABELS[reply.tone]}`}
          </Text>
        </View>
        <View className="flex-row gap-3">
          {findUndoableRevision(reply) && (
            <TextButton label="Undo" icon="arrow-undo-outline" onPress={onUndo} />
          )}
          <TextButton label="Edit" icon="create-outline" onPress={onEdit} />
        </View>
      </View>
      {isLatestResult && source?.text === replyText && (
        <Notice message="Nothing needed changing." color="success" icon="checkmark-circle-outline" />
      )}
    </View>
  );
}
