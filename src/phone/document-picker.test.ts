import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from './document-picker';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const OPTIONS = { mimeTypes: ['application/pdf'], isMultiple: true };
const COPY_PATH = 'cache/DocumentPicker/1.pdf';

test('a cancelled picker gives no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documentPicker.pickFiles(OPTIONS)).toEqual([]);
});

test("release deletes the picker's copy", async () => {
  await files.writeBytes(COPY_PATH, new Uint8Array(1));
  const assets = [{ uri: files.getUri(COPY_PATH), name: 'Invoice.pdf', size: 1 }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  const [file] = await documentPicker.pickFiles(OPTIONS);
  await file.release();
  expect(await files.getInfo(COPY_PATH)).toBeNull();
});
