// The import registers the worker's code in this thread. A file:// page can't start a Worker.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { getDocument, type PDFDocumentLoadingTask } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PdfOpenResult } from '../ports/pdf-converter';
import { BUNDLED_DATA_FACTORIES } from './bundled-data';
import { DOCUMENT_OPTIONS } from './document-options';
import { renderPageImage } from './page-image';
import { readPageText } from './page-text';

let loadingTask: PDFDocumentLoadingTask | undefined;

async function getPage(pageIndex: number) {
  if (!loadingTask) throw new Error(`Page ${pageIndex} was requested before openDocument`);
  return (await loadingTask.promise).getPage(pageIndex + 1);
}

async function openDocument(bytes: Uint8Array): Promise<PdfOpenResult> {
  await loadingTask?.destroy();
  loadingTask = getDocument({ ...DOCUMENT_OPTIONS, ...BUNDLED_DATA_FACTORIES, data: bytes });
  try {
    return { status: 'open', pageCount: (await loadingTask.promise).numPages };
  } catch (error) {
    const needsPassword = error instanceof Error && error.name === 'PasswordException';
    return { status: needsPassword ? 'password-protected' : 'damaged' };
  }
}

/** The half of the `PdfConverter` port that runs inside the web page. */
export const converter = {
  openDocument,
  readPageText: async (pageIndex: number) => readPageText(await getPage(pageIndex)),
  renderPage: async (pageIndex: number) => renderPageImage(await getPage(pageIndex)),
};
