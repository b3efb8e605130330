import type { Receipt } from '../model/receipt';
import type { Db } from './schema';

/** Enough of a receipt for a person to recognise it. */
export type ReceiptSummary = Pick<Receipt, 'id' | 'store' | 'date' | 'totalMinor' | 'currency'>;

export interface LocalReceipt extends ReceiptSummary {
  updatedAt: string;
  /** Those of its pages and attachment. */
  filePaths: string[];
}

/** Those of `receiptIds` that exist here. */
export async function listLocalReceipts(db: Db, receiptIds: string[]): Promise<LocalReceipt[]> {
  const receipts = await db
    .selectFrom('receipts')
    .select(['id', 'store', 'date', 'totalMinor', 'currency', 'updatedAt'])
    .where('id', 'in', receiptIds)
    .execute();
  const selectFiles = (tableName: 'receiptImages' | 'attachments') =>
    db.selectFrom(tableName).select(['receiptId', 'filePath']).where('receiptId', 'in', receiptIds);
  const fileRows = await selectFiles('receiptImages')
    .unionAll(selectFiles('attachments'))
    .execute();
  return receipts.map((receipt) => ({
    ...receipt,
    filePaths: fileRows.filter((row) => row.receiptId === receipt.id).map((row) => row.filePath),
  }));
}

/** Those of `receiptIds` that the user has deleted here. */
export async function listDeletedIds(db: Db, receiptIds: string[]): Promise<string[]> {
  const query = db.selectFrom('deletedReceipts').select('id').where('id', 'in', receiptIds);
  return (await query.execute()).map((row) => row.id);
}

export async function deleteTombstone(db: Db, receiptId: string): Promise<void> {
  await db.deleteFrom('deletedReceipts').where('id', '=', receiptId).execute();
}
