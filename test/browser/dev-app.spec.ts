import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('a second tab says that the app is already open', async ({ app, context }) => {
  await app.open();
  const secondTab = await context.newPage();
  await secondTab.goto('/');

  await expect(secondTab.getByText('already open in another tab')).toBeVisible();
});

test('a wide window offers samples that reach Review with one click', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open();
  await app.press('Sample: hardware');

  await expect(app.getField('Total')).toHaveValue('42.50');
});
