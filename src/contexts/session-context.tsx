import { createContext, type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';

import type { AuthPage } from '@/api/types';
import type { Session } from '@/domain/account';

import { useServices } from './services-context';
import { useRequiredContext } from './use-required-context';

export type SessionEndReason = 'signedOut' | 'expired' | 'accountDeleted';

interface SessionState {
  session: Session | null;
  endReason: SessionEndReason | null;
}

interface SessionContextValue extends SessionState {
  /** Calls `onDismiss` when the user leaves the hosted page without finishing. */
  startSession(page: AuthPage, onDismiss: () => void): Promise<void>;
  endSession(reason: SessionEndReason): Promise<void>;
}

const SessionContext = createContext<SessionContextValue | null>(null);

/** Renders `children` once the stored session has been read. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { authenticator, sessionStore } = useServices();
  const [state, setState] = useState<SessionState | null>(null);

  useEffect(() => {
    sessionStore.loadSession().then(
      (session) => setState({ session, endReason: null }),
      () => setState({ session: null, endReason: 'expired' }),
    );
  }, [sessionStore]);

  const actions = useMemo(
    () => ({
      async startSession(page: AuthPage, onDismiss: () => void): Promise<void> {
        const session = await authenticator.requestSession(page, onDismiss);
        await sessionStore.saveSession(session);
        setState({ session, endReason: null });
      },
      async endSession(endReason: SessionEndReason): Promise<void> {
        setState({ session: null, endReason });
        await sessionStore.clearSession();
      },
    }),
    [authenticator, sessionStore],
  );
  const value = useMemo(() => state && { ...state, ...actions }, [state, actions]);

  return value && <SessionContext value={value}>{children}</SessionContext>;
}

export function useSession(): SessionContextValue {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
