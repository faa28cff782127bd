import type { RetentionDays, Settings } from '@/domain/settings';

import { getSingleRow, type SqlConnection } from './database';

interface SettingsRow {
  retentionDays: RetentionDays;
  memoryEnabled: number;
  dictationConsentAt: string | null;
}

export async function getSettings(connection: SqlConnection): Promise<Settings> {
  const row = await getSingleRow<SettingsRow>(connection, 'SELECT * FROM settings');
  return {
    retentionDays: row.retentionDays,
    memoryEnabled: row.memoryEnabled === 1,
    dictationConsent: row.dictationConsentAt !== null,
    dictationConsentAt: row.dictationConsentAt,
  };
}

export async function saveRetentionDays(connection: SqlConnection, days: RetentionDays): Promise<void> {
  await connection.runAsync('UPDATE settings SET retentionDays = ?', [days]);
}

export async function saveMemoryEnabled(connection: SqlConnection, isEnabled: boolean): Promise<void> {
  await connection.runAsync('UPDATE settings SET memoryEnabled = ?', [isEnabled]);
}

/** A null `consentAt` revokes consent. */
export async function saveDictationConsent(
  connection: SqlConnection,
  consentAt: string | null,
): Promise<void> {
  await connection.runAsync('UPDATE settings SET dictationConsentAt = ?', [consentAt]);
}
