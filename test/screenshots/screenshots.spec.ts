import { expect } from '@playwright/test';
import { test } from '../browser/support/fixtures';
import { getSamplePath } from '../fixtures/photos';

const SAMPLE_CATEGORIES = { cafe: 'Meals', stationery: 'Supplies', fuel: 'Vehicle' };
/** Longer than a toast and every animation. */
const SETTLE_DELAY_MS = 2500;

async function saveScreenshot(page, name) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

test('writes the screenshots in docs/screenshots, with real OCR of the samples', async ({
  app,
  page,
}) => {
  await app.open({
    ocrLines: null,
    receipts: [
      { store: 'City Parking', date: '2026-11-02', totalMinor: 1800, categoryId: 'travel' },
    ],
  });
  for (const [sampleName, categoryName] of Object.entries(SAMPLE_CATEGORIES)) {
    await app.scanPhotos([getSamplePath(sampleName)]);
    await app.press('Category Uncategorized');
    await page.getByRole('radio', { name: categoryName }).click();
    await app.press('Save');
  }

  await app.press('Scan');
  await app.chooseFiles('Choose from Photos', [getSamplePath('hardware')]);
  await app.press('Adjust');
  await saveScreenshot(page, 'adjust');
  await page.goBack();
  await app.press('Done');
  await expect(app.getField('Total')).toHaveValue('42.50');
  await saveScreenshot(page, 'review');
  await app.press('Save');
  await saveScreenshot(page, 'list');

  await page.emulateMedia({ colorScheme: 'dark' });
  await app.press('Menu');
  await app.pressInDialog('Export');
  await saveScreenshot(page, 'export');
});
