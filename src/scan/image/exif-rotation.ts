import { imageSize } from 'image-size';
import { JPEG_MARKERS, listJpegMarkerOffsets } from './jpeg-segments';

const QUARTER_TURNS_BY_ORIENTATION: Record<number, number> = { 6: 1, 3: 2, 8: 3 };

/**
 * Returns `bytes` with their EXIF rotation hidden from the decoder, and that rotation. Skia would
 * apply it to a second copy of all pixels. Mirrored photos and other formats are left to Skia.
 */
export function extractExifRotation(bytes: Uint8Array) {
  const { type, orientation = 1 } = imageSize(bytes);
  const exifTurns = QUARTER_TURNS_BY_ORIENTATION[orientation];
  if (type !== 'jpg' || exifTurns === undefined) return { untaggedBytes: bytes, exifTurns: 0 };

  const untaggedBytes = new Uint8Array(bytes);
  for (const offset of listJpegMarkerOffsets(bytes)) {
    if (bytes[offset] === JPEG_MARKERS.exif) untaggedBytes[offset] = JPEG_MARKERS.comment;
  }
  return { untaggedBytes, exifTurns };
}
