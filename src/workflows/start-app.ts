import { DIRECTORIES } from '../model/directories';
import { UserFacingError } from '../model/errors';
import type { Ports } from '../ports/ports';
import { openDatabase } from '../storage/database';
import { seedDefaults } from '../storage/defaults';
import { discardFiles, removeOrphanedFiles } from '../storage/stored-files';
import { removeExpiredOutgoingFiles } from './outgoing-files';
import type { Services } from './services';

/** A new database beside stored images would make the orphan sweep delete them all. */
async function assertDatabaseNotMissing({ database, files }: Ports): Promise<void> {
  const tables = await database.execute('SELECT name FROM sqlite_schema LIMIT 1');
  if (tables.length === 0 && (await files.listNames(DIRECTORIES.images)).length > 0) {
    throw new UserFacingError('The list of your receipts is missing, but their images are here.');
  }
}

export async function startApp(ports: Ports): Promise<Services> {
  const { database, ...otherPorts } = ports;
  await assertDatabaseNotMissing(ports);
  const db = await openDatabase(database);
  await seedDefaults(db, ports.system.getLocale());
  await removeOrphanedFiles(db, ports.files);
  await discardFiles(ports.files, [DIRECTORIES.temporary]);
  await removeExpiredOutgoingFiles(ports);
  return { ...otherPorts, db };
}
