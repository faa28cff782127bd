import { deleteExpiredReplies } from '@/persistence/transactions';

import { queryKeys } from './query-keys';
import { useAppStateChange } from './use-app-state';
import { useLocalWrite } from './use-local-data';

export function useForegroundRetention(): void {
  const writeLocalData = useLocalWrite();

  useAppStateChange((status) => {
    if (status !== 'active') return;
    void writeLocalData(
      (database) => database.runDeletion((connection) => deleteExpiredReplies(connection, new Date())),
      [queryKeys.replies],
    );
  });
}
