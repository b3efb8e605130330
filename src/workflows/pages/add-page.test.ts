import { imageSize } from 'image-size';
import { listFilesRecursively } from '../../../dev/stand-ins/archiver';
import {
  addExifOrientation,
  createPickedFile,
  encodeBlankPhoto,
} from '../../../test/fixtures/photos';
import { createTestPorts } from '../../../test/stand-ins/test-ports';
import { listReceiptImages } from '../../storage/receipt-images';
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
  ['an image over 120 megapixels', pickHugePng, '120 megapixels'],
])('%s is rejected with its cause and changes nothing', async (_, pickFile, expectedMessage) => {
  const page = await addPage(services, null, createPickedFile(encodeBlankPhoto(services.skia)));
  const pathsBefore = await listFilesRecursively(services.files, '');

  await expect(addPage(services, page.receiptId, pickFile())).rejects.toThrow(expectedMessage);

  expect(await listReceiptImages(services.db, page.receiptId)).toEqual([page]);
  expect(await listFilesRecursively(services.files, '')).toEqual(pathsBefore);
});
