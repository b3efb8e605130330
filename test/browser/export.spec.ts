import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { getSamplePath } from '../fixtures/photos';
import { readCsv, readPdf, readWorkbook, readZip } from '../readers/export-readers';
import { test } from './support/fixtures';

// Metro compiles the PDF and workbook libraries when they are first imported.
test.use({ actionTimeout: 90_000 });

async function openFromMenu(app, screenName) {
  await app.press('Menu');
  await app.press(screenName);
}

function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

test('Acceptance check 8: CSV export', async ({ app, page }) => {
  const stores = ['Oak Hardware', '=Shop', 'Corner Café'];
  await app.open({ receipts: stores.map((store) => ({ store, date: '2024-05-06' })) });
  await openFromMenu(app, 'Export');

  await chooseOption(page, '2024');
  const csv = await app.captureDownload(() => app.press('Export'));

  expect(csv.name).toBe('receipts_2024-01-01_2024-12-31.csv');
  const storeColumn = readCsv(csv.bytes).map(([, store]) => store);
  expect(storeColumn).toEqual(['store', 'Oak Hardware', "'=Shop", 'Corner Café']);
});

test('Acceptance check 9: ZIP export', async ({ app, page }) => {
  await app.open({
    receipts: [
      { pageCount: 2 },
      { store: 'Corner Café', date: '2026-06-01', totalMinor: 745, pageCount: 1 },
    ],
  });
  await openFromMenu(app, 'Export');

  await chooseOption(page, 'ZIP');
  const entries = readZip((await app.captureDownload(() => app.press('Export'))).bytes);

  const sampleJpeg = readFileSync(getSamplePath('hardware'));
  expect(Object.entries(entries).map(([name, bytes]) => [name, sampleJpeg.equals(bytes)])).toEqual([
    ['2026-03-14_Oak Hardware_42.50_1.jpg', true],
    ['2026-03-14_Oak Hardware_42.50_2.jpg', true],
    ['2026-06-01_Corner Café_7.45_1.jpg', true],
    ['index.csv', false],
  ]);
});

test('Acceptance check 10: No matches', async ({ app, page }) => {
  await app.open({ receipts: [{}] });
  await openFromMenu(app, 'Export');
  await expect(app.getButton('Save to folder')).toBeEnabled();

  await chooseOption(page, 'Other year');
  await chooseOption(page, '2019');

  await expect(app.getText('No receipts in this range')).toBeVisible();
  await expect(app.getButton('Export')).toBeDisabled();
});

// The dev server stands in for the phone's own files and print engine, so it stays reachable. The
// `app` fixture fails the test on a request to any other host.
test('Acceptance check 11: Offline', async ({ app, page }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await app.open({ ocrLines: null });
  await page.evaluate(() => window.dispatchEvent(new Event('offline')));

  await app.scanPhotos();
  await app.press('Save');
  await openFromMenu(app, 'Export');
  await chooseOption(page, 'PDF');
  const pdf = await app.captureDownload(() => app.press('Export'));

  expect(readPdf(pdf.bytes).at(-1)).toMatchObject({
    text: expect.stringMatching(/oak hardware \$42\.50/i),
    images: await app.query('SELECT width, height FROM receiptImages'),
  });
});

test('a custom range, a category and drafts select the rows of a workbook', async ({
  app,
  page,
}) => {
  await app.open({
    receipts: [
      { store: 'Train', date: '2025-12-30', categoryId: 'travel' },
      { store: 'Taxi', date: '2026-01-02', categoryId: 'travel', status: 'draft' },
      { store: 'Lunch', date: '2026-01-02', categoryId: 'meals' },
      { store: 'Ferry', date: '2026-04-06', categoryId: 'travel' },
    ],
  });
  await openFromMenu(app, 'Export');

  await chooseOption(page, 'Excel');
  await chooseOption(page, 'Custom range');
  await app.getField('From').fill('04/06/2025');
  await app.getField('To').fill('04/05/2026');
  await app.press('Use this range');
  await app.press('Choose categories');
  await page.getByRole('checkbox', { name: 'Travel' }).click();
  await app.press('Done');
  await page.getByRole('checkbox', { name: 'Include drafts' }).click();
  const workbook = await app.captureDownload(() => app.press('Export'));

  const [sheet] = await readWorkbook(workbook.bytes);
  expect(workbook.name).toBe('receipts_2025-04-06_2026-04-05.xlsx');
  expect(sheet.rows.map(([, store]) => store)).toEqual(['store', 'Train', 'Taxi']);
});

test('"Split for email" exports consecutive ranges one after another', async ({ app, page }) => {
  const dates = ['2026-02-01', '2026-03-01', '2026-09-01'];
  await app.open({ receipts: dates.map((date) => ({ date, pageCount: 1 })) });
  await app.query('UPDATE receiptImages SET bytes = 8000000');
  await openFromMenu(app, 'Export');
  await chooseOption(page, 'ZIP');

  await app.press('Split for email');
  const firstPart = await app.captureDownload(() => app.press('Export part 1'));
  const secondPart = await app.captureDownload(() => app.press('Export part 2'));

  expect([firstPart.name, secondPart.name]).toEqual([
    'receipts_2026-01-01_2026-08-31.zip',
    'receipts_2026-09-01_2026-12-31.zip',
  ]);
});

test('a category in Summary opens the list of its receipts in that year', async ({ app }) => {
  await app.open({
    receipts: [
      { store: 'Train', categoryId: 'travel', totalMinor: 2000, taxMinor: 150 },
      { store: 'Old ferry', categoryId: 'travel', date: '2025-03-14' },
      { store: 'Lunch', categoryId: 'meals' },
    ],
  });
  await openFromMenu(app, 'Summary');

  await app.press('Travel $20.00, 1 receipt, Tax $1.50');

  await expect(app.getButton(/Train|Old ferry|Lunch/)).toHaveText([/Train/]);
});

test('Export, its sheets and Summary have no accessibility violations', async ({ app, page }) => {
  const laterReceipt = { date: '2026-08-01', currency: 'EUR', pageCount: 2 };
  await app.open({ receipts: [{ pageCount: 1 }, {}, { status: 'draft' }, laterReceipt] });
  await app.query('UPDATE receiptImages SET bytes = 10000000');
  await openFromMenu(app, 'Export');
  await chooseOption(page, 'PDF');
  await app.getButton('Split for email').waitFor();
  const violations = await app.findAccessibilityViolations();

  const openerNames = [
    'Show which',
    'Split for email',
    'Other year',
    'Custom range',
    'Choose categories',
  ];
  for (const openerName of openerNames) {
    await app.getText(openerName).click();
    await app.getButton('Close').waitFor();
    violations.push(...(await app.findAccessibilityViolations()));
    await app.pressInDialog('Close');
  }
  await app.restart();
  await openFromMenu(app, 'Summary');
  await app.getText('By month').waitFor();
  violations.push(...(await app.findAccessibilityViolations()));

  expect(violations).toEqual([]);
});
