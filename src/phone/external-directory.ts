import { Directory, File, Paths } from 'expo-file-system';
import type { ExternalDirectory } from '../ports/sharing';
import { getErrorCode } from './error-code';
import { files, mapWriteError } from './files';

function findUnusedName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.info().files?.map((name) => name.toLowerCase()));
  const { name: stem, ext: extension } = Paths.parse(fileName);
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.has(candidate.toLowerCase()); copyNumber++) {
    candidate = `${stem}-${copyNumber}${extension}`;
  }
  return candidate;
}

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
  source.rename(findUnusedName(directory, fileName));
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
