import type { Quad, Size } from './geometry';

export const MAX_PAGE_COUNT = 5;

/** How a page was cut from its photo. */
export interface PageCrop {
  /** In fractions of the upright photo's width and height. */
  corners: Quad;
  /** Clockwise quarter turns, from 0 to 3, applied after cropping. */
  quarterTurns: number;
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
