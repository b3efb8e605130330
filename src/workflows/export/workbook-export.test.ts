import { exportFile, startWithReceipts } from '../../../test/fixtures/exports';
import { readCsv, readWorkbook } from '../../../test/readers/export-readers';

async function exportSheets(seeds) {
  return readWorkbook((await exportFile(await startWithReceipts(seeds), 'xlsx')).bytes);
}

test("the first sheet has the CSV's columns", async () => {
  const services = await startWithReceipts([{}]);

  const [sheet] = await readWorkbook((await exportFile(services, 'xlsx')).bytes);

  expect(sheet.rows[0]).toEqual(readCsv((await exportFile(services, 'csv')).bytes)[0]);
});

test('dates are dates and amounts are numbers', async () => {
  const [sheet] = await exportSheets([{ date: '2026-01-01', totalMinor: 123456, pageCount: 1 }]);

  expect(sheet.rows.slice(1)).toEqual([
    [
      new Date('2026-01-01T00:00:00Z'),
      'Oak Hardware',
      'Uncategorized',
      1234.56,
      null,
      'USD',
      null,
      'reviewed',
      null,
      '2026-01-01_Oak Hardware_1234.56_1.jpg',
    ],
  ]);
});

test.each([
  ['JPY', 3275, '#,##0'],
  ['USD', 32.75, '#,##0.00'],
  ['KWD', 3.275, '#,##0.000'],
])('3275 minor units of %s are %d in the format %s', async (currency, value, numFmt) => {
  const [sheet] = await exportSheets([{ currency, totalMinor: 3275 }]);

  expect(sheet.cells.get('1,3')).toMatchObject({ value, style: { numFmt } });
});

test.each(['=SUM(A1:A9)', '007', 'A&B <Ltd>', '_x0041_', 'さくら文具店', ' two\nlines '])(
  'the text %j stays the same text',
  async (note) => {
    const [sheet] = await exportSheets([{ note }]);

    expect(sheet.rows[1][8]).toBe(note);
    expect(sheet.cells.get('1,8')?.formula).toBeUndefined();
  },
);

test('drops control characters, which XML forbids', async () => {
  const [sheet] = await exportSheets([{ note: 'a\u0007b' }]);

  expect(sheet.rows[1][8]).toBe('ab');
});

test('keeps every row with its own text across batches', async () => {
  const seeds = Array.from({ length: 450 }, (_, index) => ({ store: `Store ${index}` }));

  const [sheet] = await exportSheets(seeds);

  expect(sheet.rows.slice(1).map(([, store]) => ({ store }))).toEqual(seeds);
});

test('the second sheet totals each category, one currency at a time', async () => {
  const [, sheet] = await exportSheets([
    { categoryId: 'meals', totalMinor: 10, taxMinor: 1 },
    { categoryId: 'meals', totalMinor: 20, taxMinor: 2 },
    { categoryId: 'travel', totalMinor: 5000 },
    { currency: 'JPY', totalMinor: 1280 },
  ]);

  expect(sheet.rows).toEqual([
    ['category', 'currency', 'receipts', 'total', 'tax'],
    ['Travel', 'USD', 1, 50, 0],
    ['Meals', 'USD', 2, 0.3, 0.03],
    ['All categories', 'USD', 3, 50.3, 0.03],
    ['Uncategorized', 'JPY', 1, 1280, 0],
    ['All categories', 'JPY', 1, 1280, 0],
  ]);
});
