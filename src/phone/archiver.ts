import { listContents, NO_COMPRESSION, unzip, zip } from 'react-native-zip-archive';
import type { Archiver } from '../ports/archiver';
import { files, mapWriteError, prepareTarget } from './files';

/** The library strips `file://` but does not percent-decode. */
function getNativePath(path: string): string {
  return decodeURIComponent(files.getUri(path).replace(/^file:\/\//, ''));
}

export const archiver: Archiver = {
  async zip(directoryPath, archivePath, { signal } = {}) {
    // Android appends to an existing archive.
    await files.remove(archivePath);
    await mapWriteError(() => {
      prepareTarget(archivePath);
      // iOS can interrupt only the array form.
      return zip([getNativePath(directoryPath)], getNativePath(archivePath), {
        compressionLevel: NO_COMPRESSION,
        signal,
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
  async unzip(archivePath, directoryPath, { signal } = {}) {
    await mapWriteError(() =>
      unzip(getNativePath(archivePath), getNativePath(directoryPath), { signal }),
    );
  },
};
