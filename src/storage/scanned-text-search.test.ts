import { createSeededServices } from '../../test/fixtures/seeded-services';
import { LIST_PAGE_SIZE } from './receipt-list';
import { SEARCH_BATCH_SIZE, searchScannedText } from './scanned-text-search';

async function listMatchedLines(seeds, filter) {
  const { db } = await createSeededServices(seeds);
  const lines = [];
  let cursor = null;
  do {
    const page = await searchScannedText(db, filter, cursor);
    lines.push(...page.items.map(({ matchedLine }) => matchedLine));
    cursor = page.nextCursor;
  } while (cursor);
  return lines;
}

test('a match carries its line as it was printed', async () => {
  const seeds = [{ ocrRawText: 'Straße 1\nHP  TÓNER   39.00\nTOTAL 42.50' }];
  expect(await listMatchedLines(seeds, { searchText: 'toner' })).toEqual(['HP TÓNER 39.00']);
});

test('the line with the most searched words is chosen', async () => {
  const seeds = [{ ocrRawText: 'Black pen\nToner, black' }];
  expect(await listMatchedLines(seeds, { searchText: 'black toner' })).toEqual(['Toner, black']);
});

test('a receipt that the list already shows is not offered again', async () => {
  const seeds = [{ note: 'Toner', ocrRawText: 'Toner' }];
  expect(await listMatchedLines(seeds, { searchText: 'toner' })).toEqual([]);
});

test('an amount is found in the text of a draft without a total', async () => {
  const seeds = [{ status: 'draft', totalMinor: null, ocrRawText: 'Toner 39.00' }];
  expect(await listMatchedLines(seeds, { searchText: '39.00' })).toEqual(['Toner 39.00']);
});

test.each([
  ['39,00', 'Toner 39.00'],
  ['39.00', 'Toner 39,00'],
])('a search for %j finds the line %j', async (searchText, line) => {
  const seeds = [{ ocrRawText: `Paper 5.00\n${line}` }];
  expect(await listMatchedLines(seeds, { searchText })).toEqual([line]);
});

test('the rest of the filter still applies', async () => {
  const seeds = [
    { categoryId: 'supplies', ocrRawText: 'Toner A' },
    { categoryId: 'travel', ocrRawText: 'Toner B' },
  ];
  expect(await listMatchedLines(seeds, { searchText: 'toner', categoryIds: ['supplies'] })).toEqual(
    ['Toner A'],
  );
});

test('every match is returned once across pages and batches', async () => {
  const matchCount = SEARCH_BATCH_SIZE + LIST_PAGE_SIZE + 1;
  const lines = Array.from({ length: matchCount }, (_, index) => `Toner ${index}`);
  const seeds = lines.map((ocrRawText) => ({ ocrRawText }));
  expect(await listMatchedLines(seeds, { searchText: 'toner' })).toEqual(lines.reverse());
});

test('an aborted search stops after its current batch', async () => {
  const { db } = await createSeededServices([
    { ocrRawText: 'Toner' },
    ...Array(SEARCH_BATCH_SIZE).fill({ ocrRawText: 'Paper' }),
  ]);
  const page = await searchScannedText(db, { searchText: 'toner' }, null, AbortSignal.abort());
  expect(page).toEqual({ items: [], nextCursor: expect.anything() });
});
