import { startImportApp, suspendCall } from '../../../test/fixtures/import-app';
import { createPickedFile, encodeBlankPhoto } from '../../../test/fixtures/photos';
import { buildReceipt } from '../../../test/fixtures/receipts';
import { createTestPorts } from '../../../test/stand-ins/test-ports';
import { listReceiptImages } from '../../storage/receipt-images';
import { deleteReceipts } from '../delete-receipts';
import { addPage } from '../pages/add-page';
import { saveReceipt } from '../save-receipt';

let ports;
let app;

beforeEach(async () => {
  ports = await createTestPorts();
  app = await startImportApp(ports);
});

function createPhotos(count) {
  const jpeg = encodeBlankPhoto(ports.skia, { width: 30, height: 40 });
  return Array.from({ length: count }, (_, index) => createPickedFile(jpeg, `${index + 1}.jpg`));
}

async function listTotals() {
  return (await app.listReceipts()).map(({ totalMinor }) => totalMinor);
}

/** A reading that is never resumed stands for the death of the app. */
function suspendReading(photoNumber) {
  return suspendCall(ports.textRecognizer, 'recognize', photoNumber);
}

async function addPhotosAndSuspend(photoCount, photoNumber) {
  const suspension = suspendReading(photoNumber);
  await app.queue.addFiles(createPhotos(photoCount));
  return suspension;
}

async function restartApp() {
  app = await startImportApp(ports);
  await app.queue.start();
}

async function restartAndDieWhileReading() {
  const suspension = suspendReading(1);
  void restartApp();
  await suspension;
}

test('each photo becomes a draft with its own reading', async () => {
  await app.importFiles(createPhotos(2));
  const draft = { status: 'draft', store: 'Oak Hardware', totalMinor: 4250 };
  expect(await app.listReceipts()).toMatchObject([draft, draft]);
});

test('every photo is on disk as a draft before the first is read', async () => {
  await addPhotosAndSuspend(3, 1);
  expect(await listTotals()).toEqual([null, null, null]);
  expect(await ports.files.listNames('originals')).toHaveLength(3);
});

test('46 photos give 46 read drafts when the app is killed while reading number 32', async () => {
  await addPhotosAndSuspend(46, 32);
  await restartApp();
  expect(await listTotals()).toEqual(Array(46).fill(4250));
  expect(await ports.files.listNames('images')).toHaveLength(46);
});

test('a file on which the app has died twice is set aside, and the rest are read', async () => {
  await addPhotosAndSuspend(3, 2);
  await restartAndDieWhileReading();
  await restartApp();
  expect(await listTotals()).toEqual([4250, null, 4250]);
  expect(await app.listFailures()).toEqual([
    '2.jpg: The app closed twice while reading this file.',
  ]);
});

test('stop finishes the current photo and leaves the rest', async () => {
  const resumeReading = await addPhotosAndSuspend(3, 1);
  await Promise.all([app.queue.stop(), resumeReading()]);
  // A second call would wait for the next photo, had the queue gone on to it.
  await app.queue.stop();
  expect(await listTotals()).toEqual([4250, null, null]);
});

test('resume reads what stop has left', async () => {
  await app.queue.addFiles(createPhotos(3));
  await app.queue.stop();
  await app.queue.resume();
  expect(await listTotals()).toEqual([4250, 4250, 4250]);
});

test('a single file is read ahead of a waiting batch', async () => {
  const resumeReading = await addPhotosAndSuspend(3, 1);
  const receiptId = await app.queue.saveFile(createPhotos(1)[0]);
  const nextBatchReading = suspendReading(2);
  await Promise.all([app.queue.readNow(receiptId), resumeReading(), nextBatchReading]);
  expect(await listTotals()).toEqual([4250, null, null, 4250]);
});

test('reading keeps the values that the user saved in the meantime', async () => {
  const resumeReading = await addPhotosAndSuspend(1, 1);
  const [{ id }] = await app.listReceipts();
  const typedValues = { status: 'draft', store: 'Typed', totalMinor: null };
  await saveReceipt(app.services, buildReceipt({ id, ...typedValues }));
  await Promise.all([resumeReading(), app.queue.resume()]);
  expect(await app.listReceipts()).toMatchObject([typedValues]);
});

test('a receipt that was reviewed before its reading gets its page and keeps no original', async () => {
  const receiptId = await app.queue.saveFile(createPhotos(1)[0]);
  await saveReceipt(app.services, buildReceipt({ id: receiptId }));
  await app.queue.resume();
  expect(await listReceiptImages(app.services.db, receiptId)).toHaveLength(1);
  expect(await ports.files.listNames('originals')).toEqual([]);
});

test('a draft that is deleted while it is read leaves nothing behind', async () => {
  const resumeReading = await addPhotosAndSuspend(1, 1);
  const [{ id }] = await app.listReceipts();
  await deleteReceipts(app.services, [id]);
  await Promise.all([resumeReading(), app.queue.resume()]);
  expect(await app.listReceipts()).toEqual([]);
  expect(await app.listStoredNames()).toEqual([]);
  expect(app.queue.getState().stopMessage).toBeNull();
});

test('pages that were shot but never read are read at the next start', async () => {
  await addPage(app.services, null, createPhotos(1)[0]);
  await restartApp();
  expect(await listTotals()).toEqual([4250]);
});

test('a shot page that kills the app again is not read at a third start', async () => {
  await addPage(app.services, null, createPhotos(1)[0]);
  await restartAndDieWhileReading();
  const recognize = jest.spyOn(ports.textRecognizer, 'recognize');
  await restartApp();
  expect(recognize).not.toHaveBeenCalled();
});
