import { type QueryKey, useQuery, useQueryClient } from '@tanstack/react-query';

import { useShowToast } from '@/contexts/toast-context';
import { useUserResources } from '@/contexts/user-context';
import type { Database, SqlConnection } from '@/persistence/database';

/** Local data changes only through this app, and a failed read goes to the error boundary. */
export const LOCAL_QUERY_OPTIONS = { staleTime: Infinity, throwOnError: true };

type LocalWrite = <Value>(
  write: (database: Database) => Promise<Value>,
  invalidatedKeys: QueryKey[],
) => Promise<{ isSaved: true; value: Value } | { isSaved: false }>;

/** Returns undefined until the first read completes. */
export function useLocalQuery<Data>(
  queryKey: QueryKey,
  read: (connection: SqlConnection) => Promise<Data>,
): Data | undefined {
  const { database } = useUserResources();
  return useQuery({ ...LOCAL_QUERY_OPTIONS, queryKey, queryFn: () => database.runQuery(read) }).data;
}

/** The returned function never rejects: it shows a toast when the write fails. */
export function useLocalWrite(): LocalWrite {
  const { database } = useUserResources();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return async (write, invalidatedKeys) => {
    try {
      const value = await write(database);
      for (const queryKey of invalidatedKeys) void queryClient.invalidateQueries({ queryKey });
      return { isSaved: true, value };
    } catch {
      showToast({ text: "Couldn't save. Your phone may be out of space.", severity: 'error' });
      return { isSaved: false };
    }
  };
}
