import { DIRECTORIES } from '../../model/directories';
import { insertAttachment } from '../../storage/attachments';
import { insertReceiptImage } from '../../storage/receipt-images';
import { upsertReceipt } from '../../storage/receipts';
import { replacePageText, replaceScan } from '../../storage/scans';
import type { Services } from '../services';
import type { BackupFile, BackupRecord } from './backup-format';

export interface InsertContext extends Pick<Services, 'db' | 'system'> {
  /** Moves a file out of the unpacked backup. */
  moveFile(file: BackupFile, targetPath: string): Promise<void>;
}

async function insertPages({ db, system, moveFile }: InsertContext, record: BackupRecord) {
  for (const [pageIndex, { image, thumbnail, text, ...page }] of record.pages.entries()) {
    // A new name, because the file of an overwritten version must survive until the commit.
    const id = system.createId();
    const filePath = `${DIRECTORIES.images}/${id}.jpg`;
    const thumbnailPath = `${DIRECTORIES.thumbnails}/${id}.jpg`;
    await moveFile(image, filePath);
    await moveFile(thumbnail, thumbnailPath);
    await insertReceiptImage(db, {
      ...page,
      id,
      receiptId: record.id,
      pageIndex,
      filePath,
      thumbnailPath,
      bytes: image.bytes,
      originalPath: null,
      crop: null,
    });
    if (text) await replacePageText(db, id, text);
  }
}

/** Stores a record's rows and files. No receipt with its id may exist. */
export async function insertRecord(
  context: InsertContext,
  record: BackupRecord,
  categoryId: string | null,
): Promise<void> {
  const { db, system, moveFile } = context;
  const { category, isEdited, pages, attachment, scan, ...fields } = record;
  await upsertReceipt(db, { ...fields, categoryId }, { isEdited });
  await insertPages(context, record);
  if (attachment) {
    const { file, ...columns } = attachment;
    const filePath = `${DIRECTORIES.attachments}/${system.createId()}.pdf`;
    await moveFile(file, filePath);
    await insertAttachment(db, { ...columns, receiptId: record.id, filePath, bytes: file.bytes });
  }
  if (scan) await replaceScan(db, record.id, scan);
}
