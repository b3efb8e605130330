import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { imageSize } from 'image-size';
import { listFilesRecursively } from '../../../dev/stand-ins/archiver';
import {
  addExifOrientation,
  createPickedFile,
  encodeBlankPhoto,
  getSamplePath,
} from '../../../test/fixtures/photos';
import { createTestPorts } from '../../../test/stand-ins/test-ports';
import { isPageTooNarrow } from '../../model/receipt-image';
import { findNextImport } from '../../storage/pending-imports';
import { listReceiptImages } from '../../storage/receipt-images';
import { importPhoto } from '../imports/import-photo';
import { readReceipt } from '../read-receipt';
import { startApp } from '../start-app';
import { addPage } from './add-page';

let services;

beforeEach(async () => {
  services = await startApp(await createTestPorts());
});

async function measureStoredPage(photoBytes) {
  const page = await addPage(services, null, createPickedFile(photoBytes));
  return imageSize(await services.files.readBytes(page.filePath));
}

test('a 4000x3000 JPEG with EXIF orientation 6 is stored upright at 1500x2000', async () => {
  const jpeg = encodeBlankPhoto(services.skia, { width: 4000, height: 3000 });
  const storedSize = await measureStoredPage(addExifOrientation(jpeg, 6));
  expect(storedSize).toEqual({ type: 'jpg', width: 1500, height: 2000 });
});

test.each(['PNG', 'WEBP'])('a %s is stored as a JPEG', async (format) => {
  const storedSize = await measureStoredPage(encodeBlankPhoto(services.skia, { format }));
  expect(storedSize).toEqual({ type: 'jpg', width: 300, height: 400 });
});

function pickTruncatedPhoto(format) {
  return createPickedFile(encodeBlankPhoto(services.skia, { format }).slice(0, -40));
}

function pickHugePng() {
  const png = Buffer.from(encodeBlankPhoto(services.skia, { format: 'PNG' }));
  png.writeUInt32BE(12_000, 16);
  png.writeUInt32BE(11_000, 20);
  return createPickedFile(png);
}

test.each([
  ['a text file', () => createPickedFile(Buffer.from('hello')), "isn't an image"],
  ['an empty file', () => createPickedFile(Buffer.alloc(0)), "isn't an image"],
  ['a truncated JPEG', () => pickTruncatedPhoto('JPEG'), 'incomplete'],
  ['a truncated PNG', () => pickTruncatedPhoto('PNG'), 'incomplete'],
  ['a truncated WebP', () => pickTruncatedPhoto('WEBP'), 'incomplete'],
  ['a file over 50 MB', () => createPickedFile(Buffer.alloc(50_000_001)), '50 MB'],
  [
    'a file over 50 MB of unreported size',
    () => ({ ...createPickedFile(Buffer.alloc(50_000_001)), byteCount: null }),
    '50 MB',
  ],
  ['an image over 120 megapixels', pickHugePng, '120 megapixels'],
])('%s is rejected with its cause and changes nothing', async (_, pickFile, expectedMessage) => {
  const page = await addPage(services, null, createPickedFile(encodeBlankPhoto(services.skia)));
  const pathsBefore = await listFilesRecursively(services.files, '');

  await expect(addPage(services, page.receiptId, pickFile())).rejects.toThrow(expectedMessage);

  expect(await listReceiptImages(services.db, page.receiptId)).toEqual([page]);
  expect(await listFilesRecursively(services.files, '')).toEqual(pathsBefore);
});

function pickBlankPhoto(options) {
  return createPickedFile(encodeBlankPhoto(services.skia, options));
}

test('a bad first photo leaves no draft', async () => {
  await expect(addPage(services, null, createPickedFile(Buffer.from('hello')))).rejects.toThrow();

  expect(await services.db.selectFrom('receipts').select('id').execute()).toEqual([]);
});

test('a sixth page is rejected', async () => {
  const { receiptId } = await addPage(services, null, pickBlankPhoto());
  for (let count = 1; count < 5; count++) await addPage(services, receiptId, pickBlankPhoto());

  await expect(addPage(services, receiptId, pickBlankPhoto())).rejects.toThrow('up to 5 pages');
});

test('a photo survives a crash before it has been decoded', async () => {
  const ports = await createTestPorts();
  const { db } = await startApp(ports);
  await new Promise((onCrash) => {
    const files = { ...ports.files, readBytes: () => new Promise(() => onCrash()) };
    void addPage({ ...ports, db, files }, null, pickBlankPhoto());
  });

  const restartedServices = await startApp(ports);
  const pendingImport = await findNextImport(restartedServices.db, []);
  await importPhoto(restartedServices, pendingImport);

  expect(await listReceiptImages(restartedServices.db, pendingImport.receiptId)).toHaveLength(1);
});

test('a receipt on a table is cropped to the paper', async () => {
  const page = await addPage(
    services,
    null,
    createPickedFile(readFileSync(getSamplePath('hardware'))),
  );

  const keptFraction = (page.width * page.height) / (1200 * 1600);
  expect(keptFraction).toBeGreaterThan(0.35);
  expect(keptFraction).toBeLessThan(0.6);
});

describe('a 420x4000 page', () => {
  let page;

  beforeEach(async () => {
    page = await addPage(services, null, pickBlankPhoto({ width: 420, height: 4000 }));
  });

  test('is read at full size', async () => {
    const { recognize } = services.textRecognizer;
    const recognizedSizes = [];
    services.textRecognizer.recognize = (imageUri) => {
      recognizedSizes.push(imageSize(readFileSync(fileURLToPath(imageUri))));
      return recognize(imageUri);
    };

    await readReceipt(services, page.receiptId);

    expect(recognizedSizes).toEqual([{ type: 'jpg', width: 420, height: 4000 }]);
  });

  test('is stored at 210x2000, which is too narrow', async () => {
    const storedSize = imageSize(await services.files.readBytes(page.filePath));

    expect(storedSize).toMatchObject({ width: 210, height: 2000 });
    expect(isPageTooNarrow(page)).toBe(true);
  });
});

test('a small photo that was not shrunk is not too narrow', async () => {
  expect(isPageTooNarrow(await addPage(services, null, pickBlankPhoto()))).toBe(false);
});
