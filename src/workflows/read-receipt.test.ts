import {
  createPickedFile,
  encodeMarkedPhoto,
  findMarkerRotation,
} from '../../test/fixtures/photos';
import {
  createRotationAwareRecognizer,
  ROTATED_TEXT_BY_ENGINE,
} from '../../test/stand-ins/rotation-aware-recognizer';
import { createTestPorts } from '../../test/stand-ins/test-ports';
import { createFixedRecognizer } from '../../test/stand-ins/text-recognizer';
import { DIRECTORIES } from '../model/directories';
import { listReceiptImages } from '../storage/receipt-images';
import { getReceipt } from '../storage/receipts';
import { getPageText } from '../storage/scans';
import { deleteReceipts } from './delete-receipts';
import { addPage } from './pages/add-page';
import { rotatePage } from './pages/edit-page';
import { storeOriginal } from './pages/originals';
import { preparePhotoPage } from './pages/prepare-page';
import { readReceipt, rescanReceipt } from './read-receipt';
import { startApp } from './start-app';

let services;

beforeEach(async () => {
  services = await startApp(await createTestPorts());
  services.textRecognizer = createRotationAwareRecognizer(services.skia);
});

function pickMarkedPhoto(quarterTurns = 0) {
  return createPickedFile(encodeMarkedPhoto(services.skia, quarterTurns));
}

async function getStoredRotation(receiptId) {
  const [page] = await listReceiptImages(services.db, receiptId);
  return findMarkerRotation(services.skia, await services.files.readBytes(page.filePath));
}

async function getTotalMinor(receiptId) {
  return (await getReceipt(services.db, receiptId)).totalMinor;
}

function runDuringNextOcr(operation) {
  const { recognize } = services.textRecognizer;
  jest.spyOn(services.textRecognizer, 'recognize').mockImplementationOnce(async (imageUri) => {
    await operation();
    return recognize(imageUri);
  });
}

describe.each(Object.keys(ROTATED_TEXT_BY_ENGINE))('with an engine that %s', (engine) => {
  test.each([1, 2, 3])(
    'a photo %i quarter turns from upright ends up upright and read',
    async (quarterTurns) => {
      services.textRecognizer = createRotationAwareRecognizer(services.skia, engine);
      const { receiptId } = await addPage(services, null, pickMarkedPhoto(quarterTurns));

      await readReceipt(services, receiptId);

      expect(await getStoredRotation(receiptId)).toBe(0);
      expect(await getTotalMinor(receiptId)).toBe(4250);
    },
  );
});

test.each([
  [0, 1],
  [1, 2],
  [2, 2],
  [3, 2],
])(
  'text whose corners show %i quarter turns takes %i OCR calls',
  async (quarterTurns, expectedCallCount) => {
    const recognize = jest.spyOn(services.textRecognizer, 'recognize');
    const { receiptId } = await addPage(services, null, pickMarkedPhoto(quarterTurns));

    await readReceipt(services, receiptId);

    expect(recognize).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('optional scripts are tried on one rotation only', async () => {
  const recognize = jest.fn(createFixedRecognizer(['Illegible']).recognize);
  services.textRecognizer = { optionalScripts: ['japanese', 'korean'], recognize };
  const { receiptId } = await addPage(services, null, pickMarkedPhoto());

  await readReceipt(services, receiptId);

  const requestedScripts = recognize.mock.calls.map(([, script = 'latin']) => script);
  expect(requestedScripts).toEqual(['latin', 'latin', 'latin', 'latin', 'japanese', 'korean']);
});

test('a page that reads no better in any rotation is not turned', async () => {
  services.textRecognizer = createFixedRecognizer(['Thank you', 'Please come again', '5.00']);
  const { receiptId } = await addPage(services, null, pickMarkedPhoto(1));

  await readReceipt(services, receiptId);

  expect(await getStoredRotation(receiptId)).toBe(1);
});

test('an imported sideways photo is written upright', async () => {
  const originalPath = await storeOriginal(services, pickMarkedPhoto(1));

  const { pageFiles } = await preparePhotoPage(services, originalPath);

  const jpeg = await services.files.readBytes(pageFiles.filePath);
  expect(findMarkerRotation(services.skia, jpeg)).toBe(0);
  expect(pageFiles).toMatchObject({ width: 300, height: 400, crop: { quarterTurns: 3 } });
});

test('a page that the user rotates during OCR keeps that rotation and is still read', async () => {
  services.textRecognizer = createRotationAwareRecognizer(services.skia, 'returns garbage');
  const page = await addPage(services, null, pickMarkedPhoto());
  runDuringNextOcr(() => rotatePage(services, page));

  await readReceipt(services, page.receiptId);

  expect(await getStoredRotation(page.receiptId)).toBe(1);
  expect(await getPageText(services.db, page.id)).toMatchObject({ width: 400, height: 300 });
  expect(await getTotalMinor(page.receiptId)).toBe(4250);
});

test('a receipt that is deleted during OCR stays deleted', async () => {
  const { receiptId } = await addPage(services, null, pickMarkedPhoto(1));
  runDuringNextOcr(() => deleteReceipts(services, [receiptId]));

  await readReceipt(services, receiptId);

  expect(await getReceipt(services.db, receiptId)).toBeNull();
  expect(await services.files.listNames(DIRECTORIES.images)).toEqual([]);
});

test('concurrent readings recognise a page once', async () => {
  const recognize = jest.spyOn(services.textRecognizer, 'recognize');
  const { receiptId } = await addPage(services, null, pickMarkedPhoto());

  await Promise.all([readReceipt(services, receiptId), readReceipt(services, receiptId)]);

  expect(recognize).toHaveBeenCalledTimes(1);
});

test('reading leaves no temporary file', async () => {
  const { receiptId } = await addPage(services, null, pickMarkedPhoto());
  await addPage(services, receiptId, pickMarkedPhoto(2));

  await readReceipt(services, receiptId);

  expect(await services.files.listNames(DIRECTORIES.temporary)).toEqual([]);
});

describe('rescanReceipt', () => {
  let page;

  beforeEach(async () => {
    page = await addPage(services, null, pickMarkedPhoto());
    await readReceipt(services, page.receiptId);
  });

  test('returns the new values and changes no field, even of an unedited draft', async () => {
    services.textRecognizer = createFixedRecognizer(['Elm Books', 'TOTAL 18.99']);

    const reading = await rescanReceipt(services, page.receiptId);

    expect(reading.total.value).toBe(1899);
    expect(await getTotalMinor(page.receiptId)).toBe(4250);
  });

  test('returns null and keeps the stored text when the engine fails', async () => {
    const expectedText = await getPageText(services.db, page.id);
    services.textRecognizer.recognize = () => Promise.reject(new Error('Engine failure'));

    expect(await rescanReceipt(services, page.receiptId)).toBeNull();
    expect(await getPageText(services.db, page.id)).toEqual(expectedText);
  });
});
