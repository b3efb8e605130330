import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { openDatabase } from '../../src/storage/database';
import { MIGRATIONS } from '../../src/storage/migrations/migrate';
import { FORMAT_VERSION } from '../../src/workflows/backup/backup-format';
import { startApp } from '../../src/workflows/start-app';
import { restoreBackupBytes } from '../fixtures/backups';
import { snapshotLibrary } from '../fixtures/library-snapshot';
import { createTestDatabase } from '../stand-ins/database';
import { createTemporaryDirectory } from '../stand-ins/files';
import { createTestPorts } from '../stand-ins/test-ports';
import { FIXTURE_DIRECTORY, FIXTURE_LIBRARY } from './fixture-library';

const { settings, scanned, manual, imported, draft, pageText, reading } = FIXTURE_LIBRARY;
const PAGE = { width: 48, height: 64 };

const EXPECTED_LIBRARY = {
  settings,
  categories: expect.not.arrayContaining(['Fees']),
  receipts: Object.fromEntries(
    [
      { ...scanned, category: 'Büro', pages: [PAGE, PAGE] },
      { ...manual, category: null, pages: [] },
      { ...imported, category: 'Phone & internet', pages: [PAGE], attachments: [{ pageCount: 7 }] },
      { ...draft, pages: [{ content: pageText }], scans: [{ ocrRawText: 'TOTAL 3.275', reading }] },
    ].map(({ id, ...receipt }) => [id, receipt]),
  ),
};

function listVersions(latestVersion) {
  return Array.from({ length: latestVersion }, (_, index) => index + 1);
}

function readSchema(database) {
  return database.execute('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

describe.each(listVersions(MIGRATIONS.length))('the database of version %i', (version) => {
  let database;
  let services;

  beforeAll(async () => {
    const directory = path.join(FIXTURE_DIRECTORY, `database-${version}`);
    const rootDirectory = createTemporaryDirectory();
    cpSync(path.join(directory, 'files'), rootDirectory, { recursive: true });
    database = await createTestDatabase(readFileSync(path.join(directory, 'receipts.sqlite')));
    services = await startApp(await createTestPorts({ database }, rootDirectory));
  });

  test('opens with every receipt, file, category and setting', async () => {
    expect(await snapshotLibrary(services)).toMatchObject(EXPECTED_LIBRARY);
  });

  test('keeps its pending import', async () => {
    const rows = await services.db.selectFrom('pendingImports').select('fileName').execute();
    expect(rows).toEqual([{ fileName: 'pending.jpg' }]);
  });

  // It fails when a migration is edited in place, which would leave existing installs behind.
  test('migrates to the schema of a fresh install', async () => {
    const freshDatabase = await createTestDatabase();
    await openDatabase(freshDatabase);
    expect(await readSchema(database)).toEqual(await readSchema(freshDatabase));
  });
});

test.each(listVersions(FORMAT_VERSION))(
  'the backup of version %i restores whole',
  async (version) => {
    const services = await startApp(await createTestPorts());
    await restoreBackupBytes(
      services,
      readFileSync(path.join(FIXTURE_DIRECTORY, `backup-${version}.zip`)),
    );
    expect(await snapshotLibrary(services)).toMatchObject(EXPECTED_LIBRARY);
  },
);
