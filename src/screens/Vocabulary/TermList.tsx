import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Text } from '@/components/Text';
import { MAX_TERM_COUNT, type VocabularyTerm } from '@/domain/vocabulary';

import { TermRow } from './TermRow';

interface TermListProps {
  terms: VocabularyTerm[];
  onEdit(term: VocabularyTerm): void;
}

export function TermList({ terms, onEdit }: TermListProps): ReactNode {
  return (
    <FlatList
      data={terms}
      keyExtractor={({ id }) => id}
      initialNumToRender={14}
      windowSize={5}
      contentContainerClassName="px-5"
      ListHeaderComponent={
        <Text variant="label" color="muted" className="pb-4">
          Helps dictation spell your names and terms.
        </Text>
      }
      ListFooterComponent={
        <Text variant="caption" color="muted" className="py-3 text-center">
          {`${terms.length} of ${MAX_TERM_COUNT} terms`}
        </Text>
      }
      renderItem={({ item, index }) => (
        <View
          className={clsx(
            'overflow-hidden border-x border-b border-border',
            index === 0 && 'rounded-t-card border-t',
            index === terms.length - 1 && 'rounded-b-card',
          )}
        >
          <TermRow vocabularyTerm={item} onEdit={onEdit} />
        </View>
      )}
    />
  );
}
