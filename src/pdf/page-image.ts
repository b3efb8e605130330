import { toByteArray } from 'base64-js';
import type { PDFPageProxy } from 'pdfjs-dist';
import type { RenderedPdfPage } from '../ports/pdf-converter';
import { getPageViewport } from './page-text';

/** High, because the page is compressed again when it is stored. */
const JPEG_QUALITY = 0.92;
const OPAQUE_WHITE = 0xffffffff;

function isCanvasBlank(canvas: HTMLCanvasElement): boolean {
  const { data } = canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height);
  return new Uint32Array(data.buffer).every((pixel) => pixel === OPAQUE_WHITE);
}

export async function renderPageImage(page: PDFPageProxy): Promise<RenderedPdfPage> {
  const viewport = getPageViewport(page);
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(viewport.width));
  canvas.height = Math.max(1, Math.round(viewport.height));
  try {
    // The default intent waits for animation frames, which a hidden page never gets.
    await page.render({ canvas, viewport, intent: 'print' }).promise;
    const dataUrl = canvas.toDataURL('image/jpeg', JPEG_QUALITY);
    const jpeg = toByteArray(dataUrl.slice(dataUrl.indexOf(',') + 1));
    return { jpeg, isBlank: isCanvasBlank(canvas) };
  } finally {
    // WebKit limits the memory of all canvases, and counts one until it is resized or collected.
    canvas.width = 0;
    page.cleanup();
  }
}
