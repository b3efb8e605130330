import type { Reading } from '../../../model/reading';
import { MAX_PAGE_COUNT, type PageFiles } from '../../../model/receipt-image';
import type { PageText } from '../../../model/recognized-text';
import { listRenderedPaths } from '../../pages/page-files';
import type { PreparedPage } from '../../pages/page-rows';
import { prepareDocumentPage } from '../../pages/prepare-page';
import { parsePageTexts } from '../../pages/refresh-scan';
import type { Services } from '../../services';
import { ImportAbortedError, type ImportJob } from '../import-job';
import { awaitConverter, EmptyPdfError } from './converter-calls';
import { selectPageIndexes } from './page-selection';

/** The import of the PDF that is open in the converter. */
interface Conversion {
  services: Services;
  job: ImportJob;
  pageCount: number;
  /** Receives the path of every file written, for the caller to clean up. */
  writtenPaths: string[];
}

interface PdfPage {
  pageIndex: number;
  pageText: PageText;
  /** Set once the page has been rendered for OCR. */
  pageFiles?: PageFiles;
  isBlank?: boolean;
}

function renderPage({ services: { pdfConverter } }: Conversion, { pageIndex }: PdfPage) {
  return awaitConverter(pdfConverter, pdfConverter.renderPage(pageIndex));
}

async function writePage(conversion: Conversion, jpeg: Uint8Array, textLayer: PageText | null) {
  const page = await prepareDocumentPage(conversion.services, jpeg, textLayer);
  conversion.writtenPaths.push(...listRenderedPaths(page.pageFiles));
  return page;
}

async function recognizePage(conversion: Conversion, page: PdfPage): Promise<PdfPage> {
  if (page.pageFiles || page.isBlank) return page;
  const { jpeg, isBlank } = await renderPage(conversion, page);
  if (isBlank) return { ...page, isBlank };
  const { pageFiles, pageText } = await writePage(conversion, jpeg, null);
  return { ...page, pageFiles, pageText: pageText ?? page.pageText };
}

async function readAllPages(conversion: Conversion): Promise<PdfPage[]> {
  const { job, pageCount } = conversion;
  const { pdfConverter } = conversion.services;
  const pages: PdfPage[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    if (job.signal.aborted) throw new ImportAbortedError(`Aborted at page index ${pageIndex}`);
    job.onPageStart({ pageIndex, pageCount });
    const pageText = await awaitConverter(pdfConverter, pdfConverter.readPageText(pageIndex));
    // A text layer without a digit is absent, or only a scanner app's watermark.
    const hasText = pageText.lines.some(({ text }) => /\p{Nd}/u.test(text));
    const page = { pageIndex, pageText };
    pages.push(hasText ? page : await recognizePage(conversion, page));
  }
  return pages;
}

async function parsePages({ services: { db, system } }: Conversion, pages: PdfPage[]) {
  const pageTexts = pages.map((page) => page.pageText);
  return { pages, parsed: await parsePageTexts(db, system, pageTexts) };
}

/** Otherwise the text layer may be garbled, or just the header above a picture. */
function isReadingPlausible({ total, date, isRefund }: Reading): boolean {
  return isRefund || (total !== null && (!total.isDoubtful || date !== null));
}

async function parseWithOcrFallback(conversion: Conversion, pages: PdfPage[]) {
  const textLayerResult = await parsePages(conversion, pages);
  if (isReadingPlausible(textLayerResult.parsed.reading)) return textLayerResult;
  const ocrPages = [...pages];
  for (const page of pages.slice(0, MAX_PAGE_COUNT)) {
    ocrPages[page.pageIndex] = await recognizePage(conversion, page);
  }
  const ocrResult = await parsePages(conversion, ocrPages);
  return isReadingPlausible(ocrResult.parsed.reading) ? ocrResult : textLayerResult;
}

/** Parses all pages as one receipt, and writes the files of the pages to store. Changes no row. */
export async function preparePdfPages(conversion: Conversion) {
  const allPages = await readAllPages(conversion);
  if (allPages.every((page) => page.isBlank)) throw new EmptyPdfError();
  const { pages, parsed } = await parseWithOcrFallback(conversion, allPages);

  const selectedIndexes = selectPageIndexes(parsed.reading, pages.length);
  const pagesByIndex = new Map<number, PreparedPage>();
  for (const page of pages.filter(({ pageIndex }) => selectedIndexes.includes(pageIndex))) {
    const { pageIndex, pageFiles, pageText } = page;
    if (pageFiles) {
      pagesByIndex.set(pageIndex, { pageFiles, pageText });
    } else {
      const { jpeg } = await renderPage(conversion, page);
      pagesByIndex.set(pageIndex, await writePage(conversion, jpeg, pageText));
    }
  }
  return { parsed, pagesByIndex };
}
