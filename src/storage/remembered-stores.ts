import { sql } from 'kysely';
import type { RememberedStore } from '../model/remembered-store';
import { createStoreKey, listMisreadKeys } from '../model/store-name';
import type { Db } from './schema';

/** Reads one index entry for each key and column, however many receipts the store has. */
async function findLatestByKeys(db: Db, keys: string[]): Promise<RememberedStore | null> {
  const selectLatestRowIds = (column: 'storeKey' | 'scannedStoreKey') => sql`
    SELECT (
      SELECT rowid FROM receipts
      WHERE status = 'reviewed' AND ${sql.ref(column)} = keys.value
      ORDER BY updatedAt DESC LIMIT 1
    ) FROM keys`;
  const { rows } = await sql<RememberedStore>`
    WITH keys AS (SELECT value FROM json_each(${JSON.stringify(keys)}))
    SELECT store, categoryId, paymentMethod FROM receipts
    WHERE rowid IN (
      ${selectLatestRowIds('storeKey')} UNION ALL ${selectLatestRowIds('scannedStoreKey')}
    )
    ORDER BY updatedAt DESC LIMIT 1`.execute(db);
  return rows[0] ?? null;
}

/**
 * Finds the reviewed receipt that was saved last under the name `store`, or was read as it. An
 * exact match wins over a misread one, so two saved stores with similar names stay apart.
 */
export async function findRememberedStore(db: Db, store: string): Promise<RememberedStore | null> {
  const key = createStoreKey(store);
  if (key === '') return null;
  return (await findLatestByKeys(db, [key])) ?? findLatestByKeys(db, listMisreadKeys(store));
}
