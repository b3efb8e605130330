import {
  createProgressReporter,
  scaleProgress,
  type JobOptions,
  type ReportProgress,
} from '../../model/progress';
import { getLocalDay } from '../../model/day';
import { DIRECTORIES } from '../../model/directories';
import { StorageFullError } from '../../model/errors';
import { getLibrarySize } from '../../storage/backup-rows';
import { listCategories } from '../../storage/categories';
import { getSettings } from '../../storage/settings';
import { discardFiles } from '../../storage/stored-files';
import type { OutgoingFile } from '../outgoing-files';
import type { Services } from '../services';
import { createArchiveOptions } from '../../export/archive-options';
import { BackupDirectory } from './backup-directory';
import { assertFreeSpace } from '../free-space';
import { writeManifest } from './manifest';
import { writeRecords, type RecordCounts } from './write-records';

/** An estimate for a receipt's record and thumbnails. */
const OVERHEAD_BYTES_PER_RECEIPT = 20_000;
const STAGING_END_FRACTION = 0.7;

/** A finished backup in the temporary directory. It protects nothing until it is saved elsewhere. */
export interface CreatedBackup extends RecordCounts {
  file: OutgoingFile;
  byteCount: number;
  /** Taken before the first row is read, so that an edit during the backup counts as newer. */
  createdAt: string;
}

async function stageBackup(
  services: Services,
  directory: BackupDirectory,
  reportProgress: ReportProgress,
) {
  const { db, files, system } = services;
  const createdAt = system.getNow().toISOString();
  const { receiptCount, fileByteCount } = await getLibrarySize(db);
  // The staged files and their archive exist at the same time.
  await assertFreeSpace(files, 2 * (fileByteCount + receiptCount * OVERHEAD_BYTES_PER_RECEIPT));

  const { recordFiles, counts } = await writeRecords(services, directory, (writtenCount) =>
    reportProgress(Math.min(writtenCount / receiptCount, 1)),
  );
  const userCategories = (await listCategories(db)).filter((category) => !category.isSystem);
  await writeManifest(directory, {
    createdAt,
    receiptCount: counts.receiptCount,
    settings: await getSettings(db),
    categories: userCategories.map((category) => category.name),
    recordFiles,
  });
  return { ...counts, createdAt };
}

/** Returns the archive's size. On iOS the archiver reports success when the disk fills up. */
async function verifyArchive(services: Services, archivePath: string, directory: BackupDirectory) {
  const entries = await services.archiver.listEntries(archivePath);
  const fileCount = entries.filter((entry) => !entry.isDirectory).length;
  const byteCount = (await services.files.getInfo(archivePath))?.byteCount ?? 0;
  const { writtenSize } = directory;
  if (fileCount < writtenSize.fileCount || byteCount < writtenSize.byteCount) {
    throw new StorageFullError();
  }
  return byteCount;
}

export async function createBackup(
  services: Services,
  options: JobOptions = {},
): Promise<CreatedBackup> {
  const { archiver, files, system } = services;
  const directory = new BackupDirectory(services, `${DIRECTORIES.temporary}/${system.createId()}`);
  const path = `${directory.rootPath}.zip`;
  const name = `receipts-backup_${getLocalDay(system.getNow())}.zip`;
  const reportProgress = createProgressReporter(options);
  const reportStagingProgress = scaleProgress(reportProgress, 0, STAGING_END_FRACTION);
  const reportZipProgress = scaleProgress(reportProgress, STAGING_END_FRACTION, 1);
  try {
    const summary = await stageBackup(services, directory, reportStagingProgress);
    const zipOptions = createArchiveOptions(reportZipProgress, options.signal);
    await archiver.zip(directory.rootPath, path, zipOptions);
    const byteCount = await verifyArchive(services, path, directory);
    await reportProgress(1);
    return { ...summary, byteCount, file: { path, name, mimeType: 'application/zip' } };
  } catch (error) {
    await discardFiles(files, [path]);
    throw error;
  } finally {
    await discardFiles(files, [directory.rootPath]);
  }
}
