import { exportFile, startWithReceipts } from '../../../test/fixtures/exports';
import { readPdf } from '../../../test/readers/export-readers';
import { printer } from '../../../test/stand-ins/printer';
import { CURRENCY_CODES } from '../../model/currency';
import { listReceiptImages } from '../../storage/receipt-images';
import { updateSettings } from '../../storage/settings';

const MARGIN_POINTS = 35;

async function exportPages(seeds, settings = {}) {
  const services = await startWithReceipts(seeds, { printer });
  await updateSettings(services.db, settings);
  return readPdf((await exportFile(services, 'pdf', { includeDrafts: true })).bytes);
}

function countOccurrences(pages, text) {
  return (
    pages
      .map((page) => page.text)
      .join(' ')
      .split(text).length - 1
  );
}

describe('a small report', () => {
  let pages;
  beforeAll(async () => {
    pages = await exportPages([
      { taxMinor: 350, categoryId: 'travel', paymentMethod: 'card', note: 'Shelf', pageCount: 2 },
      { store: 'A&B <Ltd>', date: '2026-04-01', totalMinor: 1000, status: 'draft' },
      { store: 'Konbini', date: '2026-05-02', currency: 'JPY', totalMinor: 1280 },
    ]);
  });

  test('the cover has the range and the totals per currency', () => {
    expect(pages[0].text).toContain('01/01/2026 – 12/31/2026 3 receipts, including 1 draft');
    expect(pages[0].text).toContain('USD 2 $52.50 $3.50 JPY 1 ¥1,280 ¥0');
  });

  test('the cover has the total and tax by category', () => {
    expect(pages[0].text).toContain('Travel 1 $42.50 $3.50 Uncategorized 1 $10.00 $0.00');
  });

  test('the table follows the cover, and prints markup as text', () => {
    expect(pages[1].text).toContain(
      '1 03/14/2026 Oak Hardware Travel $42.50 $3.50 2 04/01/2026 A&B <Ltd> (draft)',
    );
  });

  test("a receipt's first page has all of its fields", () => {
    expect(pages[2].text).toContain('Oak Hardware $42.50');
    expect(pages[2].text).toContain('03/14/2026 Travel $3.50 USD Card Reviewed Note Shelf');
  });

  test('each image has a page, and so has each receipt without one', () => {
    expect(pages.slice(2).map(({ text, images }) => [text, images.length])).toEqual([
      [expect.stringContaining('Receipt 1 · image 1 of 2 Oak Hardware'), 1],
      [expect.stringContaining('Receipt 1 · image 2 of 2 Oak Hardware'), 1],
      [expect.stringMatching(/Receipt 2 A&B <Ltd>.*No photo/), 0],
      [expect.stringMatching(/Receipt 3 Konbini.*No photo/), 0],
    ]);
  });
});

test.each([
  ['a4', 595, 842],
  ['letter', 612, 792],
])('%s pages are %i by %i points', async (paperSize, width, height) => {
  const [cover] = await exportPages([{}], { paperSize });

  expect(cover.width).toBeCloseTo(width, -0.5);
  expect(cover.height).toBeCloseTo(height, -0.5);
});

describe.each(['a4', 'letter'])('the longest texts on %s paper', (paperSize) => {
  const RECEIPT_COUNT = 14;
  let pages;
  beforeAll(async () => {
    const seed = { store: 'W'.repeat(100), note: '@'.repeat(500), totalMinor: 99_999_999_999 };
    const seeds = Array(RECEIPT_COUNT).fill(seed);
    pages = await exportPages([...seeds, { note: '#\n'.repeat(250), pageCount: 1 }], { paperSize });
  });

  test('are printed in full', () => {
    expect(countOccurrences(pages, 'W')).toBe(RECEIPT_COUNT * 100 * 2);
    expect(countOccurrences(pages, '@')).toBe(RECEIPT_COUNT * 500);
    expect(countOccurrences(pages, '#')).toBe(250);
  });

  test('stay inside the margins', () => {
    const overflowingItems = pages.flatMap((page) =>
      page.textItems.filter(({ x, width }) => x + width > page.width - MARGIN_POINTS),
    );

    expect(overflowingItems).toEqual([]);
  });

  test("repeat the table's heading on each of its pages", () => {
    const tablePages = pages.slice(1, -(RECEIPT_COUNT + 1));

    expect(tablePages.length).toBeGreaterThan(1);
    expect(countOccurrences(tablePages, 'No. Date Store Category Total Tax')).toBe(
      tablePages.length,
    );
  });
});

test('the cover continues on further pages when there are many currencies', async () => {
  const pages = await exportPages(CURRENCY_CODES.slice(0, 30).map((currency) => ({ currency })));

  expect(countOccurrences(pages, 'by category Receipts Total Tax Uncategorized 1')).toBe(30);
});

test("a missing image is announced on its receipt's page, and the receipt is reported", async () => {
  const services = await startWithReceipts([{ id: 'damaged', pageCount: 1 }], { printer });
  const [image] = await listReceiptImages(services.db, 'damaged');
  await services.files.remove(image.filePath);

  const { bytes, incompleteReceiptIds } = await exportFile(services, 'pdf');

  expect(readPdf(bytes).at(-1).text).toContain('The image file is missing');
  expect(incompleteReceiptIds).toEqual(['damaged']);
});

// Whether the glyphs can be read back depends on the machine's fonts, so this checks the HTML.
test.each(['さくら文具店', 'مكتبة النور'])(
  'the store %s reaches the engine in its own direction, in the table and on its page',
  async (store) => {
    const printToPdf = jest.fn(printer.printToPdf);

    await exportFile(await startWithReceipts([{ store }], { printer: { printToPdf } }), 'pdf');

    const [html] = printToPdf.mock.lastCall;
    expect(html.match(new RegExp(`<div dir="auto"[^>]*>${store}<`, 'g'))).toHaveLength(2);
  },
);
