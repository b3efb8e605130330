import { setReceiptsCategory } from '../../src/storage/bulk-edits';
import { appendCategory, deleteCategory, moveCategory } from '../../src/storage/categories';
import { MIGRATIONS } from '../../src/storage/migrations/migrate';
import { listReceiptImages } from '../../src/storage/receipt-images';
import { getReceipt } from '../../src/storage/receipts';
import { deleteAllData } from '../../src/workflows/delete-all-data';
import { deleteReceipts } from '../../src/workflows/delete-receipts';
import { getImportQueue } from '../../src/workflows/imports/import-queue';
import { addPage } from '../../src/workflows/pages/add-page';
import {
  recropPage,
  removePage,
  replacePage,
  rotatePage,
} from '../../src/workflows/pages/edit-page';
import { readReceipt } from '../../src/workflows/read-receipt';
import { saveReceipt } from '../../src/workflows/save-receipt';
import { startApp } from '../../src/workflows/start-app';
import { createBackupBytes, restoreBackupBytes } from '../fixtures/backups';
import { createPickedFile, encodeBlankPhoto } from '../fixtures/photos';
import { buildReceipt, CLEAR_RECEIPT_LINES, TEST_NOW } from '../fixtures/receipts';
import { encodeFakePdf } from '../stand-ins/pdf-converter';
import { createTestPorts } from '../stand-ins/test-ports';

/** A migration that would lose every note if only a part of it were kept. */
const NOTE_MIGRATION = [
  `ALTER TABLE receipts ADD COLUMN oldNote TEXT`,
  `UPDATE receipts SET oldNote = note, note = 'lost'`,
  `UPDATE receipts SET note = oldNote || ' (migrated)'`,
  `ALTER TABLE receipts DROP COLUMN oldNote`,
];

async function startUpdatedApp(ports) {
  MIGRATIONS.push(NOTE_MIGRATION);
  return startApp(ports).finally(() => MIGRATIONS.pop());
}

function createPhoto({ skia }, color) {
  return createPickedFile(encodeBlankPhoto(skia, { color, width: 48, height: 64 }), `${color}.jpg`);
}

/** A PDF with a text page and a scanned page. */
function createPdf(firstLine) {
  return createPickedFile(encodeFakePdf([[firstLine, ...CLEAR_RECEIPT_LINES], []]), 'bill.pdf');
}

/** The queue reports failures through its state. This throws the first, as other workflows do. */
async function importFiles(services, pickedFiles) {
  const queue = getImportQueue(services);
  await queue.addFiles(pickedFiles);
  await queue.resume();
  const { rejectedFiles, stopMessage } = queue.getState();
  const failureMessage = rejectedFiles[0]?.failureMessage ?? stopMessage;
  if (failureMessage) throw new Error(failureMessage);
}

function countAcceptedFiles(services, fileCount) {
  return fileCount - getImportQueue(services).getState().rejectedFiles.length;
}

async function scanReceipt(services, colors) {
  let receiptId = null;
  for (const color of colors) {
    ({ receiptId } = await addPage(services, receiptId, createPhoto(services, color)));
  }
  await readReceipt(services, receiptId);
  return getReceipt(services.db, receiptId);
}

/** A backup from another phone, with a new category, a new PDF and a later edit of `reviewed`. */
async function createLaterBackup(reviewed) {
  const services = await startApp(await createTestPorts());
  services.system.getNow = () => new Date(TEST_NOW.getTime() + 60_000);
  await appendCategory(services.db, 'tools', 'Tools');
  await saveReceipt(services, { ...reviewed, categoryId: 'tools', totalMinor: 9900 });
  await addPage(services, reviewed.id, createPhoto(services, 'gray'));
  await importFiles(services, [createPickedFile(encodeFakePdf([CLEAR_RECEIPT_LINES]), 'a.pdf')]);
  return createBackupBytes(services);
}

/** Every scenario starts with a two-page draft, a reviewed scan in Travel and an imported PDF. */
export async function createLibrary(services) {
  const { db } = services;
  await importFiles(services, [createPdf('Harbor Telecom')]);
  const draft = await scanReceipt(services, ['red', 'green']);
  const scanned = await scanReceipt(services, ['blue']);
  await saveReceipt(services, {
    ...scanned,
    status: 'reviewed',
    categoryId: 'travel',
    note: 'Bolts',
  });
  const reviewed = await getReceipt(db, scanned.id);
  const [draftPage] = await listReceiptImages(db, draft.id);
  const [reviewedPage] = await listReceiptImages(db, reviewed.id);
  const receiptIds = (await db.selectFrom('receipts').select('id').execute()).map(({ id }) => id);
  const backupBytes = await createLaterBackup(reviewed);
  return { draft, reviewed, draftPage, reviewedPage, receiptIds, backupBytes };
}

/**
 * `run(services, context)` is the user's action. `context` holds what `createLibrary`
 * returns, and the ports. `countConfirmed` is the number of new receipts that the user has been told
 * are stored, even if the action failed later. `restart` replaces `startApp` after the fault.
 */
export const SCENARIOS = [
  {
    name: 'capture',
    async run(services, context) {
      context.page = await addPage(services, null, createPhoto(services, 'white'));
      await readReceipt(services, context.page.receiptId);
    },
    countConfirmed: (_, context) => (context.page ? 1 : 0),
  },
  {
    name: 'add page',
    run: (services, { draft }) => addPage(services, draft.id, createPhoto(services, 'white')),
  },
  {
    name: 'save',
    run: (services, { draft }) => saveReceipt(services, { ...draft, status: 'reviewed' }),
  },
  {
    name: 'save without photo',
    run: (services) => saveReceipt(services, buildReceipt({ isManual: true })),
  },
  {
    name: 'edit',
    run: (services, { reviewed }) => saveReceipt(services, { ...reviewed, store: 'Elm Books' }),
  },
  {
    name: 'replace photo',
    run: (services, { reviewedPage }) =>
      replacePage(services, reviewedPage, createPhoto(services, 'white')),
  },
  { name: 'rotate page', run: (services, { draftPage }) => rotatePage(services, draftPage) },
  {
    name: 'crop page',
    run: (services, { draftPage }) =>
      recropPage(services, draftPage, { ...draftPage.crop, quarterTurns: 1 }),
  },
  { name: 'remove page', run: (services, { draftPage }) => removePage(services, draftPage) },
  { name: 'delete', run: (services, { receiptIds }) => deleteReceipts(services, receiptIds) },
  {
    name: 'set category',
    run: ({ db }, { receiptIds }) => setReceiptsCategory(db, receiptIds, 'meals', TEST_NOW),
  },
  { name: 'category delete', run: ({ db }) => deleteCategory(db, 'travel') },
  { name: 'category reorder', run: ({ db }) => moveCategory(db, 'travel', 0) },
  {
    name: 'batch import',
    run: (services) =>
      importFiles(services, [createPhoto(services, 'white'), createPhoto(services, 'black')]),
    countConfirmed: (services) => countAcceptedFiles(services, 2),
  },
  {
    name: 'PDF import',
    run: (services) => importFiles(services, [createPdf('Lakeside Power')]),
    countConfirmed: (services) => countAcceptedFiles(services, 1),
  },
  {
    name: 'restore',
    run: (services, { backupBytes }) => restoreBackupBytes(services, backupBytes),
  },
  { name: 'migration', run: (_, { ports }) => startUpdatedApp(ports), restart: startUpdatedApp },
  { name: 'delete all data', run: (services) => deleteAllData(services) },
];
