import { getFrameCorners, type Quad, type Size } from './geometry';

export const MAX_PAGE_COUNT = 5;
export const STORED_MAX_SIDE = 2000;
export const OCR_MAX_SIDE = 4000;
/** A till prints about 42 characters in a row, which get under 10 pixels each below this width. */
const MIN_LEGIBLE_WIDTH = 400;

export const WHOLE_PHOTO_CORNERS = getFrameCorners({ left: 0, top: 0, width: 1, height: 1 });

export function isWholePhoto(corners: Quad): boolean {
  return WHOLE_PHOTO_CORNERS.every(
    ({ x, y }, index) => corners[index]?.x === x && corners[index].y === y,
  );
}

/** How a page was cut from its photo. */
export interface PageCrop {
  /** In fractions of the upright photo's width and height. */
  corners: Quad;
  /** Clockwise quarter turns, from 0 to 3, applied after cropping. */
  quarterTurns: number;
  /** True once the user has rotated the page. Reading then leaves its rotation unchanged. */
  isRotationManual?: boolean;
}

/** The stored files of one page. Paths are relative to the app's directory. */
export interface PageFiles extends Size {
  filePath: string;
  thumbnailPath: string;
  /** The size of the file at `filePath`. */
  bytes: number;
  /** The uncropped photo, kept only while the receipt is a draft. It may hold metadata. */
  originalPath: string | null;
  crop: PageCrop | null;
  /** SHA-256 of the file as it was picked, in hexadecimal. */
  sourceHash: string | null;
}

export interface ReceiptImage extends PageFiles {
  id: string;
  receiptId: string;
  pageIndex: number;
}

/** True when shrinking a long page to `STORED_MAX_SIDE` has left it too narrow to read. */
export function isPageTooNarrow({ width, height }: Size): boolean {
  return Math.max(width, height) === STORED_MAX_SIDE && Math.min(width, height) < MIN_LEGIBLE_WIDTH;
}

export function rotateCrop(crop: PageCrop, quarterTurns: number): PageCrop {
  return { ...crop, quarterTurns: (crop.quarterTurns + quarterTurns) % 4 };
}
