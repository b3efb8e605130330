import type { BrowserContext, Page } from '@playwright/test';
import type { Size } from '../../src/model/geometry';
import type { Printer } from '../../src/ports/printer';
import { launchChromium } from './chromium';

const POINTS_PER_INCH = 72;

interface ChromiumPrinter extends Printer {
  close(): Promise<void>;
}

export async function printPage(page: Page, { width, height }: Size): Promise<Uint8Array> {
  const { buffer, byteOffset, byteLength } = await page.pdf({
    width: `${width / POINTS_PER_INCH}in`,
    height: `${height / POINTS_PER_INCH}in`,
  });
  return new Uint8Array(buffer, byteOffset, byteLength);
}

/** Its first page keeps the window open, since a window is slow to create. */
export async function openPrintContext(): Promise<BrowserContext> {
  const browser = await launchChromium();
  const context = await browser.newContext({ javaScriptEnabled: false, offline: true });
  await context.newPage();
  return context;
}

/** Prints with the local Chromium, which is launched by the first call. */
export function createChromiumPrinter(): ChromiumPrinter {
  let context: Promise<BrowserContext> | undefined;
  return {
    async printToPdf(html, pageSize) {
      context ??= openPrintContext();
      const page = await (await context).newPage();
      try {
        await page.route('**/*', (route) => route.abort());
        // The content's origin is about:blank, from which Chromium loads no file: URL.
        await page.setContent(html);
        return await printPage(page, pageSize);
      } finally {
        await page.close();
      }
    },
    async close() {
      await (await context)?.browser()?.close();
    },
  };
}
