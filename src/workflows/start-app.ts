import { MissingDatabaseError } from '../model/database-errors';
import { DIRECTORIES } from '../model/directories';
import type { Ports } from '../ports/ports';
import { connectDatabase } from '../storage/database';
import { isDatabaseSeeded, seedDefaults } from '../storage/defaults';
import { assertSchemaSupported, migrateDatabase } from '../storage/migrations/migrate';
import { createOrphanSweep } from '../storage/orphan-sweep';
import { RECEIPT_DIRECTORIES } from '../storage/stored-files';
import { removeExpiredOutgoingFiles } from './outgoing-files';
import type { Services } from './services';

interface OpenedApp {
  services: Services;
  /** The rest of start-up. Its cost grows with the library, and it can run while the app is used. */
  removeOrphanedFiles(): Promise<void>;
}

/** A new database beside stored files would make the orphan sweep delete them all. */
async function assertNoReceiptFiles({ files }: Ports): Promise<void> {
  for (const directory of RECEIPT_DIRECTORIES) {
    if ((await files.listNames(directory)).length > 0) throw new MissingDatabaseError();
  }
}

/**
 * The part of start-up that precedes the first screen. Its cost is independent of the library's
 * size, and unless it creates or migrates the database it needs no free space.
 */
export async function openApp(ports: Ports): Promise<OpenedApp> {
  const { database, ...otherPorts } = ports;
  // These come first because a migration may need the space. The next start retries a failure.
  await Promise.allSettled([
    ports.files.remove(DIRECTORIES.temporary),
    ports.files.removePickerLeftovers(),
    removeExpiredOutgoingFiles(ports),
  ]);

  const db = await connectDatabase(database);
  await assertSchemaSupported(db);
  if (!(await isDatabaseSeeded(db))) await assertNoReceiptFiles(ports);
  await migrateDatabase(db);
  await seedDefaults(db, ports.system.getLocale());

  const { files, removeOrphanedFiles } = createOrphanSweep(db, ports.files);
  return { services: { ...otherPorts, db, files }, removeOrphanedFiles };
}

/** Runs the whole of start-up, for callers that have no screen to show first. */
export async function startApp(ports: Ports): Promise<Services> {
  const { services, removeOrphanedFiles } = await openApp(ports);
  await removeOrphanedFiles();
  return services;
}
