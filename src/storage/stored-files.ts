import { sql } from 'kysely';
import { DIRECTORIES } from '../model/directories';
import type { Files } from '../ports/files';
import type { Db } from './schema';

const RECEIPT_DIRECTORIES = [
  DIRECTORIES.images,
  DIRECTORIES.thumbnails,
  DIRECTORIES.originals,
  DIRECTORIES.attachments,
];

/** The paths that rows refer to: those of one receipt, or without `receiptId`, all of them. */
export async function listReferencedPaths(db: Db, receiptId?: string): Promise<string[]> {
  const isSelected =
    receiptId === undefined ? sql<boolean>`true` : sql<boolean>`receiptId = ${receiptId}`;
  const rowsByTable = await Promise.all([
    db
      .selectFrom('receiptImages')
      .select(['filePath', 'thumbnailPath', 'originalPath'])
      .where(isSelected)
      .execute(),
    db.selectFrom('attachments').select('filePath').where(isSelected).execute(),
    db.selectFrom('pendingImports').select('filePath').where(isSelected).execute(),
  ]);
  return rowsByTable
    .flat()
    .flatMap((row) => Object.values(row))
    .filter((path) => path !== null);
}

/** Removes files that no row refers to. Never rejects: the start-up sweep retries a failure. */
export async function discardFiles(files: Files, paths: readonly string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => files.remove(path)));
}

/** Removes what a crash left between a file write and its row, or a row's deletion and its file's. */
export async function removeOrphanedFiles(db: Db, files: Files): Promise<void> {
  const referencedPaths = new Set(await listReferencedPaths(db));
  for (const directory of RECEIPT_DIRECTORIES) {
    const paths = (await files.listNames(directory)).map((name) => `${directory}/${name}`);
    const orphanedPaths = paths.filter((path) => !referencedPaths.has(path));
    await discardFiles(files, orphanedPaths);
  }
}
