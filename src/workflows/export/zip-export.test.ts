import { exportFile, startWithReceipts } from '../../../test/fixtures/exports';
import { encodeBlankPhoto } from '../../../test/fixtures/photos';
import { seedReceipts } from '../../../test/fixtures/seed-receipts';
import { readCsv, readZip } from '../../../test/readers/export-readers';
import { EMAIL_LIMIT_BYTES, splitForEmail } from '../../export/file-size';
import { getYearRange } from '../../model/day';
import { insertAttachment } from '../../storage/attachments';
import { listDayVolumes } from '../../storage/export-rows';
import { listReceiptImages } from '../../storage/receipt-images';

async function exportEntries(services) {
  return readZip((await exportFile(services, 'zip')).bytes);
}

test('holds the bytes of each page under its own name', async () => {
  const services = await startWithReceipts([]);
  const [red, green, blue] = ['red', 'green', 'blue'].map((color) =>
    encodeBlankPhoto(services.skia, { color }),
  );
  await seedReceipts(services, [
    { store: 'Metro', date: '2026-03-04', totalMinor: 290, pageJpegs: [red, green] },
    { store: 'METRO', date: '2026-03-04', totalMinor: 290, pageJpegs: [blue] },
  ]);

  expect(await exportEntries(services)).toEqual({
    '2026-03-04_Metro_2.90_1.jpg': red,
    '2026-03-04_Metro_2.90_2.jpg': green,
    '2026-03-04_METRO-2_2.90_1.jpg': blue,
    'index.csv': expect.anything(),
  });
});

test('names are UTF-8 and have no subdirectory', async () => {
  const services = await startWithReceipts([
    { store: 'Bäckerei/Süd:?', pageCount: 1 },
    { store: '店'.repeat(100), pageCount: 1 },
    { store: '100% Fit #12', pageCount: 1 },
  ]);

  expect(Object.keys(await exportEntries(services)).sort()).toEqual([
    '2026-03-14_100% Fit #12_42.50_1.jpg',
    '2026-03-14_BäckereiSüd_42.50_1.jpg',
    `2026-03-14_${'店'.repeat(20)}_42.50_1.jpg`,
    'index.csv',
  ]);
});

test('the index is the CSV export of the same selection', async () => {
  const services = await startWithReceipts([{ pageCount: 2 }, { pageCount: 1 }, {}]);

  const index = Buffer.from((await exportEntries(services))['index.csv']);

  expect(index).toEqual((await exportFile(services, 'csv')).bytes);
});

test('an imported PDF is included unchanged, under a name that the index lists', async () => {
  const services = await startWithReceipts([{ id: 'invoice', pageCount: 1 }]);
  const pdf = new TextEncoder().encode('%PDF-1.7 invoice');
  const filePath = 'attachments/invoice.pdf';
  await services.files.writeBytes(filePath, pdf);
  const attachment = { filePath, bytes: pdf.length, pageCount: 1, sourceHash: '' };
  await insertAttachment(services.db, { ...attachment, receiptId: 'invoice' });

  const entries = await exportEntries(services);

  const stem = '2026-03-14_Oak Hardware_42.50';
  expect([...entries[`${stem}.pdf`]]).toEqual([...pdf]);
  expect(readCsv(entries['index.csv'])[1][9]).toBe(`${stem}_1.jpg|${stem}.pdf`);
});

test('a missing image is left out, and its receipt is reported', async () => {
  const services = await startWithReceipts([
    { id: 'damaged', store: 'Damaged', pageCount: 2 },
    { store: 'Intact', pageCount: 1 },
  ]);
  const [firstImage] = await listReceiptImages(services.db, 'damaged');
  await services.files.remove(firstImage.filePath);

  const { bytes, incompleteReceiptIds } = await exportFile(services, 'zip');

  expect(incompleteReceiptIds).toEqual(['damaged']);
  expect(Object.keys(readZip(bytes))).toEqual([
    '2026-03-14_Damaged_42.50_2.jpg',
    '2026-03-14_Intact_42.50_1.jpg',
    'index.csv',
  ]);
});

test('fails when the archiver silently drops an entry', async () => {
  const services = await startWithReceipts([{ pageCount: 1 }]);
  const { zip } = services.archiver;
  services.archiver.zip = async (directoryPath, archivePath) => {
    await services.files.remove(`${directoryPath}/2026-03-14_Oak Hardware_42.50_1.jpg`);
    await zip(directoryPath, archivePath);
  };

  await expect(exportFile(services, 'zip')).rejects.toThrow('ZIP entry 2026-03-14_Oak Hardware');
});

test('refuses before copying when there is no room for both the copies and the archive', async () => {
  const services = await startWithReceipts([{ pageCount: 1 }]);
  await services.db.updateTable('receiptImages').set({ bytes: 1e9 }).execute();
  services.files.getFreeByteCount = async () => 1.9e9;
  const copyFromUri = jest.spyOn(services.files, 'copyFromUri');

  await expect(exportFile(services, 'zip')).rejects.toThrow('Not enough storage');

  expect(copyFromUri).not.toHaveBeenCalled();
});

test('split for email, every part is under 18 MB and every receipt is in one part', async () => {
  const services = await startWithReceipts([]);
  const paddedJpeg = new Uint8Array(2_000_000);
  paddedJpeg.set(encodeBlankPhoto(services.skia));
  const dates = Array.from({ length: 12 }, (_, index) => `2026-05-${10 + index}`);
  await seedReceipts(
    services,
    dates.map((date) => ({ date, pageJpegs: [paddedJpeg] })),
  );
  const range = getYearRange(2026);

  const exportedDates = [];
  for (const part of splitForEmail('zip', range, await listDayVolumes(services.db, { range }))) {
    const { bytes } = await exportFile(services, 'zip', { range: part.range });
    expect(bytes.length).toBeLessThan(EMAIL_LIMIT_BYTES);
    const [, ...rows] = readCsv(readZip(bytes)['index.csv']);
    exportedDates.push(...rows.map(([date]) => date));
  }

  expect(exportedDates).toEqual(dates);
});
