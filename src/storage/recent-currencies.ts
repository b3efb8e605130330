import { sql } from 'kysely';
import type { Db } from './schema';

const RECENT_RECEIPT_COUNT = 200;

/** The currencies of the receipts that were added last, the most recent first. */
export async function listRecentCurrencies(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('receipts')
    .select('currency')
    .where('isEdited', '=', 1)
    .orderBy(sql`rowid`, 'desc')
    .limit(RECENT_RECEIPT_COUNT)
    .execute();
  return [...new Set(rows.map((row) => row.currency))];
}
