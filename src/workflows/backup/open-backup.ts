import {
  createProgressReporter,
  scaleProgress,
  type JobOptions,
  type ReportProgress,
} from '../../model/progress';
import { DIRECTORIES } from '../../model/directories';
import type { PickedFile } from '../../ports/files';
import { discardFiles } from '../../storage/stored-files';
import type { Services } from '../services';
import { createArchiveOptions } from '../../export/archive-options';
import type { BackupDirectory } from './backup-directory';
import { listRecordFiles, MANIFEST_PATH, recordListSchema, type Manifest } from './backup-format';
import { InvalidBackupError } from './invalid-backup-error';
import { readManifest } from './manifest';
import { decideMerge } from './merge-rules';
import {
  addToPreview,
  createEmptyPreview,
  sortPreview,
  type RestorePreview,
} from './restore-preview';
import { unpackBackup } from './unpack-backup';

const UNPACKING_END_FRACTION = 0.4;

/** A backup that is unpacked and verified. `restoreBackup` consumes it. */
export interface OpenedBackup {
  /** To be removed if the backup is not restored. */
  workDirectory: string;
  directory: BackupDirectory;
  manifest: Manifest;
  preview: RestorePreview;
}

async function verifyRecords(
  { db, files }: Services,
  { directory, manifest }: Pick<OpenedBackup, 'directory' | 'manifest'>,
  reportProgress: ReportProgress,
): Promise<RestorePreview> {
  const preview = await createEmptyPreview(db, manifest);
  const receiptIds = new Set<string>();
  for (const recordFile of manifest.recordFiles) {
    const records = await directory.readVerifiedJson(recordFile, recordListSchema);
    for (const record of records) {
      if (receiptIds.has(record.id)) {
        throw new InvalidBackupError('altered', { path: recordFile.path });
      }
      receiptIds.add(record.id);
      for (const file of listRecordFiles(record)) await directory.verifyFile(file);
      await reportProgress(receiptIds.size / manifest.receiptCount);
    }
    addToPreview(preview, await decideMerge(db, files, records));
  }
  if (receiptIds.size !== manifest.receiptCount) {
    throw new InvalidBackupError('altered', { path: MANIFEST_PATH });
  }
  sortPreview(preview);
  return preview;
}

/** Checks every record and file of `pickedFile`. It changes nothing in the library. */
export async function openBackup(
  services: Services,
  pickedFile: PickedFile,
  options: JobOptions = {},
): Promise<OpenedBackup> {
  const workDirectory = `${DIRECTORIES.temporary}/${services.system.createId()}`;
  const reportProgress = createProgressReporter(options);
  const reportUnzipProgress = scaleProgress(reportProgress, 0, UNPACKING_END_FRACTION);
  const reportVerifyProgress = scaleProgress(reportProgress, UNPACKING_END_FRACTION, 1);
  const unzipOptions = createArchiveOptions(reportUnzipProgress, options.signal);
  try {
    const directory = await unpackBackup(services, pickedFile, workDirectory, unzipOptions);
    const manifest = await readManifest(directory);
    const preview = await verifyRecords(services, { directory, manifest }, reportVerifyProgress);
    await reportProgress(1);
    return { workDirectory, directory, manifest, preview };
  } catch (error) {
    await discardFiles(services.files, [workDirectory]);
    throw error;
  }
}
