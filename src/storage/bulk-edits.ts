import type { Db } from './schema';
import { createValueList } from './value-list';

/** A null `categoryId` means "Uncategorized". */
export async function setReceiptsCategory(
  db: Db,
  receiptIds: readonly string[],
  categoryId: string | null,
  now: Date,
): Promise<void> {
  await db
    .updateTable('receipts')
    .set({ categoryId, updatedAt: now.toISOString() })
    .where('id', 'in', createValueList(receiptIds))
    .execute();
}
