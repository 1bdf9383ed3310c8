import type { Transaction } from 'better-sqlite3';
import type { AppContext } from '../context';
import type { Database } from './connection';

export type TransactionContext = Pick<AppContext, 'database' | 'pushHub'>;

const transactionWrappers = new WeakMap<Database, Transaction<(operation: () => unknown) => unknown>>();

/** Runs the synchronous `operation` atomically. Its notifications are pushed after the outermost commit. */
export function runTransaction<Result>(
  { database, pushHub }: TransactionContext,
  operation: () => Result,
): Result {
  const wrapper = transactionWrappers.get(database) ?? database.transaction((run: () => unknown) => run());
  transactionWrappers.set(database, wrapper);
  // IMMEDIATE takes the write lock first, so a write by the CLI delays the transaction instead of failing it.
  const result = wrapper.immediate(operation) as Result;
  if (!database.inTransaction) pushHub.deliverNotifications();
  return result;
}

/** Runs the synchronous `operation` and discards its writes. */
export function runWithRollback(database: Database, operation: () => void): void {
  database.exec('BEGIN IMMEDIATE');
  try {
    operation();
  } finally {
    if (database.inTransaction) database.exec('ROLLBACK');
  }
}
