import type { Db } from './schema';

/** Drafts with a page that has no text, except those that were scanned and then saved by the user. */
export async function listUnreadDraftIds(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('receipts')
    .leftJoin('receiptScans', 'receiptScans.receiptId', 'receipts.id')
    .select('receipts.id')
    .where('status', '=', 'draft')
    .where((eb) => eb('isEdited', '=', 0).or('receiptScans.receiptId', 'is', null))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('receiptImages')
          .leftJoin('pageTexts', 'pageTexts.imageId', 'receiptImages.id')
          .select('receiptImages.id')
          .whereRef('receiptImages.receiptId', '=', 'receipts.id')
          .where('pageTexts.imageId', 'is', null),
      ),
    )
    .execute();
  return rows.map(({ id }) => id);
}
