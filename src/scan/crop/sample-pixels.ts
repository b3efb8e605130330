import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../model/geometry';
import type { SkiaApi } from '../../ports/skia';
import { drawImage } from '../image/skia-images';
import { BLOCK_SIDE, CELL_SIDE, type Pixels } from './grid';

/** A constant pixel count makes the detector's time independent of the photo's size and shape. */
const SAMPLE_PIXEL_COUNT = 100_000;
const PIXELS_PER_BLOCK = CELL_SIDE * BLOCK_SIDE;
const MAX_ASPECT_RATIO = 16;

/** Both sides are a whole number of blocks. */
export function getSampleSize({ width, height }: Size): Size {
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(1 / MAX_ASPECT_RATIO, width / height));
  const roundToBlocks = (side: number) => Math.round(side / PIXELS_PER_BLOCK) * PIXELS_PER_BLOCK;
  return {
    width: roundToBlocks(Math.sqrt(SAMPLE_PIXEL_COUNT * aspectRatio)),
    height: roundToBlocks(Math.sqrt(SAMPLE_PIXEL_COUNT / aspectRatio)),
  };
}

function resizeImage(skia: SkiaApi, image: SkImage, size: Size): SkImage {
  return drawImage(skia, size, (canvas) => {
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, skia.FilterMode.Linear, skia.MipmapMode.None);
  });
}

export function readResizedPixels(skia: SkiaApi, image: SkImage, size: Size): Pixels {
  const resized = resizeImage(skia, image, size);
  try {
    const rgba = resized.readPixels(0, 0, {
      ...size,
      colorType: skia.ColorType.RGBA_8888,
      alphaType: skia.AlphaType.Unpremul,
    });
    if (!rgba) throw new Error(`readPixels failed for ${size.width}x${size.height}`);
    return { ...size, rgba: new Uint8Array(rgba) };
  } finally {
    resized.dispose();
  }
}

/** Returns a small copy of `photo`, supersampled 2×, which costs far less than mipmaps. */
export function samplePixels(skia: SkiaApi, photo: SkImage): Pixels {
  const size = getSampleSize({ width: photo.width(), height: photo.height() });
  const supersampled = resizeImage(skia, photo, { width: 2 * size.width, height: 2 * size.height });
  try {
    return readResizedPixels(skia, supersampled, size);
  } finally {
    supersampled.dispose();
  }
}
