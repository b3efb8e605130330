import { sql } from 'kysely';
import type { Db } from './schema';

/** The ids of all drafts: those that are read, then those that wait, then the failed imports. */
export async function listQueuedReceiptIds(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('receipts')
    .leftJoin('pendingImports', 'receiptId', 'receipts.id')
    .select('id')
    .where('status', '=', sql.lit('draft'))
    .orderBy(sql`failureMessage IS NOT NULL`)
    .orderBy(sql`receiptId IS NOT NULL`)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map((row) => row.id);
}
