import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { getSamplePath } from '../fixtures/photos';
import { test } from './support/fixtures';

const UNREADABLE_BANNER = "Couldn't read this receipt — enter details";

function createUpload(name, buffer) {
  return { name, mimeType: 'image/jpeg', buffer };
}

async function createBlankUpload(page, size) {
  const dataUrl = await page.evaluate(
    (canvasSize) => Object.assign(document.createElement('canvas'), canvasSize).toDataURL(),
    size,
  );
  return createUpload('blank.png', Buffer.from(dataUrl.split(',')[1], 'base64'));
}

async function capturePhotos(app, files) {
  await app.press('Scan');
  await app.chooseFiles('Choose from Photos', files);
}

async function getStoredCrop(app) {
  const [{ crop }] = await app.query('SELECT crop FROM receiptImages');
  return JSON.parse(crop);
}

test('Acceptance check 2: Camera permission denied', async ({ app }) => {
  await app.open();

  await app.press('Scan');

  await expect(app.getText(/needs the camera to photograph your receipts/)).toBeVisible();
  for (const name of ['Open Settings', 'Choose from Photos', 'Add without photo', 'Done']) {
    await expect(app.getButton(name)).toBeEnabled();
  }
});

test('Acceptance check 5: Unreadable image', async ({ app, page }) => {
  await app.open({ ocrLines: null });

  await app.scanPhotos([await createBlankUpload(page, { width: 300, height: 400 })]);

  await expect(app.getText(UNREADABLE_BANNER)).toBeVisible();
  for (const name of ['Store', 'Total', 'Tax', 'Note'])
    await expect(app.getField(name)).toBeEmpty();
  await expect(app.getField('Date')).toHaveValue('01/07/2027');
});

test('when recognition throws, Review shows the banner and a restart keeps the photo', async ({
  app,
  page,
}) => {
  await app.open();
  await page.evaluate(() => {
    window.ports.textRecognizer.recognize = () => Promise.reject(new Error('Engine failure'));
  });
  await app.scanPhotos();
  await expect(app.getText(UNREADABLE_BANNER)).toBeVisible();

  await app.restart();

  await expect(app.getText('Needs review')).toBeVisible();
  expect(await app.listFiles('images')).toHaveLength(1);
});

test('Scan opens the camera, the shot is read before Done, and Retake replaces it', async ({
  app,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await app.open();
  await app.press('Scan');
  await app.press('Shutter');
  await expect
    .poll(() => app.query('SELECT totalMinor FROM receipts'))
    .toEqual([{ totalMinor: 4250 }]);
  const [firstFileName] = await app.listFiles('images');

  await app.press('Retake');
  await app.press('Shutter');
  await app.press('Done');

  await expect(app.getField('Total')).toHaveValue('42.50');
  expect(await app.listFiles('images')).toEqual([expect.not.stringContaining(firstFileName)]);
});

test('a bad file and a sixth page are named, and the other five pages are kept', async ({
  app,
}) => {
  const jpeg = readFileSync(getSamplePath('cafe'));
  const photos = [1, 2, 3, 4, 5, 6].map((number) => createUpload(`${number}.jpg`, jpeg));
  await app.open();

  await capturePhotos(app, [createUpload('cut.jpg', jpeg.subarray(0, 9000)), ...photos]);

  await expect(app.getText(/6\.jpg: A receipt can have up to 5 pages/)).toBeVisible();
  await expect(app.getText(/cut\.jpg: This image is incomplete or damaged/)).toBeVisible();
  await expect(app.getText('Page 5 of 5')).toBeVisible();
  await expect(app.getButton('Add page')).toBeDisabled();
});

test('removing the only page leaves no draft and no file', async ({ app }) => {
  await app.open();
  await capturePhotos(app, [getSamplePath('cafe')]);

  await app.press('Remove');
  await app.pressInDialog('Remove');

  await expect(app.getButton('Add without photo')).toBeVisible();
  expect(await app.query('SELECT id FROM receipts')).toEqual([]);
  expect(await app.listFiles('images')).toEqual([]);
  expect(await app.listFiles('originals')).toEqual([]);
});

test('for a 420x4000 page, Capture suggests shooting it in parts', async ({ app, page }) => {
  await app.open();

  await capturePhotos(app, [await createBlankUpload(page, { width: 420, height: 4000 })]);

  await expect(app.getText(/Shoot it in parts/)).toBeVisible();
});

test('Adjust magnifies a dragged corner and stores its position', async ({ app, page }) => {
  await app.open();
  await capturePhotos(app, [getSamplePath('cafe')]);
  await app.press('Adjust');
  await app.press('Whole photo');
  const start = await page.getByRole('radio', { name: 'Top left corner' }).boundingBox();
  const end = await page.getByRole('radio', { name: 'Top right corner' }).boundingBox();

  await page.mouse.move(start.x + 20, start.y + 20);
  await page.mouse.down();
  await page.mouse.move((start.x + end.x) / 2 + 20, start.y + 20, { steps: 5 });
  await expect(page.getByTestId('magnifier')).toBeVisible();
  await page.mouse.up();
  await app.press('Apply');

  await app.getButton('Done').waitFor();
  expect((await getStoredCrop(app)).corners).toEqual([
    { x: expect.closeTo(0.5), y: expect.closeTo(0) },
    { x: 1, y: 0 },
    { x: 1, y: 1 },
    { x: 0, y: 1 },
  ]);
});

test('Capture, Adjust and Detail have no accessibility violations', async ({ app, page }) => {
  async function expectNoViolations(readyButtonName) {
    await expect(app.getButton(readyButtonName)).toBeEnabled();
    expect(await app.findAccessibilityViolations()).toEqual([]);
  }
  await app.open({ receipts: [{ store: 'Elm Books', pageCount: 2 }] });

  await app.press('Scan');
  await expectNoViolations('Open Settings');
  await app.chooseFiles('Choose from Photos', [getSamplePath('cafe')]);
  await expectNoViolations('Adjust');
  await app.press('Adjust');
  await expectNoViolations('Apply');
  await app.press('Apply');
  await app.getButton('Done').waitFor();
  await page.goBack();
  await app.press(/^Elm Books/);
  await expectNoViolations('Edit');
  await app.press('Replace photo');
  await expectNoViolations('Take photo');
  await app.press('Close');
  await app.press('Rescan text');
  await expectNoViolations('Use new');
});
