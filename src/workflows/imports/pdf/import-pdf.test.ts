import { startImportApp, suspendCall } from '../../../../test/fixtures/import-app';
import { createPickedFile, encodeBlankPhoto } from '../../../../test/fixtures/photos';
import { encodeFakePdf } from '../../../../test/stand-ins/pdf-converter';
import { recordSharedFiles } from '../../../../test/stand-ins/sharing';
import { createTestPorts } from '../../../../test/stand-ins/test-ports';
import { getAttachment } from '../../../storage/attachments';
import { getPendingImport } from '../../../storage/pending-imports';
import { listReceiptImages } from '../../../storage/receipt-images';
import { getReceipt } from '../../../storage/receipts';
import { getPageText, getReading } from '../../../storage/scans';
import { deleteReceipts } from '../../delete-receipts';
import { openAttachment } from '../open-attachment';

const INVOICE_PAGE = ['Larch Hosting', '03/14/2026', 'TOTAL 19.00'];
const TERMS_PAGE = ['Terms, section 12'];
const SCANNED_PAGE = [];
/** The total in the text of the test recogniser. */
const OCR_TOTAL = 4250;

let app;
let services;

beforeEach(async () => {
  app = await startImportApp(await createTestPorts());
  services = app.services;
});

afterEach(() => jest.useRealTimers());

function createPdf(linesByPage, name = 'invoice.pdf') {
  return createPickedFile(encodeFakePdf(linesByPage), name);
}

async function importFile(file) {
  const receiptId = await app.queue.saveFile(file);
  await app.queue.readNow(receiptId);
  return {
    receipt: await getReceipt(services.db, receiptId),
    images: await listReceiptImages(services.db, receiptId),
    reading: await getReading(services.db, receiptId),
    attachment: await getAttachment(services.db, receiptId),
  };
}

test('fields come from the text layer, without OCR', async () => {
  const recognize = jest.spyOn(services.textRecognizer, 'recognize');
  const { receipt } = await importFile(createPdf([INVOICE_PAGE]));
  expect(receipt).toMatchObject({ store: 'Larch Hosting', date: '2026-03-14', totalMinor: 1900 });
  expect(recognize).not.toHaveBeenCalled();
});

test.each([
  ['no text', SCANNED_PAGE],
  ['only a watermark', ['Scanned with PocketScan']],
  ['a garbled text layer', ['!"#$ 7%&', '(*+ 3,-']],
])('a page with %s goes through OCR', async (_, lines) => {
  const { receipt } = await importFile(createPdf([lines]));
  expect(receipt.totalMinor).toBe(OCR_TOTAL);
});

test('the source of a total on page 7 points at the stored image of that page', async () => {
  const pages = [['Larch Hosting', '03/14/2026'], ...Array(5).fill(TERMS_PAGE), ['TOTAL 19.00']];
  const { images, reading } = await importFile(createPdf(pages));
  const pageText = await getPageText(services.db, images[reading.total.source.pageIndex].id);
  expect(pageText.lines).toMatchObject([{ text: 'TOTAL 19.00' }]);
});

test('a scan of 7 pages leaves the files of 5', async () => {
  await importFile(createPdf(Array(7).fill(SCANNED_PAGE)));
  expect(await services.files.listNames('images')).toHaveLength(5);
});

test('a PDF is recognised by its content, whatever its name', async () => {
  const { attachment } = await importFile(createPdf([INVOICE_PAGE], 'Shared file'));
  expect(attachment.pageCount).toBe(1);
});

test('a photo named like a PDF is read as a photo', async () => {
  const { receipt } = await importFile(createPickedFile(encodeBlankPhoto(services.skia), 'a.pdf'));
  expect(receipt.totalMinor).toBe(OCR_TOTAL);
});

test.each([
  ['This file is empty.', Buffer.alloc(0)],
  ['This PDF is empty.', encodeFakePdf([])],
  ['This PDF is incomplete or damaged.', Buffer.from('<html>Sign in</html>')],
  ['This PDF has more than 200 pages.', encodeFakePdf(Array(201).fill(TERMS_PAGE))],
])('a PDF is refused with "%s" and leaves no file', async (message, bytes) => {
  await expect(importFile(createPickedFile(bytes, 'INVOICE.PDF'))).rejects.toThrow(message);
  expect(await app.listStoredNames()).toEqual([]);
});

test('a PDF reported as over 25 MB is refused before it is copied', async () => {
  const copyFromUri = jest.spyOn(services.files, 'copyFromUri');
  const file = { ...createPdf([INVOICE_PAGE]), byteCount: 25_000_001 };
  await expect(importFile(file)).rejects.toThrow('This PDF is larger than 25 MB.');
  expect(copyFromUri).not.toHaveBeenCalled();
});

test('a PDF over 25 MB whose size was not reported is refused', async () => {
  const file = { ...createPickedFile(Buffer.alloc(25_000_001, '%PDF-')), byteCount: null };
  await expect(importFile(file)).rejects.toThrow('This PDF is larger than 25 MB.');
});

test('a render that hangs times out after 30 seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });
  const suspension = suspendCall(services.pdfConverter, 'renderPage', 1);
  const result = importFile(createPdf([INVOICE_PAGE]));
  await suspension;
  jest.advanceTimersByTime(30_000);
  await expect(result).rejects.toThrow('This PDF took too long to open.');
});

test('stop interrupts a PDF between pages and leaves it waiting', async () => {
  const suspension = suspendCall(services.pdfConverter, 'renderPage', 1);
  await app.queue.addFiles([createPdf([SCANNED_PAGE, SCANNED_PAGE])]);
  const resumeRendering = await suspension;
  await Promise.all([app.queue.stop(), resumeRendering()]);
  const [{ id }] = await app.listReceipts();
  const waitingImport = { attemptCount: 0, failureMessage: null };
  expect(await getPendingImport(services.db, id)).toMatchObject(waitingImport);
  expect(await services.files.listNames('images')).toEqual([]);
});

test('opening the attachment shares the unchanged PDF, as often as asked', async () => {
  const sharedFiles = recordSharedFiles(services);
  const { receipt, attachment } = await importFile(createPdf([INVOICE_PAGE]));
  await openAttachment(services, receipt, attachment);
  await openAttachment(services, receipt, attachment);
  const bytes = Buffer.from(encodeFakePdf([INVOICE_PAGE]));
  const expectedFile = { name: 'receipt_2026-03-14_Larch Hosting.pdf', bytes };
  expect(sharedFiles).toMatchObject([expectedFile, expectedFile]);
});

test('deleting the receipt deletes its PDF', async () => {
  const { receipt } = await importFile(createPdf([INVOICE_PAGE]));
  await deleteReceipts(services, [receipt.id]);
  expect(await app.listStoredNames()).toEqual([]);
});
