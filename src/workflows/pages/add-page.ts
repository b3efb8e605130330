import type { ReceiptImage } from '../../model/receipt-image';
import type { PickedFile } from '../../ports/files';
import { deleteCapturedPhoto, insertCapturedPhoto } from '../../storage/captured-photos';
import { deleteReceiptRow } from '../../storage/receipts';
import { discardFiles } from '../../storage/stored-files';
import { runInTransaction } from '../../storage/transaction';
import { insertEmptyDraft } from '../drafts';
import type { Services } from '../services';
import { storeOriginal } from './originals';
import {
  discardFilesOnFailure,
  listRenderedPaths,
  renderOriginal,
  writePageFiles,
} from './page-files';
import { getPageLocks } from './page-locks';
import { appendPage, assertBelowPageLimit } from './page-rows';
import { refreshScan } from './refresh-scan';

async function convertCapturedPhoto(services: Services, receiptId: string, originalPath: string) {
  const { db, files, system } = services;
  const pageFiles = await writePageFiles(services, await renderOriginal(services, originalPath));
  return discardFilesOnFailure(files, listRenderedPaths(pageFiles), () =>
    runInTransaction(db, async (transaction) => {
      await deleteCapturedPhoto(transaction, originalPath);
      const page = await appendPage(transaction, system, receiptId, { pageFiles, pageText: null });
      await refreshScan(transaction, system, receiptId);
      return page;
    }),
  );
}

async function addStoredPhoto(
  services: Services,
  receiptId: string | null,
  { filePath, fileName }: { filePath: string; fileName: string },
): Promise<ReceiptImage> {
  const { db, files, system } = services;
  const targetId = await discardFilesOnFailure(files, [filePath], () =>
    runInTransaction(db, async (transaction) => {
      const id = receiptId ?? (await insertEmptyDraft(transaction, system));
      await assertBelowPageLimit(transaction, id);
      await insertCapturedPhoto(transaction, { receiptId: id, filePath, fileName });
      return id;
    }),
  );
  try {
    return await convertCapturedPhoto(services, targetId, filePath);
  } catch (error) {
    await runInTransaction(db, async (transaction) => {
      await deleteCapturedPhoto(transaction, filePath);
      if (receiptId === null) await deleteReceiptRow(transaction, targetId);
    });
    await discardFiles(files, [filePath]);
    throw error;
  }
}

/**
 * Appends `photo` to a receipt, cropped but not yet read. With a null `receiptId`, it becomes page
 * one of a new draft. The photo is recorded before it is decoded, so a crash can't lose it.
 */
export async function addPage(
  services: Services,
  receiptId: string | null,
  photo: PickedFile,
): Promise<ReceiptImage> {
  const { capturingPaths } = getPageLocks(services);
  const filePath = await storeOriginal(services, photo);
  capturingPaths.add(filePath);
  try {
    return await addStoredPhoto(services, receiptId, { filePath, fileName: photo.name });
  } finally {
    capturingPaths.delete(filePath);
  }
}
