import fc from 'fast-check';
import { exportFile, startWithReceipts } from '../../../test/fixtures/exports';
import { readCsv } from '../../../test/readers/export-readers';
import { updateSettings } from '../../storage/settings';

async function exportCsvRows(seeds, overrides) {
  const { bytes } = await exportFile(await startWithReceipts(seeds), 'csv', overrides);
  return readCsv(bytes).slice(1);
}

async function exportStores(seeds, overrides) {
  return (await exportCsvRows(seeds, overrides)).map(([, store]) => store);
}

test('has a byte-order mark, a header, quoted fields and CRLF line ends', async () => {
  const services = await startWithReceipts([
    { store: 'The "Best" Café', categoryId: 'meals', paymentMethod: 'card', pageCount: 2 },
  ]);

  const { bytes } = await exportFile(services, 'csv');

  expect(bytes.toString()).toBe(
    '\ufeff"date","store","category","total","tax","currency","payment_method","status","note","image_files"\r\n' +
      '"2026-03-14","The ""Best"" Café","Meals","42.50","","USD","card","reviewed","",' +
      '"2026-03-14_The Best Café_42.50_1.jpg|2026-03-14_The Best Café_42.50_2.jpg"\r\n',
  );
});

test.each([
  ['JPY', 1280, '1280'],
  ['KWD', 3275, '3.275'],
  ['EUR', 5, '0.05'],
])('writes %s %i with the decimals of its currency', async (currency, totalMinor, expected) => {
  const [[, , , total]] = await exportCsvRows([{ currency, totalMinor }]);

  expect(total).toBe(expected);
});

test.each([
  ['comma', ','],
  ['semicolon', ';'],
])('a German phone writes a dot decimal with the %s separator', async (csvSeparator, delimiter) => {
  const services = await startWithReceipts([{ currency: 'EUR', totalMinor: 123456 }]);
  services.system.getLocale = () => ({
    languageTag: 'de-DE',
    regionCode: 'DE',
    currencyCode: 'EUR',
  });
  await updateSettings(services.db, { csvSeparator, dateFormat: 'dmy' });

  const [, row] = readCsv((await exportFile(services, 'csv')).bytes, delimiter);

  expect(row).toHaveLength(10);
  expect(row.slice(0, 4)).toEqual(['2026-03-14', 'Oak Hardware', 'Uncategorized', '1234.56']);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1\nsecond line'])(
  'the note %j gets a leading apostrophe',
  async (note) => {
    const [row] = await exportCsvRows([{ note }]);

    expect(row[8]).toBe(`'${note}`);
  },
);

test('any note that is not a formula reads back unchanged', async () => {
  const unit = fc.constantFrom('"', ',', ';', '\n', '\r\n', ' ', '=', 'ü', '店', '🧾');
  const noteLists = fc.array(
    fc.string({ unit }).map((text) => `a${text}`),
    { minLength: 5 },
  );
  await fc.assert(
    fc.asyncProperty(noteLists, async (notes) => {
      const rows = await exportCsvRows(notes.map((note) => ({ note })));
      expect(rows.map((row) => row[8])).toEqual(notes);
    }),
    { numRuns: 15 },
  );
});

test('includes both ends of the range, oldest first and then in order of creation', async () => {
  const stores = await exportStores([
    { store: 'Last', date: '2026-12-31' },
    { store: 'After', date: '2027-01-01' },
    { store: 'First', date: '2026-01-01' },
    { store: 'Before', date: '2025-12-31' },
    { store: 'Also first', date: '2026-01-01' },
  ]);

  expect(stores).toEqual(['First', 'Also first', 'Last']);
});

test('keeps the order across batches', async () => {
  const seeds = Array.from({ length: 450 }, (_, index) => ({ store: `Store ${index}` }));

  expect(await exportStores(seeds)).toEqual(seeds.map(({ store }) => store));
});

test.each([
  [false, ['Reviewed']],
  [true, ['Reviewed', 'Draft']],
])('with includeDrafts %s, exports %j', async (includeDrafts, expected) => {
  const seeds = [
    { store: 'Reviewed' },
    { store: 'Draft', status: 'draft' },
    { store: 'Undated', status: 'draft', date: null },
  ];

  expect(await exportStores(seeds, { includeDrafts })).toEqual(expected);
});

test('exports only the chosen categories', async () => {
  const seeds = [
    { store: 'Train', categoryId: 'travel' },
    { store: 'Lunch', categoryId: 'meals' },
    { store: 'Other' },
  ];

  const stores = await exportStores(seeds, { categoryIds: ['travel', 'uncategorized'] });

  expect(stores).toEqual(['Train', 'Other']);
});
