import { exportFile, startWithReceipts } from '../../../test/fixtures/exports';
import {
  addExifOrientation,
  createPickedFile,
  encodeBlankPhoto,
} from '../../../test/fixtures/photos';
import { printer } from '../../../test/stand-ins/printer';
import { addPage } from '../pages/add-page';

const LOCATION_TEXT = 'GPS 49.2827 N 123.1207 W';

/** A photo with an EXIF segment, and a comment segment that holds `LOCATION_TEXT`. */
function encodePhotoWithMetadata(skia) {
  const jpeg = addExifOrientation(encodeBlankPhoto(skia, { color: 'teal' }), 6);
  const comment = [0xff, 0xfe, 0, LOCATION_TEXT.length + 2, ...Buffer.from(LOCATION_TEXT)];
  return new Uint8Array([...jpeg.subarray(0, 2), ...comment, ...jpeg.subarray(2)]);
}

async function startWithScannedDraft() {
  const services = await startWithReceipts([{ id: 'draft', status: 'draft' }], { printer });
  const photo = createPickedFile(encodePhotoWithMetadata(services.skia));
  return { services, image: await addPage(services, 'draft', photo) };
}

describe.each(['pdf', 'zip'])('%s', (format) => {
  test("holds the page's image without the photo's metadata", async () => {
    const { services, image } = await startWithScannedDraft();

    const { bytes } = await exportFile(services, format, { includeDrafts: true });

    expect(bytes.includes(await services.files.readBytes(image.filePath))).toBe(true);
    expect(bytes.includes('Exif\0\0')).toBe(false);
    expect(bytes.includes(LOCATION_TEXT)).toBe(false);
  });

  test("never holds a draft's uncropped original", async () => {
    const { services, image } = await startWithScannedDraft();
    const original = await services.files.readBytes(image.originalPath);

    const { bytes } = await exportFile(services, format, { includeDrafts: true });

    expect(bytes.includes(original)).toBe(false);
  });
});
