import { createPickedFile, encodeBlankPhoto } from '../../../test/fixtures/photos';
import { createTestPorts } from '../../../test/stand-ins/test-ports';
import { startApp } from '../start-app';
import { addPage } from './add-page';
import { recropPage, replacePage, rotatePage } from './edit-page';
import { storeOriginal } from './originals';
import { getPage } from './page-rows';
import { prepareDocumentPage, preparePhotoPage } from './prepare-page';

const START_OF_SCAN = 0xda;
/** EXIF whose only entry points to a GPS directory with the latitude 52°31'12" N. */
const GPS_EXIF_HEX = [
  '457869660000 4d4d002a00000008',
  '0001 8825 0004 00000001 0000001a 00000000',
  '0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000038 00000000',
  '00000034 00000001 0000001f 00000001 0000000c 00000001',
].join('');
const METADATA_SEGMENTS = [
  { marker: 0xe1, payload: Buffer.from(GPS_EXIF_HEX.replaceAll(' ', ''), 'hex') },
  { marker: 0xe1, payload: Buffer.from('http://ns.adobe.com/xap/1.0/\0<exif:GPSLatitude/>') },
  { marker: 0xed, payload: Buffer.from('Photoshop 3.0\0') },
  { marker: 0xfe, payload: Buffer.from('Taken at home') },
];

let services;

beforeEach(async () => {
  services = await startApp(await createTestPorts());
});

function encodeTaggedPhoto() {
  const jpeg = encodeBlankPhoto(services.skia);
  const segments = METADATA_SEGMENTS.flatMap(({ marker, payload }) => [
    Buffer.from([0xff, marker, 0, payload.length + 2]),
    payload,
  ]);
  return new Uint8Array(Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]));
}

/** Every application and comment segment, except the JFIF header and the encoder's sRGB profile. */
function listMetadataSegments(jpeg) {
  const bytes = Buffer.from(jpeg);
  const segments = [];
  for (let offset = 2; bytes[offset + 1] !== START_OF_SCAN;) {
    const endOffset = offset + 2 + bytes.readUInt16BE(offset + 2);
    segments.push({ marker: bytes[offset + 1], payload: bytes.subarray(offset + 4, endOffset) });
    offset = endOffset;
  }
  return segments.filter(
    ({ marker, payload }) => marker >= 0xe0 && !/^(JFIF|ICC_PROFILE)/.test(payload.toString()),
  );
}

function pickTaggedPhoto() {
  return createPickedFile(encodeTaggedPhoto());
}

async function addAndEditPage(editPage) {
  const page = await addPage(services, null, pickTaggedPhoto());
  await editPage(page);
  return getPage(services.db, page);
}

async function importTaggedPhoto() {
  const originalPath = await storeOriginal(services, pickTaggedPhoto());
  return (await preparePhotoPage(services, originalPath)).pageFiles;
}

test('listMetadataSegments finds the metadata of the tagged photo', () => {
  expect(listMetadataSegments(encodeTaggedPhoto())).toEqual(METADATA_SEGMENTS);
});

test.each([
  ['an added page', () => addPage(services, null, pickTaggedPhoto())],
  [
    'a replaced page',
    () => addAndEditPage((page) => replacePage(services, page, pickTaggedPhoto())),
  ],
  ['a rotated page', () => addAndEditPage((page) => rotatePage(services, page))],
  ['a re-cropped page', () => addAndEditPage((page) => recropPage(services, page, page.crop))],
  ['an imported photo', importTaggedPhoto],
  [
    'a document page',
    async () => (await prepareDocumentPage(services, encodeTaggedPhoto(), null)).pageFiles,
  ],
])('%s and its thumbnail hold no GPS or other metadata', async (_, storePage) => {
  const { filePath, thumbnailPath } = await storePage();

  expect(listMetadataSegments(await services.files.readBytes(filePath))).toEqual([]);
  expect(listMetadataSegments(await services.files.readBytes(thumbnailPath))).toEqual([]);
});
