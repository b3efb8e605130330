import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../model/geometry';
import type { SkiaApi } from '../../ports/skia';
import { DamagedPhotoError } from './inspect-photo';

/** The result is upright, whatever the EXIF orientation. The caller must dispose of it. */
export function decodePhoto(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const data = skia.Skia.Data.fromBytes(bytes);
  const encodedImage = skia.Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!encodedImage) throw new DamagedPhotoError();
  // Native Skia decodes lazily, and again at each draw if the pixels don't fit its cache.
  return consumeImage(encodedImage, (image) =>
    drawImage(skia, getImageSize(image), (canvas) => canvas.drawImage(image, 0, 0)),
  );
}

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Passes `image` to the synchronous `operation`, and then disposes of it. */
export function consumeImage<Result>(
  image: SkImage,
  operation: (image: SkImage) => Result,
): Result {
  try {
    return operation(image);
  } finally {
    image.dispose();
  }
}

/** Returns what `draw` paints on a white canvas of `size`. The caller must dispose of it. */
export function drawImage(
  { Skia }: SkiaApi,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  const surface = Skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error(`Surface.Make failed for ${size.width}x${size.height}`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color('white'));
    draw(canvas);
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}
