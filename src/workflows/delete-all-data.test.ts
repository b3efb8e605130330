import { listFilesRecursively } from '../../dev/stand-ins/archiver';
import { snapshotLibrary } from '../../test/fixtures/library-snapshot';
import { createPickedFile, encodeBlankPhoto } from '../../test/fixtures/photos';
import { CLEAR_RECEIPT_LINES } from '../../test/fixtures/receipts';
import { seedReceipts } from '../../test/fixtures/seed-receipts';
import { encodeFakePdf } from '../../test/stand-ins/pdf-converter';
import { createTestPorts } from '../../test/stand-ins/test-ports';
import { DIRECTORIES } from '../model/directories';
import { StorageFullError } from '../model/errors';
import { appendCategory } from '../storage/categories';
import { updateSettings } from '../storage/settings';
import { createBackup } from './backup/create-backup';
import { deleteAllData } from './delete-all-data';
import { getImportQueue } from './imports/import-queue';
import { startApp } from './start-app';

/** Also matches the folded copies that search and store matching keep. */
const STORE_PATTERN = /oak ?hardware/i;

let ports;
let services;

beforeEach(async () => {
  ports = await createTestPorts();
  services = await startApp(ports);
  const queue = getImportQueue(services);
  await seedReceipts(services, Array(50).fill({ ocrRawText: 'Oak Hardware '.repeat(500) }));
  await queue.saveFile(createPickedFile(encodeFakePdf([CLEAR_RECEIPT_LINES]), 'bill.pdf'));
  await queue.saveFile(createPickedFile(encodeBlankPhoto(ports.skia)));
  await queue.start();
  await queue.saveFile(createPickedFile(encodeBlankPhoto(ports.skia), 'Oak Hardware.jpg'));
  await appendCategory(services.db, 'custom', 'Oak Hardware');
  await updateSettings(services.db, { defaultCurrency: 'JPY' });
  await createBackup(services);
  await services.files.writeBytes(`${DIRECTORIES.outgoing}/1/a.csv`, Buffer.from('Oak Hardware'));
});

function readDatabaseText() {
  return Buffer.from(ports.database.exportBytes()).toString('latin1');
}

test("the database file holds the store's name until the data is deleted", () => {
  expect(STORE_PATTERN.test(readDatabaseText())).toBe(true);
});

test("no stored byte holds a store's name afterwards", async () => {
  await deleteAllData(services);

  expect(await listFilesRecursively(ports.files, '')).toEqual([]);
  expect(STORE_PATTERN.test(readDatabaseText())).toBe(false);
});

test("no stored byte holds a store's name when the disk is too full to compact", async () => {
  const { execute } = ports.database;
  ports.database.execute = (sql, parameters) =>
    sql === 'VACUUM' ? Promise.reject(new StorageFullError()) : execute(sql, parameters);

  await deleteAllData(services);

  expect(STORE_PATTERN.test(readDatabaseText())).toBe(false);
});

test('the defaults are restored', async () => {
  const freshInstall = await startApp(await createTestPorts());
  await deleteAllData(services);
  expect(await snapshotLibrary(services)).toEqual(await snapshotLibrary(freshInstall));
});

test('picker leftovers are removed', async () => {
  ports.files.removePickerLeftovers = jest.fn();
  await deleteAllData(services);
  expect(ports.files.removePickerLeftovers).toHaveBeenCalled();
});

test('a file that is being imported does not outlive it', async () => {
  const reading = getImportQueue(services).resume();
  await deleteAllData(services);
  await reading;
  expect(await listFilesRecursively(ports.files, '')).toEqual([]);
});
