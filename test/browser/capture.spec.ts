import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('when recognition throws, Review shows the banner and a restart keeps the photo', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() => {
    window.ports.textRecognizer.recognize = () => Promise.reject(new Error('Engine failure'));
  });
  await app.scanPhotos();
  await expect(app.getText("Couldn't read this receipt — enter details")).toBeVisible();

  await app.restart();

  await expect(app.getText('Needs review')).toBeVisible();
  expect(await app.listFiles('images')).toHaveLength(1);
});

test('a webcam shot becomes a page', async ({ app, context }) => {
  await context.grantPermissions(['camera']);
  await app.open();
  await app.press('Scan');
  await app.press('Shutter');
  await app.press('Done');

  await expect(app.getField('Total')).toHaveValue('42.50');
});
