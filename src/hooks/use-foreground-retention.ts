import { deleteExpiredReplies } from '@/persistence/transactions';

import { queryKeys } from './query-keys';
import { useAppStateChange } from './use-app-state';
import { useLocalWrite } from './use-local-data';

export function useForegroundRetention(): void {
  const writeLocally = useLocalWrite();

  useAppStateChange((status) => {
    if (status !== 'active') return;
    void writeLocally(
      (database) => database.runDeletion((connection) => deleteExpiredReplies(connection, new Date())),
      [queryKeys.replies],
    );
  });
}
