import type { Database } from 'better-sqlite3';

/** Runs a synchronous `operation` in one transaction, which rolls back if it throws. */
export type TransactionRunner = <Result>(operation: () => Result) => Result;

export function createTransactionRunner(database: Database): TransactionRunner {
  return (operation) => database.transaction(operation)();
}
