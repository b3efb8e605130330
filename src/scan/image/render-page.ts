import type { SkImage } from '@shopify/react-native-skia';
import { limitLongSide, mapQuad, rotateCorners, scalePoint, type Size } from '../../model/geometry';
import { STORED_MAX_SIDE, WHOLE_PHOTO_CORNERS, type PageCrop } from '../../model/receipt-image';
import type { SkiaApi } from '../../ports/skia';
import { addCropMargin } from '../crop/crop-margin';
import { detectReceiptCorners } from '../crop/detect-corners';
import { createStraighteningMatrix, getStraightenedSize } from './perspective';
import { consumeImage, decodePhoto, drawImage, getImageSize } from './skia-images';

export const OCR_MAX_SIDE = 4000;
const PREVIEW_MAX_SIDE = 1600;
const STORED_JPEG_QUALITY = 80;
const OCR_JPEG_QUALITY = 92;
/** Three times the size that the list shows. */
const THUMBNAIL_SIZE: Size = { width: 120, height: 156 };

export interface EncodedImage extends Size {
  jpeg: Uint8Array;
}

export interface RenderedPage {
  crop: PageCrop;
  /** The straightened page before it is shrunk for storage. */
  ocrCopy: EncodedImage;
  storedCopy: EncodedImage;
  thumbnail: EncodedImage;
}

function encodeImage(skia: SkiaApi, image: SkImage, quality: number): EncodedImage {
  return { ...getImageSize(image), jpeg: image.encodeToBytes(skia.ImageFormat.JPEG, quality) };
}

/** Scales `image` to cover `size`, aligned to the top. */
function scaleImage(skia: SkiaApi, image: SkImage, size: Size): SkImage {
  const scale = Math.max(size.width / image.width(), size.height / image.height());
  // Down to half the size, linear filtering alone skips no pixel, and is sharper than a mipmap.
  const mipmapMode = scale < 0.5 ? skia.MipmapMode.Nearest : skia.MipmapMode.None;
  return drawImage(skia, size, (canvas) => {
    canvas.translate((size.width - image.width() * scale) / 2, 0);
    canvas.scale(scale, scale);
    canvas.drawImageOptions(image, 0, 0, skia.FilterMode.Linear, mipmapMode);
  });
}

function straightenPhoto(skia: SkiaApi, photo: SkImage, crop: PageCrop): SkImage {
  const pixelCorners = mapQuad(crop.corners, (corner) => scalePoint(corner, getImageSize(photo)));
  const corners = rotateCorners(pixelCorners, crop.quarterTurns);
  const size = limitLongSide(getStraightenedSize(corners), OCR_MAX_SIDE);
  return drawImage(skia, size, (canvas) => {
    canvas.concat(createStraighteningMatrix(corners, size));
    canvas.drawImageOptions(photo, 0, 0, skia.FilterMode.Linear, skia.MipmapMode.None);
  });
}

function detectCrop(skia: SkiaApi, photo: SkImage): PageCrop {
  const corners = detectReceiptCorners(skia, photo);
  return {
    corners: corners ? addCropMargin(corners, getImageSize(photo)) : WHOLE_PHOTO_CORNERS,
    quarterTurns: 0,
  };
}

function encodeStoredImages(skia: SkiaApi, page: SkImage) {
  const storedSize = limitLongSide(getImageSize(page), STORED_MAX_SIDE);
  return consumeImage(scaleImage(skia, page, storedSize), (storedImage) => ({
    storedCopy: encodeImage(skia, storedImage, STORED_JPEG_QUALITY),
    thumbnail: consumeImage(scaleImage(skia, storedImage, THUMBNAIL_SIZE), (thumbnail) =>
      encodeImage(skia, thumbnail, STORED_JPEG_QUALITY),
    ),
  }));
}

/**
 * Decodes a photo once and encodes its page in each size, which drops all metadata. Without
 * `requestedCrop`, the page is cropped to the receipt's detected edges.
 */
export function renderPage(
  skia: SkiaApi,
  photoBytes: Uint8Array,
  requestedCrop?: PageCrop,
): RenderedPage {
  const { crop, page } = consumeImage(decodePhoto(skia, photoBytes), (photo) => {
    const appliedCrop = requestedCrop ?? detectCrop(skia, photo);
    return { crop: appliedCrop, page: straightenPhoto(skia, photo, appliedCrop) };
  });
  return consumeImage(page, () => ({
    crop,
    ocrCopy: encodeImage(skia, page, OCR_JPEG_QUALITY),
    ...encodeStoredImages(skia, page),
  }));
}

/** Renders an image that is already cropped, turned clockwise by `quarterTurns`. */
export function renderRotatedPage(
  skia: SkiaApi,
  imageBytes: Uint8Array,
  quarterTurns: number,
): RenderedPage {
  return renderPage(skia, imageBytes, { corners: WHOLE_PHOTO_CORNERS, quarterTurns });
}

export function rotateOcrCopy(
  skia: SkiaApi,
  ocrCopy: EncodedImage,
  quarterTurns: number,
): EncodedImage {
  if (quarterTurns === 0) return ocrCopy;
  const rotatedImage = consumeImage(decodePhoto(skia, ocrCopy.jpeg), (image) =>
    straightenPhoto(skia, image, { corners: WHOLE_PHOTO_CORNERS, quarterTurns }),
  );
  return consumeImage(rotatedImage, (image) => encodeImage(skia, image, OCR_JPEG_QUALITY));
}

/** The whole photo, upright and small enough to display. */
export function renderPreview(skia: SkiaApi, photoBytes: Uint8Array): EncodedImage {
  const preview = consumeImage(decodePhoto(skia, photoBytes), (photo) =>
    scaleImage(skia, photo, limitLongSide(getImageSize(photo), PREVIEW_MAX_SIDE)),
  );
  return consumeImage(preview, (image) => encodeImage(skia, image, STORED_JPEG_QUALITY));
}
