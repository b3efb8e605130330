import { UNCATEGORIZED_NAME } from '../model/category';
import type { ExportRow } from '../model/export-row';
import type { ReceiptFilter } from '../model/receipt-filter';
import { selectReceipts } from './receipt-selection';
import type { Db } from './schema';

/** Oldest first, and within a day in order of creation. */
export async function listExportRows(db: Db, filter: ReceiptFilter): Promise<ExportRow[]> {
  const rows = await selectReceipts(db, filter)
    .leftJoin('categories', 'categories.id', 'categoryId')
    .select(['store', 'date', 'totalMinor', 'taxMinor', 'currency', 'paymentMethod', 'status'])
    .select(['note', 'categories.name as categoryName'])
    .select(({ selectFrom, fn }) =>
      selectFrom('receiptImages')
        .whereRef('receiptId', '=', 'receipts.id')
        .select(fn.countAll<number>().as('pageCount'))
        .as('pageCount'),
    )
    .orderBy('sortDate')
    .orderBy('createdAt')
    .orderBy('receipts.id')
    .execute();
  return rows.map((row) => ({
    ...row,
    categoryName: row.categoryName ?? UNCATEGORIZED_NAME,
    pageCount: row.pageCount ?? 0,
  }));
}
