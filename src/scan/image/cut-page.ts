import type { SkImage } from '@shopify/react-native-skia';
import { rotateUnitQuad, type Quad } from '../../model/geometry';
import {
  isWholePhoto,
  OCR_MAX_SIDE,
  rotateCrop,
  WHOLE_PHOTO_CORNERS,
  type PageCrop,
} from '../../model/receipt-image';
import type { SkiaApi } from '../../ports/skia';
import { addCropMargin } from '../crop/crop-margin';
import { detectReceiptCorners } from '../crop/detect-corners';
import { extractExifRotation } from './exif-rotation';
import { runStage } from './run-stage';
import { decodePhoto, getImageSize } from './skia-images';
import { straightenPhoto } from './transform-image';

function detectCropCorners(skia: SkiaApi, photo: SkImage): Quad {
  const corners = detectReceiptCorners(skia, photo);
  return corners ? addCropMargin(corners, getImageSize(photo)) : WHOLE_PHOTO_CORNERS;
}

function isIdentityCrop(photo: SkImage, { corners, quarterTurns }: PageCrop): boolean {
  const isWithinLimit = Math.max(photo.width(), photo.height()) <= OCR_MAX_SIDE;
  return isWithinLimit && quarterTurns === 0 && isWholePhoto(corners);
}

/** Converts a crop of the upright photo to one of its pixels before `exifTurns` are applied. */
function undoExifRotation(crop: PageCrop, exifTurns: number): PageCrop {
  return {
    ...rotateCrop(crop, exifTurns),
    corners: rotateUnitQuad(crop.corners, (4 - exifTurns) % 4),
  };
}

/** Without `requestedCrop`, cuts along the detected edges. The caller must dispose of `page`. */
export async function cutPage(skia: SkiaApi, photoBytes: Uint8Array, requestedCrop?: PageCrop) {
  const { untaggedBytes, exifTurns } = extractExifRotation(photoBytes);
  const photo = await runStage(() => decodePhoto(skia, untaggedBytes));
  let page: SkImage | undefined;
  try {
    const crop = requestedCrop ?? {
      corners: rotateUnitQuad(await runStage(() => detectCropCorners(skia, photo)), exifTurns),
      quarterTurns: 0,
    };
    const pixelCrop = undoExifRotation(crop, exifTurns);
    page = isIdentityCrop(photo, pixelCrop)
      ? photo
      : await runStage(() => straightenPhoto(skia, photo, pixelCrop, OCR_MAX_SIDE));
    return { crop, page };
  } finally {
    if (page !== photo) photo.dispose();
  }
}
