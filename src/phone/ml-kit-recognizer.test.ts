import TextRecognition from '@react-native-ml-kit/text-recognition';
import { createPageText } from '../model/recognized-text';
import { files } from './files';
import { mlKitRecognizer } from './ml-kit-recognizer';

const imageUri = files.getUri('images/page.jpg');
const recognize = jest.spyOn(TextRecognition, 'recognize');

beforeEach(async () => {
  recognize.mockReset().mockResolvedValue({ text: '', blocks: [] });
  await files.writeBytes('images/page.jpg', new Uint8Array(1));
});

test('a line without geometry is kept', async () => {
  const line = { text: 'TOTAL', elements: [{ text: 'TOTAL' }], recognizedLanguages: [] };
  recognize.mockResolvedValue({ text: 'TOTAL', blocks: [{ text: 'TOTAL', lines: [line] }] });
  const result = await mlKitRecognizer.recognize(imageUri);
  expect(createPageText(result, { width: 1, height: 1 }).lines).toEqual([{ text: 'TOTAL' }]);
});

test.each([
  [undefined, 'Latin'],
  ['japanese', 'Japanese'],
])('the script %s is passed as %s', async (script, expectedName) => {
  await mlKitRecognizer.recognize(imageUri, script);
  expect(recognize).toHaveBeenCalledWith(imageUri, expectedName);
});

test.each(['https://localhost/page.jpg', files.getUri('images/missing.jpg')])(
  '%s never reaches the native module',
  async (uri) => {
    await expect(mlKitRecognizer.recognize(uri)).rejects.toThrow('existing local file');
    expect(recognize).not.toHaveBeenCalled();
  },
);
