import type { SkImage } from '@shopify/react-native-skia';
import { getBoundingFrame, type Point, type Quad } from '../../model/geometry';
import type { SkiaApi } from '../../ports/skia';
import { drawImage } from '../image/skia-images';

const SIDE = 64;

/** Fractions of `photo`, clockwise from the top left. Null means: keep the whole image. */
export function detectReceiptCorners(skia: SkiaApi, photo: SkImage): Quad | null {
  const size = { width: SIDE, height: SIDE };
  const copy = drawImage(skia, size, (canvas) => {
    canvas.scale(SIDE / photo.width(), SIDE / photo.height());
    canvas.drawImageOptions(photo, 0, 0, skia.FilterMode.Linear, skia.MipmapMode.None);
  });
  const rgba = copy.readPixels(0, 0, {
    ...size,
    colorType: skia.ColorType.RGBA_8888,
    alphaType: skia.AlphaType.Unpremul,
  })!;
  copy.dispose();
  const brightPoints: Point[] = [];
  for (let index = 0; index < SIDE * SIDE; index++) {
    if (rgba[index * 4 + 2]! < 170) continue;
    brightPoints.push({ x: (index % SIDE) / (SIDE - 1), y: Math.floor(index / SIDE) / (SIDE - 1) });
  }
  if (brightPoints.length < SIDE * 4) return null;
  const { left, top, width, height } = getBoundingFrame(brightPoints);
  if (width * height > 0.9) return null;
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
}
