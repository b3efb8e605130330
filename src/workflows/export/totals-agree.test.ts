import fc from 'fast-check';
import { exportFile, startWithReceipts } from '../../../test/fixtures/exports';
import { readCsv, readPdf, readWorkbook, readZip } from '../../../test/readers/export-readers';
import { printer } from '../../../test/stand-ins/printer';
import { MAX_AMOUNT_MINOR } from '../../model/money';
import { getTotals } from '../../storage/totals';
import { getYearSummary } from '../../storage/year-summary';

const MINOR_UNITS = { USD: 100, JPY: 1, KWD: 1000 };

const receiptSeeds = fc
  .record({
    date: fc.constantFrom('2025-12-31', '2026-01-01', '2026-06-15', '2026-12-31', '2027-01-01'),
    currency: fc.constantFrom(...Object.keys(MINOR_UNITS)),
    categoryId: fc.constantFrom(null, 'travel', 'meals'),
    status: fc.constantFrom('reviewed', 'reviewed', 'draft'),
    totalMinor: fc.integer({ min: 1, max: MAX_AMOUNT_MINOR }),
  })
  .chain((seed) => fc.option(fc.nat(seed.totalMinor)).map((taxMinor) => ({ ...seed, taxMinor })));

function sumByCurrency(rows) {
  const sums = {};
  for (const { currency, receiptCount = 1, totalMinor, taxMinor } of rows) {
    sums[currency] ??= { receiptCount: 0, totalMinor: 0, taxMinor: 0 };
    sums[currency].receiptCount += receiptCount;
    sums[currency].totalMinor += totalMinor;
    sums[currency].taxMinor += taxMinor ?? 0;
  }
  return sums;
}

function parseAmounts(currency, total, tax) {
  const parseAmount = (amount) => Math.round(Number(amount) * MINOR_UNITS[currency]);
  return { currency, totalMinor: parseAmount(total), taxMinor: parseAmount(tax) };
}

function parseReceiptRows([, ...rows]) {
  return rows.map(([, , , total, tax, currency]) => parseAmounts(currency, total, tax));
}

function parseCategoryRows([, ...rows]) {
  return rows
    .filter(([category]) => category !== 'All categories')
    .map(([, currency, receiptCount, total, tax]) => ({
      ...parseAmounts(currency, total, tax),
      receiptCount,
    }));
}

function parseCoverTotals({ text }) {
  const [slipText] = text.split('by category');
  const rowPattern = /([A-Z]{3}) (\d+) \D+([\d.,]+) \D+([\d.,]+)/g;
  return [...slipText.matchAll(rowPattern)].map(([, currency, count, total, tax]) => ({
    ...parseAmounts(currency, total.replaceAll(',', ''), tax.replaceAll(',', '')),
    receiptCount: Number(count),
  }));
}

async function readRowsBySource(services) {
  const exportBytes = async (format) => (await exportFile(services, format)).bytes;
  const summary = await getYearSummary(services.db, 2026);
  const [receiptsSheet, categorySheet] = await readWorkbook(await exportBytes('xlsx'));
  return {
    list: (await getTotals(services.db, summary.filter)).currencies,
    summaryMonths: summary.monthTotals,
    summaryCategories: summary.categoryTotals,
    csv: parseReceiptRows(readCsv(await exportBytes('csv'))),
    zipIndex: parseReceiptRows(readCsv(readZip(await exportBytes('zip'))['index.csv'])),
    workbookReceipts: parseReceiptRows(receiptsSheet.rows),
    workbookCategories: parseCategoryRows(categorySheet.rows),
    pdfCover: parseCoverTotals(readPdf(await exportBytes('pdf'))[0]),
  };
}

test('the list, the summary and all four formats agree to the minor unit', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(receiptSeeds, { minLength: 15, maxLength: 40 }), async (seeds) => {
      const expectedSums = sumByCurrency(
        seeds.filter(({ date, status }) => date.startsWith('2026') && status === 'reviewed'),
      );

      const rowsBySource = await readRowsBySource(await startWithReceipts(seeds, { printer }));

      for (const [source, rows] of Object.entries(rowsBySource)) {
        expect({ [source]: sumByCurrency(rows) }).toEqual({ [source]: expectedSums });
      }
    }),
    { numRuns: 6, endOnFailure: true },
  );
});
