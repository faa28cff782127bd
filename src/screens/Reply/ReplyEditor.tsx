import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Input } from '@/components/Input';
import { Text } from '@/components/Text';
import { isBlank } from '@/domain/text';
import { useSavedText } from '@/hooks/use-saved-text';

import { getReplyTextVariant } from './reply-typography';

const TEXT_SIZE_CLASSES = { reply: 'text-reply', input: 'text-input' };

interface ReplyEditorProps {
  initialText: string;
  onChangeText(text: string): void;
}

export function ReplyEditor({ initialText, onChangeText }: ReplyEditorProps): ReactNode {
  const [textBeforeEditing] = useState(initialText);
  // Leaving with the field cleared restores the reply instead of erasing it.
  const { text, setText } = useSavedText(initialText, (editedText) =>
    onChangeText(isBlank(editedText) ? textBeforeEditing : editedText),
  );

  return (
    <View className="ml-5 gap-3">
      <View className="rounded-bubble rounded-br-tail border-2 border-accent bg-surface py-4">
        {/* The maximum height keeps the cursor above the keyboard; longer text scrolls inside the field. */}
        <Input
          autoFocus
          multiline
          aria-label="Your reply"
          textAlignVertical="top"
          value={text}
          onChangeText={setText}
          className={clsx(
            'max-h-[28vh] min-h-[120px] px-[18px] py-0',
            TEXT_SIZE_CLASSES[getReplyTextVariant(text)],
          )}
        />
      </View>
      <Text variant="caption" color="muted" className="text-right">
        Saved as you type
      </Text>
    </View>
  );
}
