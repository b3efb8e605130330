import { imageSize } from 'image-size';
import { UserFacingError } from '../../model/errors';

export const MAX_PDF_BYTES = 25_000_000;

/** PDF readers accept other bytes before the signature, up to this offset. */
const MAX_SIGNATURE_OFFSET = 1024;

export class OversizedPdfError extends UserFacingError {
  constructor() {
    super('This PDF is larger than 25 MB.');
  }
}

export function hasPdfExtension(fileName: string): boolean {
  return /\.pdf$/i.test(fileName);
}

function hasImageHeader(bytes: Uint8Array): boolean {
  try {
    return imageSize(bytes).width > 0;
  } catch {
    return false;
  }
}

/** The content decides. `fileName` counts only when the content is neither a PDF nor an image. */
export function isPdfFile(fileName: string, bytes: Uint8Array): boolean {
  const header = String.fromCharCode(...bytes.subarray(0, MAX_SIGNATURE_OFFSET));
  return (header.includes('%PDF-') || hasPdfExtension(fileName)) && !hasImageHeader(bytes);
}
