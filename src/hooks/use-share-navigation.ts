import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { usePendingShares } from '@/contexts/share-context';
import { createReply, type ReplyInput } from '@/domain/reply';
import { appendImportedText } from '@/domain/text';

import { getReplyQueryKey } from './query-keys';
import { useReplyMutations } from './use-replies';

/** Stores each shared text as a new reply and opens it in Capture. */
export function useShareNavigation(): void {
  const { sharedTexts, acknowledgeShares } = usePendingShares();
  const { saveInput } = useReplyMutations();
  const queryClient = useQueryClient();

  const openShare = useEffectEvent(async (sharedText: string) => {
    const id = randomUUID();
    const { text, isTruncated } = appendImportedText('', sharedText);
    const input: ReplyInput = { capturedText: text, captureSource: 'share' };
    // Capture reads this cache entry, so it shows the text even when the save fails.
    queryClient.setQueryData(getReplyQueryKey(id), { ...createReply(id, 'reply', new Date()), ...input });
    await saveInput(id, 'reply', input);
    router.push({ pathname: '/capture/[id]', params: isTruncated ? { id, truncated: 'true' } : { id } });
  });

  useEffect(() => {
    if (sharedTexts.length === 0) return;
    acknowledgeShares();
    for (const sharedText of sharedTexts) void openShare(sharedText);
  }, [sharedTexts, acknowledgeShares]);
}
