import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import type { ApiClient } from '@/api/api-client';
import { getErrorCode } from '@/api/api-error';
import type { Session } from '@/domain/account';
import { isDeletionUnconfirmed } from '@/persistence/account-repository';
import { type Database, openDatabase } from '@/persistence/database';
import { deleteExpiredReplies } from '@/persistence/transactions';
import type { Billing } from '@/services/billing';
import type { Services } from '@/services/types';

import { useServices } from './services-context';
import { type SessionEndReason, useSession } from './session-context';
import { useRequiredContext } from './use-required-context';

/** The resources of one signed-in user. They are released when the session ends. */
interface UserResources {
  billing: Billing;
  database: Database;
  queryClient: QueryClient;
  /** Runs an authenticated request. A 401 ends the session. */
  callApi<Result>(request: (api: ApiClient, token: string) => Promise<Result>): Promise<Result>;
  /** Deletes the database file and ends the session. */
  eraseLocalAccount(): Promise<void>;
  releaseResources(): Promise<void>;
}

const UserContext = createContext<UserResources | null>(null);

/** Renders `children` once the user's database is open. */
export function UserProvider({ session, children }: PropsWithChildren<{ session: Session }>): ReactNode {
  const services = useServices();
  const { endSession } = useSession();
  const [resources, setResources] = useState<UserResources | null>(null);
  const [openError, setOpenError] = useState<unknown>(null);

  useEffect(() => {
    const resourcesPromise = openResources(services, session, endSession);
    resourcesPromise.then(setResources, setOpenError);
    return () => void resourcesPromise.then((opened) => opened.releaseResources(), setOpenError);
  }, [services, session, endSession]);

  if (openError !== null) throw openError;
  if (resources === null) return null;
  return (
    <UserContext value={resources}>
      <QueryClientProvider client={resources.queryClient}>{children}</QueryClientProvider>
    </UserContext>
  );
}

export function useUserResources(): UserResources {
  return useRequiredContext(UserContext, 'UserProvider');
}

async function openResources(
  services: Services,
  session: Session,
  endSession: (reason: SessionEndReason) => Promise<void>,
): Promise<UserResources> {
  const database = await openDatabase(services.databaseFiles, session.userId);
  // Runs before the first render, so that an expired reply is never shown.
  await database.runDeletion((connection) => deleteExpiredReplies(connection, new Date()));

  // The default network mode pauses local queries and mutations while the phone is offline.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  let isSessionActive = true;

  async function eraseLocalAccount(): Promise<void> {
    isSessionActive = false;
    await database.deleteFile().finally(() => endSession('accountDeleted'));
  }

  async function handleUnauthorized(): Promise<void> {
    // A late 401 for an ended session must not end the session that replaced it.
    if (!isSessionActive) return;
    isSessionActive = false;
    // After a deletion whose response was lost, the 401 is the server's confirmation.
    if (await database.runQuery(isDeletionUnconfirmed)) await eraseLocalAccount();
    else await endSession('expired');
  }

  return {
    billing: services.createBilling(session.userId),
    database,
    queryClient,
    async callApi(request) {
      try {
        return await request(services.api, session.token);
      } catch (error) {
        if (getErrorCode(error) === 'unauthorized') await handleUnauthorized();
        throw error;
      }
    },
    eraseLocalAccount,
    releaseResources() {
      isSessionActive = false;
      queryClient.clear();
      return database.closeConnection();
    },
  };
}
