import { buildReceipt } from '../../../test/fixtures/receipts';
import { createTestDatabase } from '../../../test/stand-ins/database';
import { openDatabase } from '../database';
import { getReceipt, upsertReceipt } from '../receipts';
import { migrateDatabase, MIGRATIONS } from './migrate';

const APPEND_TO_NOTES = `UPDATE receipts SET note = note || '!'`;
const FAILING_MIGRATIONS = [...MIGRATIONS, [APPEND_TO_NOTES, 'DROP TABLE receipts', 'NOT SQL']];
const WORKING_MIGRATIONS = [...MIGRATIONS, [APPEND_TO_NOTES]];

const receipt = buildReceipt({ note: 'Bolts' });
let db;

beforeEach(async () => {
  db = await openDatabase(await createTestDatabase());
  await upsertReceipt(db, receipt, { isEdited: true });
});

test('a migration that throws halfway is rolled back', async () => {
  await expect(migrateDatabase(db, FAILING_MIGRATIONS)).rejects.toThrow('syntax error');
  expect(await getReceipt(db, receipt.id)).toEqual(receipt);
});

test('a failed migration can be retried with all data kept', async () => {
  await Promise.allSettled([migrateDatabase(db, FAILING_MIGRATIONS)]);
  await migrateDatabase(db, WORKING_MIGRATIONS);
  expect(await getReceipt(db, receipt.id)).toEqual({ ...receipt, note: 'Bolts!' });
});

test('a migration runs only once', async () => {
  await migrateDatabase(db, WORKING_MIGRATIONS);
  await migrateDatabase(db, WORKING_MIGRATIONS);
  expect(await getReceipt(db, receipt.id)).toMatchObject({ note: 'Bolts!' });
});
