import { DIRECTORIES } from '../model/directories';
import type { Files } from '../ports/files';
import type { Ports } from '../ports/ports';
import { compactDatabase } from '../storage/database';
import { resetDatabase } from '../storage/defaults';
import { RECEIPT_DIRECTORIES } from '../storage/stored-files';
import { getImportQueue } from './imports/import-queue';
import type { Services } from './services';

async function removeCachedFiles(files: Files): Promise<void> {
  await files.remove(DIRECTORIES.temporary);
  await files.remove(DIRECTORIES.outgoing);
  await files.removePickerLeftovers();
}

async function removeReceiptFiles(files: Files): Promise<void> {
  for (const directory of RECEIPT_DIRECTORIES) await files.remove(directory);
}

/** Returns the app to the state of a fresh install. */
export async function deleteAllData(services: Services): Promise<void> {
  const { db, files, system } = services;
  await getImportQueue(services).reset();
  // The cache goes first: the transaction may need its space, and start-up keeps recent exports.
  await removeCachedFiles(files);
  await resetDatabase(db, system.getLocale());
  await removeReceiptFiles(files);
  await compactDatabase(db);
}

/** The same for an app whose database can't be opened. The next start is a first start. */
export async function deleteUnreadableData({ database, files }: Ports): Promise<void> {
  await removeCachedFiles(files);
  await database.deleteFile();
  await removeReceiptFiles(files);
}
