export const JPEG_MARKER_PREFIX = 0xff;
export const JPEG_MARKERS = { exif: 0xe1, startOfScan: 0xda, endOfImage: 0xd9, comment: 0xfe };

/** The offset of each segment's marker, up to and including the start of the first scan. */
export function listJpegMarkerOffsets(bytes: Uint8Array): number[] {
  const markerOffsets: number[] = [];
  let offset = 2;
  while (offset + 4 <= bytes.length) {
    if (bytes[offset] !== JPEG_MARKER_PREFIX || bytes[offset + 1] === JPEG_MARKER_PREFIX) {
      offset += 1;
      continue;
    }
    markerOffsets.push(offset + 1);
    if (bytes[offset + 1] === JPEG_MARKERS.startOfScan) break;
    offset += 2 + bytes[offset + 2]! * 256 + bytes[offset + 3]!;
  }
  return markerOffsets;
}
