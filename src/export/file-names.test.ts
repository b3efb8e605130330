import fc from 'fast-check';
import { buildReceipt } from '../../test/fixtures/receipts';
import { createFileNamer } from './file-names';

function listNames(rowOverrides) {
  const nameFiles = createFileNamer();
  const images = [{ filePath: 'images/a.jpg' }];
  return rowOverrides
    .flatMap((overrides) =>
      nameFiles({ ...buildReceipt(), images, attachmentPath: null, ...overrides }),
    )
    .map(({ name }) => name);
}

test.each([
  ['Bäckerei/Süd:?', 'BäckereiSüd'],
  ['Ba\u0308ckerei', 'Bäckerei'],
  ['店'.repeat(100), '店'.repeat(20)],
  ['../../etc', '....etc'],
  ['Aux', 'Aux'],
  ['Shop [2] ^|', 'Shop 2'],
  ['Shop\u202egpj', 'Shopgpj'],
  ['', 'unknown'],
  ['???', 'unknown'],
])('the store %j is named %j', (store, expected) => {
  expect(listNames([{ store }])).toEqual([`2026-03-14_${expected}_42.50_1.jpg`]);
});

test('stores that differ only in case get distinct names', () => {
  const fields = { date: '2026-03-04', totalMinor: 290 };

  expect(
    listNames([
      { ...fields, store: 'Metro' },
      { ...fields, store: 'METRO' },
    ]),
  ).toEqual(['2026-03-04_Metro_2.90_1.jpg', '2026-03-04_METRO-2_2.90_1.jpg']);
});

test('an absent total is written as "unknown"', () => {
  expect(listNames([{ totalMinor: null }])).toEqual(['2026-03-14_Oak Hardware_unknown_1.jpg']);
});

test('no two names are equal ignoring case, even when a store ends like a copy number', () => {
  const stores = fc.array(fc.constantFrom('a', 'A', 'a-2', 'A-3', 'a-2-2', 'a/'), {
    maxLength: 12,
  });
  fc.assert(
    fc.property(stores, (storeNames) => {
      const names = listNames(storeNames.map((store) => ({ store })));
      expect(new Set(names.map((name) => name.toLowerCase())).size).toBe(storeNames.length);
    }),
  );
});
