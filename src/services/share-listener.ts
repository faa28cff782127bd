import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onShare` once for each text or link that another app shares. */
export type ShareListenerHook = (onShare: (text: string) => void) => void;

export const useShareListener: ShareListenerHook = (onShare) => {
  // The default discards the share when the app becomes inactive, which opening the sign-in page causes.
  const { shareIntent, resetShareIntent } = useShareIntent({ resetOnBackground: false });

  const deliverShare = useEffectEvent((text: string) => {
    onShare(text);
    resetShareIntent();
  });

  // For a message that contains a link, `webUrl` is only the link, and `text` is the whole message.
  useEffect(() => {
    if (shareIntent.text) deliverShare(shareIntent.text);
  }, [shareIntent]);
};
