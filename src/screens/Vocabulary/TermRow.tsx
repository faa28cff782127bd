import { memo, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { VocabularyTerm } from '@/domain/vocabulary';
import { useVocabularyActions } from '@/hooks/use-vocabulary';

interface TermRowProps {
  vocabularyTerm: VocabularyTerm;
  onEdit(vocabularyTerm: VocabularyTerm): void;
}

// Memoized, because rendering 200 swipeable rows again delays opening the edit sheet.
export const TermRow = memo(function TermRow({ vocabularyTerm, onEdit }: TermRowProps): ReactNode {
  const { id, term } = vocabularyTerm;
  const { deleteTerm } = useVocabularyActions();
  const [isSwiped, setIsSwiped] = useState(false);

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <Touchable
          aria-label={`Delete ${term}`}
          className="justify-center bg-danger-fill px-[22px]"
          onPress={() => deleteTerm(id)}
        >
          <Text variant="label" color="on-fill" className="font-semibold">
            Delete
          </Text>
        </Touchable>
      )}
    >
      {/* The opaque background hides the Delete action while the row is pressed. */}
      <View className="bg-surface">
        <Touchable
          aria-label={`Edit ${term}`}
          className="min-h-[54px] flex-row items-center justify-between gap-3 px-4 py-3"
          onPress={isSwiped ? undefined : () => onEdit(vocabularyTerm)}
        >
          <Text className="shrink">{term}</Text>
          <Icon name="create-outline" color="muted" />
        </Touchable>
      </View>
    </Swipeable>
  );
});
