import { seedReceipts } from '../../test/fixtures/seed-receipts';
import { createTestPorts } from '../../test/stand-ins/test-ports';
import { deleteReceipts } from '../workflows/delete-receipts';
import { startApp } from '../workflows/start-app';
import { findRememberedStore } from './remembered-stores';

let services;

beforeEach(async () => {
  services = await startApp(await createTestPorts());
});

async function findAfterSaving(seeds, scannedStore) {
  await seedReceipts(services, seeds);
  return findRememberedStore(services.db, scannedStore);
}

test('a store saved under Supplies gives its name, category and payment method', async () => {
  const saved = { store: 'Oak Hardware', categoryId: 'supplies', paymentMethod: 'card' };
  expect(await findAfterSaving([saved], 'OAK HARDWARE')).toEqual(saved);
});

test.each([
  ['Oak Hardware', '0AK HARDWARE'],
  ['Oak Hardware', 'OAKHARDWARE'],
  ['Oak Hardware', 'OAK HARDWAPE'],
  ['Oak Hardware', 'OAK HARDWAR'],
  ['Oak Hardware', 'OAK HARDWAREE'],
  ['Oak Hardware', 'OAK HARDWARE #0412'],
  ['Oak Hardware', 'The Oak Hardware Co., Ltd.'],
  ['Hill Stationery', 'HILL STATIONXRY'],
  ['Bäckerei Müller', 'BACKEREI MU11ER GMBH'],
  ["Rita's Diner", 'RITAS DINER'],
  ['Corner Foods', 'Comer F00DS'],
  ['さくら文具店', 'さくら 文具店'],
  ['Аптека Ромашка', 'АПТЕКА РОМАШКА'],
])('%s is recognised when read as %s', async (store, scannedStore) => {
  expect(await findAfterSaving([{ store }], scannedStore)).toMatchObject({ store });
});

test.each([
  ['Oak Hardware', 'OAK HARDWOOD'],
  ['Oak Hardware', 'ASH HARDWARE'],
  ['Oak Hardware', 'OAK'],
  ['Cafe Roma', 'CAFE RONA'],
  ['City Parking', 'CITY PACKING'],
  ['Parking Lot E', 'PARKING LOT F'],
  ['Terminal 1', 'TERMINAL 12'],
  ['Studio 21', 'STUDIO 27'],
  ['Pearl', 'PEARLY'],
  ['さくら文具店', 'さくら家具店'],
  ['***', '---'],
])('%s stays apart from %s', async (store, scannedStore) => {
  expect(await findAfterSaving([{ store }], scannedStore)).toBeNull();
});

test('a store that was renamed is found by the name that was read', async () => {
  const seeds = [{ store: 'Print shop', scannedStore: 'QP GRAPHICS 4471' }];
  expect(await findAfterSaving(seeds, 'QP GRAPH1CS 4471')).toMatchObject({ store: 'Print shop' });
});

test('the receipt that was saved last decides', async () => {
  const seeds = [{ categoryId: 'supplies' }, { categoryId: 'equipment', date: '2020-01-01' }];
  expect(await findAfterSaving(seeds, 'Oak Hardware')).toMatchObject({ categoryId: 'equipment' });
});

test('an exact name wins over a later one that is one OCR error away', async () => {
  const seeds = [{ store: 'Martin Bakery' }, { store: 'Martini Bakery' }];
  expect(await findAfterSaving(seeds, 'MARTIN BAKERY')).toMatchObject({ store: 'Martin Bakery' });
});

test('a draft is not remembered', async () => {
  expect(await findAfterSaving([{ status: 'draft' }], 'Oak Hardware')).toBeNull();
});

test("deleting a store's receipts forgets it", async () => {
  const [receipt] = await seedReceipts(services, [{ store: 'Oak Hardware' }]);
  await deleteReceipts(services, [receipt.id]);
  expect(await findRememberedStore(services.db, 'Oak Hardware')).toBeNull();
});
