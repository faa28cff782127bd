import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CharacterCounter } from '@/components/CharacterCounter';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { countCharacters, isValidLength, MAX_INSTRUCTION_LENGTH, normalizeText } from '@/domain/text';
import { useSavedText } from '@/hooks/use-saved-text';

interface ComposerProps {
  label: string;
  submitLabel: string;
  initialText: string;
  disabled: boolean;
  className: string;
  onChangeText(text: string): void;
  onSubmit(text: string): void;
}

export function Composer({
  label,
  submitLabel,
  initialText,
  disabled,
  className,
  onChangeText,
  onSubmit,
}: ComposerProps): ReactNode {
  const { text, setText } = useSavedText(initialText, onChangeText);
  const characterCount = countCharacters(text);
  const canSubmit = !disabled && isValidLength(text, MAX_INSTRUCTION_LENGTH);

  function submitText(): void {
    if (canSubmit) onSubmit(normalizeText(text));
  }

  return (
    <View className="gap-1">
      <View
        className={clsx(
          'min-h-[52px] flex-row items-center rounded-full pr-1',
          disabled && 'opacity-50',
          className,
        )}
      >
        <Input
          aria-label={label}
          placeholder={`${label}…`}
          returnKeyType="send"
          editable={!disabled}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
          className="min-w-0 flex-1 self-stretch py-2 pl-[18px] pr-1 text-field"
        />
        <IconButton
          label={submitLabel}
          icon="arrow-up"
          variant={canSubmit ? 'primary' : 'neutral'}
          size={40}
          disabled={!canSubmit}
          onPress={submitText}
        />
      </View>
      {characterCount > MAX_INSTRUCTION_LENGTH && (
        <CharacterCounter characterCount={characterCount} characterLimit={MAX_INSTRUCTION_LENGTH} />
      )}
    </View>
  );
}
