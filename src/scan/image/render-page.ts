import type { SkImage } from '@shopify/react-native-skia';
import pLimit from 'p-limit';
import { limitLongSide, type Size } from '../../model/geometry';
import { STORED_MAX_SIDE, WHOLE_PHOTO_CORNERS, type PageCrop } from '../../model/receipt-image';
import type { SkiaApi } from '../../ports/skia';
import { cutPage } from './cut-page';
import { runStage } from './run-stage';
import { consumeImage, decodePhoto, getImageSize } from './skia-images';
import { scaleImage } from './transform-image';

const STORED_JPEG_QUALITY = 80;
const OCR_JPEG_QUALITY = 92;
/** Three times the size that the list shows. */
const THUMBNAIL_SIZE: Size = { width: 120, height: 156 };

/** A decoded photo takes up to 64 MB, so Capture and a running import must not hold one each. */
const runExclusively = pLimit(1);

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

function encodeScaledImage(skia: SkiaApi, image: SkImage, size: Size): EncodedImage {
  return consumeImage(scaleImage(skia, image, size), (scaledImage) =>
    encodeImage(skia, scaledImage, STORED_JPEG_QUALITY),
  );
}

function encodeStoredImages(skia: SkiaApi, page: SkImage) {
  const encodeCopies = (storedImage: SkImage) => ({
    storedCopy: encodeImage(skia, storedImage, STORED_JPEG_QUALITY),
    thumbnail: encodeScaledImage(skia, storedImage, THUMBNAIL_SIZE),
  });
  if (Math.max(page.width(), page.height()) <= STORED_MAX_SIDE) return encodeCopies(page);
  const storedSize = limitLongSide(getImageSize(page), STORED_MAX_SIDE);
  return consumeImage(scaleImage(skia, page, storedSize), encodeCopies);
}

/**
 * Decodes a photo once and encodes its page in each size, which drops all metadata. Without
 * `requestedCrop`, the page is cropped to the receipt's detected edges.
 */
export function renderPage(
  skia: SkiaApi,
  photoBytes: Uint8Array,
  requestedCrop?: PageCrop,
): Promise<RenderedPage> {
  return runExclusively(async () => {
    const { crop, page } = await cutPage(skia, photoBytes, requestedCrop);
    try {
      const ocrCopy = await runStage(() => encodeImage(skia, page, OCR_JPEG_QUALITY));
      return { crop, ocrCopy, ...(await runStage(() => encodeStoredImages(skia, page))) };
    } finally {
      page.dispose();
    }
  });
}

/** Renders an image that is already cropped, turned clockwise by `quarterTurns`. */
export function renderRotatedPage(
  skia: SkiaApi,
  imageBytes: Uint8Array,
  quarterTurns: number,
): Promise<RenderedPage> {
  return renderPage(skia, imageBytes, { corners: WHOLE_PHOTO_CORNERS, quarterTurns });
}

export async function rotateOcrCopy(
  skia: SkiaApi,
  ocrCopy: EncodedImage,
  quarterTurns: number,
): Promise<EncodedImage> {
  if (quarterTurns === 0) return ocrCopy;
  return runExclusively(async () => {
    const crop = { corners: WHOLE_PHOTO_CORNERS, quarterTurns };
    const { page } = await cutPage(skia, ocrCopy.jpeg, crop);
    return consumeImage(page, () => encodeImage(skia, page, OCR_JPEG_QUALITY));
  });
}

/** The whole photo, upright, without metadata, and with a long side of at most `maxSide`. */
export function renderWholePhoto(
  skia: SkiaApi,
  photoBytes: Uint8Array,
  maxSide: number,
): Promise<EncodedImage> {
  return runExclusively(() =>
    consumeImage(decodePhoto(skia, photoBytes), (photo) =>
      encodeScaledImage(skia, photo, limitLongSide(getImageSize(photo), maxSide)),
    ),
  );
}
