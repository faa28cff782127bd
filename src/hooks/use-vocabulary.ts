import { randomUUID } from 'expo-crypto';

import { collapseWhitespace } from '@/domain/text';
import type { TermError, VocabularyTerm } from '@/domain/vocabulary';
import { deleteTerm, listTerms, saveTerm } from '@/persistence/vocabulary-repository';

import { queryKeys } from './query-keys';
import { useLocalQuery, useLocalWrite } from './use-local-data';

export type SaveTermError = TermError | 'writeFailed';

interface VocabularyActions {
  /** Resolves to null when saved. Without `id`, adds a term. */
  saveTerm(input: string, id?: string): Promise<SaveTermError | null>;
  deleteTerm(id: string): Promise<void>;
}

/** Oldest first. */
export function useVocabulary(): VocabularyTerm[] | undefined {
  return useLocalQuery(queryKeys.vocabulary, listTerms);
}

export function useVocabularyActions(): VocabularyActions {
  const writeLocalData = useLocalWrite();

  return {
    async saveTerm(input, id = randomUUID()) {
      const term = { id, term: collapseWhitespace(input), createdAt: new Date().toISOString() };
      const result = await writeLocalData(
        (database) => database.runTransaction((connection) => saveTerm(connection, term)),
        [queryKeys.vocabulary],
      );
      return result.isSaved ? result.value : 'writeFailed';
    },
    async deleteTerm(id) {
      await writeLocalData(
        (database) => database.runDeletion((connection) => deleteTerm(connection, id)),
        [queryKeys.vocabulary],
      );
    },
  };
}
