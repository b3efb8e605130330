import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';
import { imageSize } from 'image-size';
import { launchChromium } from '../../dev/server/chromium';
import { PdfBridge } from '../../src/phone/pdf/bridge';
import { encodeTextPdf, INVOICE_ROWS } from '../../test/fixtures/pdfs';

const PAGE_DIRECTORY = path.resolve('build/phone/www.bundle');
const TIMEOUT_MS = 120_000;

/** Loads the page and takes the native side's part in the message protocol of Expo's DOM components. */
async function connectPage(page: Page, bridge: PdfBridge): Promise<void> {
  const htmlName = (await readdir(PAGE_DIRECTORY)).find((name) => name.endsWith('.html'));
  assert.ok(htmlName, `${PAGE_DIRECTORY} has no HTML page`);
  const pageUrl = pathToFileURL(path.join(PAGE_DIRECTORY, htmlName)).href;

  function sendMessage(type: string, data: object) {
    const eventOptions = JSON.stringify({ detail: { type, data } });
    return page.evaluate(`dispatchEvent(new CustomEvent('$$dom_event', ${eventOptions}))`);
  }

  await page.exposeFunction('postToNative', async (message: string) => {
    const { type, data } = JSON.parse(message);
    if (type !== '$$native_action') return;
    const { uid, actionId, args } = data;
    const action = actionId === 'readChunk' ? bridge.readChunk : bridge.receiveResponse;
    await sendMessage('$$native_action_result', { uid, actionId, result: await action(args[0]) });
  });

  bridge.subscribe(async () => {
    const props = { names: ['readChunk', 'onResponse'], props: { request: bridge.getRequest() } };
    if (page.url() === pageUrl) return void (await sendMessage('$$props', props));
    const injectedObject = JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: props });
    await page.addInitScript(`window.ReactNativeWebView = {
      postMessage: (message) => postToNative(message),
      injectedObjectJson: () => ${JSON.stringify(injectedObject)},
    }`);
    await page.goto(pageUrl);
  });
}

async function assertConversion(bridge: PdfBridge): Promise<void> {
  assert.deepEqual(await bridge.openDocument('invoice.pdf'), { status: 'open', pageCount: 1 });
  const { width, height, lines } = await bridge.readPageText(0);
  assert.deepEqual(
    lines.map(({ text }) => text),
    INVOICE_ROWS.flatMap((row) => row.split('\t')),
  );
  const { jpeg, isBlank } = await bridge.renderPage(0);
  assert.deepEqual(imageSize(jpeg), { width, height, type: 'jpg' });
  assert.equal(isBlank, false, 'The rendered page is blank');
}

/** Converts a PDF in the WebView page that `checkBundles` exported, loaded over file://. */
export async function checkPdfPage(): Promise<void> {
  const pdfBase64 = Buffer.from(await encodeTextPdf([INVOICE_ROWS])).toString('base64');
  const bridge = new PdfBridge(async () => pdfBase64);
  const browser = await launchChromium();
  const timeout = setTimeout(bridge.terminate, TIMEOUT_MS);
  try {
    const page = await browser.newPage();
    const requestedUrls: string[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));
    page.on('pageerror', (error) => console.error(error));
    await connectPage(page, bridge);
    await assertConversion(bridge);
    const scriptUrls = await page.evaluate<string[]>('[...document.scripts].map(({ src }) => src)');
    const unexpectedUrls = requestedUrls.filter(
      (url) => !url.startsWith('file://') || ![page.url(), ...scriptUrls].includes(url),
    );
    assert.deepEqual(unexpectedUrls, [], 'The PDF page requested more than its own scripts');
  } finally {
    clearTimeout(timeout);
    await browser.close();
  }
}
