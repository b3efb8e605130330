import type { PageText } from '../model/recognized-text';

export type PdfOpenResult =
  { status: 'open'; pageCount: number } | { status: 'password-protected' } | { status: 'damaged' };

export interface RenderedPdfPage {
  jpeg: Uint8Array;
  isBlank: boolean;
}

/**
 * pdf.js in a web page of its own. It holds one document and takes one call at a time. A call can
 * hang on a malformed PDF, so the caller needs a timeout.
 */
export interface PdfConverter {
  /** Starts the page if needed, and replaces the open document. `path` is that of `Files`. */
  openDocument(path: string): Promise<PdfOpenResult>;
  /** The text layer, in the pixels of `renderPage`. */
  readPageText(pageIndex: number): Promise<PageText>;
  renderPage(pageIndex: number): Promise<RenderedPdfPage>;
  /** Ends the page, even if it hangs. A call that is still pending may never settle. */
  terminate(): void;
}
