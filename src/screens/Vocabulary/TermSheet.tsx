import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { CloseButton } from '@/components/CloseButton';
import { Input } from '@/components/Input';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { MAX_TERM_COUNT, MAX_TERM_LENGTH, type VocabularyTerm } from '@/domain/vocabulary';
import { type SaveTermError, useVocabularyActions } from '@/hooks/use-vocabulary';

export const TERM_ERROR_MESSAGES: Record<SaveTermError, string> = {
  empty: 'Enter a name or term.',
  tooLong: `Use ${MAX_TERM_LENGTH} characters or fewer.`,
  duplicate: 'That term is already in your vocabulary.',
  limitReached: `You’ve reached ${MAX_TERM_COUNT} terms. Delete one to add another.`,
  writeFailed: "Couldn't save this term, try again.",
};

interface TermSheetProps {
  /** The term to edit. Without it, the sheet adds a term. */
  term?: VocabularyTerm;
  onClose(): void;
}

export function TermSheet({ term, onClose }: TermSheetProps): ReactNode {
  const { saveTerm, deleteTerm } = useVocabularyActions();
  const initialText = term?.term ?? '';
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<SaveTermError | null>(null);

  function changeText(nextText: string): void {
    setText(nextText);
    setError(null);
  }

  async function submitTerm(): Promise<void> {
    const saveError = await saveTerm(text, term?.id);
    if (saveError === null) onClose();
    else setError(saveError);
  }

  return (
    <Sheet hasUnsavedInput={text !== initialText} onClose={onClose}>
      <View className="flex-row items-center justify-between">
        <Text role="heading" variant="heading">
          {term ? 'Edit term' : 'Add a term'}
        </Text>
        <CloseButton className="-mr-1" onPress={onClose} />
      </View>
      <Text variant="caption" color="muted" className="font-semibold">
        Name or term
      </Text>
      <Input
        autoFocus
        autoCorrect={false}
        aria-label="Name or term"
        placeholder="Spelled the way you want it"
        returnKeyType="done"
        submitBehavior="submit"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitTerm}
        className={clsx(
          'min-h-[52px] rounded-button border bg-background px-4 py-2 text-field',
          error ? 'border-danger' : 'border-accent',
        )}
      />
      {error && <Notice message={TERM_ERROR_MESSAGES[error]} />}
      <Button label="Save" className="mt-1.5" onPress={submitTerm} />
      {term && (
        <TextButton label="Delete term" color="danger" onPress={() => deleteTerm(term.id).then(onClose)} />
      )}
    </Sheet>
  );
}
