import type { Attachment } from '../../model/attachment';
import type { Files } from '../../ports/files';
import { listStoredReceipts, type StoredPage, type StoredReceipt } from '../../storage/backup-rows';
import type { Db } from '../../storage/schema';
import { runInTransaction } from '../../storage/transaction';
import type { Services } from '../services';
import type { BackupDirectory } from './backup-directory';
import { recordListSchema, type BackupFile, type BackupRecord } from './backup-format';

/** Backup and restore hold one file of records in memory at a time. */
const RECORDS_PER_FILE = 100;

export interface RecordCounts {
  receiptCount: number;
  /** Imported files that have not become pages yet. They may hold metadata, so they stay out. */
  pendingFileCount: number;
  /** Pages and attachments whose file no longer exists. */
  missingFileCount: number;
}

interface CopyContext {
  files: Files;
  directory: BackupDirectory;
}

async function readOptionalFile(files: Files, path: string): Promise<Uint8Array | null> {
  const byteCount = (await files.getInfo(path))?.byteCount ?? 0;
  return byteCount > 0 ? files.readBytes(path) : null;
}

async function copyPage({ files, directory }: CopyContext, page: StoredPage, baseName: string) {
  const imageBytes = await readOptionalFile(files, page.filePath);
  if (!imageBytes) return null;
  const thumbnailBytes = (await readOptionalFile(files, page.thumbnailPath)) ?? imageBytes;
  const { width, height, sourceHash, text } = page;
  const image = await directory.writeBytes(`images/${baseName}.jpg`, imageBytes);
  const thumbnail = await directory.writeBytes(`thumbnails/${baseName}.jpg`, thumbnailBytes);
  return { image, thumbnail, width, height, sourceHash, text };
}

async function copyAttachment(context: CopyContext, attachment: Attachment, baseName: string) {
  const { filePath, pageCount, sourceHash } = attachment;
  const bytes = await readOptionalFile(context.files, filePath);
  if (!bytes) return null;
  const file = await context.directory.writeBytes(`attachments/${baseName}.pdf`, bytes);
  return { file, pageCount, sourceHash };
}

/** Copies the receipt's files into the backup and returns the record that refers to them. */
async function copyReceipt(
  context: CopyContext,
  stored: StoredReceipt,
  receiptNumber: number,
): Promise<BackupRecord> {
  const { categoryId, ...fields } = stored.receipt;
  // ASCII only: other characters change when a person zips the files again.
  const baseName = `${fields.date ?? 'undated'}_${receiptNumber}`;
  const pages = [];
  for (const [pageIndex, page] of stored.pages.entries()) {
    pages.push(await copyPage(context, page, `${baseName}_${pageIndex + 1}`));
  }
  return {
    ...fields,
    category: stored.categoryName,
    isEdited: stored.isEdited,
    attachment: stored.attachment && (await copyAttachment(context, stored.attachment, baseName)),
    pages: pages.filter((page) => page !== null),
    scan: stored.scan,
  };
}

function countFiles({ pages, attachment }: StoredReceipt | BackupRecord): number {
  return pages.length + (attachment ? 1 : 0);
}

function holdsOnlyPendingFile(stored: StoredReceipt): boolean {
  return stored.hasPendingImport && !stored.isEdited && countFiles(stored) === 0;
}

/** Validates as a restore does, so that no backup is made that could not be restored. */
function writeRecordFile(directory: BackupDirectory, records: BackupRecord[], fileNumber: number) {
  const lines = recordListSchema.parse(records).map((record) => JSON.stringify(record));
  const path = `receipts/${String(fileNumber).padStart(5, '0')}.json`;
  return directory.writeText(path, `[\n${lines.join(',\n')}\n]\n`);
}

function readNextBatch(db: Db, previousBatch: StoredReceipt[]): Promise<StoredReceipt[]> {
  const afterId = previousBatch.at(-1)?.receipt.id ?? '';
  return runInTransaction(db, (transaction) =>
    listStoredReceipts(transaction, afterId, RECORDS_PER_FILE),
  );
}

/** Writes every receipt to `directory`. `onReceipt` receives the number written so far. */
export async function writeRecords(
  { db, files }: Services,
  directory: BackupDirectory,
  onReceipt: (writtenCount: number) => Promise<void>,
): Promise<{ recordFiles: BackupFile[]; counts: RecordCounts }> {
  const recordFiles: BackupFile[] = [];
  const counts = { receiptCount: 0, pendingFileCount: 0, missingFileCount: 0 };
  let batch = await readNextBatch(db, []);
  while (batch.length > 0) {
    const records: BackupRecord[] = [];
    for (const stored of batch) {
      if (stored.hasPendingImport) counts.pendingFileCount += 1;
      if (holdsOnlyPendingFile(stored)) continue;
      counts.receiptCount += 1;
      const record = await copyReceipt({ files, directory }, stored, counts.receiptCount);
      counts.missingFileCount += countFiles(stored) - countFiles(record);
      records.push(record);
      await onReceipt(counts.receiptCount);
    }
    recordFiles.push(await writeRecordFile(directory, records, recordFiles.length + 1));
    batch = await readNextBatch(db, batch);
  }
  return { recordFiles, counts };
}
