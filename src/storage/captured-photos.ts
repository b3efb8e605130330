import type { PendingImport } from '../model/pending-import';
import type { Db } from './schema';

/**
 * Records a photo that is about to become a page, so that the import queue finishes it if the app
 * dies first. A pending import that the receipt already has is left unchanged.
 */
export async function insertCapturedPhoto(
  db: Db,
  photo: Pick<PendingImport, 'receiptId' | 'filePath' | 'fileName'>,
): Promise<void> {
  await db
    .insertInto('pendingImports')
    .values({ ...photo, attemptCount: 1, failureMessage: null })
    .onConflict((conflict) => conflict.column('receiptId').doNothing())
    .execute();
}

export async function deleteCapturedPhoto(db: Db, filePath: string): Promise<void> {
  await db.deleteFrom('pendingImports').where('filePath', '=', filePath).execute();
}
