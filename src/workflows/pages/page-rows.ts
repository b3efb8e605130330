import { UserFacingError } from '../../model/errors';
import { MAX_PAGE_COUNT, type PageFiles, type ReceiptImage } from '../../model/receipt-image';
import type { PageText } from '../../model/recognized-text';
import type { System } from '../../ports/system';
import {
  deleteReceiptImage,
  insertReceiptImage,
  listReceiptImages,
  markPagesChanged,
} from '../../storage/receipt-images';
import { replacePageText } from '../../storage/scans';
import type { Db } from '../../storage/schema';
import { discardFiles } from '../../storage/stored-files';
import { runInTransaction } from '../../storage/transaction';
import type { Services } from '../services';
import { discardFilesOnFailure, listRenderedPaths } from './page-files';
import { refreshScan } from './refresh-scan';

/** Identifies a page across changes to its files. */
export type PageKey = Pick<ReceiptImage, 'id' | 'receiptId'>;

/** A page whose files are written, but which has no row yet. */
export interface PreparedPage {
  pageFiles: PageFiles;
  /** Null until the page has been read. */
  pageText: PageText | null;
}

export async function findPage(db: Db, { id, receiptId }: PageKey): Promise<ReceiptImage | null> {
  return (await listReceiptImages(db, receiptId)).find((page) => page.id === id) ?? null;
}

export async function getPage(db: Db, pageKey: PageKey): Promise<ReceiptImage> {
  const page = await findPage(db, pageKey);
  if (!page) throw new UserFacingError('This page was removed.');
  return page;
}

export async function assertBelowPageLimit(db: Db, receiptId: string): Promise<void> {
  const pageCount = (await listReceiptImages(db, receiptId)).length;
  if (pageCount >= MAX_PAGE_COUNT) {
    throw new UserFacingError(`A receipt can have up to ${MAX_PAGE_COUNT} pages.`);
  }
}

async function insertPage(db: Db, system: System, page: ReceiptImage, pageText: PageText | null) {
  await insertReceiptImage(db, page);
  if (pageText) await replacePageText(db, page.id, pageText);
  await markPagesChanged(db, page.receiptId, system.getNow());
}

/** The caller must call `refreshScan` before `transaction` ends. */
export async function appendPage(
  transaction: Db,
  system: System,
  receiptId: string,
  { pageFiles, pageText }: PreparedPage,
): Promise<ReceiptImage> {
  await assertBelowPageLimit(transaction, receiptId);
  const pageIndex = (await listReceiptImages(transaction, receiptId)).length;
  const page = { ...pageFiles, id: system.createId(), receiptId, pageIndex };
  await insertPage(transaction, system, page, pageText);
  return page;
}

/** Points a page at new files and text, and then deletes the files that it no longer uses. */
export async function swapPageFiles(
  { db, files, system }: Services,
  oldPage: ReceiptImage,
  { pageFiles, pageText }: PreparedPage,
): Promise<void> {
  const isSamePhoto = pageFiles.originalPath === oldPage.originalPath;
  await discardFilesOnFailure(files, listRenderedPaths(pageFiles), () =>
    runInTransaction(db, async (transaction) => {
      const currentPage = await getPage(transaction, oldPage);
      // A save may have deleted the original since `oldPage` was loaded.
      const { originalPath, crop } = isSamePhoto && !currentPage.crop ? currentPage : pageFiles;
      await deleteReceiptImage(transaction, oldPage.id);
      const newPage = { ...currentPage, ...pageFiles, originalPath, crop };
      await insertPage(transaction, system, newPage, pageText);
      await refreshScan(transaction, system, oldPage.receiptId);
    }),
  );
  await discardFiles(files, listRenderedPaths(oldPage));
  if (!isSamePhoto && oldPage.originalPath) await discardFiles(files, [oldPage.originalPath]);
}
