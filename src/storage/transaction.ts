import type { Db } from './schema';

/**
 * Runs `operation` atomically, joining the open transaction when `db` is one. Inside, use only the
 * `transaction` argument: a query on the outer `db` would wait for the connection forever.
 */
export function runInTransaction<Result>(
  db: Db,
  operation: (transaction: Db) => Promise<Result>,
): Promise<Result> {
  return db.isTransaction ? operation(db) : db.transaction().execute(operation);
}
