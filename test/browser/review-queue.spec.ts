import { expect } from '@playwright/test';
import { getSamplePath } from '../fixtures/photos';
import { test } from './support/fixtures';

const DRAFTS = ['Oak Hardware', 'Corner Cafe', 'Paper Mill'].map((store) => ({
  store,
  status: 'draft',
}));
const PARKING = { store: 'City Parking', date: '2026-03-04', totalMinor: 200, status: 'draft' };

function listReceipts(app) {
  return app.query('SELECT store, status FROM receipts ORDER BY createdAt');
}

test('the queue saves, skips and deletes, then returns to the list', async ({ app }) => {
  await app.open({ receipts: DRAFTS });
  await app.press('3 receipts need review');

  await expect(app.getText('1 of 3')).toBeVisible();
  await app.press('Save and next');
  await expect(app.getText('2 of 3')).toBeVisible();
  await app.getField('Store').fill('Edited');
  await app.press('Skip');
  await app.pressInDialog('Discard');
  await expect(app.getText('3 of 3')).toBeVisible();
  await app.press('Delete');
  await app.pressInDialog('Delete');

  await expect(app.getButton('1 receipt needs review')).toBeVisible();
  expect(await listReceipts(app)).toEqual([
    { store: 'Oak Hardware', status: 'reviewed' },
    { store: 'Corner Cafe', status: 'draft' },
  ]);
});

test('a store saved in the queue is "Same as last time" on the next receipt', async ({
  app,
  page,
}) => {
  await app.open({ ocrLines: ['OAK HARDWARE', '03/14/2026', 'TOTAL 42.50'] });
  await app.press('Scan');
  await app.press('Several receipts');
  await app.chooseFiles('Choose from Photos', [getSamplePath('hardware'), getSamplePath('cafe')]);
  await expect(app.getButton(/^Oak Hardware/i)).toHaveCount(2);
  await app.press('2 receipts need review');

  await app.getField('Store').fill('Oak (Mill Road)');
  await app.press('Category Uncategorized');
  await page.getByRole('radio', { name: 'Supplies' }).click();
  await app.press('Save and next');

  await expect(app.getText('2 of 2')).toBeVisible();
  await expect(app.getField('Store')).toHaveValue('Oak (Mill Road)');
  await expect(app.getButton('Category Supplies')).toBeVisible();
  await expect(app.getText('Same as last time')).toHaveCount(2);
});

test('"Keep both" ends the one warning about parking paid twice in a day', async ({ app }) => {
  await app.open({ receipts: [PARKING, PARKING, { ...PARKING, date: '2026-03-05' }] });
  await app.press('3 receipts need review');
  await app.press('Save and next');

  await app.press('Keep both');
  await expect(app.getButton('Compare')).toBeHidden();
  await app.press('Save and next');

  await expect(app.getField('Date')).toHaveValue('03/05/2026');
  await expect(app.getButton('Compare')).toBeHidden();
  expect(await app.query('SELECT date FROM receipts WHERE isDuplicateKept')).toEqual([
    { date: '2026-03-04' },
    { date: '2026-03-04' },
  ]);
});

test('"Discard this one" deletes the copy that a typed total revealed', async ({ app, page }) => {
  const original = { ...PARKING, status: 'reviewed' };
  await app.open({ receipts: [original, { ...PARKING, totalMinor: null }] });
  await app.press('1 receipt needs review');

  await app.getField('Total').fill('2');
  await app.press('Compare');
  await expect(page.getByRole('dialog').getByText('$2.00')).toHaveCount(2);
  await app.pressInDialog('Discard this one');

  await expect(app.getText('All reviewed')).toBeVisible();
  expect(await listReceipts(app)).toEqual([{ store: 'City Parking', status: 'reviewed' }]);
});
