import { useUserResources } from '@/contexts/user-context';
import { EMPTY_MEMORY, type Memory } from '@/domain/memory';
import { getRetentionCutoff, type RetentionDays, type Settings } from '@/domain/settings';
import type { SqlConnection } from '@/persistence/database';
import { getMemory, saveMemory } from '@/persistence/memory-repository';
import { countRepliesCopiedBefore } from '@/persistence/reply-repository';
import { getSettings, saveDictationConsent } from '@/persistence/settings-repository';
import { changeMemoryEnabled, changeRetention } from '@/persistence/transactions';

import { queryKeys } from './query-keys';
import { useLocalQuery, useLocalWrite } from './use-local-data';

interface SettingsActions {
  /** Counts the replies that `setRetention(days)` would delete. */
  countExpiringReplies(days: RetentionDays): Promise<number>;
  setRetention(days: RetentionDays): Promise<void>;
  setMemoryEnabled(isEnabled: boolean): Promise<void>;
  deleteMemory(): Promise<void>;
  grantDictationConsent(): Promise<void>;
  revokeDictationConsent(): Promise<void>;
}

export function useSettings(): Settings | undefined {
  return useLocalQuery(queryKeys.settings, getSettings);
}

export function useMemory(): Memory | undefined {
  return useLocalQuery(queryKeys.memory, getMemory);
}

export function useSettingsActions(): SettingsActions {
  const { database } = useUserResources();
  const writeLocalData = useLocalWrite();

  async function writeSettings(task: (connection: SqlConnection) => Promise<void>): Promise<void> {
    await writeLocalData(
      () => database.runDeletion(task),
      [queryKeys.settings, queryKeys.memory, queryKeys.replies],
    );
  }

  return {
    countExpiringReplies: (days) =>
      database.runQuery((connection) =>
        countRepliesCopiedBefore(connection, getRetentionCutoff(days, new Date())),
      ),
    setRetention: (days) => writeSettings((connection) => changeRetention(connection, days, new Date())),
    setMemoryEnabled: (isEnabled) =>
      writeSettings((connection) => changeMemoryEnabled(connection, isEnabled)),
    deleteMemory: () => writeSettings((connection) => saveMemory(connection, EMPTY_MEMORY)),
    grantDictationConsent: () =>
      writeSettings((connection) => saveDictationConsent(connection, new Date().toISOString())),
    revokeDictationConsent: () => writeSettings((connection) => saveDictationConsent(connection, null)),
  };
}
