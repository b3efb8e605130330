import type { PageCrop, ReceiptImage } from '../model/receipt-image';
import type { Db } from './schema';

export async function listReceiptImages(db: Db, receiptId: string): Promise<ReceiptImage[]> {
  const rows = await db
    .selectFrom('receiptImages')
    .selectAll()
    .where('receiptId', '=', receiptId)
    .orderBy('pageIndex')
    .execute();
  return rows.map((row) => ({
    ...row,
    crop: row.crop === null ? null : (JSON.parse(row.crop) as PageCrop),
  }));
}

export async function insertReceiptImage(db: Db, image: ReceiptImage): Promise<void> {
  await db
    .insertInto('receiptImages')
    .values({ ...image, crop: image.crop && JSON.stringify(image.crop) })
    .execute();
}

/** Also deletes the page's text, by cascade. */
export async function deleteReceiptImage(db: Db, imageId: string): Promise<void> {
  await db.deleteFrom('receiptImages').where('id', '=', imageId).execute();
}

/** Closes the gap in `pageIndex` that a deletion left. */
export async function renumberPages(db: Db, receiptId: string): Promise<void> {
  for (const [pageIndex, { id }] of (await listReceiptImages(db, receiptId)).entries()) {
    await db.updateTable('receiptImages').set({ pageIndex }).where('id', '=', id).execute();
  }
}

/** Updates the receipt's own columns that depend on its pages. */
export async function markPagesChanged(db: Db, receiptId: string, now: Date): Promise<void> {
  const hasPages = (await listReceiptImages(db, receiptId)).length > 0;
  await db
    .updateTable('receipts')
    .set({ isManual: hasPages ? 0 : 1, updatedAt: now.toISOString() })
    .where('id', '=', receiptId)
    .execute();
}

/** Clears the references to a receipt's uncropped photos and returns their paths. */
export async function detachOriginals(db: Db, receiptId: string): Promise<string[]> {
  const images = await listReceiptImages(db, receiptId);
  await db
    .updateTable('receiptImages')
    .set({ originalPath: null, crop: null })
    .where('receiptId', '=', receiptId)
    .where('originalPath', 'is not', null)
    .execute();
  return images.flatMap((image) => image.originalPath ?? []);
}
