import { FaultInjector, FAULTS } from '../../../test/crash/fault-injector';
import { createBackupBytes } from '../../../test/fixtures/backups';
import { hashBytes, listStrayFiles } from '../../../test/fixtures/library-snapshot';
import {
  addExifOrientation,
  createPickedFile,
  encodeBlankPhoto,
} from '../../../test/fixtures/photos';
import { seedReceipts } from '../../../test/fixtures/seed-receipts';
import { unzipEntries } from '../../../test/fixtures/zip-entries';
import { createTestPorts } from '../../../test/stand-ins/test-ports';
import { getBackupStatus } from '../../storage/backup-status';
import { listReceiptImages } from '../../storage/receipt-images';
import { getReceipt } from '../../storage/receipts';
import { updateSettings } from '../../storage/settings';
import { getImportQueue } from '../imports/import-queue';
import { addPage } from '../pages/add-page';
import { saveReceipt } from '../save-receipt';
import { startApp } from '../start-app';
import { createBackup } from './create-backup';

let services;

beforeEach(async () => {
  services = await startApp(await createTestPorts());
});

function createExifPhoto() {
  return createPickedFile(addExifOrientation(encodeBlankPhoto(services.skia), 6));
}

test('a backup can be read and checked without the app', async () => {
  await seedReceipts(services, [{ categoryId: 'travel', pageCount: 1 }]);

  const entries = unzipEntries(await createBackupBytes(services));

  const imagePath = 'images/2026-03-14_1_1.jpg';
  expect(JSON.parse(entries.get('receipts/00001.json'))).toMatchObject([
    {
      store: 'Oak Hardware',
      totalMinor: 4250,
      category: 'Travel',
      pages: [{ image: { path: imagePath, sha256: hashBytes(entries.get(imagePath)) } }],
    },
  ]);
});

test("a backup holds neither a draft's original nor a pending file", async () => {
  await addPage(services, null, createExifPhoto());
  await getImportQueue(services).saveFile(createExifPhoto());

  const backupBytes = Buffer.from(await createBackupBytes(services));

  expect(backupBytes.includes('JFIF')).toBe(true);
  expect(backupBytes.includes('Exif')).toBe(false);
});

describe('a draft whose file is still pending', () => {
  let receiptId;

  beforeEach(async () => {
    receiptId = await getImportQueue(services).saveFile(createExifPhoto());
  });

  async function recordBackup() {
    await updateSettings(services.db, { lastBackupAt: (await createBackup(services)).createdAt });
  }

  test('is left out and reported', async () => {
    expect(await createBackup(services)).toMatchObject({ receiptCount: 0, pendingFileCount: 1 });
  });

  test('has its typed values backed up', async () => {
    await saveReceipt(services, { ...(await getReceipt(services.db, receiptId)), store: 'Elm' });
    expect(await createBackup(services)).toMatchObject({ receiptCount: 1, pendingFileCount: 1 });
  });

  test('counts as not backed up', async () => {
    await recordBackup();
    expect(await getBackupStatus(services.db)).toMatchObject({ unsavedReceiptCount: 1 });
  });

  test('still counts as not backed up after it is read', async () => {
    await recordBackup();
    await getImportQueue(services).start();
    expect(await getBackupStatus(services.db)).toMatchObject({ unsavedReceiptCount: 1 });
  });
});

test('a missing image is reported, and the rest is backed up', async () => {
  const [receipt] = await seedReceipts(services, [{ pageCount: 2 }]);
  const [firstPage] = await listReceiptImages(services.db, receipt.id);
  await services.files.remove(firstPage.filePath);

  expect(await createBackup(services)).toMatchObject({ receiptCount: 1, missingFileCount: 1 });
});

test('a backup that would not fit is refused with the amount to free', async () => {
  await seedReceipts(services, [{}]);
  services.files.getFreeByteCount = async () => 10_000_000;

  await expect(createBackup(services)).rejects.toThrow('Not enough storage. Free up 41 MB');
});

test('an archive that silently lacks a file is not offered as a backup', async () => {
  await seedReceipts(services, [{ pageCount: 1 }]);
  const { zip } = services.archiver;
  services.archiver.zip = async (directoryPath, archivePath) => {
    await services.files.remove(`${directoryPath}/images`);
    await zip(directoryPath, archivePath);
  };

  await expect(createBackup(services)).rejects.toThrow('Not enough storage');
});

test('a cancelled backup leaves no file', async () => {
  await seedReceipts(services, [{ pageCount: 1 }, { pageCount: 1 }]);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(createBackup(services, options)).rejects.toThrow('aborted');

  expect(await listStrayFiles(services)).toEqual([]);
});

test('a disk that fills up during a backup is reported, and no file is left', async () => {
  await seedReceipts(services, [{ pageCount: 2 }]);
  const injector = new FaultInjector(services);
  injector.arm(FAULTS.fullDisk, 2);

  await expect(createBackup(injector.ports)).rejects.toThrow('Not enough storage');

  expect(await listStrayFiles(services)).toEqual([]);
});
