import { randomUUID } from 'expo-crypto';
import { router, useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';

import { MINUTE_MS } from '@/constants/time';
import { useReplyRequests } from '@/contexts/reply-requests-context';
import { getReplyStep, type ReplyStep, type ReplySummary } from '@/domain/reply';
import { useReplyList } from '@/hooks/use-replies';

interface HomeViewModel {
  summaries: ReplySummary[] | undefined;
  now: Date;
  isWriting(summary: ReplySummary): boolean;
  loadNextPage(): void;
  startReply(): void;
  startDraft(): void;
  openReply(summary: ReplySummary): void;
}

export function useHomeScreen(): HomeViewModel {
  const { summaries, loadNextPage } = useReplyList();
  const { statesByReplyId } = useReplyRequests();
  const navigation = useNavigation();
  const now = useCurrentTime();

  function openStep(step: ReplyStep, id: string): void {
    // After the first tap of a double tap, Home is no longer focused.
    if (navigation.isFocused()) router.push(`/${step}/${id}`);
  }

  return {
    summaries,
    now,
    isWriting: ({ id }) => statesByReplyId[id]?.status === 'pending',
    loadNextPage,
    startReply: () => openStep('capture', randomUUID()),
    startDraft: () => openStep('gist', randomUUID()),
    // The Reply screen shows a pending request and reports a failed one.
    openReply: (summary) =>
      openStep(statesByReplyId[summary.id] ? 'reply' : getReplyStep(summary), summary.id),
  };
}

function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useFocusEffect(
    useCallback(() => {
      setNow(new Date());
      const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}
