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

/** Clears the references to a receipt's uncropped photos and returns their paths. */
export async function detachOriginals(db: Db, receiptId: string): Promise<string[]> {
  const images = await listReceiptImages(db, receiptId);
  await db
    .updateTable('receiptImages')
    .set({ originalPath: null, crop: null })
    .where('receiptId', '=', receiptId)
    .execute();
  return images.flatMap((image) => image.originalPath ?? []);
}
