import { expect } from '@playwright/test';
import { getSamplePath } from '../fixtures/photos';
import { test } from './support/fixtures';

/** No line is labelled as the total, so the largest amount is a doubtful guess. */
const UNLABELLED_LINES = ['Oak Hardware', '03/14/2026', 'Wood screws 18.25', 'Paint 24.00'];

/** A field's label with its marker. */
function getLabelRow(app, label) {
  return app.getText(label).locator('..');
}

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function measurePageWidth(page) {
  return (await page.getByLabel('Page 1', { exact: true }).boundingBox()).width;
}

test('Acceptance check 3: OCR prefill', async ({ app }) => {
  await app.open({ ocrLines: null });
  await app.scanPhotos([getSamplePath('hardware')]);

  await expect(app.getField('Total')).toHaveValue('42.50');
  await expect(app.getField('Tax')).toHaveValue('3.50');
  await expect(getLabelRow(app, 'Total')).toContainText('read from scan');
  await expect(getLabelRow(app, 'Tax')).toContainText('read from scan');
});

test('Acceptance check 4: Tax above total', async ({ app }) => {
  await app.open();
  await app.scanPhotos();

  await app.getField('Total').fill('10.00');
  await app.getField('Tax').fill('12.00');
  await app.press('Save');

  await expect(app.getText("Tax can't exceed total")).toBeVisible();
  await expect(app.getField('Tax')).toBeFocused();
  expect(await app.query('SELECT status, totalMinor FROM receipts')).toEqual([
    { status: 'draft', totalMinor: 4250 },
  ]);
});

test('a receipt without a photo is saved once, with all eight fields', async ({ app, page }) => {
  await app.open();
  await app.press('Add without photo');

  await app.getField('Store').fill('Bäckerei Süd');
  await app.press('Date calendar');
  await app.pressInDialog('5');
  await app.getField('Total').fill('1.234,56');
  await app.getField('Tax').fill('7,45');
  await app.press('Currency USD');
  await app.getField('Search currencies').fill('germany');
  await page.getByRole('radio', { name: 'EUR' }).click();
  await app.press('Category Uncategorized');
  await page.getByRole('radio', { name: 'Meals' }).click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await app.getField('Note').fill('Workshop lunch');
  await app.getButton('Save').dblclick();

  await expect(app.getText('Saved')).toBeVisible();
  expect(await app.query('SELECT * FROM receipts')).toMatchObject([
    {
      store: 'Bäckerei Süd',
      date: '2027-01-05',
      totalMinor: 123456,
      taxMinor: 745,
      currency: 'EUR',
      categoryId: 'meals',
      paymentMethod: 'cash',
      note: 'Workshop lunch',
      status: 'reviewed',
      isManual: 1,
    },
  ]);
});

test('a form that Save refuses as incomplete can be saved as a draft', async ({ app }) => {
  await app.open();
  await app.press('Add without photo');

  await app.press('Save');
  await expect(app.getText('Store is required')).toBeVisible();
  await expect(app.getText('Total is required')).toBeVisible();
  await app.press('Save as draft');

  await expect(app.getText('Needs review')).toBeVisible();
});

test('going back with changes asks first, and the scan stays as a draft', async ({ app, page }) => {
  await app.open();
  await app.scanPhotos();
  await app.getField('Store').fill('Edited');

  await page.goBack();
  await expect(app.getText('Discard changes?')).toBeVisible();
  await app.pressInDialog('Keep editing');
  await expect(app.getField('Store')).toHaveValue('Edited');
  await page.getByLabel(/back$/).filter({ visible: true }).click();
  await app.pressInDialog('Discard');

  await expect(app.getButton(/^Oak Hardware.*Needs review/)).toBeVisible();
});

test('Delete removes the scan with its photos', async ({ app }) => {
  await app.open();
  await app.scanPhotos();

  await app.press('Delete');
  await app.pressInDialog('Delete');

  await expect(app.getText('No receipts yet')).toBeVisible();
  expect(await app.listFiles()).toEqual([]);
});

test('one tap on an alternative replaces a doubtful value and its markers', async ({ app }) => {
  await app.open({ ocrLines: UNLABELLED_LINES });
  await app.scanPhotos();
  const totalField = getLabelRow(app, 'Total').locator('..');
  await expect(totalField).toContainText('Check this');

  await app.press('18.25');

  await expect(app.getField('Total')).toHaveValue('18.25');
  await expect(totalField).toHaveText('Total');
});

test('a tap on the line above the outlined one fills the focused field', async ({ app, page }) => {
  await app.open();
  await app.scanPhotos();
  const wholePageWidth = await measurePageWidth(page);
  const outline = page.getByTestId('source-outline');

  await app.getField('Total').focus();
  await expect.poll(() => measurePageWidth(page)).toBeGreaterThan(2 * wholePageWidth);
  const pagerCenter = await getCenter(page.getByTestId('page-pager'));
  await expect.poll(async () => (await getCenter(outline)).y).toBeCloseTo(pagerCenter.y, 0);
  const { x, y } = await getCenter(outline);
  await page.mouse.click(x, y - (await outline.boundingBox()).height);

  await expect(app.getField('Total')).toHaveValue('3.50');
});

test('after Adjust, untouched fields take the new reading and typed ones stay', async ({ app }) => {
  await app.open();
  await app.scanPhotos();
  await app.getField('Store').fill('Typed');
  await app.setOcrLines(['Corner Cafe', '03/14/2026', 'TOTAL 9.80']);

  await app.press('Adjust');
  await app.press('Whole photo');
  await app.press('Apply');

  await expect(app.getField('Total')).toHaveValue('9.80');
  await expect(app.getField('Store')).toHaveValue('Typed');
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch zooms the page', async ({ app, page, context }) => {
    await app.open();
    await app.scanPhotos();
    const wholePageWidth = await measurePageWidth(page);
    const { x, y } = await getCenter(page.getByTestId('page-pager'));
    const session = await context.newCDPSession(page);

    for (let distance = 10; distance <= 100; distance += 10) {
      await session.send('Input.dispatchTouchEvent', {
        type: distance === 10 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { x: x - distance, y },
          { x: x + distance, y },
        ],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect.poll(() => measurePageWidth(page)).toBeGreaterThan(1.5 * wholePageWidth);
  });
});

test('the focused field and Save stay in view when the screen loses height', async ({
  app,
  page,
}) => {
  await app.open();
  await app.scanPhotos();
  await app.getField('Note').click();

  await page.setViewportSize({ width: 390, height: 480 });

  await expect(app.getField('Note')).toBeInViewport({ ratio: 1 });
  await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
});

test('Review and its sheets have no accessibility violation', async ({ app }) => {
  await app.open({ ocrLines: UNLABELLED_LINES, receipts: [{ totalMinor: 2400, pageCount: 1 }] });
  await app.scanPhotos([getSamplePath('hardware'), getSamplePath('cafe')]);
  await app.getField('Tax').fill('x');
  await app.press('Save');
  expect(await app.findAccessibilityViolations()).toEqual([]);

  for (const buttonName of ['Compare', 'Date calendar', /^Currency/, /^Category/, 'Delete']) {
    await app.press(buttonName);
    expect(await app.findAccessibilityViolations()).toEqual([]);
    await app.pressInDialog('Close');
  }
});
