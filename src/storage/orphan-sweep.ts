import type { Files } from '../ports/files';
import type { Db } from './schema';
import {
  assertPathTablesIntact,
  discardFiles,
  filterUnreferencedPaths,
  RECEIPT_DIRECTORIES,
} from './stored-files';

/** Small enough that a screen's query waits only a few milliseconds behind one batch. */
const BATCH_SIZE = 500;

interface OrphanSweep {
  /** The app must write through this port, so that the sweep skips the files of this run. */
  files: Files;
  /** Rejects with `DamagedDatabaseError`, removing nothing, when the rows can't be trusted. */
  removeOrphanedFiles(): Promise<void>;
}

function observeWrites(files: Files, onWrite: (path: string) => void): Files {
  return {
    getUri: (path) => files.getUri(path),
    getInfo: (path) => files.getInfo(path),
    getFreeByteCount: () => files.getFreeByteCount(),
    listNames: (directoryPath) => files.listNames(directoryPath),
    readBytes: (path) => files.readBytes(path),
    remove: (path) => files.remove(path),
    removePickerLeftovers: () => files.removePickerLeftovers(),
    writeBytes(path, bytes) {
      onWrite(path);
      return files.writeBytes(path, bytes);
    },
    openWriter(path) {
      onWrite(path);
      return files.openWriter(path);
    },
    copyFromUri(sourceUri, targetPath) {
      onWrite(targetPath);
      return files.copyFromUri(sourceUri, targetPath);
    },
    moveFile(sourcePath, targetPath) {
      onWrite(targetPath);
      return files.moveFile(sourcePath, targetPath);
    },
  };
}

async function listUnreferencedPaths(db: Db, files: Files): Promise<string[]> {
  const unreferencedPaths: string[] = [];
  for (const directory of RECEIPT_DIRECTORIES) {
    const names = await files.listNames(directory);
    for (let index = 0; index < names.length; index += BATCH_SIZE) {
      const paths = names.slice(index, index + BATCH_SIZE).map((name) => `${directory}/${name}`);
      unreferencedPaths.push(...(await filterUnreferencedPaths(db, paths)));
    }
  }
  return unreferencedPaths;
}

/**
 * Removes what a crash left between a file write and its row, or a row's deletion and its file's.
 * It runs while the app is in use, when a new scan's file has no row yet either.
 */
export function createOrphanSweep(db: Db, files: Files): OrphanSweep {
  const writtenPaths = new Set<string>();
  let isFinished = false;
  return {
    files: observeWrites(files, (path) => {
      if (!isFinished) writtenPaths.add(path);
    }),
    async removeOrphanedFiles() {
      if (isFinished) return;
      try {
        const unreferencedPaths = await listUnreferencedPaths(db, files);
        const orphanedPaths = unreferencedPaths.filter((path) => !writtenPaths.has(path));
        // A damaged index can make a referenced file look orphaned.
        if (orphanedPaths.length > 0) await assertPathTablesIntact(db);
        await discardFiles(files, orphanedPaths);
      } finally {
        isFinished = true;
      }
    },
  };
}
