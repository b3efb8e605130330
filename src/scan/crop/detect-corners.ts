import type { SkImage } from '@shopify/react-native-skia';
import type { Quad } from '../../model/geometry';
import type { SkiaApi } from '../../ports/skia';
import { findCorners } from './find-corners';
import { samplePixels } from './sample-pixels';

/**
 * Returns the receipt's corners as fractions of `photo`, clockwise from the top left, with no
 * margin. Null means: keep the whole image.
 */
export function detectReceiptCorners(skia: SkiaApi, photo: SkImage): Quad | null {
  return findCorners((region) => samplePixels(skia, photo, region));
}
