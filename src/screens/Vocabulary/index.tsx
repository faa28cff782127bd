import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

import { NoTerms } from './NoTerms';
import { TermList } from './TermList';
import { TERM_ERROR_MESSAGES, TermSheet } from './TermSheet';
import { useVocabularyScreen } from './use-vocabulary-screen';

export function VocabularyScreen(): ReactNode {
  const { terms, isFull, editor, openEditor, closeEditor } = useVocabularyScreen();
  const addButton = (
    <IconButton
      label="Add"
      icon="add"
      variant="primary"
      iconSize={26}
      disabled={isFull}
      onPress={() => openEditor()}
    />
  );

  return (
    <Screen header={<TabHeader title="Vocabulary" action={addButton} />}>
      {isFull && <Notice message={TERM_ERROR_MESSAGES.limitReached} color="warning" className="mx-5 mb-3" />}
      {terms?.length === 0 && <NoTerms onAdd={() => openEditor()} />}
      {terms && terms.length > 0 && <TermList terms={terms} onEdit={openEditor} />}
      {editor && <TermSheet term={editor.term} onClose={closeEditor} />}
    </Screen>
  );
}
