import { createSeededServices } from '../../../test/fixtures/seeded-services';
import { listReceiptImages } from '../../storage/receipt-images';
import { replacePageText } from '../../storage/scans';
import { readTappedValue } from './read-tapped-value';

const PAGE_SIZE = { width: 400, height: 1000 };
const LINES = [
  ['Oak Hardware', 100, 20],
  ['1901', 100, 60],
  ['03/14/2026 10:42', 20, 100],
  ['TAX', 20, 200],
  ['3.50', 300, 203],
  ['TOTAL', 20, 224],
  ['42.50', 300, 227],
  ['1,280', 300, 400],
].map(([text, left, top]) => ({ text, frame: { left, top, width: 80, height: 20 } }));

async function tapPage(name, x, y, currency = 'USD') {
  const services = await createSeededServices([{ pageCount: 1 }]);
  const [image] = await listReceiptImages(services.db, services.receipts[0].id);
  await replacePageText(services.db, image.id, {
    ...PAGE_SIZE,
    lines: [...LINES, { text: '9.99' }],
  });
  const point = { x: x / PAGE_SIZE.width, y: y / PAGE_SIZE.height };
  return readTappedValue(services, { image, point, name, currency });
}

test('a tap on an amount gives it with its frame in fractions of the page', async () => {
  expect(await tapPage('total', 320, 235)).toMatchObject({
    value: '42.50',
    source: { pageIndex: 0, frame: { left: 0.75, top: 0.227, width: 0.2, height: 0.02 } },
  });
});

test('a tap on a label gives the amount of its row, not of the row above', async () => {
  expect((await tapPage('total', 40, 224)).value).toBe('42.50');
});

test('a date is given in the date format', async () => {
  expect((await tapPage('date', 40, 110)).value).toBe('03/14/2026');
});

test("an amount is read in the form's currency", async () => {
  expect((await tapPage('total', 320, 410, 'JPY')).value).toBe('1280');
});

test('any line can be the store', async () => {
  expect((await tapPage('store', 120, 70)).value).toBe('1901');
});

test('a row without an amount gives nothing', async () => {
  expect(await tapPage('total', 120, 30)).toBeNull();
});

test('a tap on blank paper gives nothing', async () => {
  expect(await tapPage('store', 200, 800)).toBeNull();
});
