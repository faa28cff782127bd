import { useCallback, useMemo, useState } from 'react';

import { MAX_TERM_COUNT, type VocabularyTerm } from '@/domain/vocabulary';
import { useVocabulary } from '@/hooks/use-vocabulary';

const collator = new Intl.Collator();

interface VocabularyViewModel {
  /** In alphabetical order. */
  terms: VocabularyTerm[] | undefined;
  isFull: boolean;
  /** The open sheet. It has no `term` when it adds one. */
  editor: { term?: VocabularyTerm } | null;
  openEditor(term?: VocabularyTerm): void;
  closeEditor(): void;
}

export function useVocabularyScreen(): VocabularyViewModel {
  const storedTerms = useVocabulary();
  const [editor, setEditor] = useState<VocabularyViewModel['editor']>(null);
  const terms = useMemo(
    () => storedTerms && [...storedTerms].sort((first, second) => collator.compare(first.term, second.term)),
    [storedTerms],
  );

  return {
    terms,
    isFull: terms !== undefined && terms.length >= MAX_TERM_COUNT,
    editor,
    openEditor: useCallback((term) => setEditor({ term }), []),
    closeEditor: () => setEditor(null),
  };
}
