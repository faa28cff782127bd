import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import { getErrorCode } from '@/api/api-error';
import type { Account } from '@/api/types';
import { useSession } from '@/contexts/session-context';
import { useUserResources } from '@/contexts/user-context';
import { findSubscription, type Subscription } from '@/domain/account';
import {
  findCachedAccount,
  markDeletionUnconfirmed,
  saveCachedAccount,
} from '@/persistence/account-repository';

import { queryKeys } from './query-keys';
import { useLocalQuery } from './use-local-data';

export interface AccountStatus extends Omit<Account, 'entitlement'> {
  subscription: Subscription | null;
  isCreditExhausted: boolean;
}

/** Returns the cached account until the server responds, and null when there is neither. */
export function useAccount(): AccountStatus | null {
  const { callApi, database } = useUserResources();
  const cachedAccount = useLocalQuery(queryKeys.cachedAccount, findCachedAccount);
  const { data: account = cachedAccount } = useQuery({
    queryKey: queryKeys.account,
    queryFn: async () => {
      const fetchedAccount = await callApi((api, token) => api.getAccount(token));
      await database.runTransaction((connection) => saveCachedAccount(connection, fetchedAccount));
      return fetchedAccount;
    },
    refetchOnMount: false,
    refetchOnReconnect: true,
  });
  if (!account) return null;

  return {
    ...account,
    subscription: findSubscription(account.entitlement, new Date()),
    // Uses the server's flag, so that a wrong device clock cannot block a subscriber.
    isCreditExhausted: !account.entitlement.active && account.creditRemaining === 0,
  };
}

export function useSignOut(): () => Promise<void> {
  const { callApi } = useUserResources();
  const { endSession } = useSession();

  return async () => {
    // Signing out must work offline, so the revocation is not awaited. An unrevoked token expires on the server.
    void Promise.allSettled([callApi((api, token) => api.signOut(token))]);
    await endSession('signedOut');
  };
}

/** Erases local data only after the server confirms the deletion. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { callApi, database, eraseLocalAccount } = useUserResources();

  return useMutation({
    async mutationFn() {
      await callApi((api, token) => api.deleteAccount(token));
      await eraseLocalAccount();
    },
    async onError(error) {
      const code = getErrorCode(error);
      if (code === 'unreachable' || code === 'timeout')
        await database.runTransaction(markDeletionUnconfirmed);
    },
  });
}
