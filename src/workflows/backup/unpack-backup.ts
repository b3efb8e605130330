import { StorageFullError } from '../../model/errors';
import type { ArchiveEntry, ArchiveOptions } from '../../ports/archiver';
import type { PickedFile } from '../../ports/files';
import type { Services } from '../services';
import { BackupDirectory, MAX_FILE_BYTES } from './backup-directory';
import { MANIFEST_CHECKSUM_PATH } from './backup-format';
import { assertFreeSpace } from '../free-space';
import { InvalidBackupError } from './invalid-backup-error';

// 50,000 receipts of five pages and a PDF each make 550,000 entries.
const MAX_ENTRY_COUNT = 2_000_000;
const MAX_UNPACKED_BYTES = 500_000_000_000;

const EXPORT_INDEX_NAME = 'index.csv';
/** An absolute path, a drive letter, a `..` segment or a NUL, with either kind of separator. */
const UNSAFE_NAME_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)|\0/i;

/** The entries named `fileName`, inside any enclosing directory. */
function findEntries(entries: ArchiveEntry[], fileName: string): ArchiveEntry[] {
  return entries.filter(({ name }) => name === fileName || name.endsWith(`/${fileName}`));
}

/** Everything that can be checked without unpacking. `rootPrefix` is empty or ends with `/`. */
function inspectEntries(entries: ArchiveEntry[]): { rootPrefix: string; byteCount: number } {
  const [marker, secondMarker] = findEntries(entries, MANIFEST_CHECKSUM_PATH);
  if (!marker) {
    const isExport = findEntries(entries, EXPORT_INDEX_NAME).length > 0;
    throw new InvalidBackupError(isExport ? 'export' : 'foreign');
  }
  if (secondMarker) throw new InvalidBackupError('multiple');
  if (entries.some(({ name }) => UNSAFE_NAME_PATTERN.test(name))) {
    throw new InvalidBackupError('unsafe');
  }
  const byteCount = entries.reduce((sum, entry) => sum + entry.byteCount, 0);
  const hasOversizedEntry = entries.some((entry) => entry.byteCount > MAX_FILE_BYTES);
  if (entries.length > MAX_ENTRY_COUNT || byteCount > MAX_UNPACKED_BYTES || hasOversizedEntry) {
    throw new InvalidBackupError('oversized');
  }
  return { rootPrefix: marker.name.slice(0, -MANIFEST_CHECKSUM_PATH.length), byteCount };
}

async function copyPickedFile({ files }: Services, pickedFile: PickedFile, targetPath: string) {
  try {
    await assertFreeSpace(files, pickedFile.byteCount ?? 0);
    await files.copyFromUri(pickedFile.uri, targetPath);
  } finally {
    await pickedFile.release();
  }
}

/** Unpacks `pickedFile` below `workDirectory`, which the caller must remove. */
export async function unpackBackup(
  services: Services,
  pickedFile: PickedFile,
  workDirectory: string,
  options: ArchiveOptions,
): Promise<BackupDirectory> {
  const { archiver, files } = services;
  const archivePath = `${workDirectory}/backup.zip`;
  const contentDirectory = `${workDirectory}/content`;
  await copyPickedFile(services, pickedFile, archivePath);

  const entries = await archiver.listEntries(archivePath).catch((cause: unknown) => {
    throw new InvalidBackupError(/\.zip$/i.test(pickedFile.name) ? 'truncated' : 'foreign', {
      cause,
    });
  });
  const { rootPrefix, byteCount } = inspectEntries(entries);
  await assertFreeSpace(files, byteCount);

  await archiver.unzip(archivePath, contentDirectory, options).catch((cause: unknown) => {
    throw cause instanceof StorageFullError
      ? cause
      : new InvalidBackupError('unreadable', { cause });
  });
  await files.remove(archivePath);
  return new BackupDirectory(services, `${contentDirectory}/${rootPrefix}`.replace(/\/$/, ''));
}
