import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { Clarification } from '@/domain/reply-command';
import { useAnnouncement } from '@/hooks/use-announcement';

import { Composer } from './Composer';

interface QuestionCardProps {
  question: string;
  initialAnswer: string;
  disabled: boolean;
  onChangeAnswer(text: string): void;
  onSubmit(clarification: Clarification): void;
}

export function QuestionCard({
  question,
  initialAnswer,
  disabled,
  onChangeAnswer,
  onSubmit,
}: QuestionCardProps): ReactNode {
  useAnnouncement(question);

  return (
    <View className="mt-2 gap-2 rounded-bubble border border-warning bg-surface px-5 pb-2 pt-5">
      <View className="flex-row items-center gap-1.5">
        <Icon name="help-circle" color="warning" size={17} />
        <Text variant="caption" color="warning" className="shrink font-semibold">
          One question first
        </Text>
      </View>
      <Text role="heading" variant="reply" className="pb-2 font-semibold">
        {question}
      </Text>
      <Composer
        label="Your answer"
        submitLabel="Send answer"
        initialText={initialAnswer}
        disabled={disabled}
        className="bg-surface-raised"
        onChangeText={onChangeAnswer}
        onSubmit={(answer) => onSubmit({ question, answer })}
      />
      <TextButton
        label="Write it without this"
        className="-mt-1 self-start"
        disabled={disabled}
        onPress={() => onSubmit({ question, answer: null })}
      />
    </View>
  );
}
