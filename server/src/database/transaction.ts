import type { AppContext } from '../context';

/** Runs the synchronous `operation` atomically. Its notifications are pushed after the outermost commit. */
export function runTransaction<Result>({ database, pushHub }: AppContext, operation: () => Result): Result {
  // IMMEDIATE takes the write lock first, so a write by the CLI delays the transaction instead of failing it.
  const result = database.transaction(operation).immediate();
  if (!database.inTransaction) pushHub.deliverNotifications();
  return result;
}
