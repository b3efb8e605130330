import { readFileSync } from 'node:fs';
import {
  beginText,
  degrees,
  endText,
  moveText,
  PDFHexString,
  PDFName,
  PDFString,
  setFontAndSize,
  showText,
} from '@cantoo/pdf-lib';
import { expect } from '@playwright/test';
import { createTextPdf, encodeTextPdf, INVOICE_ROWS } from '../fixtures/pdfs';
import { getSamplePath } from '../fixtures/photos';
import { test } from './support/fixtures';

/** `bytesByName` holds the content of each file to choose. */
async function choosePdfs(app, bytesByName) {
  const files = Object.entries(bytesByName).map(([name, bytes]) => ({
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from(bytes),
  }));
  await app.open();
  await app.press('Scan');
  await app.chooseFiles('Choose a file', files);
}

/** Runs in the page. The share of dark pixels within `frame`, which is in fractions of the image. */
async function measureInk({ filePath, frame }) {
  const image = await createImageBitmap(new Blob([await window.ports.files.readBytes(filePath)]));
  const { width, height } = image;
  const context = new OffscreenCanvas(frame.width * width, frame.height * height).getContext('2d');
  context.drawImage(image, -frame.left * width, -frame.top * height);
  const { data } = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  return data.filter((value, index) => index % 4 === 0 && value < 128).length / (data.length / 4);
}

/** A landscape page with sideways text, which its rotation entry turns upright. */
async function encodeRotatedPdf() {
  const pdf = await createTextPdf([[]]);
  const page = pdf.getPage(0);
  page.setRotation(degrees(90));
  for (const [index, row] of INVOICE_ROWS.entries()) {
    page.drawText(row, { x: 80 + index * 40, y: 500, size: 14, rotate: degrees(90) });
  }
  return pdf.save();
}

async function encodeScannedPdf() {
  const pdf = await createTextPdf([[]]);
  const photo = await pdf.embedJpg(new Uint8Array(readFileSync(getSamplePath('hardware'))));
  pdf.getPage(0).drawImage(photo, pdf.getPage(0).getSize());
  return pdf.save();
}

/** Its font is not embedded, so the text can be decoded only with a bundled character map. */
async function encodeJapanesePdf(store) {
  const pdf = await createTextPdf([INVOICE_ROWS.slice(1)]);
  const page = pdf.getPage(0);
  const cidFont = {
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont: 'HeiseiMin-W3',
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Japan1'),
      Supplement: 2,
    },
    FontDescriptor: { Type: 'FontDescriptor', FontName: 'HeiseiMin-W3', Flags: 6 },
  };
  const font = {
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: 'HeiseiMin-W3',
    Encoding: 'UniJIS-UCS2-H',
    DescendantFonts: [cidFont],
  };
  const fontName = page.node.newFontDictionary(
    'Mincho',
    pdf.context.register(pdf.context.obj(font)),
  );
  const text = PDFHexString.of(Buffer.from(store, 'utf16le').swap16().toString('hex'));
  page.pushOperators(
    beginText(),
    setFontAndSize(fontName, 20),
    moveText(60, 800),
    showText(text),
    endText(),
  );
  return pdf.save();
}

test('PDFs of 1, 2 and 7 pages become 3 drafts with their originals', async ({ app }) => {
  const amountRows = INVOICE_ROWS.slice(1);
  const pdfs = {
    'one.pdf': await encodeTextPdf([INVOICE_ROWS]),
    'two.pdf': await encodeTextPdf([['Birch Travel Ltd', '12 Mill Road'], amountRows]),
    'seven.pdf': await encodeTextPdf([
      ['Cedar Power Ltd', '7 Dam Road'],
      ...Array(5).fill(['Meter 7']),
      amountRows,
    ]),
  };
  await choosePdfs(app, pdfs);

  await app.getText('Cedar Power Ltd').click();
  await expect(app.getText(/5 of 7 pages/)).toBeVisible();
  const attachments = await app.query('SELECT filePath FROM attachments ORDER BY pageCount');
  const storedPdfs = await Promise.all(attachments.map(({ filePath }) => app.readFile(filePath)));
  expect(storedPdfs).toEqual(Object.values(pdfs).map((bytes) => Buffer.from(bytes)));
  expect(await app.query('SELECT status, totalMinor FROM receipts')).toEqual(
    Array(3).fill({ status: 'draft', totalMinor: 4250 }),
  );
});

test("one PDF opens in Review, with the total's frame on the printed total", async ({
  app,
  page,
}) => {
  await choosePdfs(app, { 'rotated.pdf': await encodeRotatedPdf() });
  await expect(app.getField('Total')).toHaveValue('42.50');

  const [{ filePath, reading }] = await app.query(
    'SELECT filePath, reading FROM receiptImages JOIN receiptScans USING (receiptId)',
  );
  const { frame } = JSON.parse(reading).total.source;
  expect(await page.evaluate(measureInk, { filePath, frame })).toBeGreaterThan(0.1);
});

test('scanned and Japanese PDFs are read', async ({ app }) => {
  await choosePdfs(app, {
    'japanese.pdf': await encodeJapanesePdf('さくら文具店'),
    'scan.pdf': await encodeScannedPdf(),
  });
  await expect(app.getText('さくら文具店')).toBeVisible();
  await expect(app.getText('Oak Hardware')).toBeVisible();
});

test('each PDF that cannot be imported is named with its cause', async ({ app, page }) => {
  const lockedPdf = await createTextPdf([INVOICE_ROWS]);
  lockedPdf.encrypt({ userPassword: 'secret' });
  await choosePdfs(app, {
    'locked.pdf': await lockedPdf.save(),
    'truncated.pdf': (await encodeScannedPdf()).slice(0, 20_000),
    'blank.pdf': await encodeTextPdf([[]]),
    'no-pages.pdf': await encodeTextPdf([]),
    'long.pdf': await encodeTextPdf(Array(201).fill([])),
  });
  await app.getText('5 files set aside').waitFor();
  await app.press('Show all');
  await expect(page.getByRole('dialog').getByText(/^This/)).toHaveText([
    /password-protected/,
    'This PDF is incomplete or damaged.',
    'This PDF is empty.',
    'This PDF is empty.',
    'This PDF has more than 200 pages.',
  ]);
});

test("a PDF's script is not run and its link is not fetched", async ({ app, page, baseURL }) => {
  const pdf = await createTextPdf([INVOICE_ROWS]);
  const url = `${baseURL}/pdf-link`;
  pdf.addJavaScript('onOpen', `app.alert('Script ran'); app.launchURL('${url}');`);
  pdf.catalog.set(PDFName.of('OpenAction'), pdf.context.obj({ S: 'URI', URI: PDFString.of(url) }));
  const events = [];
  page.context().on('request', (request) => events.push(request.url()));
  page.on('dialog', (dialog) => events.push(dialog.message()));

  await choosePdfs(app, { 'active.pdf': await pdf.save() });

  await expect(app.getField('Total')).toHaveValue('42.50');
  expect(events.filter((event) => [url, 'Script ran'].includes(event))).toEqual([]);
});
