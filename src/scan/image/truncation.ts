// Skia decodes a truncated file without an error and leaves the missing rows blank.

import { JPEG_MARKER_PREFIX, JPEG_MARKERS, listJpegMarkerOffsets } from './jpeg-segments';

const PNG_SIGNATURE_LENGTH = 8;
const PNG_CHUNK_OVERHEAD = 12;
const PNG_END_CHUNK_TYPE = 0x49454e44;
const RIFF_HEADER_LENGTH = 8;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Skips the metadata segments, since an embedded thumbnail has an end marker of its own. */
export function isJpegComplete(bytes: Uint8Array): boolean {
  const lastMarkerOffset = listJpegMarkerOffsets(bytes).at(-1) ?? 0;
  if (bytes[lastMarkerOffset] !== JPEG_MARKERS.startOfScan) return false;
  let offset = lastMarkerOffset - 1;
  while (offset !== -1 && bytes[offset + 1] !== JPEG_MARKERS.endOfImage) {
    offset = bytes.indexOf(JPEG_MARKER_PREFIX, offset + 1);
  }
  return offset !== -1;
}

export function isPngComplete(bytes: Uint8Array): boolean {
  const view = createView(bytes);
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
    if (view.getUint32(offset + 4) === PNG_END_CHUNK_TYPE) return true;
    offset += PNG_CHUNK_OVERHEAD + view.getUint32(offset);
  }
  return false;
}

export function isWebpComplete(bytes: Uint8Array): boolean {
  return bytes.length >= RIFF_HEADER_LENGTH + createView(bytes).getUint32(4, true);
}
