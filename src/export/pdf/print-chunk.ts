import { PDFDocument, PDFName, PDFRawStream, type PDFContext, type PDFPage } from '@cantoo/pdf-lib';
import { fromByteArray as encodeBase64 } from 'base64-js';
import type { ExportImage } from '../../model/export-row';
import type { PaperSize } from '../../model/settings';
import type { Ports } from '../../ports/ports';
import { renderDocument, renderPage } from './document-html';
import { PAPER_SIZES, type ReportPage } from './page-layout';
import { createPlaceholderUri, readPlaceholderIndex } from './placeholders';

interface ChunkLimits {
  maxPageCount: number;
  /** The engine's memory follows the amount of markup, and a table page has ten times a receipt's. */
  maxHtmlLength: number;
}

const PLACEHOLDER_CHUNK_LIMITS: ChunkLimits = { maxPageCount: 125, maxHtmlLength: 200_000 };
const EMBEDDED_CHUNK_LIMITS: ChunkLimits = { maxPageCount: 10, maxHtmlLength: 5_000_000 };

export type PrintPorts = Pick<Ports, 'files' | 'printer' | 'skia'>;

interface PrintedChunk {
  context: PDFContext;
  pages: PDFPage[];
  /** The image that belongs in each placeholder, by the placeholder's index. */
  placeholderImages: (ExportImage | undefined)[];
}

/** Finds the placeholders in a printed chunk, and detaches any mask that the engine gave them. */
function collectPlaceholderIndexes(context: PDFContext): Set<number> {
  const indexes = new Set<number>();
  for (const [, object] of context.enumerateIndirectObjects()) {
    const index = readPlaceholderIndex(object);
    if (index === null || !(object instanceof PDFRawStream)) continue;
    object.dict.delete(PDFName.of('SMask'));
    indexes.add(index);
  }
  return indexes;
}

/**
 * Returns a function that prints some of `reportPages`, beginning at `startIndex`. It uses
 * placeholders until the engine fails to preserve one, and embeds the images from then on.
 * `yieldThread` is awaited between pages.
 */
export function createChunkPrinter(
  { files, printer, skia }: PrintPorts,
  reportPages: ReportPage[],
  paperSize: PaperSize,
  yieldThread: () => Promise<void>,
): (startIndex: number) => Promise<PrintedChunk> {
  const placeholderUris: string[] = [];
  let isPlaceholderSupported = true;

  async function printPages(
    startIndex: number,
    { maxPageCount, maxHtmlLength }: ChunkLimits,
    getImageUri: (image: ExportImage, offset: number) => Promise<string>,
  ) {
    const pagesHtml: string[] = [];
    let htmlLength = 0;
    for (const [offset, page] of reportPages
      .slice(startIndex, startIndex + maxPageCount)
      .entries()) {
      await yieldThread();
      const contentHtml = page.renderHtml(page.image && (await getImageUri(page.image, offset)));
      pagesHtml.push(renderPage(contentHtml, startIndex + offset + 1, reportPages.length));
      htmlLength += contentHtml.length;
      if (htmlLength >= maxHtmlLength) break;
    }
    const html = renderDocument(pagesHtml, paperSize);
    const pdf = await printer.printToPdf(html, PAPER_SIZES[paperSize]);
    const document = await PDFDocument.load(pdf, { updateMetadata: false });
    const pages = document.getPages();
    // Some versions of iOS append one blank page.
    if (pages.length !== pagesHtml.length && pages.length !== pagesHtml.length + 1) {
      throw new Error(`printToPdf returned ${pages.length} pages, expected ${pagesHtml.length}`);
    }
    return { context: document.context, pages: pages.slice(0, pagesHtml.length) };
  }

  async function printWithPlaceholders(startIndex: number): Promise<PrintedChunk | null> {
    const chunk = await printPages(
      startIndex,
      PLACEHOLDER_CHUNK_LIMITS,
      async (_, offset) => (placeholderUris[offset] ??= createPlaceholderUri(skia, offset)),
    );
    const placeholderImages = chunk.pages.map(
      (_, offset) => reportPages[startIndex + offset]?.image,
    );
    const printedIndexes = collectPlaceholderIndexes(chunk.context);
    const isComplete = placeholderImages.every(
      (image, index) => !image || printedIndexes.has(index),
    );
    return isComplete ? { ...chunk, placeholderImages } : null;
  }

  async function printWithEmbeddedImages(startIndex: number): Promise<PrintedChunk> {
    const chunk = await printPages(
      startIndex,
      EMBEDDED_CHUNK_LIMITS,
      async ({ filePath }) =>
        `data:image/jpeg;base64,${encodeBase64(await files.readBytes(filePath))}`,
    );
    return { ...chunk, placeholderImages: [] };
  }

  return async (startIndex) => {
    const chunk = isPlaceholderSupported ? await printWithPlaceholders(startIndex) : null;
    isPlaceholderSupported = chunk !== null;
    return chunk ?? printWithEmbeddedImages(startIndex);
  };
}
