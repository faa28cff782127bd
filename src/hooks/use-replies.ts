import { type QueryKey, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';

import { useUserResources } from '@/contexts/user-context';
import type { Reply, ReplyInput, ReplyMode, ReplySummary } from '@/domain/reply';
import type { Database } from '@/persistence/database';
import * as replyRepository from '@/persistence/reply-repository';
import * as transactions from '@/persistence/transactions';

import { getReplyQueryKey, queryKeys } from './query-keys';
import { LOCAL_QUERY_OPTIONS, useLocalQuery, useLocalWrite } from './use-local-data';

interface ReplyList {
  summaries: ReplySummary[] | undefined;
  loadNextPage(): void;
}

/** Each method resolves to false when the write failed. */
interface ReplyMutations {
  saveInput(id: string, mode: ReplyMode, input: ReplyInput): Promise<boolean>;
  updateReply(id: string, transition: replyRepository.ReplyTransition): Promise<boolean>;
  recordCopy(id: string): Promise<boolean>;
  deleteReply(id: string): Promise<boolean>;
}

/** Returns the reply of the route's `id` parameter: undefined while loading, and null when none is stored. */
export function useRouteReply(): Reply | null | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useLocalQuery(getReplyQueryKey(id), (connection) => replyRepository.findReply(connection, id));
}

export function useReplyList(): ReplyList {
  const { database } = useUserResources();
  const { data, fetchNextPage, hasNextPage } = useInfiniteQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: queryKeys.replyList,
    queryFn: ({ pageParam }) =>
      database.runQuery((connection) => replyRepository.listReplySummaries(connection, pageParam)),
    initialPageParam: 0,
    getNextPageParam: (page, pages) =>
      page.length === replyRepository.REPLY_PAGE_SIZE ? pages.length : null,
    // Every keystroke invalidates the list, so it is read again only while its screen is focused.
    enabled: useIsFocused(),
  });

  return {
    summaries: data?.pages.flat(),
    loadNextPage: () => {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}

export function useReplyMutations(): ReplyMutations {
  const queryClient = useQueryClient();
  const writeLocalData = useLocalWrite();

  async function writeReply(
    id: string,
    write: (database: Database) => Promise<Reply | null>,
    otherKeys: QueryKey[] = [],
  ): Promise<boolean> {
    const result = await writeLocalData(write, [queryKeys.replyList, ...otherKeys]);
    if (result.isSaved) queryClient.setQueryData(getReplyQueryKey(id), result.value);
    return result.isSaved;
  }

  return {
    saveInput: (id, mode, input) =>
      writeReply(id, async (database) => {
        const reply = await database.runTransaction((connection) =>
          transactions.saveReplyInput(connection, { id, mode }, input, new Date()),
        );
        if (reply === null) await database.truncateLog();
        return reply;
      }),
    updateReply: (id, transition) =>
      writeReply(id, (database) =>
        database.runTransaction((connection) =>
          replyRepository.updateReply(connection, id, transition, new Date()),
        ),
      ),
    recordCopy: (id) =>
      writeReply(
        id,
        (database) =>
          database.runTransaction((connection) => transactions.recordCopy(connection, id, new Date())),
        [queryKeys.memory],
      ),
    deleteReply: (id) =>
      writeReply(id, async (database) => {
        await database.runDeletion((connection) => replyRepository.deleteReply(connection, id));
        return null;
      }),
  };
}
