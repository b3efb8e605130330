import { rename } from 'node:fs/promises';
import path from 'node:path';
import { imageSize } from 'image-size';
import { listFilesRecursively } from '../../dev/stand-ins/archiver';
import { FaultInjector, FAULTS } from '../../test/crash/fault-injector';
import { seedAttachment } from '../../test/fixtures/attachments';
import { unzipEntries } from '../../test/fixtures/zip-entries';
import { listStrayFiles, snapshotLibrary } from '../../test/fixtures/library-snapshot';
import { addExifOrientation, createPickedFile, encodeBlankPhoto } from '../../test/fixtures/photos';
import { createTestDatabase } from '../../test/stand-ins/database';
import { createTemporaryDirectory } from '../../test/stand-ins/files';
import { recordSharedFiles } from '../../test/stand-ins/sharing';
import { createTestPorts } from '../../test/stand-ins/test-ports';
import { deleteUnreadableData } from './delete-all-data';
import { deleteReceipts } from './delete-receipts';
import { addPage } from './pages/add-page';
import { shareStoredImages } from './share-stored-images';
import { openApp, startApp } from './start-app';

let rootDirectory;
let ports;
let page;

beforeEach(async () => {
  rootDirectory = createTemporaryDirectory();
  ports = await createTestPorts({}, rootDirectory);
  page = await addPage(await startApp(ports), null, createPickedFile(encodeBlankPhoto(ports.skia)));
});

async function createNewerDatabase() {
  await ports.database.execute('PRAGMA user_version = 1000');
  return ports.database;
}

/** Sets the cell count of each index of `receiptImages` to zero, which no query reports. */
async function createDatabaseWithEmptiedIndexes() {
  const indexes = await ports.database.execute(
    `SELECT (rootpage - 1) * page_size AS pageOffset FROM sqlite_schema, pragma_page_size
     WHERE type = 'index' AND tbl_name = 'receiptImages'`,
  );
  const fileBytes = ports.database.exportBytes();
  for (const { pageOffset } of indexes) fileBytes.fill(0, pageOffset + 3, pageOffset + 5);
  return createTestDatabase(fileBytes);
}

test("an image is readable and deletable after the app's directory has moved", async () => {
  const movedDirectory = path.join(createTemporaryDirectory(), 'moved');
  await rename(rootDirectory, movedDirectory);

  const services = await startApp(
    await createTestPorts({ database: ports.database }, movedDirectory),
  );

  expect(await services.files.readBytes(page.filePath)).toHaveLength(page.bytes);
  await deleteReceipts(services, [page.receiptId]);
  expect(await listFilesRecursively(services.files, '')).toEqual([]);
});

describe.each([
  ['is missing', () => createTestDatabase(), 'is missing'],
  ['is overwritten', () => createTestDatabase(new Uint8Array(4096).fill(7)), 'is damaged'],
  [
    'is truncated',
    () => createTestDatabase(ports.database.exportBytes().slice(0, 8192)),
    'is damaged',
  ],
  ['has lost index entries', createDatabaseWithEmptiedIndexes, 'is damaged'],
  ['is newer than the app', createNewerDatabase, 'newer version'],
])('when the database %s', (_, createDatabase, expectedMessage) => {
  beforeEach(async () => {
    ports.database = await createDatabase();
  });

  test('every start says so and keeps the images', async () => {
    await expect(startApp(ports)).rejects.toThrow(expectedMessage);
    await expect(startApp(ports)).rejects.toThrow(expectedMessage);
    expect(await ports.files.getInfo(page.filePath)).toEqual({ byteCount: page.bytes });
  });

  test('starting over gives an empty, working app', async () => {
    await deleteUnreadableData(ports);
    expect((await snapshotLibrary(await startApp(ports))).receipts).toEqual({});
    expect(await listFilesRecursively(ports.files, '')).toEqual([]);
  });
});

test('pages and PDFs can be saved out without a database', async () => {
  await seedAttachment(await startApp(ports), page.receiptId, 'bill');
  await ports.database.deleteFile();
  const sharedFiles = recordSharedFiles(ports);

  await shareStoredImages(ports);

  const entries = unzipEntries(sharedFiles[0].bytes);
  expect([...entries.keys()]).toEqual([
    expect.stringMatching(/^attachments\//),
    page.filePath,
    `${page.originalPath}.jpg`,
  ]);
});

describe('an import that was never read', () => {
  async function saveOutOriginal(bytes) {
    await ports.files.writeBytes('originals/unread', bytes);
    const sharedFiles = recordSharedFiles(ports);
    await shareStoredImages(ports);
    return unzipEntries(sharedFiles[0].bytes);
  }

  test('is saved out without its metadata if it is a photo', async () => {
    const entries = await saveOutOriginal(addExifOrientation(encodeBlankPhoto(ports.skia), 6));
    expect(imageSize(entries.get('originals/unread.jpg'))).toEqual({
      type: 'jpg',
      width: 400,
      height: 300,
    });
  });

  test('is saved out unchanged if it is a PDF', async () => {
    const entries = await saveOutOriginal(new Uint8Array(Buffer.from('%PDF-1.7 bill')));
    expect(Buffer.from(entries.get('originals/unread.pdf')).toString()).toBe('%PDF-1.7 bill');
  });

  test('does not stop the rest from being saved if it is no image', async () => {
    const entries = await saveOutOriginal(new Uint8Array([1, 2, 3]));
    expect([...entries.keys()]).toContain(page.filePath);
  });
});

test('the app starts on a full disk, and still removes orphaned files', async () => {
  await ports.files.writeBytes('images/orphan.jpg', new Uint8Array(1));
  const injector = new FaultInjector(ports);
  injector.arm(FAULTS.fullDisk, 0);

  expect(await listStrayFiles(await startApp(injector.ports))).toEqual([]);
});

test('picker leftovers are removed before the first screen', async () => {
  ports.files.removePickerLeftovers = jest.fn();
  await openApp(ports);
  expect(ports.files.removePickerLeftovers).toHaveBeenCalled();
});

test('the app starts when picker leftovers cannot be removed', async () => {
  ports.files.removePickerLeftovers = () => Promise.reject(new Error('EACCES'));
  await expect(startApp(ports)).resolves.toHaveProperty('db');
});

test('no image directory is listed before the first screen', async () => {
  const listNames = jest.spyOn(ports.files, 'listNames');
  await openApp(ports);
  expect(listNames.mock.calls).toEqual([['cache/outgoing']]);
});

test('the sweep looks every path up through an index', async () => {
  const execute = jest.spyOn(ports.database, 'execute');
  await startApp(ports);
  const [sql, parameters] = execute.mock.calls.find(([text]) => text.includes('NOT EXISTS'));

  const plan = await ports.database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);

  const scans = plan.map(({ detail }) => detail).filter((detail) => /SCAN|AUTOMATIC/.test(detail));
  expect(scans).toEqual([expect.stringContaining('json_each')]);
});

test('the sweep keeps the files of a scan whose rows are not written yet', async () => {
  const { services, removeOrphanedFiles } = await openApp(ports);
  const { writeBytes } = ports.files;
  ports.files.writeBytes = async (filePath, bytes) => {
    await writeBytes(filePath, bytes);
    if (filePath.startsWith('thumbnails/')) await removeOrphanedFiles();
  };

  const newPage = await addPage(services, null, createPickedFile(encodeBlankPhoto(ports.skia)));

  expect(await ports.files.getInfo(newPage.filePath)).toEqual({ byteCount: newPage.bytes });
});
