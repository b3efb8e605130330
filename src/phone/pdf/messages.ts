import type { PageText } from '../../model/recognized-text';
import type { PdfOpenResult } from '../../ports/pdf-converter';

export type PdfCommand =
  | { method: 'openDocument'; chunkCount: number }
  | { method: 'readPageText'; pageIndex: number }
  | { method: 'renderPage'; pageIndex: number };

/** The result of each command. Only JSON crosses the WebView's bridge. */
export interface PdfResults {
  openDocument: PdfOpenResult;
  readPageText: PageText;
  renderPage: { jpegBase64: string; isBlank: boolean };
}

export type PdfResult = PdfResults[keyof PdfResults];

export interface PdfRequest {
  id: number;
  /** Changes with each `terminate`, after which requests go to a new WebView. */
  webViewId: number;
  command: PdfCommand;
}

export type PdfResponse = { id: number; result: PdfResult } | { id: number; errorMessage: string };
