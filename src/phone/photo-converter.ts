import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { UserFacingError } from '../model/errors';
import { limitLongSide } from '../model/geometry';
import type { PhotoConverter } from '../ports/camera';
import { mapWriteError } from './files';

const JPEG_QUALITY = 0.92;

export const photoConverter: PhotoConverter = {
  async convertToJpeg(imageUri, maxSide) {
    const context = ImageManipulator.manipulate(imageUri);
    const nativeObjects: { release(): void }[] = [context];
    try {
      const decoded = await context.renderAsync().catch((cause: unknown) => {
        throw new UserFacingError("This phone can't open this image format.", { cause });
      });
      nativeObjects.push(decoded);
      const resized = await context.resize(limitLongSide(decoded, maxSide)).renderAsync();
      nativeObjects.push(resized);
      const { uri } = await mapWriteError(() =>
        resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
      );
      const savedFile = new File(uri);
      return await savedFile.bytes().finally(() => savedFile.delete());
    } finally {
      for (const nativeObject of nativeObjects) nativeObject.release();
    }
  },
};
