import { sql, type RawBuilder } from 'kysely';
import type { Receipt } from '../model/receipt';
import type { ReceiptFilter } from '../model/receipt-filter';
import { selectReceipts } from './receipt-selection';
import type { Db } from './schema';

export const LIST_PAGE_SIZE = 40;

/** A position in the list's order. */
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
  /** The name of an imported file that has not been read. */
  fileName: string | null;
  /** Present when a search found the receipt by its scanned text. */
  matchedLine?: string;
}

/** The list is in descending order, so `<` selects the receipts after `cursor`. */
export function createCursorCondition(
  operator: '<' | '>=',
  cursor: ListCursor,
): RawBuilder<boolean> {
  const position = sql`(${cursor.sortDate}, ${cursor.createdAt}, ${cursor.id})`;
  return sql`(sortDate, createdAt, receipts.id) ${sql.raw(operator)} ${position}`;
}

/** The positions after `cursor`: undated drafts first, then newest first. */
export function selectListCursors(db: Db, filter: ReceiptFilter, cursor: ListCursor | null) {
  const query = selectReceipts(db, filter)
    .select(['receipts.id', 'sortDate', 'createdAt'])
    .orderBy('sortDate', 'desc')
    .orderBy('createdAt', 'desc')
    .orderBy('receipts.id', 'desc');
  return cursor ? query.where(createCursorCondition('<', cursor)) : query;
}

export function selectListPage(db: Db, filter: ReceiptFilter, cursor: ListCursor | null) {
  return selectListCursors(db, filter, cursor)
    .leftJoin('receiptImages', (join) =>
      join.onRef('receiptImages.receiptId', '=', 'receipts.id').on('pageIndex', '=', 0),
    )
    .leftJoin('pendingImports', 'pendingImports.receiptId', 'receipts.id')
    .select(['store', 'date', 'totalMinor', 'currency', 'categoryId', 'status'])
    .select(['thumbnailPath', 'fileName'])
    .limit(LIST_PAGE_SIZE);
}

/** One page of the list. `cursor` is the last item of the previous page. */
export function listReceipts(
  db: Db,
  filter: ReceiptFilter,
  cursor: ListCursor | null,
): Promise<ReceiptListItem[]> {
  return selectListPage(db, filter, cursor).execute();
}

export async function listReceiptIds(db: Db, filter: ReceiptFilter): Promise<string[]> {
  const rows = await selectReceipts(db, filter).select('id').execute();
  return rows.map(({ id }) => id);
}
