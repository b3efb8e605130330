import { listFilesRecursively } from '../../../dev/stand-ins/archiver';
import {
  createPickedFile,
  encodeMarkedPhoto,
  findMarkerRotation,
} from '../../../test/fixtures/photos';
import { CLEAR_RECEIPT_LINES } from '../../../test/fixtures/receipts';
import { createTestPorts } from '../../../test/stand-ins/test-ports';
import { createFixedRecognizer } from '../../../test/stand-ins/text-recognizer';
import { getFrameCorners } from '../../model/geometry';
import { listReceiptImages } from '../../storage/receipt-images';
import { getReceipt } from '../../storage/receipts';
import { getPageText, getReading } from '../../storage/scans';
import { listReferencedPaths } from '../../storage/stored-files';
import { readReceipt } from '../read-receipt';
import { saveReceipt } from '../save-receipt';
import { startApp } from '../start-app';
import { addPage } from './add-page';
import { recropPage, removePage, replacePage, rotatePage } from './edit-page';
import { discardReviewedOriginals } from './originals';
import { getPage } from './page-rows';

const TOP_HALF_CROP = {
  corners: getFrameCorners({ left: 0, top: 0, width: 1, height: 0.5 }),
  quarterTurns: 0,
};

let services;
let page;

function pickPhoto(quarterTurns = 0) {
  return createPickedFile(encodeMarkedPhoto(services.skia, quarterTurns));
}

async function addReadPage(receiptId, lines) {
  services.textRecognizer = createFixedRecognizer(lines);
  const addedPage = await addPage(services, receiptId, pickPhoto());
  await readReceipt(services, addedPage.receiptId);
  return addedPage;
}

async function markReviewed() {
  const receipt = await getReceipt(services.db, page.receiptId);
  await saveReceipt(services, { ...receipt, status: 'reviewed' });
}

async function getStoredRotation() {
  const { filePath } = await getPage(services.db, page);
  return findMarkerRotation(services.skia, await services.files.readBytes(filePath));
}

beforeEach(async () => {
  services = await startApp(await createTestPorts());
  page = await addReadPage(null, CLEAR_RECEIPT_LINES);
});

const EDITS = {
  replacePage: () => replacePage(services, page, pickPhoto()),
  recropPage: () => recropPage(services, page, TOP_HALF_CROP),
  rotatePage: () => rotatePage(services, page),
  removePage: () => removePage(services, page),
};

test.each(Object.keys(EDITS))('%s leaves exactly the referenced files', async (editName) => {
  await EDITS[editName]();
  await readReceipt(services, page.receiptId);

  const expectedPaths = await listReferencedPaths(services.db, page.receiptId);
  expect((await listFilesRecursively(services.files, '')).sort()).toEqual(expectedPaths.sort());
});

test.each(Object.keys(EDITS))("%s advances the receipt's updatedAt", async (editName) => {
  const { updatedAt } = await getReceipt(services.db, page.receiptId);

  await EDITS[editName]();

  const receipt = await getReceipt(services.db, page.receiptId);
  expect(Date.parse(receipt.updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
});

test.each(['replacePage', 'recropPage'])('%s drops the old text and reading', async (editName) => {
  await EDITS[editName]();

  expect(await getPageText(services.db, page.id)).toBeNull();
  expect(await getReading(services.db, page.receiptId)).toBeNull();
});

test('rotatePage turns the pixels clockwise, also without an original', async () => {
  await markReviewed();

  await rotatePage(services, page);

  expect(await getStoredRotation()).toBe(1);
});

test("rotatePage turns the reading's frames with the page", async () => {
  const { frame } = (await getReading(services.db, page.receiptId)).total.source;

  await rotatePage(services, page);

  expect((await getReading(services.db, page.receiptId)).total.source.frame).toEqual({
    left: expect.closeTo(1 - frame.top - frame.height),
    top: expect.closeTo(frame.left),
    width: expect.closeTo(frame.height),
    height: expect.closeTo(frame.width),
  });
});

test('recropPage cuts from the original, not from the previous crop', async () => {
  await recropPage(services, page, TOP_HALF_CROP);
  await recropPage(services, page, TOP_HALF_CROP);

  expect(await getPage(services.db, page)).toMatchObject({ width: 300, height: 200 });
});

test('replacePage with a bad file keeps the old page', async () => {
  const badFile = createPickedFile(Buffer.from('hello'));

  await expect(replacePage(services, page, badFile)).rejects.toThrow("isn't an image");

  expect(await getPage(services.db, page)).toEqual(page);
  expect(await getStoredRotation()).toBe(0);
});

test("removePage renumbers the later pages and the reading's sources", async () => {
  const secondPage = await addReadPage(page.receiptId, ['Elm Books', 'TOTAL 18.99']);

  await removePage(services, page);

  expect(await listReceiptImages(services.db, page.receiptId)).toEqual([
    { ...secondPage, pageIndex: 0 },
  ]);
  const { total } = await getReading(services.db, page.receiptId);
  expect(total).toMatchObject({ value: 1899, source: { pageIndex: 0 } });
});

test('removing the last page keeps the fields, as a receipt without a photo', async () => {
  await removePage(services, page);

  const receipt = await getReceipt(services.db, page.receiptId);
  expect(receipt).toMatchObject({ isManual: true, totalMinor: 4250 });
});

test("discardReviewedOriginals deletes the original of a reviewed receipt's new photo", async () => {
  await markReviewed();
  await replacePage(services, page, pickPhoto());
  const { originalPath } = await getPage(services.db, page);

  await discardReviewedOriginals(services, page.receiptId);

  expect(await services.files.getInfo(originalPath)).toBeNull();
  expect(await getPage(services.db, page)).toMatchObject({ originalPath: null, crop: null });
});

test("discardReviewedOriginals keeps a draft's original", async () => {
  await discardReviewedOriginals(services, page.receiptId);

  expect(await services.files.getInfo(page.originalPath)).not.toBeNull();
});
