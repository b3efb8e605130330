import { startImportApp } from '../../../test/fixtures/import-app';
import { createPickedFile, encodeBlankPhoto } from '../../../test/fixtures/photos';
import { buildReceipt } from '../../../test/fixtures/receipts';
import { createTestPorts } from '../../../test/stand-ins/test-ports';
import { StorageFullError } from '../../model/errors';
import { saveReceipt } from '../save-receipt';

let app;

beforeEach(async () => {
  app = await startImportApp(await createTestPorts());
});

function createPhoto(name = 'photo.jpg') {
  return createPickedFile(encodeBlankPhoto(app.services.skia, { width: 30, height: 40 }), name);
}

function createTextFile() {
  return createPickedFile(Buffer.from('Buy milk'), 'notes.jpg');
}

function fillStorage() {
  return jest.spyOn(app.services.files, 'writeBytes').mockRejectedValue(new StorageFullError());
}

test('a bad file is named with its cause, and the next one is read', async () => {
  await app.importFiles([createTextFile(), createPhoto()]);
  expect(await app.listFailures()).toEqual(["notes.jpg: This file isn't an image."]);
  expect(await app.listReceipts()).toMatchObject([{ totalMinor: null }, { totalMinor: 4250 }]);
});

test('a file that is too large to save is named, and the next one is read', async () => {
  await app.importFiles([{ ...createPhoto('huge.jpg'), byteCount: 50_000_001 }, createPhoto()]);
  expect(await app.listFailures()).toEqual(['huge.jpg: This file is larger than 50 MB.']);
  expect(await app.listReceipts()).toMatchObject([{ totalMinor: 4250 }]);
});

test('more than 500 files are refused, and none is stored', async () => {
  await expect(app.queue.addFiles(Array(501).fill(createPhoto()))).rejects.toThrow('up to 500');
  expect(await app.listStoredNames()).toEqual([]);
});

test('a single bad file gives its error and leaves nothing behind', async () => {
  const receiptId = await app.queue.saveFile(createTextFile());
  await expect(app.queue.readNow(receiptId)).rejects.toThrow("This file isn't an image.");
  expect(await app.listReceipts()).toEqual([]);
  expect(await app.listStoredNames()).toEqual([]);
});

test('full storage stops the queue and sets no file aside', async () => {
  fillStorage();
  await app.importFiles([createPhoto(), createPhoto()]);
  expect(app.queue.getState().stopMessage).toBe('Not enough storage');
  expect(await app.listFailures()).toEqual([]);
});

test('files whose drafts do not fit in storage are named, and their copies are removed', async () => {
  jest.spyOn(app.services.db, 'transaction').mockReturnValueOnce({
    execute: () => Promise.reject(new StorageFullError()),
  });
  await app.importFiles([createPhoto('1.jpg'), createPhoto('2.jpg')]);
  expect(await app.listFailures()).toEqual([
    '1.jpg: Not enough storage',
    '2.jpg: Not enough storage',
  ]);
  expect(await app.listStoredNames()).toEqual([]);
});

test('attempts that met full storage do not count as crashes', async () => {
  const writeBytes = fillStorage();
  await app.importFiles([createPhoto()]);
  await app.queue.resume();
  writeBytes.mockRestore();
  await app.queue.resume();
  expect(await app.listReceipts()).toMatchObject([{ totalMinor: 4250 }]);
});

test('a file that was set aside can be tried again', async () => {
  jest.spyOn(app.services.files, 'readBytes').mockRejectedValueOnce(new Error('EIO'));
  await app.importFiles([createPhoto()]);
  expect(await app.listFailures()).toEqual(["photo.jpg: This file couldn't be opened."]);
  await app.queue.retryFailedFiles();
  await app.queue.resume();
  expect(await app.listReceipts()).toMatchObject([{ totalMinor: 4250 }]);
});

test('discarding failed files deletes them with their empty drafts', async () => {
  await app.importFiles([createTextFile()]);
  await app.queue.discardFailedFiles();
  expect(await app.listReceipts()).toEqual([]);
  expect(await app.listStoredNames()).toEqual([]);
});

test('discarding a failed file keeps the details that the user entered', async () => {
  await app.importFiles([createTextFile()]);
  const [{ id }] = await app.listReceipts();
  await saveReceipt(app.services, buildReceipt({ id, store: 'Typed' }));
  await app.queue.discardFailedFiles();
  expect(await app.listReceipts()).toMatchObject([{ store: 'Typed', isManual: 1 }]);
});
