import type { Reading } from '../model/reading';
import { rotateCrop, type ReceiptImage } from '../model/receipt-image';
import type { PageText } from '../model/recognized-text';
import { renderRotatedPage, type EncodedImage } from '../scan/image/render-page';
import type { UprightText } from '../scan/orientation/find-upright-text';
import { rotatePageText } from '../scan/orientation/rotate-page-text';
import { listReceiptImages } from '../storage/receipt-images';
import { freezeReceiptFields, getPageText, getReading, replacePageText } from '../storage/scans';
import { discardFiles } from '../storage/stored-files';
import { runInTransaction } from '../storage/transaction';
import { getOcrCopyPath, writePageFiles } from './pages/page-files';
import { getPageLocks } from './pages/page-locks';
import { findPage, swapPageFiles, type PageKey } from './pages/page-rows';
import { loadOcrCopy, recognizeUpright } from './pages/recognize-page';
import { refreshScan } from './pages/refresh-scan';
import type { Services } from './services';

async function storePageText(services: Services, page: ReceiptImage, pageText: PageText) {
  await runInTransaction(services.db, async (transaction) => {
    // An engine failure gives no lines, and must not erase text that was read before.
    const previousText = pageText.lines.length === 0 && (await getPageText(transaction, page.id));
    if (!previousText) await replacePageText(transaction, page.id, pageText);
    await refreshScan(transaction, services.system, page.receiptId);
  });
  await discardFiles(services.files, [getOcrCopyPath(page.filePath)]);
}

/** Turns a new photo upright. A page whose rotation the user has chosen or accepted keeps it. */
async function storeUprightText(
  services: Services,
  page: ReceiptImage,
  ocrCopy: EncodedImage,
  { quarterTurns, pageText }: UprightText,
): Promise<void> {
  if (quarterTurns === 0 || page.crop === null || page.crop.isRotationManual) {
    await storePageText(services, page, rotatePageText(pageText, (4 - quarterTurns) % 4));
    return;
  }
  const pageFiles = await writePageFiles(services, {
    ...page,
    ...(await renderRotatedPage(services.skia, ocrCopy.jpeg, quarterTurns)),
    ocrCopy: null,
    crop: rotateCrop(page.crop, quarterTurns),
  });
  await swapPageFiles(services, page, { pageFiles, pageText });
}

/** Resolves to whether any text was found. Stores nothing if the page changes during OCR. */
async function readPage(services: Services, pageKey: PageKey): Promise<boolean> {
  const { runEdit } = getPageLocks(services);
  const { page, ocrCopy } = await runEdit(async () => {
    const storedPage = await findPage(services.db, pageKey);
    return { page: storedPage, ocrCopy: storedPage && (await loadOcrCopy(services, storedPage)) };
  });
  if (!page) return false;
  if (!ocrCopy) {
    await storePageText(services, page, { width: page.width, height: page.height, lines: [] });
    return false;
  }
  const uprightText = await recognizeUpright(services, ocrCopy);
  await runEdit(async () => {
    const currentPage = await findPage(services.db, pageKey);
    if (currentPage?.filePath !== page.filePath) return;
    await storeUprightText(services, currentPage, ocrCopy, uprightText);
  });
  return uprightText.pageText.lines.length > 0;
}

async function findUnreadPage({ db }: Services, receiptId: string): Promise<ReceiptImage | null> {
  for (const page of await listReceiptImages(db, receiptId)) {
    if (!(await getPageText(db, page.id))) return page;
  }
  return null;
}

/** Recognises the pages that have no text yet. Pages may be added and edited while it runs. */
export function readReceipt(services: Services, receiptId: string): Promise<void> {
  return getPageLocks(services).runReading(async () => {
    let page = await findUnreadPage(services, receiptId);
    while (page) {
      await readPage(services, page);
      page = await findUnreadPage(services, receiptId);
    }
  });
}

/** Recognises every page again. Resolves to whether any text was found. */
export function rereadReceipt(services: Services, receiptId: string): Promise<boolean> {
  return getPageLocks(services).runReading(async () => {
    let hasText = false;
    for (const page of await listReceiptImages(services.db, receiptId)) {
      if (await readPage(services, page)) hasText = true;
    }
    return hasText;
  });
}

/** Returns a new reading, or null when no text was found. Changes none of the receipt's fields. */
export async function rescanReceipt(
  services: Services,
  receiptId: string,
): Promise<Reading | null> {
  await freezeReceiptFields(services.db, receiptId);
  const hasText = await rereadReceipt(services, receiptId);
  return hasText ? getReading(services.db, receiptId) : null;
}
