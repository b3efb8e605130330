import { copyFileSync, cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { appendCategory, deleteCategory } from '../src/storage/categories';
import { MIGRATIONS } from '../src/storage/migrations/migrate';
import { replacePageText, replaceScan } from '../src/storage/scans';
import { updateSettings } from '../src/storage/settings';
import { FORMAT_VERSION } from '../src/workflows/backup/backup-format';
import { createBackup } from '../src/workflows/backup/create-backup';
import { deleteReceipts } from '../src/workflows/delete-receipts';
import { getImportQueue } from '../src/workflows/imports/import-queue';
import { addPage } from '../src/workflows/pages/add-page';
import type { Services } from '../src/workflows/services';
import { startApp } from '../src/workflows/start-app';
import { seedAttachment } from '../test/fixtures/attachments';
import { createPickedFile, encodeBlankPhoto } from '../test/fixtures/photos';
import { seedReceipts } from '../test/fixtures/seed-receipts';
import { FIXTURE_DIRECTORY, FIXTURE_LIBRARY } from '../test/formats/fixture-library';
import { createTestDatabase } from '../test/stand-ins/database';
import { createTemporaryDirectory, removeTemporaryDirectories } from '../test/stand-ins/files';
import { createTestPorts } from '../test/stand-ins/test-ports';

/** Stores `FIXTURE_LIBRARY`, which gives every table at least one row. */
async function storeLibrary(services: Services): Promise<void> {
  const { db, skia } = services;
  const { settings, scanned, manual, imported, draft, pageText, reading } = FIXTURE_LIBRARY;
  const encodePage = (color: string) => encodeBlankPhoto(skia, { color, width: 48, height: 64 });

  await updateSettings(db, settings);
  await deleteCategory(db, 'fees');
  await appendCategory(db, 'office', 'Büro');
  await seedReceipts(services, [
    draft,
    { ...scanned, categoryId: 'office', pageJpegs: ['red', 'green'].map(encodePage) },
    { ...imported, categoryId: 'phone', pageJpegs: [encodePage('blue')] },
    manual,
    { id: 'deleted' },
  ]);
  await seedAttachment(services, imported.id, 'Harbor Telecom');
  await deleteReceipts(services, ['deleted']);
  await getImportQueue(services).saveFile(createPickedFile(encodePage('gray'), 'pending.jpg'));

  const draftPage = await addPage(services, draft.id, createPickedFile(encodePage('white')));
  await replacePageText(db, draftPage.id, pageText);
  await replaceScan(db, draft.id, { ocrRawText: 'TOTAL 3.275', reading });
}

async function writeFixtures(): Promise<void> {
  const rootDirectory = createTemporaryDirectory();
  const database = await createTestDatabase();
  const services = await startApp(await createTestPorts({ database }, rootDirectory));
  await storeLibrary(services);

  const { file } = await createBackup(services);
  const backupPath = path.join(FIXTURE_DIRECTORY, `backup-${FORMAT_VERSION}.zip`);
  mkdirSync(FIXTURE_DIRECTORY, { recursive: true });
  copyFileSync(path.join(rootDirectory, file.path), backupPath);

  const databaseDirectory = path.join(FIXTURE_DIRECTORY, `database-${MIGRATIONS.length}`);
  rmSync(databaseDirectory, { recursive: true, force: true });
  await services.files.remove('cache');
  cpSync(rootDirectory, path.join(databaseDirectory, 'files'), { recursive: true });
  writeFileSync(path.join(databaseDirectory, 'receipts.sqlite'), database.exportBytes());
  console.log(`Wrote ${backupPath} and ${databaseDirectory}`);
}

void writeFixtures().finally(removeTemporaryDirectories);
