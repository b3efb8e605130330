import type { SkImage } from '@shopify/react-native-skia';
import { limitLongSide, type Size } from '../../model/geometry';
import type { SkiaApi } from '../../ports/skia';
import { decodePhoto, drawImage } from './skia-images';

const STORED_MAX_SIDE = 2000;
const JPEG_QUALITY = 80;
/** Three times the size that the list shows. */
const THUMBNAIL_SIZE: Size = { width: 120, height: 156 };

interface RenderedPage extends Size {
  jpeg: Uint8Array;
  thumbnailJpeg: Uint8Array;
}

/** Scales `image` to cover `size`, aligned to the top. */
function scaleImage(skia: SkiaApi, image: SkImage, size: Size): SkImage {
  const scale = Math.max(size.width / image.width(), size.height / image.height());
  return drawImage(skia, size, (canvas) => {
    canvas.translate((size.width - image.width() * scale) / 2, 0);
    canvas.scale(scale, scale);
    canvas.drawImageOptions(image, 0, 0, skia.FilterMode.Linear, skia.MipmapMode.Nearest);
  });
}

/** Encodes a photo as an upright page and its thumbnail. Re-encoding drops all metadata. */
export function renderPage(skia: SkiaApi, photoBytes: Uint8Array): RenderedPage {
  const photo = decodePhoto(skia, photoBytes);
  let page: SkImage | undefined;
  let thumbnail: SkImage | undefined;
  try {
    const size = limitLongSide({ width: photo.width(), height: photo.height() }, STORED_MAX_SIDE);
    page = scaleImage(skia, photo, size);
    thumbnail = scaleImage(skia, page, THUMBNAIL_SIZE);
    return {
      ...size,
      jpeg: page.encodeToBytes(skia.ImageFormat.JPEG, JPEG_QUALITY),
      thumbnailJpeg: thumbnail.encodeToBytes(skia.ImageFormat.JPEG, JPEG_QUALITY),
    };
  } finally {
    photo.dispose();
    page?.dispose();
    thumbnail?.dispose();
  }
}
