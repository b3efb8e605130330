import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('a photo is read with real OCR, saved, kept across a restart and exported', async ({
  app,
}) => {
  await app.open({ ocrLines: null });
  await app.scanPhotos();
  await app.press('Save');
  await expect(app.getButton(/oak hardware/i)).toBeVisible();

  await app.restart();
  await app.press('Menu');
  await app.press('Export');
  const csv = await app.captureDownload(() => app.press('Export'));

  expect(csv.name).toBe('receipts_2026-01-01_2026-12-31.csv');
  expect(csv.bytes.toString()).toMatch(
    /"2026-03-14","oak hardware","Uncategorized","42.50","3.50","USD"/i,
  );
});

for (const timezoneId of ['America/Vancouver', 'Asia/Tokyo', 'UTC']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('1 January stays 1 January when a receipt is saved again', async ({ app }) => {
      await app.open({
        receipts: [
          { date: '2026-01-01', status: 'draft' },
          { store: 'Elm Books', date: '2025-12-31' },
        ],
      });
      await app.press(/Oak Hardware/);
      await app.press('Edit');
      await app.press('Save');
      await app.getButton('Edit').waitFor();
      await app.page.getByLabel(/back$/i).click();
      await expect(app.getText('January 2026')).toBeVisible();
      await app.press('Menu');
      await app.press('Export');
      const csv = await app.captureDownload(() => app.press('Export'));

      expect(csv.bytes.toString().match(/^"\d[^,]+,[^,]+/gm)).toEqual([
        '"2026-01-01","Oak Hardware"',
      ]);
    });
  });
}
