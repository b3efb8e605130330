import { listContents, NO_COMPRESSION, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { ArchiveOptions, Archiver } from '../ports/archiver';
import { decodeFileUri } from './file-uris';
import { files, mapWriteError, prepareTarget } from './files';

/** The library strips `file://` but does not percent-decode. */
function getNativePath(path: string): string {
  return decodeFileUri(files.getUri(path));
}

/** Progress events are global, which is safe because the library runs one operation at a time. */
async function runWithProgress({ onProgress }: ArchiveOptions, operation: () => Promise<string>) {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await mapWriteError(operation);
  } finally {
    subscription.remove();
  }
}

export const archiver: Archiver = {
  async zip(directoryPath, archivePath, options = {}) {
    // Android appends to an existing archive.
    await files.remove(archivePath);
    await runWithProgress(options, () => {
      prepareTarget(archivePath);
      // iOS can interrupt only the array form.
      return zip([getNativePath(directoryPath)], getNativePath(archivePath), {
        compressionLevel: NO_COMPRESSION,
        signal: options.signal,
      });
    });
  },
  async listEntries(archivePath) {
    const entries = await listContents(getNativePath(archivePath));
    return entries.map(({ path, size, isDirectory }) => ({
      name: path,
      byteCount: size,
      isDirectory,
    }));
  },
  unzip(archivePath, directoryPath, options = {}) {
    return runWithProgress(options, () =>
      unzip(getNativePath(archivePath), getNativePath(directoryPath), { signal: options.signal }),
    );
  },
};
