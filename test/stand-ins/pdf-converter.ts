import { createPageText } from '../../src/model/recognized-text';
import type { Files } from '../../src/ports/files';
import type { PdfConverter } from '../../src/ports/pdf-converter';
import type { SkiaApi } from '../../src/ports/skia';
import { encodeBlankPhoto } from '../fixtures/photos';
import { createFixedText } from './text-recognizer';

const HEADER = '%PDF-fake\n';
const PAGE_SIZE = { width: 300, height: 400 };

/** A file that only `createFakePdfConverter` can open. A page with no lines counts as a scan. */
export function encodeFakePdf(linesByPage: string[][]): Uint8Array {
  return new Uint8Array(Buffer.from(HEADER + JSON.stringify(linesByPage)));
}

/** pdf.js needs a canvas, so the browser tests cover the real converter. */
export function createFakePdfConverter(files: Files, skia: SkiaApi): PdfConverter {
  let linesByPage: string[][] = [];
  return {
    async openDocument(path) {
      const content = Buffer.from(await files.readBytes(path)).toString();
      if (!content.startsWith(HEADER)) return { status: 'damaged' };
      linesByPage = JSON.parse(content.slice(HEADER.length));
      return { status: 'open', pageCount: linesByPage.length };
    },
    async readPageText(pageIndex) {
      return createPageText(createFixedText(linesByPage[pageIndex] ?? []), PAGE_SIZE);
    },
    async renderPage() {
      return { jpeg: encodeBlankPhoto(skia, PAGE_SIZE), isBlank: false };
    },
    terminate() {
      linesByPage = [];
    },
  };
}
