import { foldText } from '../model/fold-text';
import type { Reading } from '../model/reading';
import type { PageText } from '../model/recognized-text';
import type { Db } from './schema';

export async function getPageText(db: Db, imageId: string): Promise<PageText | null> {
  const row = await db
    .selectFrom('pageTexts')
    .select('content')
    .where('imageId', '=', imageId)
    .executeTakeFirst();
  return row ? (JSON.parse(row.content) as PageText) : null;
}

export async function replacePageText(db: Db, imageId: string, pageText: PageText): Promise<void> {
  await db
    .replaceInto('pageTexts')
    .values({ imageId, content: JSON.stringify(pageText) })
    .execute();
}

export async function deletePageTexts(db: Db, imageIds: string[]): Promise<void> {
  await db.deleteFrom('pageTexts').where('imageId', 'in', imageIds).execute();
}

export async function getReading(db: Db, receiptId: string): Promise<Reading | null> {
  const row = await db
    .selectFrom('receiptScans')
    .select('reading')
    .where('receiptId', '=', receiptId)
    .executeTakeFirst();
  return row?.reading ? (JSON.parse(row.reading) as Reading) : null;
}

export async function replaceScan(
  db: Db,
  receiptId: string,
  { ocrRawText, reading }: { ocrRawText: string; reading: Reading | null },
): Promise<void> {
  await db
    .replaceInto('receiptScans')
    .values({
      receiptId,
      ocrRawText,
      searchText: foldText(ocrRawText),
      reading: reading && JSON.stringify(reading),
    })
    .execute();
}

/** Keeps the searchable text, but drops the reading, whose frames no longer match the pages. */
export async function clearReading(db: Db, receiptId: string): Promise<void> {
  await db
    .updateTable('receiptScans')
    .set({ reading: null })
    .where('receiptId', '=', receiptId)
    .execute();
}

/** Stops later readings from filling the receipt's fields, as a save by the user does. */
export async function freezeReceiptFields(db: Db, receiptId: string): Promise<void> {
  await db.updateTable('receipts').set({ isEdited: 1 }).where('id', '=', receiptId).execute();
}
