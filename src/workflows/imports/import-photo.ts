import type { PendingImport } from '../../model/pending-import';
import { deletePendingImport } from '../../storage/pending-imports';
import { detachOriginals } from '../../storage/receipt-images';
import { getReceipt } from '../../storage/receipts';
import { discardFiles } from '../../storage/stored-files';
import { runInTransaction } from '../../storage/transaction';
import { discardFilesOnFailure, listRenderedPaths } from '../pages/page-files';
import { appendPage } from '../pages/page-rows';
import { preparePhotoPage } from '../pages/prepare-page';
import { refreshScan } from '../pages/refresh-scan';
import { readReceipt } from '../read-receipt';
import type { Services } from '../services';

export async function importPhoto(
  services: Services,
  { receiptId, filePath }: PendingImport,
): Promise<void> {
  const { db, files, system } = services;
  const page = await preparePhotoPage(services, filePath);
  const unusedPaths = await discardFilesOnFailure(files, listRenderedPaths(page.pageFiles), () =>
    runInTransaction(db, async (transaction) => {
      await deletePendingImport(transaction, receiptId);
      await appendPage(transaction, system, receiptId, page);
      await refreshScan(transaction, system, receiptId);
      // The user may have reviewed the receipt while its photo waited.
      const receipt = await getReceipt(transaction, receiptId);
      return receipt?.status === 'reviewed' ? detachOriginals(transaction, receiptId) : [];
    }),
  );
  await discardFiles(files, unusedPaths);
  // A photo left by an interrupted capture can follow pages that are still unread.
  await readReceipt(services, receiptId);
}
