import fc from 'fast-check';
import { renderSampleReceipts } from '../../../scripts/draw-assets/sample-receipts';
import {
  createPrintedPage,
  getValues,
  PARSE_CONTEXT,
  readRows,
} from '../../../test/fixtures/printed-text';
import { isCurrencyCode } from '../../model/currency';
import { EARLIEST_DAY } from '../../model/day';
import { formatDecimal, MAX_AMOUNT_MINOR } from '../../model/money';
import { isUnreadable } from '../../model/reading';
import { parseReceipt } from './parse-receipt';

const LABELS = ['TOTAL', 'Subtotal', 'Cash', 'Change', 'Tip', 'Rounding', 'Discount', 'Lamp'];
const TAX_LABELS = ['Tax', 'GST 5%', 'PST 7%'];
const FRAGMENTS = [
  ...LABELS,
  ...TAX_LABELS,
  'Welcome to',
  'Bill to',
  'Ltd',
  'www.oak.com',
  '€',
  '円',
  'KWD',
  '-',
  '\0',
  '04/03/26',
  '2031-01-01',
  '999999999999.99',
  'İß㍿',
];

const anyText = fc
  .array(
    fc.oneof(
      fc.constantFrom(...FRAGMENTS),
      fc.string({ unit: 'binary' }),
      fc.nat(99999).map((value) => formatDecimal(value, 'USD')),
    ),
    { maxLength: 5 },
  )
  .map((parts) => parts.join(' '));
const anyNumber = fc.oneof(
  { weight: 9, arbitrary: fc.integer({ min: -50, max: 400 }) },
  { weight: 1, arbitrary: fc.double() },
);
const anyPoint = fc.record({ x: anyNumber, y: anyNumber });
const anyLine = fc.record(
  {
    text: anyText,
    frame: fc.record({ left: anyNumber, top: anyNumber, width: anyNumber, height: anyNumber }),
    cornerPoints: fc.tuple(anyPoint, anyPoint, anyPoint, anyPoint),
  },
  { requiredKeys: ['text'] },
);
const anyPage = fc.record({ width: anyNumber, height: anyNumber, lines: fc.array(anyLine) });

function readPlainLines(texts) {
  const page = { width: 0, height: 0, lines: texts.map((text) => ({ text })) };
  return parseReceipt([page], PARSE_CONTEXT).reading;
}

test('no pages are unreadable', () => {
  expect(isUnreadable(parseReceipt([], PARSE_CONTEXT).reading)).toBe(true);
});

test.each([
  ['hardware', 'OAK HARDWARE', '2026-03-14', 4250, 350, 'USD'],
  ['cafe', 'Heron Lane Cafe', '2026-06-22', 1620, 270, 'GBP'],
  ['stationery', 'Papierhaus Linde', '2026-09-17', 6286, 1004, 'EUR'],
  ['fuel', 'NORTH BEND FUEL', '2026-11-05', 7140, 380, 'CAD'],
])('the text of the %s sample is read', (sampleName, store, date, total, tax, currency) => {
  const { html } = renderSampleReceipts().find(({ name }) => name === sampleName);
  const text = html
    .replaceAll('</span>', '  ')
    .replaceAll('</div>', '\n')
    .replace(/<[^>]*>/g, '');
  expect(getValues(readPlainLines(text.split('\n')))).toEqual({
    store,
    date,
    total,
    tax,
    currency,
  });
});

test('whole rows without frames are read', () => {
  const reading = readPlainLines(['OAK HARDWARE', '14/03/2026', 'TAX 3.50', 'TOTAL 42.50']);
  expect(getValues(reading)).toEqual({
    store: 'OAK HARDWARE',
    date: '2026-03-14',
    total: 4250,
    tax: 350,
    currency: 'USD',
  });
});

test('without frames, an amount belongs to the label on the line before it', () => {
  const reading = readPlainLines(['TAX', '3.50', 'TOTAL', '42.50', 'CASH', '50.00']);
  expect(getValues(reading)).toMatchObject({ total: 4250, tax: 350 });
});

test('without frames, a block of amounts is paired with the block of labels before it', () => {
  const reading = readPlainLines([
    'OAK HARDWARE',
    'TAX',
    'TOTAL',
    'CASH',
    '3.50',
    '42.50',
    '50.00',
  ]);
  expect(getValues(reading)).toMatchObject({ store: 'OAK HARDWARE', total: 4250, tax: 350 });
});

test("a value's frame spans its label and amount, in fractions of the page", () => {
  const page = createPrintedPage('TOTAL     42.50');
  const { source } = parseReceipt([page], PARSE_CONTEXT).reading.total;
  expect(source).toMatchObject({
    pageIndex: 0,
    text: 'TOTAL 42.50',
    frame: { left: 0, width: 180 / page.width },
  });
});

test('an empty page between two others loses nothing', () => {
  const pages = ['OAK HARDWARE', '', 'TOTAL  42.50'].map((text) => createPrintedPage(text));
  expect(parseReceipt(pages, PARSE_CONTEXT).reading).toMatchObject({
    store: { value: 'OAK HARDWARE' },
    total: { value: 4250, source: { pageIndex: 2 } },
  });
});

test('any text and geometry give a valid draft', () => {
  fc.assert(
    fc.property(fc.array(anyPage, { maxLength: 3 }), (pages) => {
      const { reading } = parseReceipt(pages, PARSE_CONTEXT);
      const { store, date, total, tax, currency } = getValues(reading);
      expect(store ?? 'absent').toMatch(/^[^\0]{1,100}$/);
      expect(date === null || (date >= EARLIEST_DAY && date <= '2027-01-08')).toBe(true);
      expect([total ?? 0, tax ?? 0].every((value) => Number.isInteger(value) && value >= 0)).toBe(
        true,
      );
      expect(total ?? 0).toBeLessThanOrEqual(MAX_AMOUNT_MINOR);
      expect(tax ?? 0).toBeLessThanOrEqual(total ?? 0);
      expect(isCurrencyCode(currency)).toBe(true);
      // A reading is stored as JSON, which has no NaN or Infinity.
      expect(JSON.stringify(reading)).not.toMatch(/"(confidence|left|top|width|height)":null/);
    }),
    { numRuns: 300 },
  );
});

test('every total is printed, and every tax is printed or is a sum of printed taxes', () => {
  const anyRow = fc.tuple(fc.constantFrom(...LABELS, ...TAX_LABELS), fc.nat(20000));
  fc.assert(
    fc.property(fc.array(anyRow, { maxLength: 10 }), (rows) => {
      const { total, tax } = readRows(
        rows.map(([label, value]) => `${label}  ${formatDecimal(value, 'USD')}`).join(' / '),
      );
      const printedValues = rows.map(([, value]) => value);
      const taxSums = rows
        .filter(([label]) => TAX_LABELS.includes(label))
        .reduce((sums, [, value]) => [...sums, value, ...sums.map((sum) => sum + value)], []);
      const listOffered = (field) =>
        field ? [field, ...field.alternatives].map(({ value }) => value) : [];
      expect(printedValues).toEqual(expect.arrayContaining(listOffered(total)));
      expect([...printedValues, ...taxSums]).toEqual(expect.arrayContaining(listOffered(tax)));
    }),
    { numRuns: 300 },
  );
});

test.each(['1', 'a', ' ', '1.', '1,00 ', '1/', 'TOTAL ', 'www.', '(', '合計'])(
  'a line of 100,000 characters of "%s" does not hide the total',
  (unit) => {
    const longLine = unit.repeat(100_000).slice(0, 100_000);
    expect(readPlainLines([longLine, 'GRAND TOTAL 42.50']).total.value).toBe(4250);
  },
);

test('5,000 lines in one place do not hide the total', () => {
  const frame = { left: 0, top: 0, width: 100, height: 20 };
  const lines = [...Array(5000).fill({ text: 'Tax 1.00', frame }), { text: 'TOTAL 42.50', frame }];
  expect(
    parseReceipt([{ width: 100, height: 100, lines }], PARSE_CONTEXT).reading.total.value,
  ).toBe(4250);
});
