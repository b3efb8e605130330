// Skia decodes a truncated file without an error and leaves the missing rows blank.

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
const PNG_SIGNATURE_LENGTH = 8;
const PNG_CHUNK_OVERHEAD = 12;
const PNG_END_CHUNK_TYPE = 0x49454e44;
const RIFF_HEADER_LENGTH = 8;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Skips the metadata segments, since an embedded thumbnail has an end marker of its own. */
function findJpegScanOffset(bytes: Uint8Array): number {
  const view = createView(bytes);
  let offset = 2;
  while (offset + 4 <= bytes.length) {
    const isMarker =
      bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_MARKER_PREFIX;
    if (isMarker && bytes[offset + 1] === JPEG_START_OF_SCAN) return offset;
    offset += isMarker ? 2 + view.getUint16(offset + 2) : 1;
  }
  return -1;
}

export function isJpegComplete(bytes: Uint8Array): boolean {
  let offset = findJpegScanOffset(bytes);
  while (offset !== -1 && bytes[offset + 1] !== JPEG_END_OF_IMAGE) {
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
