import { createSeededServices } from '../../test/fixtures/seeded-services';
import { LIST_PAGE_SIZE, listReceiptIds, listReceipts } from './receipt-list';
import { listReceiptYears } from './receipt-years';

async function listStores(seeds, filter) {
  const { db } = await createSeededServices(seeds);
  return (await listReceipts(db, filter, null)).map(({ store }) => store);
}

test('undated drafts come first, then the newest date, then the latest added', async () => {
  const seeds = [
    { store: 'Added first', date: '2026-03-04' },
    { store: 'Undated', date: null, status: 'draft' },
    { store: 'Newest', date: '2026-03-05' },
    { store: 'Added last', date: '2026-03-04' },
  ];
  expect(await listStores(seeds, {})).toEqual(['Undated', 'Newest', 'Added last', 'Added first']);
});

test('pages hold every receipt once, even when dates and creation times are equal', async () => {
  const seeds = Array(LIST_PAGE_SIZE + 5).fill({ createdAt: '2026-03-14T10:00:00.000Z' });
  const { db } = await createSeededServices(seeds);
  const firstPage = await listReceipts(db, {}, null);
  const secondPage = await listReceipts(db, {}, firstPage.at(-1));

  expect(secondPage).toHaveLength(5);
  const listedIds = [...firstPage, ...secondPage].map(({ id }) => id);
  expect(listedIds.sort()).toEqual((await listReceiptIds(db, {})).sort());
});

test('a range includes both ends and no undated draft', async () => {
  const dates = ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01', null];
  const seeds = dates.map((date) => ({ store: String(date), date, status: 'draft' }));
  const range = { from: '2026-03-01', to: '2026-03-31' };
  expect(await listStores(seeds, { range })).toEqual(['2026-03-31', '2026-03-01']);
});

test('the category filter can include "Uncategorized"', async () => {
  const seeds = ['travel', 'meals', null].map((id) => ({ store: String(id), categoryId: id }));
  expect(await listStores(seeds, { categoryIds: ['travel', 'uncategorized'] })).toEqual([
    'null',
    'travel',
  ]);
});

test('each year with a receipt is listed once, newest first', async () => {
  const dates = ['2019-12-31', '2026-01-01', '2026-12-31', null, '2025-01-01'];
  const { db } = await createSeededServices(dates.map((date) => ({ date, status: 'draft' })));
  expect(await listReceiptYears(db)).toEqual([2026, 2025, 2019]);
});

test.each([
  ['müller', { store: 'MÜLLER' }],
  ['müller', { store: 'Muller' }],
  ['STRASSE', { store: 'Hauptstraße' }],
  ['καφες', { store: 'ΚΑΦΈΣ' }],
  ['аптека', { store: 'АПТЕКА' }],
  ['istanbul', { store: 'İSTANBUL' }],
  ['lodz', { store: 'Łódź' }],
  ['文具', { store: 'さくら文具店' }],
  ['joe’s', { store: "Joe's" }],
  [' toner  OAK ', { store: 'Oak Hardware', note: 'Black toner' }],
  ['10%', { note: 'With 10% off' }],
  ['7', { store: '7-Eleven' }],
  ['42.50', { totalMinor: 4250 }],
  ['42,50', { totalMinor: 4250 }],
  ['$42.5', { totalMinor: 4250 }],
  ['42', { totalMinor: 4299 }],
  ['oak 42.50', { store: 'Oak Hardware', totalMinor: 4250 }],
  ['1 234,56 €', { totalMinor: 123456, currency: 'EUR' }],
  ['1,280', { totalMinor: 128000 }],
  ['1,280', { totalMinor: 1280, currency: 'JPY' }],
  ['3.275', { totalMinor: 3275, currency: 'KWD' }],
])('a search for %j finds %j', async (searchText, seed) => {
  expect(await listStores([seed], { searchText })).toHaveLength(1);
});

test.each([
  ['%', { store: 'MÜLLER' }],
  ['m_ller', { store: 'MÜLLER' }],
  ["' OR 1=1 --", { store: 'MÜLLER' }],
  ['oak toner', { store: 'Oak Hardware' }],
  ['toner', { ocrRawText: 'Toner 39.00' }],
  ['42.50', { totalMinor: 4251 }],
  ['42.00', { totalMinor: 4250 }],
  ['42', { totalMinor: 4300 }],
  ['42.50', { totalMinor: 4250, currency: 'JPY' }],
])('a search for %j does not find %j', async (searchText, seed) => {
  expect(await listStores([seed], { searchText })).toEqual([]);
});
