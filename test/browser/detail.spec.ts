import { expect } from '@playwright/test';
import { getSamplePath } from '../fixtures/photos';
import { test } from './support/fixtures';

const RECEIPT = { store: 'Elm Books', totalMinor: 1899, taxMinor: 120, pageCount: 2 };
const SELECT_FIELDS = 'SELECT store, totalMinor, taxMinor FROM receipts';
const SELECT_PAGES = 'SELECT filePath FROM receiptImages ORDER BY pageIndex';

async function openDetail(app, overrides = {}) {
  await app.open({ receipts: [{ ...RECEIPT, ...overrides }] });
  await app.press(/^Elm Books/);
}

test('Detail shows every field, and the change after Edit', async ({ app }) => {
  await openDetail(app, { paymentMethod: 'card', note: 'Style guide' });

  await app.press('Edit');
  await app.getField('Total').fill('20');
  await app.press('Save');

  const expectedTexts = [
    'Elm Books',
    '$20.00',
    '03/14/2026',
    '$1.20',
    'USD',
    'Uncategorized',
    'Card',
    'Style guide',
  ];
  for (const text of expectedTexts) await expect(app.getText(text)).toBeVisible();
});

test('Rescan text offers each changed value, and saves only the accepted ones', async ({
  app,
  page,
}) => {
  await openDetail(app);

  await app.press('Rescan text');
  await expect(app.getText('Use the new store?')).toBeVisible();
  await app.press('Keep current');
  await expect(app.getText('Use the new total?')).toBeVisible();
  await app.press('Use new');
  await expect(app.getText('Use the new tax?')).toBeVisible();
  await app.press('Keep current');

  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await app.query(SELECT_FIELDS)).toEqual([
    { store: 'Elm Books', totalMinor: 4250, taxMinor: 120 },
  ]);
});

test('Replace photo swaps the visible page and changes no field', async ({ app }) => {
  await openDetail(app);
  const [firstPage, secondPage] = await app.query(SELECT_PAGES);
  const expectedFields = await app.query(SELECT_FIELDS);

  await app.press('Next page');
  await app.press('Replace photo');
  await app.chooseFiles('Choose from Photos', [getSamplePath('cafe')]);

  await expect.poll(() => app.query('SELECT imageId FROM pageTexts')).toHaveLength(2);
  expect(await app.query(SELECT_PAGES)).toEqual([
    firstPage,
    expect.not.objectContaining(secondPage),
  ]);
  expect(await app.listFiles('images')).toHaveLength(2);
  expect(await app.query(SELECT_FIELDS)).toEqual(expectedFields);
});

test('a photo added to a reviewed receipt can be adjusted until Detail is left', async ({
  app,
  page,
}) => {
  await openDetail(app, { pageCount: 0 });

  await app.press('Add photo');
  await app.chooseFiles('Choose from Photos', [getSamplePath('cafe')]);
  await expect(app.getButton('Adjust')).toBeEnabled();
  await page.goBack();
  await expect.poll(() => app.listFiles('originals')).toEqual([]);
  await app.press(/^Elm Books/);

  await expect(app.getButton('Rotate')).toBeVisible();
  await expect(app.getButton('Adjust')).toBeHidden();
});

test('Delete asks first, and then removes the receipt with its files', async ({ app }) => {
  await openDetail(app);

  await app.press('Delete');
  await app.pressInDialog('Delete');

  await expect(app.getText('No receipts yet')).toBeVisible();
  expect(await app.listFiles('images')).toEqual([]);
});
