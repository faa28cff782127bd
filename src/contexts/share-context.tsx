import { createContext, type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';

import { isBlank } from '@/domain/text';

import { useServices } from './services-context';
import { useShowToast } from './toast-context';
import { useRequiredContext } from './use-required-context';

interface PendingShares {
  sharedTexts: string[];
  /** Removes the current `sharedTexts` from the queue. */
  acknowledgeShares(): void;
}

const ShareContext = createContext<PendingShares | null>(null);

/** Queues shared text until a signed-in user's database can store it. */
export function ShareProvider({ children }: PropsWithChildren): ReactNode {
  const { useShareListener } = useServices();
  const showToast = useShowToast();
  const [sharedTexts, setSharedTexts] = useState<string[]>([]);

  useShareListener((text) => {
    if (isBlank(text)) showToast({ text: 'Sayso can open only shared text and links.', severity: 'error' });
    else setSharedTexts((queue) => [...queue, text]);
  });

  const value = useMemo<PendingShares>(
    () => ({
      sharedTexts,
      acknowledgeShares: () => setSharedTexts((queue) => queue.slice(sharedTexts.length)),
    }),
    [sharedTexts],
  );
  return <ShareContext value={value}>{children}</ShareContext>;
}

export function usePendingShares(): PendingShares {
  return useRequiredContext(ShareContext, 'ShareProvider');
}
