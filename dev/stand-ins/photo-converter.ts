import { UserFacingError } from '../../src/model/errors';
import { limitLongSide } from '../../src/model/geometry';
import type { PhotoConverter } from '../../src/ports/camera';

export const photoConverter: PhotoConverter = {
  async convertToJpeg(imageUri, maxSide) {
    const response = await fetch(imageUri);
    const bitmap = await createImageBitmap(await response.blob()).catch((cause: unknown) => {
      throw new UserFacingError("This browser can't open this image format.", { cause });
    });
    const { width, height } = limitLongSide(bitmap, maxSide);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error(`No 2d context for a ${width}x${height} canvas`);
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
    return new Uint8Array(await jpeg.arrayBuffer());
  },
};
