import {
  createBackupBytes,
  openBackupBytes,
  restoreBackupBytes,
} from '../../../test/fixtures/backups';
import { listStrayFiles, snapshotLibrary } from '../../../test/fixtures/library-snapshot';
import { createPickedFile, encodeBlankPhoto } from '../../../test/fixtures/photos';
import { CLEAR_RECEIPT_LINES } from '../../../test/fixtures/receipts';
import { seedReceipts } from '../../../test/fixtures/seed-receipts';
import { encodeFakePdf } from '../../../test/stand-ins/pdf-converter';
import { createTestPorts } from '../../../test/stand-ins/test-ports';
import { getBackupStatus } from '../../storage/backup-status';
import { appendCategory, renameCategory } from '../../storage/categories';
import { getReceipt } from '../../storage/receipts';
import { getSettings, updateSettings } from '../../storage/settings';
import { deleteAllData } from '../delete-all-data';
import { deleteReceipts } from '../delete-receipts';
import { getImportQueue } from '../imports/import-queue';
import { saveReceipt } from '../save-receipt';
import { startApp } from '../start-app';

let source;
let target;

beforeEach(async () => {
  source = await startApp(await createTestPorts());
  target = await startApp(await createTestPorts({ system: source.system }));
});

async function restoreSource(options) {
  return restoreBackupBytes(target, await createBackupBytes(source), options);
}

async function previewSource() {
  return (await openBackupBytes(target, await createBackupBytes(source))).preview;
}

test.each([
  ['photo', () => createPickedFile(encodeBlankPhoto(source.skia))],
  ['PDF', () => createPickedFile(encodeFakePdf([CLEAR_RECEIPT_LINES]), 'bill.pdf')],
])('an imported %s is restored with its text and reading', async (_, createFile) => {
  const receiptId = await getImportQueue(source).saveFile(createFile());
  await getImportQueue(source).start();
  await saveReceipt(source, { ...(await getReceipt(source.db, receiptId)), status: 'reviewed' });

  await restoreSource();

  expect(await snapshotLibrary(target)).toEqual(await snapshotLibrary(source));
});

test('a fresh install counts as backed up after a restore', async () => {
  await seedReceipts(source, [{}]);
  await restoreSource();
  expect(await getBackupStatus(target.db)).toMatchObject({ unsavedReceiptCount: 0 });
});

test('a library in use keeps its own settings', async () => {
  await updateSettings(source.db, { defaultCurrency: 'JPY' });
  await seedReceipts(target, [{}]);
  await restoreSource();
  expect(await getSettings(target.db)).toMatchObject({
    defaultCurrency: 'USD',
    lastBackupAt: null,
  });
});

describe('a receipt that is on both phones', () => {
  let receipt;

  beforeEach(async () => {
    [receipt] = await seedReceipts(source, [{ pageCount: 2 }]);
    await restoreSource();
  });

  test("is overwritten by the backup's later edit", async () => {
    await saveReceipt(target, { ...receipt, store: 'Earlier' });
    await saveReceipt(source, { ...receipt, store: 'Later' });
    await restoreSource();
    expect(await snapshotLibrary(target)).toEqual(await snapshotLibrary(source));
    expect(await listStrayFiles(target)).toEqual([]);
  });

  test('is previewed with the version that it would replace', async () => {
    await saveReceipt(source, { ...receipt, store: 'Later' });
    expect((await previewSource()).overwrittenReceipts).toMatchObject([
      { store: 'Later', localVersion: { store: 'Oak Hardware' } },
    ]);
  });

  test('keeps a later edit made here', async () => {
    await saveReceipt(source, { ...receipt, store: 'Earlier' });
    await saveReceipt(target, { ...receipt, store: 'Later' });
    await restoreSource();
    expect(await getReceipt(target.db, receipt.id)).toMatchObject({ store: 'Later' });
  });

  test('gets back images that are missing here', async () => {
    await target.files.remove('images');
    await restoreSource();
    expect(await snapshotLibrary(target)).toEqual(await snapshotLibrary(source));
  });

  test('is unchanged when the restore is cancelled', async () => {
    const expectedLibrary = await snapshotLibrary(target);
    await saveReceipt(source, { ...receipt, store: 'Later' });
    await expect(restoreSource({ signal: AbortSignal.abort() })).rejects.toThrow('aborted');
    expect(await snapshotLibrary(target)).toEqual(expectedLibrary);
    expect(await listStrayFiles(target)).toEqual([]);
  });
});

describe('receipts deleted here', () => {
  let receiptIds;

  beforeEach(async () => {
    receiptIds = (await seedReceipts(source, [{}, {}])).map(({ id }) => id);
    await restoreSource();
    await deleteReceipts(target, receiptIds);
  });

  test('are listed apart from additions', async () => {
    expect(await previewSource()).toMatchObject({ addedCount: 0, deletedReceipts: [{}, {}] });
  });

  test('stay deleted by default', async () => {
    await restoreSource();
    expect((await snapshotLibrary(target)).receipts).toEqual({});
  });

  test('come back only as selected', async () => {
    await restoreSource({ selectedDeletedIds: new Set([receiptIds[1]]) });
    expect(Object.keys((await snapshotLibrary(target)).receipts)).toEqual([receiptIds[1]]);
  });

  test('are ordinary additions after "Delete all data"', async () => {
    await deleteAllData(target);
    expect(await previewSource()).toMatchObject({ addedCount: 2, deletedReceipts: [] });
  });
});

describe('categories', () => {
  test('merge by name, ignoring case', async () => {
    await appendCategory(source.db, 'source-id', 'Büro');
    await appendCategory(target.db, 'target-id', 'BÜRO');
    const [receipt] = await seedReceipts(source, [{ categoryId: 'source-id' }]);
    await restoreSource();
    expect(await getReceipt(target.db, receipt.id)).toMatchObject({ categoryId: 'target-id' });
  });

  test('do not merge by id', async () => {
    await renameCategory(target.db, 'travel', 'Garden');
    const [receipt] = await seedReceipts(source, [{ categoryId: 'travel' }]);
    await restoreSource();
    expect((await snapshotLibrary(target)).receipts[receipt.id].category).toBe('Travel');
  });
});
