import { seedReceipts } from '../../test/fixtures/seed-receipts';
import { createTestPorts } from '../../test/stand-ins/test-ports';
import { startApp } from '../workflows/start-app';
import { insertAttachment } from './attachments';
import { findDuplicate, listLikelyDuplicateIds, markDuplicatesKept } from './duplicates';
import { getReceipt } from './receipts';

const PARKING = { store: 'City Parking', date: '2026-03-04', totalMinor: 200 };
const PARKING_DRAFT = { ...PARKING, status: 'draft' };

let services;

beforeEach(async () => {
  services = await startApp(await createTestPorts());
});

/** The reason for the warning on each receipt, or null where there is none. */
async function listWarnings(receipts) {
  const reasons = [];
  for (const { id } of receipts) {
    const duplicate = await findDuplicate(services.db, await getReceipt(services.db, id));
    reasons.push(duplicate?.reason ?? null);
  }
  return reasons;
}

async function seedWithSamePhoto(seeds) {
  const receipts = await seedReceipts(
    services,
    seeds.map((seed) => ({ pageCount: 1, ...seed })),
  );
  await services.db.updateTable('receiptImages').set({ sourceHash: 'abc' }).execute();
  return receipts;
}

describe('findDuplicate', () => {
  test('parking paid twice on one day and once on the next brings one warning', async () => {
    const seeds = [PARKING_DRAFT, PARKING_DRAFT, { ...PARKING_DRAFT, date: '2026-03-05' }];
    expect(await listWarnings(await seedReceipts(services, seeds))).toEqual([
      null,
      'sameValues',
      null,
    ]);
  });

  test.each([
    { store: 'C1TY PARKINC' },
    { store: 'City Parking Garage' },
    { store: 'Downtown', scannedStore: 'CITY PARKING' },
  ])('warns when the store is alike: %j', async (changes) => {
    const receipts = await seedReceipts(services, [PARKING, { ...PARKING_DRAFT, ...changes }]);
    expect(await listWarnings(receipts)).toEqual([null, 'sameValues']);
  });

  test.each([{ store: 'City Bakery' }, { store: '' }, { totalMinor: 201 }, { currency: 'EUR' }])(
    'does not warn when a value differs: %j',
    async (changes) => {
      const receipts = await seedReceipts(services, [PARKING, { ...PARKING_DRAFT, ...changes }]);
      expect(await listWarnings(receipts)).toEqual([null, null]);
    },
  );

  test('warns on an older draft once its copy is reviewed', async () => {
    const [draft] = await seedReceipts(services, [PARKING_DRAFT, PARKING]);
    expect(await listWarnings([draft])).toEqual(['sameValues']);
  });

  test('warns about the same photo, whatever the values', async () => {
    const receipts = await seedWithSamePhoto([{ store: 'Oak Hardware' }, PARKING_DRAFT]);
    expect(await listWarnings(receipts)).toEqual([null, 'sameFile']);
  });

  test('warns about the same PDF, whatever the values', async () => {
    const receipts = await seedReceipts(services, [{ store: 'Oak Hardware' }, PARKING_DRAFT]);
    for (const { id } of receipts) {
      const file = { filePath: `attachments/${id}.pdf`, bytes: 1, pageCount: 1, sourceHash: 'abc' };
      await insertAttachment(services.db, { receiptId: id, ...file });
    }
    expect(await listWarnings(receipts)).toEqual([null, 'sameFile']);
  });

  test('after "Keep both", only a third copy warns', async () => {
    const receipts = await seedReceipts(services, [PARKING, PARKING, PARKING]);
    await markDuplicatesKept(services.db, [receipts[1].id, receipts[0].id]);
    expect(await listWarnings(receipts)).toEqual([null, null, 'sameValues']);
  });
});

describe('listLikelyDuplicateIds', () => {
  test('lists every copy after the first', async () => {
    await seedReceipts(services, [PARKING, PARKING, PARKING, { ...PARKING, store: 'City Bakery' }]);
    expect(await listLikelyDuplicateIds(services.db, {})).toHaveLength(2);
  });

  test('leaves out a pair that was kept', async () => {
    const [first, second] = await seedReceipts(services, [PARKING, PARKING]);
    await markDuplicatesKept(services.db, [second.id, first.id]);
    expect(await listLikelyDuplicateIds(services.db, {})).toEqual([]);
  });

  test.each([
    { status: 'reviewed' },
    { categoryIds: ['travel'] },
    { range: { from: '2025-01-01', to: '2025-12-31' } },
  ])('leaves out a pair that the filter %j does not hold whole', async (filter) => {
    await seedReceipts(services, [{ ...PARKING, categoryId: 'travel' }, PARKING_DRAFT]);
    expect(await listLikelyDuplicateIds(services.db, filter)).toEqual([]);
  });

  test('lists a copy of the same photo with other values', async () => {
    await seedWithSamePhoto([{ store: 'Oak Hardware' }, PARKING]);
    expect(await listLikelyDuplicateIds(services.db, {})).toHaveLength(1);
  });

  test('lists a copy once when both its photo and its values repeat', async () => {
    await seedWithSamePhoto([PARKING, PARKING]);
    expect(await listLikelyDuplicateIds(services.db, {})).toHaveLength(1);
  });

  test('does not list a receipt that has the same photo on two of its pages', async () => {
    await seedWithSamePhoto([{ pageCount: 2 }]);
    expect(await listLikelyDuplicateIds(services.db, {})).toEqual([]);
  });
});
