import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { createNativeError } from '../../test/fixtures/native-error';
import { camera } from './camera';

const ANDROID_SHOT_PATH = '/storage/emulated/0/Android/data/app.id/files/Pictures/image-1.jpg';
const IOS_COPY_PATH = '/private/var/tmp/react-native-image-crop-picker/A 1.jpg';

beforeEach(() => jest.resetAllMocks());

function takePhotoAt(path) {
  ImagePicker.openCamera.mockResolvedValue({ path, size: 5, mime: 'image/jpeg', filename: null });
  return camera.takePhoto();
}

test.each([
  [IOS_COPY_PATH, 'file:///private/var/tmp/react-native-image-crop-picker/A%201.jpg'],
  [`file://${ANDROID_SHOT_PATH}`, `file://${ANDROID_SHOT_PATH}`],
])('the path %s becomes a file URI', async (path, uri) => {
  expect(await takePhotoAt(path)).toMatchObject({ uri, name: 'Photo', byteCount: 5 });
});

test.each([IOS_COPY_PATH, ANDROID_SHOT_PATH])('release deletes the copy at %s', async (path) => {
  await (await takePhotoAt(path)).release();
  expect(ImagePicker.cleanSingle).toHaveBeenCalledWith(path);
});

test("release keeps a file in the user's gallery", async () => {
  await (await takePhotoAt('file:///storage/emulated/0/DCIM/Camera/1.jpg')).release();
  expect(ImagePicker.cleanSingle).not.toHaveBeenCalled();
});

test('a cancelled camera gives null', async () => {
  ImagePicker.openCamera.mockRejectedValue(createNativeError('E_PICKER_CANCELLED'));
  expect(await camera.takePhoto()).toBeNull();
});

test.each([
  ['E_NO_CAMERA_PERMISSION', { permission: 'camera' }],
  ['E_NO_LIBRARY_PERMISSION', { permission: 'photos' }],
  ['E_CANNOT_SAVE_IMAGE', { message: 'Not enough storage' }],
  ['E_NO_IMAGE_DATA_FOUND', { message: "This file isn't an image." }],
  ['E_ACTIVITY_DOES_NOT_EXIST', { code: 'E_ACTIVITY_DOES_NOT_EXIST' }],
])('%s rejects with %j', async (code, expectedError) => {
  ImagePicker.openPicker.mockRejectedValue(createNativeError(code));
  await expect(camera.pickPhotos(5)).rejects.toMatchObject(expectedError);
});

test('only iOS asks the picker to convert and resize', async () => {
  ImagePicker.openPicker.mockResolvedValue([]);
  await camera.pickPhotos(5);
  const { forceJpg, compressImageMaxWidth } = ImagePicker.openPicker.mock.calls[0][0];
  expect({ forceJpg, compressImageMaxWidth }).toEqual(
    Platform.select({ ios: { forceJpg: true, compressImageMaxWidth: 4000 }, android: {} }),
  );
});

test("maxFiles stays within the limit of Android's photo picker", async () => {
  ImagePicker.openPicker.mockResolvedValue([]);
  await camera.pickPhotos(500);
  const { maxFiles } = ImagePicker.openPicker.mock.calls[0][0];
  expect(maxFiles).toBe(Platform.select({ ios: 500, android: 100 }));
});
