import { createContext, type PropsWithChildren, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRequiredContext } from './use-required-context';

const TOAST_DURATION_MS = 3000;

interface ToastMessage {
  text: string;
  severity: 'success' | 'error';
}

type ShowToast = (message: ToastMessage) => void;

// Two contexts, so that showing a toast does not render every caller of useShowToast again.
const ToastMessageContext = createContext<ToastMessage | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <ShowToastContext value={setMessage}>
      <ToastMessageContext value={message}>{children}</ToastMessageContext>
    </ShowToastContext>
  );
}

export function useToastMessage(): ToastMessage | null {
  return use(ToastMessageContext);
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ToastProvider');
}
