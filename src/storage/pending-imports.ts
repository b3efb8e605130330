import type { PendingImport } from '../model/pending-import';
import type { Db } from './schema';

export async function getPendingImport(db: Db, receiptId: string): Promise<PendingImport | null> {
  const query = db.selectFrom('pendingImports').selectAll().where('receiptId', '=', receiptId);
  return (await query.executeTakeFirst()) ?? null;
}
