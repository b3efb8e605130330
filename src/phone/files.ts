import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { StorageFullError } from '../model/errors';
import type { Files } from '../ports/files';
import { encodePath } from './file-uris';
import { removePickerLeftovers } from './picker-leftovers';

const CACHE_PREFIX = 'cache/';
/** Android counts its reserved blocks as free, so a full disk can still report this much. */
const LOW_SPACE_BYTES = 200_000_000;

function getUri(path: string): string {
  return path.startsWith(CACHE_PREFIX)
    ? Paths.cache.uri + encodePath(path.slice(CACHE_PREFIX.length))
    : Paths.document.uri + encodePath(path);
}

function getFreeByteCount(): number | null {
  return Paths.availableDiskSpace ?? null;
}

/** The library has no disk-full code, and iOS localises the message. */
export async function mapWriteError<Result>(write: () => Result): Promise<Awaited<Result>> {
  try {
    return await write();
  } catch (cause) {
    const isSpaceLow = (getFreeByteCount() ?? Infinity) < LOW_SPACE_BYTES;
    const isDiskFull = isSpaceLow || /ENOSPC|No space left/.test(String(cause));
    throw isDiskFull ? new StorageFullError({ cause }) : cause;
  }
}

/** Creates the parent directories of `path`, but not the file. */
export function prepareTarget(path: string): File {
  const file = new File(getUri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function createEmptyFile(path: string): File {
  const file = prepareTarget(path);
  file.create({ overwrite: true });
  return file;
}

export const files: Files = {
  getUri,
  async getInfo(path) {
    const file = new File(getUri(path));
    return file.exists ? { byteCount: file.size } : null;
  },
  async getFreeByteCount() {
    return getFreeByteCount();
  },
  async listNames(directoryPath) {
    const directory = new Directory(getUri(directoryPath));
    // `Directory.list` blocks the JavaScript thread and creates a native object for each entry.
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },
  readBytes(path) {
    return new File(getUri(path)).bytes();
  },
  writeBytes(path, bytes) {
    return mapWriteError(() => createEmptyFile(path).write(bytes));
  },
  async openWriter(path) {
    const handle = await mapWriteError(() => createEmptyFile(path).open());
    return {
      write: (bytes) => mapWriteError(() => handle.writeBytes(bytes)),
      close: () => mapWriteError(() => handle.close()),
    };
  },
  copyFromUri(sourceUri, targetPath) {
    return mapWriteError(() =>
      new File(sourceUri).copy(prepareTarget(targetPath), { overwrite: true }),
    );
  },
  moveFile(sourcePath, targetPath) {
    return mapWriteError(() =>
      new File(getUri(sourcePath)).move(prepareTarget(targetPath), { overwrite: true }),
    );
  },
  async remove(path) {
    const uri = getUri(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },
  removePickerLeftovers,
};
