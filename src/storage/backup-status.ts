import type { Db } from './schema';
import { getSettings } from './settings';

export interface BackupStatus {
  lastBackupAt: string | null;
  hasReceipts: boolean;
  /** The receipts that the last backup lacks, or holds in an older version. */
  unsavedReceiptCount: number;
}

export async function hasReceipts(db: Db): Promise<boolean> {
  return (await db.selectFrom('receipts').select('id').limit(1).executeTakeFirst()) !== undefined;
}

export async function getBackupStatus(db: Db): Promise<BackupStatus> {
  const { lastBackupAt } = await getSettings(db);
  const cutoffTime = lastBackupAt ?? '';
  const countQuery = db.selectFrom('receipts').select(db.fn.countAll<number>().as('count'));
  const newer = await countQuery.where('updatedAt', '>', cutoffTime).executeTakeFirstOrThrow();
  // No backup holds a draft whose file is still pending, however old the draft is.
  const olderPending = await db
    .selectFrom('pendingImports')
    .crossJoin('receipts')
    .whereRef('receipts.id', '=', 'receiptId')
    .where('updatedAt', '<=', cutoffTime)
    .select(db.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return {
    lastBackupAt,
    hasReceipts: await hasReceipts(db),
    unsavedReceiptCount: newer.count + olderPending.count,
  };
}
