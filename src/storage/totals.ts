import { sql } from 'kysely';
import { UNCATEGORIZED_ID } from '../model/category';
import type { ReceiptFilter } from '../model/receipt-filter';
import type { CategoryTotal, MonthTotal, Totals } from '../model/totals';
import { selectReceipts } from './receipt-selection';
import type { Db } from './schema';

/** Every sum in the list, the summary and the exports comes from this query. */
function selectCurrencyTotals(db: Db, filter: ReceiptFilter) {
  return selectReceipts(db, filter)
    .select([
      'currency',
      sql<number>`count(*)`.as('receiptCount'),
      sql<number>`coalesce(sum(totalMinor), 0)`.as('totalMinor'),
      sql<number>`coalesce(sum(taxMinor), 0)`.as('taxMinor'),
    ])
    .groupBy('currency');
}

export async function getTotals(db: Db, filter: ReceiptFilter): Promise<Totals> {
  const rows = await selectCurrencyTotals(db, filter)
    .select(sql<number>`sum(status = 'draft')`.as('draftCount'))
    .orderBy('receiptCount', 'desc')
    .orderBy('currency')
    .execute();
  return {
    receiptCount: rows.reduce((sum, row) => sum + row.receiptCount, 0),
    draftCount: rows.reduce((sum, row) => sum + row.draftCount, 0),
    currencies: rows.map(({ draftCount, ...currencyTotal }) => currencyTotal),
  };
}

/** One row for each category and currency that has receipts, in the user's category order. */
export function listCategoryTotals(db: Db, filter: ReceiptFilter): Promise<CategoryTotal[]> {
  const sums = selectCurrencyTotals(db, filter)
    .select(sql<string>`coalesce(categoryId, ${UNCATEGORIZED_ID})`.as('categoryId'))
    .groupBy('receipts.categoryId');
  return db
    .selectFrom(sums.as('sums'))
    .innerJoin('categories', 'categories.id', 'sums.categoryId')
    .selectAll('sums')
    .select('categories.name as categoryName')
    .orderBy('categories.sortOrder')
    .execute();
}

/** One row for each month and currency that has receipts. `filter.range` must lie in one year. */
export function listMonthTotals(db: Db, filter: ReceiptFilter): Promise<MonthTotal[]> {
  return selectCurrencyTotals(db, filter)
    .select(sql<number>`cast(substr(sortDate, 6, 2) AS INTEGER)`.as('month'))
    .groupBy('month')
    .execute();
}

/** These are in no date range, so no export or summary can include them. */
export async function countUndatedDrafts(db: Db): Promise<number> {
  const { draftCount } = await db
    .selectFrom('receipts')
    .select(sql<number>`count(*)`.as('draftCount'))
    .where('sortDate', '=', 'undated')
    .executeTakeFirstOrThrow();
  return draftCount;
}
