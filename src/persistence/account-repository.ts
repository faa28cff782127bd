import type { Account } from '@/api/types';

import { getSingleRow, type SqlConnection } from './database';

interface AccountRow {
  accountJson: string | null;
  isDeletionUnconfirmed: number;
}

export async function findCachedAccount(connection: SqlConnection): Promise<Account | null> {
  const { accountJson } = await getSingleRow<AccountRow>(connection, 'SELECT * FROM account');
  return accountJson === null ? null : (JSON.parse(accountJson) as Account);
}

/** A fetched account also proves that an unconfirmed deletion did not happen. */
export async function saveCachedAccount(connection: SqlConnection, account: Account): Promise<void> {
  await connection.runAsync('UPDATE account SET accountJson = ?, isDeletionUnconfirmed = 0', [
    JSON.stringify(account),
  ]);
}

/** Records a deletion request that got no response. */
export async function markDeletionUnconfirmed(connection: SqlConnection): Promise<void> {
  await connection.runAsync('UPDATE account SET isDeletionUnconfirmed = 1', []);
}

export async function isDeletionUnconfirmed(connection: SqlConnection): Promise<boolean> {
  const row = await getSingleRow<AccountRow>(connection, 'SELECT * FROM account');
  return row.isDeletionUnconfirmed === 1;
}
