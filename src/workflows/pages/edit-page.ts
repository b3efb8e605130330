import { UserFacingError } from '../../model/errors';
import { rotateCrop, type PageCrop } from '../../model/receipt-image';
import type { PickedFile } from '../../ports/files';
import { renderPage, renderRotatedPage } from '../../scan/image/render-page';
import { rotatePageText } from '../../scan/orientation/rotate-page-text';
import { deleteReceiptImage, markPagesChanged, renumberPages } from '../../storage/receipt-images';
import { getPageText } from '../../storage/scans';
import { discardFiles } from '../../storage/stored-files';
import { runInTransaction } from '../../storage/transaction';
import type { Services } from '../services';
import { loadOriginal, storeOriginal } from './originals';
import {
  discardFilesOnFailure,
  listRenderedPaths,
  renderOriginal,
  writePageFiles,
} from './page-files';
import { getPageLocks } from './page-locks';
import { getPage, swapPageFiles, type PageKey } from './page-rows';
import { loadOcrCopy } from './recognize-page';
import { refreshScan } from './refresh-scan';

/** Replaces a page's photo. The page is unread afterwards. */
export async function replacePage(
  services: Services,
  pageKey: PageKey,
  photo: PickedFile,
): Promise<void> {
  const originalPath = await storeOriginal(services, photo);
  await discardFilesOnFailure(services.files, [originalPath], () =>
    getPageLocks(services).runEdit(async () => {
      const page = await getPage(services.db, pageKey);
      const content = await renderOriginal(services, originalPath);
      const pageFiles = await writePageFiles(services, content);
      await swapPageFiles(services, page, { pageFiles, pageText: null });
    }),
  );
}

/** Cuts a page from its original again. The page is unread afterwards. */
export function recropPage(services: Services, pageKey: PageKey, crop: PageCrop): Promise<void> {
  return getPageLocks(services).runEdit(async () => {
    const page = await getPage(services.db, pageKey);
    if (page.originalPath === null) {
      throw new UserFacingError('The uncropped photo is no longer stored.');
    }
    const { photoBytes } = await loadOriginal(services, page.originalPath);
    const content = { ...page, ...(await renderPage(services.skia, photoBytes, crop)) };
    const pageFiles = await writePageFiles(services, content);
    await swapPageFiles(services, page, { pageFiles, pageText: null });
  });
}

/** Turns a page, and its text if it has been read, clockwise by a quarter turn. */
export function rotatePage(services: Services, pageKey: PageKey): Promise<void> {
  const { db, files, skia } = services;
  return getPageLocks(services).runEdit(async () => {
    const page = await getPage(db, pageKey);
    const oldText = await getPageText(db, page.id);
    const ocrCopy = oldText ? null : await loadOcrCopy(services, page);
    const jpeg = ocrCopy?.jpeg ?? (await files.readBytes(page.filePath));
    const rotatedPage = await renderRotatedPage(skia, jpeg, 1);
    const pageFiles = await writePageFiles(services, {
      ...page,
      ...rotatedPage,
      ocrCopy: ocrCopy && rotatedPage.ocrCopy,
      crop: page.crop && { ...rotateCrop(page.crop, 1), isRotationManual: true },
    });
    const pageText = oldText && rotatePageText(oldText, 1);
    await swapPageFiles(services, page, { pageFiles, pageText });
  });
}

/** A receipt whose last page is removed stays, as one entered without a photo. */
export function removePage(services: Services, pageKey: PageKey): Promise<void> {
  const { db, files, system } = services;
  return getPageLocks(services).runEdit(async () => {
    const page = await getPage(db, pageKey);
    await runInTransaction(db, async (transaction) => {
      await deleteReceiptImage(transaction, page.id);
      await renumberPages(transaction, page.receiptId);
      await markPagesChanged(transaction, page.receiptId, system.getNow());
      await refreshScan(transaction, system, page.receiptId);
    });
    await discardFiles(files, listRenderedPaths(page));
    if (page.originalPath) await discardFiles(files, [page.originalPath]);
  });
}
