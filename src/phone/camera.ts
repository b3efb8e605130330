import { Linking, Platform } from 'react-native';
import ImagePicker, { type Image } from 'react-native-image-crop-picker';
import { PermissionDeniedError, StorageFullError, UserFacingError } from '../model/errors';
import { OCR_MAX_SIDE } from '../model/receipt-image';
import type { Camera } from '../ports/camera';
import type { PickedFile } from '../ports/files';
import { getErrorCode } from './error-code';
import { encodePath } from './file-uris';

/** Android's photo picker throws above `MediaStore.getPickImagesMaxLimit()`. */
const MAX_PICK_COUNT = Platform.OS === 'android' ? 100 : Infinity;
/** On Android 9 and older, the picker returns the user's own gallery file, which must stay. */
const PICKER_COPY_PATH =
  /\/react-native-image-crop-picker\/|\/Android\/data\/[^/]+\/(cache\/temp|files\/Pictures)\//;

function getPickerOptions() {
  // Android must not compress: it would leave the full-size copy behind without returning its path.
  if (Platform.OS === 'android') return { mediaType: 'photo' } as const;
  return {
    mediaType: 'photo',
    forceJpg: true,
    compressImageQuality: 0.92,
    compressImageMaxWidth: OCR_MAX_SIDE,
    compressImageMaxHeight: OCR_MAX_SIDE,
  } as const;
}

function convertImage(image: Image): PickedFile {
  // The path is never percent-encoded. It is bare on iOS and has the prefix on Android.
  const filePath = image.path.replace(/^file:\/\//, '');
  return {
    uri: `file://${encodePath(filePath)}`,
    name: image.filename ?? 'Photo',
    byteCount: image.size,
    async release() {
      if (!PICKER_COPY_PATH.test(filePath)) return;
      await Promise.allSettled([ImagePicker.cleanSingle(filePath)]);
    },
  };
}

async function runPicker(openPicker: () => Promise<Image[]>): Promise<PickedFile[]> {
  try {
    return (await openPicker()).map(convertImage);
  } catch (cause) {
    switch (getErrorCode(cause)) {
      case 'E_PICKER_CANCELLED':
        return [];
      case 'E_NO_CAMERA_PERMISSION':
        throw new PermissionDeniedError('camera');
      case 'E_NO_LIBRARY_PERMISSION':
        throw new PermissionDeniedError('photos');
      case 'E_CANNOT_SAVE_IMAGE':
        throw new StorageFullError({ cause });
      case 'E_NO_IMAGE_DATA_FOUND':
        throw new UserFacingError("This file isn't an image.", { cause });
      default:
        throw cause;
    }
  }
}

export const camera: Camera = {
  async takePhoto() {
    const [photo] = await runPicker(async () => [await ImagePicker.openCamera(getPickerOptions())]);
    return photo ?? null;
  },
  pickPhotos(maxCount) {
    return runPicker(() =>
      ImagePicker.openPicker({
        ...getPickerOptions(),
        multiple: true,
        maxFiles: Math.min(maxCount, MAX_PICK_COUNT),
      }),
    );
  },
  openSettings() {
    return Linking.openSettings();
  },
};
