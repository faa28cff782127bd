import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';

import { CreditChip } from './CreditChip';
import { NoReplies } from './NoReplies';
import { ReplyListSkeleton } from './ReplyListSkeleton';
import { ReplyRow } from './ReplyRow';
import { StartCard } from './StartCard';
import { useHomeScreen } from './use-home-screen';

export function HomeScreen(): ReactNode {
  const { summaries, now, isWriting, loadNextPage, startReply, startDraft, openReply } = useHomeScreen();
  const hasReplies = summaries !== undefined && summaries.length > 0;

  return (
    <Screen header={<TabHeader title="Replies" action={<CreditChip hasReplies={hasReplies} />} />}>
      <FlatList
        data={summaries}
        keyExtractor={({ id }) => id}
        contentContainerClassName="grow px-5 pb-3"
        onEndReached={loadNextPage}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={summaries === undefined ? ReplyListSkeleton : NoReplies}
        ListHeaderComponent={
          <>
            <View className="flex-row flex-wrap gap-3">
              <StartCard
                labelLines={['Reply to', 'a message']}
                icon="chatbubble-ellipses"
                variant="primary"
                onPress={startReply}
              />
              <StartCard
                labelLines={['Polish', 'my draft']}
                icon="sparkles"
                variant="secondary"
                onPress={startDraft}
              />
            </View>
            {hasReplies && (
              <Text role="heading" variant="caption" color="muted" className="pb-0.5 pt-6 font-semibold">
                Saved on this phone
              </Text>
            )}
          </>
        }
        renderItem={({ item }) => (
          <ReplyRow summary={item} isWriting={isWriting(item)} now={now} onPress={() => openReply(item)} />
        )}
      />
    </Screen>
  );
}
