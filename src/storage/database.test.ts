import { buildReceipt } from '../../test/fixtures/receipts';
import { createTestDatabase } from '../../test/stand-ins/database';
import { openDatabase } from './database';
import { getReceipt, upsertReceipt } from './receipts';
import { replaceScan } from './scans';
import { runInTransaction } from './transaction';

test('every table is STRICT', async () => {
  const database = await createTestDatabase();
  await openDatabase(database);
  const rows = await database.execute(
    "SELECT DISTINCT strict FROM pragma_table_list WHERE name NOT LIKE 'sqlite_%'",
  );
  expect(rows).toEqual([{ strict: 1 }]);
});

test('a store that looks like SQL is stored as text', async () => {
  const db = await openDatabase(await createTestDatabase());
  const receipt = buildReceipt({ store: "'); DROP TABLE receipts; --" });
  await upsertReceipt(db, receipt, { isEdited: true });
  expect(await getReceipt(db, receipt.id)).toEqual(receipt);
});

test.each([
  { totalMinor: -1 },
  { totalMinor: 12.5 },
  { totalMinor: 0 },
  { totalMinor: null },
  { totalMinor: 100, taxMinor: 101 },
  { store: '' },
  { date: null },
  { date: '2026-02-30' },
  { date: '1989-12-31' },
  { currency: 'usd' },
  { categoryId: 'missing' },
  { paymentMethod: 'barter' },
])('constraints reject a reviewed receipt with %j', async (overrides) => {
  const db = await openDatabase(await createTestDatabase());
  await expect(upsertReceipt(db, buildReceipt(overrides), { isEdited: true })).rejects.toThrow(
    /constraint failed|cannot store/,
  );
});

test('a transaction on a full database fails with "Not enough storage" and is rolled back', async () => {
  const database = await createTestDatabase();
  const db = await openDatabase(database);
  await database.execute('PRAGMA max_page_count = 1');
  const receipt = buildReceipt();

  const result = runInTransaction(db, async (transaction) => {
    await upsertReceipt(transaction, receipt, { isEdited: true });
    await replaceScan(transaction, receipt.id, { ocrRawText: 'x'.repeat(100_000), reading: null });
  });

  await expect(result).rejects.toThrow('Not enough storage');
  expect(await getReceipt(db, receipt.id)).toBeNull();
});
