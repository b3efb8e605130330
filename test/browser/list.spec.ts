import { expect } from '@playwright/test';
import { test } from './support/fixtures';

const RECEIPTS = [
  {
    store: 'MÜLLER',
    date: '2026-03-14',
    totalMinor: 1999,
    currency: 'EUR',
    categoryId: 'supplies',
  },
  { store: 'City Parking', date: '2026-03-02', totalMinor: 200, categoryId: 'travel' },
  { store: 'Oak Hardware', date: '2026-02-10', ocrRawText: 'Oak Hardware\nBlack toner 39.00' },
  { store: 'Airport Taxi', date: '2025-11-30', totalMinor: 3000, categoryId: 'travel' },
];

/** Expects exactly the rows of `stores`, in that order. */
async function expectRows(app, stores) {
  await expect(app.getButton(/, \d\d\/\d\d\/\d{4}, /)).toHaveText(
    stores.map((store) => new RegExp(store)),
  );
}

async function chooseChip(page, name, role = 'radio') {
  await page.getByRole(role, { name, exact: true }).click();
}

async function swipeLeft(page, row, distance) {
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test('Acceptance check 1: Empty start', async ({ app }) => {
  await app.open();

  await expect(app.getText('No receipts yet')).toBeVisible();
  await expect(app.getText('0 receipts')).toBeVisible();
  await expect(app.getText('$0.00')).toBeVisible();
  await expect(app.getButton('Scan')).toBeVisible();
  await expect(app.getButton('Add without photo')).toBeVisible();
});

test('Acceptance check 6: Draft badge and filter', async ({ app, page }) => {
  await app.open({ receipts: [{ store: 'City Parking', totalMinor: 200 }] });
  await app.scanPhotos();
  await app.press('Save as draft');
  await expect(app.getButton(/^Oak Hardware,/)).toContainText('Needs review');
  await expect(app.getButton(/^City Parking,/)).not.toContainText('Needs review');

  await app.press('Filter');
  await chooseChip(page, 'Draft');
  await app.press('Show 1 receipt');

  await expectRows(app, ['Oak Hardware']);
  await expect(app.getText('1 receipt, including 1 draft')).toBeVisible();
});

test('Acceptance check 7: Delete with images', async ({ app, page }) => {
  await app.open({ receipts: [{ pageCount: 2 }] });
  await swipeLeft(page, app.getButton(/Oak Hardware/), 150);
  await expect(app.getText('Delete this receipt?')).toBeVisible();
  expect(await app.listFiles('images')).toHaveLength(2);

  await app.pressInDialog('Delete');

  await expect(app.getText('No receipts yet')).toBeVisible();
  expect(await app.listFiles('images')).toEqual([]);
  expect(await app.listFiles('thumbnails')).toEqual([]);
});

test('a swipe that is cancelled neither deletes nor opens the receipt', async ({ app, page }) => {
  await app.open({ receipts: [{}] });
  await swipeLeft(page, app.getButton(/Oak Hardware/), 150);
  await app.pressInDialog('Cancel');
  await swipeLeft(page, app.getButton(/Oak Hardware/), 50);
  await expect(app.getText('Delete')).toBeHidden();

  await expectRows(app, ['Oak Hardware']);
  await expect(app.getButton('Scan')).toBeVisible();
});

test('search finds a store, an amount and scanned text, and takes % literally', async ({ app }) => {
  await app.open({ receipts: RECEIPTS });

  await app.getField('Search').fill('müller');
  await expectRows(app, ['MÜLLER']);
  await app.getField('Search').fill('30,00');
  await expectRows(app, ['Airport Taxi']);
  await app.getField('Search').fill('toner');
  await expect(app.getButton(/Oak Hardware/)).toContainText('Black toner 39.00');
  await expect(app.getText('Found in scanned text')).toBeVisible();
  await app.getField('Search').fill('%');
  await expect(app.getText('Nothing matches')).toBeVisible();

  await app.press('Clear filters');
  await expect(app.getField('Search')).toHaveValue('');
  await expect(app.getText('4 receipts')).toBeVisible();
});

test('the rows and sums follow a year, a month, a custom range and a category', async ({
  app,
  page,
}) => {
  await app.open({ receipts: RECEIPTS });

  await app.press('Filter');
  await chooseChip(page, '2026');
  await app.press('Show 3 receipts');
  await expectRows(app, ['MÜLLER', 'City Parking', 'Oak Hardware']);
  await expect(app.getText('$44.50')).toBeVisible();

  await app.press('Filter');
  await chooseChip(page, 'Mar');
  await app.press('Show 2 receipts');
  await expectRows(app, ['MÜLLER', 'City Parking']);

  await app.press('Filter');
  await chooseChip(page, 'Custom range');
  await app.getField('From').fill('04/01/2026');
  await expect(app.getText("“To” can't be before “From”")).toBeVisible();
  await expect(app.getButton('Show')).toBeDisabled();
  await app.getField('From').fill('11/30/2025');
  await chooseChip(page, 'Travel', 'checkbox');
  await app.press('Show 2 receipts');
  await expectRows(app, ['City Parking', 'Airport Taxi']);
  await expect(app.getText('11/30/2025 – 03/31/2026 · Travel')).toBeVisible();
  await expect(app.getText('$32.00')).toBeVisible();
});

test('scrolling loads older pages', async ({ app, page }) => {
  await app.open({ receipts: [{ store: 'Oldest', date: '2019-01-05' }, ...Array(45).fill({})] });
  await app
    .getButton(/Oak Hardware/)
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getText('Oldest')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('a category is set on the selected rows only', async ({ app, page }) => {
  await app.open({ receipts: RECEIPTS });
  await app.press('Select');
  await chooseChip(page, /MÜLLER/, 'checkbox');
  await chooseChip(page, /Oak Hardware/, 'checkbox');
  await app.press('Set category');
  await chooseChip(page, 'Equipment');

  await expect(app.getButton(/, Equipment$/)).toHaveText([/MÜLLER/, /Oak Hardware/]);
});

test('a bulk delete reaches only the rows that the search lists', async ({ app, page }) => {
  await app.open({ receipts: [...RECEIPTS, { store: 'City Parking' }] });
  await app.press('Select');
  await chooseChip(page, /MÜLLER/, 'checkbox');
  await app.getField('Search').fill('parking');
  await expect(app.getText('0 selected')).toBeVisible();
  await app.press('Select all');
  await app.press('Delete');
  await expect(app.getText('Delete 2 receipts?')).toBeVisible();
  await app.pressInDialog('Delete');
  await app.press('Clear filters');

  await expectRows(app, ['MÜLLER', 'Oak Hardware', 'Airport Taxi']);
});

test('Acceptance check 12: Category in use', async ({ app, page }) => {
  await app.open({ receipts: RECEIPTS });
  await app.press('Menu');
  await app.press('Categories');
  await app.press('Delete Travel');
  await expect(app.getText('2 receipts will move to “Uncategorized”.')).toBeVisible();
  await app.pressInDialog('Delete');
  await expect(app.getButton('Delete Travel')).toBeHidden();
  await page.goBack();

  await expect(app.getButton(/City Parking/)).toContainText('Uncategorized');
  await expect(app.getButton(/Airport Taxi/)).toContainText('Uncategorized');
});

test('a category is added once, renamed and moved, and survives a restart', async ({ app }) => {
  await app.open();
  await app.press('Menu');
  await app.press('Categories');
  for (const name of ['Büro', 'BÜRO']) {
    await app.press('Add category');
    await app.getField('Name').fill(name);
    await app.press('Save');
  }
  await expect(app.getText('You already have “Büro”')).toBeVisible();
  await app.press('Cancel');
  await app.press('Rename Büro');
  await app.getField('Name').fill('BÜRO');
  await app.press('Save');
  await app.press('Reorder');
  await app.press('Move BÜRO up');
  await expect(app.getButton('Move Fees down')).toBeDisabled();

  await app.restart();
  await app.press('Menu');
  await app.press('Categories');
  await expect(app.getText(/^(Training|BÜRO|Fees)$/)).toHaveText(['Training', 'BÜRO', 'Fees']);
});

test('the list, the categories and their sheets have no accessibility violations', async ({
  app,
  page,
}) => {
  await app.open({ receipts: [...RECEIPTS, { status: 'draft', pageCount: 1 }] });
  const expectNoViolations = async () =>
    expect(await app.findAccessibilityViolations()).toEqual([]);

  await expectNoViolations();
  await app.press('Select');
  await app.press('Select all');
  await expectNoViolations();
  await app.press('Cancel');
  await app.press('Filter');
  await chooseChip(page, 'Custom range');
  await expectNoViolations();
  await app.press('Close');
  await app.press('Menu');
  await expectNoViolations();
  await app.press('Categories');
  await app.getButton('Add category').waitFor();
  await expectNoViolations();
  await app.press('Add category');
  await expectNoViolations();
});
