import { useEffect, useEffectEvent } from 'react';

import type { ShareListenerHook } from '@/services/share-listener';

import { readSharedText } from './switches';

/** Delivers the `share` query parameter as a share that launched the app. */
export const useFakeShareListener: ShareListenerHook = (onShare) => {
  const deliverShare = useEffectEvent(onShare);

  useEffect(() => {
    const sharedText = readSharedText();
    if (sharedText !== null) deliverShare(sharedText);
  }, []);
};
