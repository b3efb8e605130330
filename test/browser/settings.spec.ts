import { expect, test as baseTest } from '@playwright/test';
import { unzipEntries, zipEntries } from '../fixtures/zip-entries';
import { AppDriver } from './support/app-driver';
import { test } from './support/fixtures';

async function openSettings(app) {
  await app.press('Menu');
  await app.press(/^Settings/);
}

async function shareBackup(app) {
  await app.press('Back up');
  const { name, bytes } = await app.captureDownload(() => app.press('Share'));
  return { name, buffer: bytes, mimeType: 'application/zip' };
}

async function confirmDeletion(app) {
  await app.getField('Type DELETE to confirm').fill('DELETE');
  await app.pressInDialog('Delete all data');
}

/** Runs in the page. Reads every file of the origin, so the database and its journal too. */
async function isTextStored(text) {
  async function searchDirectory(directory) {
    for await (const handle of directory.values()) {
      const isFound =
        handle.kind === 'directory'
          ? await searchDirectory(handle)
          : (await (await handle.getFile()).text()).toLowerCase().includes(text);
      if (isFound) return true;
    }
    return false;
  }
  return searchDirectory(await navigator.storage.getDirectory());
}

test('the formats chosen in Settings are used after a restart', async ({ app, page }) => {
  await app.open({ receipts: [{ date: '2026-03-14' }] });
  await openSettings(app);
  await app.press(/^Default currency/);
  await app.getField('Search currencies').fill('euro');
  for (const name of [/^EUR/, 'DD/MM/YYYY', 'Semicolon', 'A4']) {
    await page.getByRole('radio', { name }).click();
  }
  await expect(page.getByRole('radio', { name: 'A4' })).toBeChecked();

  await app.restart();

  await expect(app.getButton(/14\/03\/2026/)).toBeVisible();
  expect(await app.query('SELECT * FROM settings')).toMatchObject([
    { defaultCurrency: 'EUR', csvSeparator: 'semicolon', paperSize: 'a4' },
  ]);
});

test('after "Delete all data" no stored byte holds a store\'s name', async ({ app, page }) => {
  await app.open();
  await app.scanPhotos();
  await app.press('Save');
  await openSettings(app);
  expect(await page.evaluate(isTextStored, 'hardware')).toBe(true);

  await app.press('Delete all data');
  await app.getField('Type DELETE to confirm').fill('DELET');
  await expect(
    page.getByRole('dialog').getByRole('button', { name: 'Delete all data' }),
  ).toBeDisabled();
  await confirmDeletion(app);

  await expect(app.getText('No receipts yet')).toBeVisible();
  expect(await app.listFiles()).toEqual([]);
  expect(await page.evaluate(isTextStored, 'hardware')).toBe(false);
});

test('a shared backup counts only once the user confirms having saved it', async ({ app }) => {
  await app.open({ receipts: Array(20).fill({}) });
  await app.press(/20 receipts aren't backed up/);

  await shareBackup(app);
  await app.press('No');
  await expect(app.getText('No backup yet')).toBeVisible();

  await shareBackup(app);
  await app.press("Yes, it's saved");
  await expect(app.getText('Last backup: 01/07/2027')).toBeVisible();
  await expect(app.getText('No receipt has been added or changed since.')).toBeVisible();
});

test('a backup saved to a folder counts at once', async ({ app, page }) => {
  await app.open({ receipts: [{ pageCount: 1 }] });
  await page.evaluate(async () => {
    const appDirectory = await (await navigator.storage.getDirectory()).getDirectoryHandle('files');
    window.showDirectoryPicker = () => appDirectory.getDirectoryHandle('picked', { create: true });
  });
  await openSettings(app);

  await app.press('Back up');
  await app.press('Save to folder');

  await expect(app.getText('Last backup: 01/07/2027')).toBeVisible();
  expect(await app.listFiles('picked')).toEqual(['receipts-backup_2027-01-07.zip']);
  await expect.poll(() => app.listFiles('cache')).toEqual([]);
});

test('the empty list restores a backup, after refusing an export', async ({ app }) => {
  const buffer = Buffer.from(await zipEntries([['index.csv', 'date,store']]));
  await app.open();
  await app.press('Restore');

  await app.chooseFiles('Choose backup file', {
    name: 'a.zip',
    mimeType: 'application/zip',
    buffer,
  });
  await expect(app.getText(/This file is an export, not a backup/)).toBeVisible();
  await app.chooseFiles('Choose backup file', 'test/formats/fixtures/backup-1.zip');
  await expect(app.getText('4 to add, 0 to overwrite')).toBeVisible();
  await app.press('Restore');

  await expect(app.getButton(/Bäckerei Süd/)).toBeVisible();
  expect(await app.listFiles('images')).toHaveLength(4);
});

test('a deleted receipt comes back when selected, and every step is accessible', async ({
  app,
  page,
}) => {
  const expectAccessible = async () => expect(await app.findAccessibilityViolations()).toEqual([]);
  await app.open({ receipts: [{ store: 'Elm Books', pageCount: 1 }, { store: 'Fir Cafe' }] });
  await openSettings(app);
  const backupFile = await shareBackup(app);
  await expectAccessible();
  await app.press("Yes, it's saved");
  await app.press('Delete all data');
  await expectAccessible();
  await app.pressInDialog('Cancel');
  await app.query('INSERT INTO deletedReceipts SELECT id FROM receipts');
  await app.query('DELETE FROM receipts');

  await app.press('Restore');
  await expectAccessible();
  await app.chooseFiles('Choose backup file', backupFile);
  await expect(app.getButton('Restore')).toBeDisabled();
  await page.getByRole('checkbox', { name: /Elm Books/ }).click();
  await expectAccessible();
  await app.press('Restore');

  await expect(app.getButton(/Elm Books/)).toBeVisible();
  expect(await app.query('SELECT store FROM receipts')).toEqual([{ store: 'Elm Books' }]);
});

// Without the `app` fixture, because React logs the error that its boundary catches.
baseTest('without its database, the app saves the images out and starts over', async ({ page }) => {
  const app = new AppDriver(page);
  await app.open({ receipts: [{ pageCount: 2 }] });
  await app.loadPage();
  await app.callPort('database', 'deleteFile');
  await page.evaluate(() => window.startApp());

  await expect(app.getText(/The list of your receipts is missing/)).toBeVisible();
  expect(await app.findAccessibilityViolations()).toEqual([]);
  const { bytes } = await app.captureDownload(() => app.press('Save the images'));
  expect(unzipEntries(bytes).size).toBe(2);

  await app.press('Start over');
  await confirmDeletion(app);
  await expect(app.getText('No receipts yet')).toBeVisible();
});
