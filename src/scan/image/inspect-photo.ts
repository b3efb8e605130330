import { imageSize } from 'image-size';
import { UserFacingError } from '../../model/errors';
import type { Size } from '../../model/geometry';
import { isJpegComplete, isPngComplete, isWebpComplete } from './truncation';

const MAX_PHOTO_BYTES = 50_000_000;
const MAX_PHOTO_PIXELS = 120_000_000;

/** The formats that Skia decodes. */
const COMPLETENESS_CHECKS: Record<string, (bytes: Uint8Array) => boolean> = {
  jpg: isJpegComplete,
  png: isPngComplete,
  webp: isWebpComplete,
};

interface PhotoHeader extends Size {
  isSkiaFormat: boolean;
}

export class DamagedPhotoError extends UserFacingError {
  constructor(options?: ErrorOptions) {
    super('This image is incomplete or damaged.', options);
  }
}

export function assertPhotoByteCount(byteCount: number): void {
  if (byteCount > MAX_PHOTO_BYTES) throw new UserFacingError('This file is larger than 50 MB.');
}

function readHeader(bytes: Uint8Array) {
  try {
    return imageSize(bytes);
  } catch (cause) {
    const hasJpegSignature = bytes[0] === 0xff && bytes[1] === 0xd8;
    if (hasJpegSignature) throw new DamagedPhotoError({ cause });
    throw new UserFacingError("This file isn't an image.", { cause });
  }
}

/** Checks a photo without decoding it. Throws a `UserFacingError` that names what is wrong. */
export function inspectPhoto(bytes: Uint8Array): PhotoHeader {
  const { width, height, type = '' } = readHeader(bytes);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new UserFacingError('This image is larger than 120 megapixels.');
  }
  const isComplete = COMPLETENESS_CHECKS[type];
  if (isComplete && !isComplete(bytes)) throw new DamagedPhotoError();
  return { width, height, isSkiaFormat: isComplete !== undefined };
}
