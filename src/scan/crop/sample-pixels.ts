import type { SkImage } from '@shopify/react-native-skia';
import type { Frame, Size } from '../../model/geometry';
import type { SkiaApi } from '../../ports/skia';
import { consumeImage, drawImage } from '../image/skia-images';
import { PIXELS_PER_BLOCK, WHOLE_REGION, type Pixels } from './grid';

/** A constant pixel count makes the detector's time independent of the photo's size and shape. */
const SAMPLE_PIXEL_COUNT = 100_000;
/** The receipt fills a zoomed region, so fewer pixels resolve it. */
const ZOOMED_PIXEL_COUNT = 70_000;
const MAX_ASPECT_RATIO = 16;

/** Both sides are a whole number of blocks. */
export function getSampleSize({ width, height }: Size, pixelCount = SAMPLE_PIXEL_COUNT): Size {
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(1 / MAX_ASPECT_RATIO, width / height));
  const roundToBlocks = (side: number) => Math.round(side / PIXELS_PER_BLOCK) * PIXELS_PER_BLOCK;
  return {
    width: roundToBlocks(Math.sqrt(pixelCount * aspectRatio)),
    height: roundToBlocks(Math.sqrt(pixelCount / aspectRatio)),
  };
}

/** Scales `region`, in fractions of `image`, to `size`. */
function resizeImage(skia: SkiaApi, image: SkImage, size: Size, region = WHOLE_REGION): SkImage {
  return drawImage(skia, size, (canvas) => {
    canvas.scale(size.width / region.width, size.height / region.height);
    canvas.translate(-region.left, -region.top);
    canvas.scale(1 / image.width(), 1 / image.height());
    canvas.drawImageOptions(image, 0, 0, skia.FilterMode.Linear, skia.MipmapMode.None);
  });
}

export function readResizedPixels(skia: SkiaApi, image: SkImage, size: Size): Pixels {
  const rgba = consumeImage(resizeImage(skia, image, size), (resized) =>
    resized.readPixels(0, 0, {
      ...size,
      colorType: skia.ColorType.RGBA_8888,
      alphaType: skia.AlphaType.Unpremul,
    }),
  );
  if (!rgba) throw new Error(`readPixels failed for ${size.width}x${size.height}`);
  return { ...size, rgba: new Uint8Array(rgba) };
}

/** Returns a small copy of `region` of `photo`. Supersampling 2× costs far less than mipmaps. */
export function samplePixels(skia: SkiaApi, photo: SkImage, region: Frame): Pixels {
  const regionSize = {
    width: region.width * photo.width(),
    height: region.height * photo.height(),
  };
  const isZoomed = region.width * region.height < 1;
  const size = getSampleSize(regionSize, isZoomed ? ZOOMED_PIXEL_COUNT : SAMPLE_PIXEL_COUNT);
  const doubledSize = { width: 2 * size.width, height: 2 * size.height };
  return consumeImage(resizeImage(skia, photo, doubledSize, region), (supersampled) =>
    readResizedPixels(skia, supersampled, size),
  );
}
