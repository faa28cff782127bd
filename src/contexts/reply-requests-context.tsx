import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import { type ApiErrorCode, getErrorCode } from '@/api/api-error';
import type { ReplyCommand } from '@/domain/reply-command';

import { useRequiredContext } from './use-required-context';

type RequestState =
  | { status: 'pending'; command: ReplyCommand }
  | { status: 'failed'; command: ReplyCommand; errorCode: ApiErrorCode };

type RequestTask = (signal: AbortSignal) => Promise<void>;

interface ReplyRequests {
  statesByReplyId: Partial<Record<string, RequestState>>;
  /** Does nothing while the reply has a pending request. */
  startRequest(replyId: string, command: ReplyCommand, task: RequestTask): Promise<void>;
  /** Aborts the reply's pending request, or discards its failure. */
  clearRequest(replyId: string): void;
}

const ReplyRequestsContext = createContext<ReplyRequests | null>(null);

/** Holds model requests above the navigator, so that a request continues after its screen closes. */
export function ReplyRequestsProvider({ children }: PropsWithChildren): ReactNode {
  const [statesByReplyId, setStatesByReplyId] = useState<ReplyRequests['statesByReplyId']>({});
  const [controllersByReplyId] = useState(() => new Map<string, AbortController>());

  useEffect(
    () => () => controllersByReplyId.forEach((controller) => controller.abort()),
    [controllersByReplyId],
  );

  function setRequestState(replyId: string, state: RequestState | undefined): void {
    setStatesByReplyId((states) => ({ ...states, [replyId]: state }));
  }

  async function startRequest(replyId: string, command: ReplyCommand, task: RequestTask): Promise<void> {
    if (controllersByReplyId.has(replyId)) return;
    const controller = new AbortController();
    controllersByReplyId.set(replyId, controller);
    setRequestState(replyId, { status: 'pending', command });

    const errorCode = await task(controller.signal).then(() => null, getErrorCode);
    if (controller.signal.aborted) return;
    controllersByReplyId.delete(replyId);
    setRequestState(replyId, errorCode === null ? undefined : { status: 'failed', command, errorCode });
  }

  function clearRequest(replyId: string): void {
    controllersByReplyId.get(replyId)?.abort();
    controllersByReplyId.delete(replyId);
    setRequestState(replyId, undefined);
  }

  return (
    <ReplyRequestsContext value={{ statesByReplyId, startRequest, clearRequest }}>
      {children}
    </ReplyRequestsContext>
  );
}

export function useReplyRequests(): ReplyRequests {
  return useRequiredContext(ReplyRequestsContext, 'ReplyRequestsProvider');
}
