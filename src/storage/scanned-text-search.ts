import { sql } from 'kysely';
import type { ReceiptFilter } from '../model/receipt-filter';
import { findMatchingLine, parseSearchTerms } from '../model/search-terms';
import {
  createCursorCondition,
  LIST_PAGE_SIZE,
  selectListCursors,
  selectListPage,
  type ListCursor,
  type ReceiptListItem,
} from './receipt-list';
import { createSearchCondition, createTextCondition } from './receipt-selection';
import type { Db } from './schema';

/** The receipts that one query reads, so that a long search never holds the only connection. */
export const SEARCH_BATCH_SIZE = 500;

interface ScannedTextPage {
  items: ReceiptListItem[];
  /** Null once every receipt has been searched. */
  nextCursor: ListCursor | null;
}

async function searchBatch(
  db: Db,
  { searchText, ...filter }: ReceiptFilter,
  cursor: ListCursor | null,
): Promise<ScannedTextPage> {
  const terms = parseSearchTerms(searchText);
  const batchEnd = await selectListCursors(db, filter, cursor)
    .limit(1)
    .offset(SEARCH_BATCH_SIZE - 1)
    .executeTakeFirst();

  let query = selectListPage(db, filter, cursor)
    .innerJoin('receiptScans', 'receiptScans.receiptId', 'receipts.id')
    .select('ocrRawText')
    // The condition is NULL, not false, for a draft without a total.
    .where(sql<boolean>`${createSearchCondition(terms)} IS NOT TRUE`);
  for (const term of terms) query = query.where(createTextCondition('receiptScans', term));
  if (batchEnd) query = query.where(createCursorCondition('>=', batchEnd));

  const items = (await query.execute()).map(({ ocrRawText, ...item }) => ({
    ...item,
    matchedLine: findMatchingLine(ocrRawText, terms),
  }));
  return { items, nextCursor: items[LIST_PAGE_SIZE - 1] ?? batchEnd ?? null };
}

/**
 * The next receipts after `cursor` whose scanned text matches `filter.searchText`, apart from those
 * that `listReceipts` finds. Returns at the first batch with a match, or when `signal` is aborted.
 */
export async function searchScannedText(
  db: Db,
  filter: ReceiptFilter,
  cursor: ListCursor | null,
  signal?: AbortSignal,
): Promise<ScannedTextPage> {
  let page = await searchBatch(db, filter, cursor);
  while (page.items.length === 0 && page.nextCursor && !signal?.aborted) {
    page = await searchBatch(db, filter, page.nextCursor);
  }
  return page;
}
