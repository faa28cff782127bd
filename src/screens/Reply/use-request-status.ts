import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { ApiErrorCode } from '@/api/api-error';
import { useReplyRequests } from '@/contexts/reply-requests-context';
import type { Reply } from '@/domain/reply';
import { isInitialWrite, type ReplyCommand } from '@/domain/reply-command';
import { openPaywall } from '@/utils/navigation';

export interface RequestStatus {
  pendingCommand: ReplyCommand | null;
  /** A failure to show on the Reply screen. */
  errorCode: ApiErrorCode | null;
  cancelRequest(): void;
}

/** Follows the reply's request. A failed or cancelled Write returns to Gist, and a 402 opens the Paywall. */
export function useRequestStatus(reply: Reply): RequestStatus {
  const { statesByReplyId, clearRequest } = useReplyRequests();
  const isFocused = useIsFocused();
  const state = statesByReplyId[reply.id];

  function returnToGist(params: { errorCode?: ApiErrorCode }): void {
    const href = { pathname: '/gist/[id]', params: { id: reply.id, ...params } };
    // A reply that was written before stays in the stack, so that Back returns to it.
    if (reply.status === 'draft') router.replace(href);
    else router.push(href);
  }

  function cancelRequest(): void {
    clearRequest(reply.id);
    if (state && isInitialWrite(state.command)) returnToGist({});
  }

  const handleFailure = useEffectEvent((command: ReplyCommand, errorCode: ApiErrorCode) => {
    if (errorCode === 'credit_exhausted') {
      clearRequest(reply.id);
      if (isInitialWrite(command)) returnToGist({});
      openPaywall();
    } else if (isInitialWrite(command)) {
      clearRequest(reply.id);
      returnToGist({ errorCode });
    }
  });

  useEffect(() => {
    if (isFocused && state?.status === 'failed') handleFailure(state.command, state.errorCode);
  }, [isFocused, state]);

  return {
    pendingCommand: state?.status === 'pending' ? state.command : null,
    errorCode: state?.status === 'failed' ? state.errorCode : null,
    cancelRequest,
  };
}
