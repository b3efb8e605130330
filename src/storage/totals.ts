import { sql } from 'kysely';
import type { ReceiptFilter } from '../model/receipt-filter';
import type { Totals } from '../model/totals';
import { selectReceipts } from './receipt-selection';
import type { Db } from './schema';

export async function getTotals(db: Db, filter: ReceiptFilter): Promise<Totals> {
  const rows = await selectReceipts(db, filter)
    .select([
      'currency',
      sql<number>`count(*)`.as('receiptCount'),
      sql<number>`sum(status = 'draft')`.as('draftCount'),
      sql<number>`coalesce(sum(totalMinor), 0)`.as('totalMinor'),
      sql<number>`coalesce(sum(taxMinor), 0)`.as('taxMinor'),
    ])
    .groupBy('currency')
    .orderBy('receiptCount', 'desc')
    .orderBy('currency')
    .execute();
  return {
    receiptCount: rows.reduce((sum, row) => sum + row.receiptCount, 0),
    draftCount: rows.reduce((sum, row) => sum + row.draftCount, 0),
    currencies: rows.map(({ draftCount, ...currencyTotal }) => currencyTotal),
  };
}
