import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { usePendingShares } from '@/contexts/share-context';
import { appendImportedText } from '@/domain/text';

import { useReplyMutations } from './use-replies';

/** Stores each shared text as a new reply and opens it in Capture. */
export function useShareNavigation(): void {
  const { sharedTexts, acknowledgeShares } = usePendingShares();
  const { saveInput } = useReplyMutations();

  const openShare = useEffectEvent(async (sharedText: string) => {
    const id = randomUUID();
    const { text, isTruncated } = appendImportedText('', sharedText);
    await saveInput(id, 'reply', { capturedText: text, captureSource: 'share' });
    router.push({ pathname: '/capture/[id]', params: isTruncated ? { id, truncated: 'true' } : { id } });
  });

  useEffect(() => {
    if (sharedTexts.length === 0) return;
    acknowledgeShares();
    for (const sharedText of sharedTexts) void openShare(sharedText);
  }, [sharedTexts, acknowledgeShares]);
}
