import { sql } from 'kysely';
import type { Receipt } from '../model/receipt';
import type { ReceiptFilter } from '../model/receipt-filter';
import { selectReceipts } from './receipt-selection';
import type { Db } from './schema';

export const LIST_PAGE_SIZE = 40;

export interface ListCursor {
  sortDate: string;
  createdAt: string;
  id: string;
}

export interface ReceiptListItem
  extends
    ListCursor,
    Pick<Receipt, 'store' | 'date' | 'totalMinor' | 'currency' | 'categoryId' | 'status'> {
  thumbnailPath: string | null;
}

/** One page of the list: undated drafts first, then newest first. `cursor` is the previous item. */
export function listReceipts(
  db: Db,
  filter: ReceiptFilter,
  cursor: ListCursor | null,
): Promise<ReceiptListItem[]> {
  let query = selectReceipts(db, filter);
  if (cursor) {
    const { sortDate, createdAt, id } = cursor;
    query = query.where(
      sql<boolean>`(sortDate, createdAt, receipts.id) < (${sortDate}, ${createdAt}, ${id})`,
    );
  }
  return query
    .leftJoin('receiptImages', (join) =>
      join.onRef('receiptId', '=', 'receipts.id').on('pageIndex', '=', 0),
    )
    .select(['receipts.id', 'sortDate', 'createdAt', 'store', 'date', 'totalMinor', 'currency'])
    .select(['categoryId', 'status', 'thumbnailPath'])
    .orderBy('sortDate', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('receipts.id', 'desc')
    .limit(LIST_PAGE_SIZE)
    .execute();
}
