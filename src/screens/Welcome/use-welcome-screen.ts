import { useState } from 'react';

import { ApiError, getUserMessage } from '@/api/api-error';
import type { AuthPage } from '@/api/types';
import type { NoticeProps } from '@/components/Notice';
import { type SessionEndReason, useSession } from '@/contexts/session-context';
import { useIsOffline } from '@/hooks/use-is-offline';

const SESSION_END_NOTICES: Record<SessionEndReason, NoticeProps | null> = {
  signedOut: null,
  expired: { message: getUserMessage('unauthorized'), color: 'warning', icon: 'lock-closed-outline' },
  accountDeleted: {
    message: 'Your account has been deleted.',
    color: 'success',
    icon: 'checkmark-circle-outline',
  },
};

interface WelcomeViewModel {
  notice: NoticeProps | null;
  pendingAuthPage: AuthPage | null;
  isDisabled: boolean;
  openAuthPage(page: AuthPage): Promise<void>;
}

export function useWelcomeScreen(): WelcomeViewModel {
  const { startSession, endReason } = useSession();
  const isOffline = useIsOffline();
  const [pendingAuthPage, setPendingAuthPage] = useState<AuthPage | null>(null);
  const [notice, setNotice] = useState(endReason && SESSION_END_NOTICES[endReason]);

  async function openAuthPage(page: AuthPage): Promise<void> {
    setPendingAuthPage(page);
    setNotice(null);
    try {
      await startSession(page, () => setPendingAuthPage(null));
    } catch (error) {
      setNotice({ message: getSignInErrorMessage(error) });
    }
    setPendingAuthPage(null);
  }

  return { notice, pendingAuthPage, isDisabled: isOffline || pendingAuthPage !== null, openAuthPage };
}

function getSignInErrorMessage(error: unknown): string {
  const isTransient =
    error instanceof ApiError && ['unreachable', 'timeout', 'rate_limited'].includes(error.code);
  return isTransient ? getUserMessage(error.code) : "Couldn't sign you in, try again.";
}
