import { ImageManipulator } from 'expo-image-manipulator';
import { createNativeError } from '../../test/fixtures/native-error';
import { files } from './files';
import { photoConverter } from './photo-converter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OUTPUT_PATH = 'cache/ImageManipulator/1.jpg';
const JPEG_BYTES = new Uint8Array([0xff, 0xd8]);

let context;

beforeEach(async () => {
  await files.writeBytes(OUTPUT_PATH, JPEG_BYTES);
  const saveAsync = async () => ({ uri: files.getUri(OUTPUT_PATH) });
  context = {
    renderAsync: jest.fn(async () => ({ width: 6000, height: 8000, saveAsync, release() {} })),
    resize: jest.fn().mockReturnThis(),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
});

test('the long side is limited to maxSide', async () => {
  await photoConverter.convertToJpeg('file:///photo', 4000);
  expect(context.resize).toHaveBeenCalledWith({ width: 3000, height: 4000 });
});

test("the result is returned and the library's file is deleted", async () => {
  expect(await photoConverter.convertToJpeg('file:///photo', 4000)).toEqual(JPEG_BYTES);
  expect(await files.getInfo(OUTPUT_PATH)).toBeNull();
});

test('an image that the platform cannot decode gets a message for the user', async () => {
  context.renderAsync.mockRejectedValue(createNativeError('ERR_IMAGE_LOADING_FAILED'));
  await expect(photoConverter.convertToJpeg('file:///photo', 4000)).rejects.toThrow("can't open");
});
