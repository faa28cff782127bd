import { useShareIntent } from 'expo-share-intent';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onShare` once for each share. `text` is empty for a file, which Android's text filter admits. */
export type ShareListenerHook = (onShare: (text: string) => void) => void;

export const useShareListener: ShareListenerHook = (onShare) => {
  // The default discards the share when the app becomes inactive, which opening the sign-in page causes.
  const { hasShareIntent, shareIntent, resetShareIntent } = useShareIntent({ resetOnBackground: false });

  const deliverShare = useEffectEvent((text: string) => {
    onShare(text);
    resetShareIntent();
  });

  // For a message that contains a link, `webUrl` is only the link, and `text` is the whole message.
  useEffect(() => {
    if (hasShareIntent) deliverShare(shareIntent.text ?? '');
  }, [hasShareIntent, shareIntent]);
};
