import { createProgressReporter, type JobOptions } from '../../model/progress';
import { foldCase } from '../../model/fold-text';
import { appendCategory, deleteCategory, listCategories } from '../../storage/categories';
import { deleteReceiptRow } from '../../storage/receipts';
import { deleteTombstone } from '../../storage/restore-rows';
import type { Db } from '../../storage/schema';
import { updateSettings } from '../../storage/settings';
import { discardFiles, listReferencedPaths } from '../../storage/stored-files';
import { runInTransaction } from '../../storage/transaction';
import type { Services } from '../services';
import { recordListSchema, type BackupFile, type Manifest } from './backup-format';
import { insertRecord } from './insert-record';
import { decideMerge, isLibraryUnused } from './merge-rules';
import type { OpenedBackup } from './open-backup';

interface RestoreOptions extends JobOptions {
  /** The receipts deleted here that the user has chosen to bring back. */
  selectedDeletedIds?: ReadonlySet<string>;
}

/** One of the two lists is left without rows, depending on whether the transaction commits. */
interface FileChanges {
  addedPaths: string[];
  replacedPaths: string[];
}

async function replaceDefaults(db: Db, { settings, createdAt }: Manifest): Promise<void> {
  await updateSettings(db, { ...settings, lastBackupAt: createdAt });
  const userCategories = (await listCategories(db)).filter((category) => !category.isSystem);
  for (const { id } of userCategories) await deleteCategory(db, id);
}

/** Returns a function from a category's name to its id here, which creates it if it is missing. */
async function createCategoryResolver({ db, system }: Services) {
  const idsByKey = new Map(
    (await listCategories(db)).map(({ id, name, isSystem }) => [
      foldCase(name),
      isSystem ? null : id,
    ]),
  );
  return async function resolveCategoryId(name: string | null): Promise<string | null> {
    if (name === null) return null;
    const existingId = idsByKey.get(foldCase(name));
    if (existingId !== undefined) return existingId;
    const id = system.createId();
    await appendCategory(db, id, name);
    idsByKey.set(foldCase(name), id);
    return id;
  };
}

async function mergeBackup(
  services: Services,
  { directory, manifest }: OpenedBackup,
  { addedPaths, replacedPaths }: FileChanges,
  options: RestoreOptions,
): Promise<number> {
  const { db, files, system } = services;
  function moveFile(file: BackupFile, targetPath: string) {
    addedPaths.push(targetPath);
    return files.moveFile(directory.resolvePath(file.path), targetPath);
  }

  if (await isLibraryUnused(db)) await replaceDefaults(db, manifest);
  const resolveCategoryId = await createCategoryResolver(services);
  for (const name of manifest.categories) await resolveCategoryId(name);

  const reportProgress = createProgressReporter(options);
  let visitedCount = 0;
  let restoredCount = 0;
  for (const recordFile of manifest.recordFiles) {
    const records = await directory.readVerifiedJson(recordFile, recordListSchema);
    for (const { action, record } of await decideMerge(db, files, records)) {
      visitedCount += 1;
      await reportProgress(visitedCount / manifest.receiptCount);
      if (action === 'keep') continue;
      if (action === 'ask' && !options.selectedDeletedIds?.has(record.id)) continue;
      if (action === 'overwrite') {
        replacedPaths.push(...(await listReferencedPaths(db, [record.id])));
        await deleteReceiptRow(db, record.id);
      }
      if (action !== 'add') await deleteTombstone(db, record.id);
      await insertRecord(
        { db, system, moveFile },
        record,
        await resolveCategoryId(record.category),
      );
      restoredCount += 1;
    }
  }
  return restoredCount;
}

/** Merges `backup` into the library, wholly or not at all. Returns the restored receipts' count. */
export async function restoreBackup(
  services: Services,
  backup: OpenedBackup,
  options: RestoreOptions = {},
): Promise<number> {
  const { db, files } = services;
  const fileChanges: FileChanges = { addedPaths: [], replacedPaths: [] };
  try {
    const restoredCount = await runInTransaction(db, (transaction) =>
      mergeBackup({ ...services, db: transaction }, backup, fileChanges, options),
    );
    await discardFiles(files, fileChanges.replacedPaths);
    return restoredCount;
  } catch (error) {
    await discardFiles(files, fileChanges.addedPaths);
    throw error;
  } finally {
    await discardFiles(files, [backup.workDirectory]);
  }
}
