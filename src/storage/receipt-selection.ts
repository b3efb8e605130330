import { sql } from 'kysely';
import { UNCATEGORIZED_ID } from '../model/category';
import { foldText } from '../model/fold-text';
import type { ReceiptFilter } from '../model/receipt-filter';
import type { Db } from './schema';

/** The one translation of a filter to SQL, shared by the list, the totals and every export. */
export function selectReceipts(db: Db, { range, categoryIds, status, searchText }: ReceiptFilter) {
  let query = db.selectFrom('receipts');
  if (range) {
    query = query.where('sortDate', '>=', range.from).where('sortDate', '<=', range.to);
  }
  if (categoryIds) {
    query = query.where(sql<string>`coalesce(categoryId, ${UNCATEGORIZED_ID})`, 'in', categoryIds);
  }
  if (status) {
    query = query.where('status', '=', status);
  }
  if (searchText) {
    query = query.where(sql`instr(receipts.searchText, ${foldText(searchText.trim())})`, '>', 0);
  }
  return query;
}
