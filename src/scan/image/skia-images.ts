import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../model/geometry';
import type { SkiaApi } from '../../ports/skia';
import { DamagedPhotoError } from './inspect-photo';

/** The result is upright, whatever the EXIF orientation. The caller must dispose of it. */
export function decodePhoto({ Skia }: SkiaApi, bytes: Uint8Array): SkImage {
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new DamagedPhotoError();
  return image;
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
