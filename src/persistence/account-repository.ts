import type { Account } from '@/api/types';

import type { SqlConnection } from './database';

export async function findCachedAccount(connection: SqlConnection): Promise<Account | null> {
  const [row] = await connection.getAllAsync<{ accountJson: string }>('SELECT * FROM cachedAccount', []);
  return row === undefined ? null : (JSON.parse(row.accountJson) as Account);
}

export async function saveCachedAccount(connection: SqlConnection, account: Account): Promise<void> {
  await connection.runAsync('INSERT OR REPLACE INTO cachedAccount (id, accountJson) VALUES (1, ?)', [
    JSON.stringify(account),
  ]);
}
