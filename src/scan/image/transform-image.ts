import type { MipmapMode, SkCanvas, SkImage } from '@shopify/react-native-skia';
import { limitLongSide, mapQuad, rotateCorners, scalePoint, type Size } from '../../model/geometry';
import type { PageCrop } from '../../model/receipt-image';
import type { SkiaApi } from '../../ports/skia';
import { createStraighteningMatrix, getStraightenedSize } from './perspective';
import { drawImage, getImageSize } from './skia-images';

/** `image` must be opaque: its pixels replace the canvas's, which is faster than blending. */
function resampleImage(skia: SkiaApi, canvas: SkCanvas, image: SkImage, mipmapMode: MipmapMode) {
  const paint = skia.Skia.Paint();
  paint.setBlendMode(skia.BlendMode.Src);
  canvas.drawImageOptions(image, 0, 0, skia.FilterMode.Linear, mipmapMode, paint);
  paint.dispose();
}

/** Scales `image` to cover `size`, aligned to the top. The caller must dispose of the result. */
export function scaleImage(skia: SkiaApi, image: SkImage, size: Size): SkImage {
  const scale = Math.max(size.width / image.width(), size.height / image.height());
  // Down to half the size, linear filtering alone skips no pixel, and is sharper than a mipmap.
  const mipmapMode = scale < 0.5 ? skia.MipmapMode.Nearest : skia.MipmapMode.None;
  return drawImage(skia, size, (canvas) => {
    canvas.translate((size.width - image.width() * scale) / 2, 0);
    canvas.scale(scale, scale);
    resampleImage(skia, canvas, image, mipmapMode);
  });
}

/** Cuts `crop` out of `photo` as an upright rectangle. The caller must dispose of the result. */
export function straightenPhoto(
  skia: SkiaApi,
  photo: SkImage,
  crop: PageCrop,
  maxSide: number,
): SkImage {
  const pixelCorners = mapQuad(crop.corners, (corner) => scalePoint(corner, getImageSize(photo)));
  const corners = rotateCorners(pixelCorners, crop.quarterTurns);
  const size = limitLongSide(getStraightenedSize(corners), maxSide);
  return drawImage(skia, size, (canvas) => {
    canvas.concat(createStraighteningMatrix(corners, size));
    resampleImage(skia, canvas, photo, skia.MipmapMode.None);
  });
}
