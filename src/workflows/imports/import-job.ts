import type { PendingImport } from '../../model/pending-import';

export interface PageProgress {
  pageIndex: number;
  pageCount: number;
}

/** One attempt to turn a pending file into pages. */
export interface ImportJob extends PendingImport {
  /** Checked between the pages of a PDF. A photo is always finished. */
  signal: AbortSignal;
  onPageStart(progress: PageProgress): void;
}

export class ImportAbortedError extends Error {}
