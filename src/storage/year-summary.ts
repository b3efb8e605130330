import { getYearRange } from '../model/day';
import type { ReceiptFilter } from '../model/receipt-filter';
import type { Db } from './schema';
import { getTotals, listCategoryTotals, listMonthTotals } from './totals';
import { runInTransaction } from './transaction';

/** The sums of a year's reviewed receipts, which `filter` selects in the list. */
export function getYearSummary(db: Db, year: number) {
  const range = getYearRange(year);
  const filter: ReceiptFilter = { range, status: 'reviewed' };
  return runInTransaction(db, async (transaction) => ({
    year,
    filter,
    totals: await getTotals(transaction, filter),
    monthTotals: await listMonthTotals(transaction, filter),
    categoryTotals: await listCategoryTotals(transaction, filter),
    draftCount: (await getTotals(transaction, { range, status: 'draft' })).receiptCount,
  }));
}
