import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { getSamplePath } from '../fixtures/photos';
import { test } from './support/fixtures';

/** Runs in the page. Each recognition waits for a call of `window.finishRecognition`. */
function suspendRecognitions() {
  window.ports.textRecognizer.recognize = () =>
    new Promise((resolve) => (window.finishRecognition = () => resolve(window.recognizedText)));
}

function createUpload(name, buffer) {
  return { name, buffer, mimeType: 'image/jpeg' };
}

async function chooseSeveralReceipts(app, files) {
  await app.press('Scan');
  await app.press('Several receipts');
  await app.chooseFiles('Choose from Photos', files);
}

async function dropSample(page, name) {
  await page.evaluate(async (url) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([await (await fetch(url)).blob()], 'dropped.jpg'));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, `/samples/${name}.jpg`);
}

test('a batch shows its progress, stops, resumes and survives a restart', async ({ app, page }) => {
  await app.open();
  await page.evaluate(suspendRecognitions);
  await chooseSeveralReceipts(app, ['hardware', 'cafe', 'fuel'].map(getSamplePath));
  await expect(app.getText('Reading receipt 1 of 3')).toBeVisible();
  await page.waitForFunction(() => window.finishRecognition !== undefined);

  await app.press('Stop');
  await page.evaluate(() => window.finishRecognition());
  await expect(app.getText('Stopped. 2 receipts left to read.')).toBeVisible();
  await app.press('Resume');
  await expect(app.getText('Reading receipt 2 of 3')).toBeVisible();

  await app.restart();
  await expect(app.getText('Oak Hardware')).toHaveCount(3);
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('a dropped file opens in Review and keeps the form that was being edited', async ({
  app,
  page,
}) => {
  await app.open();
  await app.press('Add without photo');
  await app.getField('Store').fill('Typed by hand');

  await dropSample(page, 'hardware');
  await expect(app.getField('Store')).toHaveValue('Oak Hardware');
  await app.press('Save');

  await expect(app.getField('Store')).toHaveValue('Typed by hand');
});

test('the import screens and sheets have no accessibility violations', async ({ app, page }) => {
  const badFiles = [1, 2, 3, 4].map((number) => createUpload(`${number}.jpg`, Buffer.from('text')));
  const photo = createUpload('cafe.jpg', readFileSync(getSamplePath('cafe')));
  async function expectAccessible(visibleText) {
    await expect(app.getText(visibleText).last()).toBeVisible();
    expect(await app.findAccessibilityViolations()).toEqual([]);
  }
  await app.open();
  await page.evaluate(suspendRecognitions);

  await app.press('Scan');
  await app.chooseFiles('Choose a file', [badFiles[0]]);
  await expectAccessible("This file isn't an image.");
  await app.press('Close');

  await app.press('Scan');
  await app.press('Several receipts');
  await expectAccessible('One photo for each receipt');
  await app.chooseFiles('Choose from Photos', [...badFiles, photo]);
  await expectAccessible('4 files set aside');
  await app.press('Show all');
  await expectAccessible('4.jpg');
  await app.pressInDialog('Close');
  await app.press('Remove');
  await expectAccessible('Remove 4 files?');
  await app.pressInDialog('Remove');

  await dropSample(page, 'fuel');
  await expectAccessible('Reading the receipt…');
});
