import { Directory, File } from 'expo-file-system';
import { findUnusedName } from '../model/find-unused-name';
import type { ExternalDirectory } from '../ports/sharing';
import { getErrorCode } from './error-code';
import { files, mapWriteError } from './files';

async function copyAndVerify(source: File, directory: Directory): Promise<void> {
  // A document provider's URIs are opaque, so the copy is identified as the entry that is new.
  const previousUris = new Set(directory.list().map((entry) => entry.uri));
  const listNewEntries = () => directory.list().filter((entry) => !previousUris.has(entry.uri));
  try {
    await source.copy(directory);
    if (!listNewEntries().some((entry) => entry.size === source.size)) {
      throw new Error(`${directory.uri} has no new file of ${source.size} bytes after the copy`);
    }
  } catch (error) {
    const partialCopies = listNewEntries().filter((entry) => entry.name === source.name);
    for (const partialCopy of partialCopies) partialCopy.delete();
    throw error;
  }
}

async function saveFile(directory: Directory, path: string, fileName: string): Promise<void> {
  // A copy into a directory takes the name of its source.
  const source = new File(files.getUri(path));
  const sourceName = source.name;
  source.rename(findUnusedName(fileName, directory.info().files ?? []));
  try {
    await mapWriteError(() => copyAndVerify(source, directory));
  } finally {
    source.rename(sourceName);
  }
}

export async function pickExternalDirectory(): Promise<ExternalDirectory | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    return { saveFile: (path, fileName) => saveFile(directory, path, fileName) };
  } catch (error) {
    if (getErrorCode(error) === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}
