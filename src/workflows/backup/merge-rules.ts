import { DEFAULT_CATEGORIES } from '../../model/category';
import { foldCase } from '../../model/fold-text';
import type { Files } from '../../ports/files';
import { hasReceipts } from '../../storage/backup-status';
import { listCategories } from '../../storage/categories';
import { listDeletedIds, listLocalReceipts, type LocalReceipt } from '../../storage/restore-rows';
import type { Db } from '../../storage/schema';
import type { BackupRecord } from './backup-format';

export type MergeDecision =
  | { action: 'add'; record: BackupRecord }
  | { action: 'overwrite'; record: BackupRecord; localReceipt: LocalReceipt }
  | { action: 'keep'; record: BackupRecord }
  /** The user deleted the receipt here, so it is added only if they select it. */
  | { action: 'ask'; record: BackupRecord };

async function hasMissingFile(files: Files, { filePaths }: LocalReceipt): Promise<boolean> {
  const infos = await Promise.all(filePaths.map((path) => files.getInfo(path)));
  return infos.includes(null);
}

/** The later edit wins. Between equal versions, the backup repairs one that has lost a file. */
async function isBackupPreferred(files: Files, record: BackupRecord, localReceipt: LocalReceipt) {
  if (record.updatedAt === localReceipt.updatedAt) return hasMissingFile(files, localReceipt);
  return record.updatedAt > localReceipt.updatedAt;
}

/** What a restore does with each of `records`. The preview and the restore both follow it. */
export async function decideMerge(
  db: Db,
  files: Files,
  records: BackupRecord[],
): Promise<MergeDecision[]> {
  const receiptIds = records.map((record) => record.id);
  const localReceipts = await listLocalReceipts(db, receiptIds);
  const deletedIds = await listDeletedIds(db, receiptIds);
  const decisions: MergeDecision[] = [];
  for (const record of records) {
    const localReceipt = localReceipts.find(({ id }) => id === record.id);
    if (!localReceipt) {
      decisions.push({ action: deletedIds.includes(record.id) ? 'ask' : 'add', record });
    } else if (await isBackupPreferred(files, record, localReceipt)) {
      decisions.push({ action: 'overwrite', record, localReceipt });
    } else {
      decisions.push({ action: 'keep', record });
    }
  }
  return decisions;
}

/** Those of `categoryNames` that no category here has, ignoring letter case. */
export async function listNewCategoryNames(db: Db, categoryNames: string[]): Promise<string[]> {
  const localKeys = new Set((await listCategories(db)).map(({ name }) => foldCase(name)));
  return categoryNames.filter((name) => !localKeys.has(foldCase(name)));
}

/** With no receipts and the default categories, the backup's categories and settings are adopted. */
export async function isLibraryUnused(db: Db): Promise<boolean> {
  const categories = await listCategories(db);
  const hasDefaultCategories =
    categories.length === DEFAULT_CATEGORIES.length &&
    categories.every(({ name }, index) => name === DEFAULT_CATEGORIES[index]?.name);
  return hasDefaultCategories && !(await hasReceipts(db));
}
