import { PDFDocument } from '@cantoo/pdf-lib';
import { createPhotoGenerator } from '../../../bench/support/distinct-photos';
import { exportFile, startWithReceipts } from '../../../test/fixtures/exports';
import { encodeBlankPhoto } from '../../../test/fixtures/photos';
import { readPdf } from '../../../test/readers/export-readers';
import { printer } from '../../../test/stand-ins/printer';
import { loadNodeSkia } from '../../../test/stand-ins/skia';
import { DISCLAIMER } from '../../model/disclaimer';

let skia;
beforeAll(async () => {
  skia = await loadNodeSkia();
});

function createEditingPrinter(editHtml) {
  return { printToPdf: (html, pageSize) => printer.printToPdf(editHtml(html), pageSize) };
}

function createScalingPrinter(zoom) {
  return createEditingPrinter((html) => html.replace('</style>', `section { zoom: ${zoom} }$&`));
}

const placeholderDroppingPrinter = createEditingPrinter((html) =>
  html.replace(/<img src="data:image\/png.*?>/, ''),
);

const blankPagePrinter = {
  async printToPdf(html, pageSize) {
    const document = await PDFDocument.load(await printer.printToPdf(html, pageSize));
    document.addPage();
    return document.save();
  },
};

/** Each receipt's image has a size of its own. */
function getImageSize(receiptIndex) {
  return { width: 20 + (receiptIndex % 25), height: 30 + Math.floor(receiptIndex / 25) };
}

async function exportPdf(seeds, enginePrinter = printer) {
  return (await exportFile(await startWithReceipts(seeds, { printer: enginePrinter }), 'pdf'))
    .bytes;
}

describe.each([
  ['keeps the placeholders', 501, printer],
  ['loses a placeholder', 23, placeholderDroppingPrinter],
  ['appends a blank page', 3, blankPagePrinter],
  ['scales the layout by 0.77', 3, createScalingPrinter(0.77)],
  ['scales the layout by 1.07', 3, createScalingPrinter(1.07)],
])('with an engine that %s, in a report of %i receipts', (_, receiptCount, enginePrinter) => {
  let pages;
  beforeAll(async () => {
    const seeds = Array.from({ length: receiptCount }, (_, index) => ({
      store: `Store ${index}`,
      pageJpegs: [encodeBlankPhoto(skia, getImageSize(index))],
    }));
    pages = readPdf(await exportPdf(seeds, enginePrinter));
  });

  test("each image is on its own receipt's page", () => {
    expect(pages.slice(-receiptCount).map(({ text, images }) => ({ text, images }))).toEqual(
      Array.from({ length: receiptCount }, (_, index) => ({
        text: expect.stringContaining(`Receipt ${index + 1} Store ${index} `),
        images: [getImageSize(index)],
      })),
    );
  });

  test('the table lists every receipt', () => {
    const tableText = pages
      .slice(1, -receiptCount)
      .map(({ text }) => text)
      .join(' ');

    expect(tableText.match(/Store \d+/g)).toHaveLength(receiptCount);
  });

  test('every page ends with the disclaimer and its number', () => {
    expect(pages.map(({ text }) => text.slice(text.indexOf(DISCLAIMER)))).toEqual(
      pages.map((_, index) => `${DISCLAIMER} Page ${index + 1} of ${pages.length}`),
    );
  });
});

test.each([
  ['placeholders', printer],
  ['embedded images', placeholderDroppingPrinter],
])('printed with %s, 20 JPEGs of 200 kB make a file under 4.5 MB', async (_, enginePrinter) => {
  const createPhoto = createPhotoGenerator(skia, { byteCount: 200_000 });
  const seeds = Array.from({ length: 20 }, (_, index) => ({ pageJpegs: [createPhoto(index)] }));

  const { length } = await exportPdf(seeds, enginePrinter);

  expect(length).toBeGreaterThan(4_000_000);
  expect(length).toBeLessThan(4_500_000);
});

test('a very long receipt is drawn in strips side by side on one page', async () => {
  const size = { width: 300, height: 2000 };

  const pages = readPdf(await exportPdf([{ pageJpegs: [encodeBlankPhoto(skia, size)] }]));

  expect(pages.slice(2).map(({ images }) => images)).toEqual([[size, size]]);
});
