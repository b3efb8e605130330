import { listFilesRecursively } from '../../../dev/stand-ins/archiver';
import { buildExportRequest, exportFile, startWithReceipts } from '../../../test/fixtures/exports';
import { readCsv } from '../../../test/readers/export-readers';
import { printer } from '../../../test/stand-ins/printer';
import { recordSharedFiles } from '../../../test/stand-ins/sharing';
import { estimateByteCount } from '../../export/file-size';
import { StorageFullError } from '../../model/errors';
import { EXPORT_FORMATS } from '../../model/export-request';
import { listDayVolumes } from '../../storage/export-rows';
import { exportReceipts } from './export-receipts';

function startWithPhotos(receiptCount = 2) {
  const seeds = Array.from({ length: receiptCount }, (_, index) => ({
    totalMinor: 100 + index * 137,
    pageCount: 1,
  }));
  return startWithReceipts(seeds, { printer });
}

/** Calls `onWrite` before each write to an opened file. */
function observeWrites({ files }, onWrite) {
  const { openWriter } = files;
  files.openWriter = async (path) => {
    const writer = await openWriter(path);
    async function write(bytes) {
      onWrite();
      await writer.write(bytes);
    }
    return { ...writer, write };
  };
}

describe.each(EXPORT_FORMATS)('%s', (format) => {
  const request = buildExportRequest(format);

  test('is named after its range', async () => {
    const { name } = await exportFile(await startWithPhotos(), format);

    expect(name).toBe(`receipts_2026-01-01_2026-12-31.${format}`);
  });

  test('leaves no file behind once the share sheet has closed', async () => {
    const services = await startWithPhotos();

    await exportReceipts(services, request);

    expect(await listFilesRecursively(services.files, 'cache')).toEqual([]);
  });

  test('leaves no partial file when the disk fills up', async () => {
    const services = await startWithPhotos();
    observeWrites(services, () => {
      throw new StorageFullError();
    });

    await expect(exportReceipts(services, request)).rejects.toThrow('Not enough storage');

    expect(await listFilesRecursively(services.files, 'cache')).toEqual([]);
  });

  test('shares nothing and leaves no file when cancelled while writing', async () => {
    const services = await startWithPhotos();
    const sharedFiles = recordSharedFiles(services);
    const controller = new AbortController();
    observeWrites(services, () => controller.abort());

    const result = exportReceipts(services, request, { signal: controller.signal });

    await expect(result).rejects.toThrow('aborted');
    expect(sharedFiles).toEqual([]);
    expect(await listFilesRecursively(services.files, 'cache')).toEqual([]);
  });

  test('is within 20% of its estimated size', async () => {
    const services = await startWithPhotos(60);
    const estimatedByteCount = estimateByteCount(format, await listDayVolumes(services.db, {}));

    const { byteCount } = await exportReceipts(services, request);

    expect(Math.abs(byteCount / estimatedByteCount - 1)).toBeLessThan(0.2);
  });
});

test('with an output directory, the file is saved there and not shared', async () => {
  const services = await startWithPhotos();
  const sharedFiles = recordSharedFiles(services);
  const savedRowCounts = {};
  async function saveFile(path, fileName) {
    savedRowCounts[fileName] = readCsv(await services.files.readBytes(path)).length;
  }

  await exportReceipts(services, buildExportRequest('csv'), { outputDirectory: { saveFile } });

  expect(savedRowCounts).toEqual({ 'receipts_2026-01-01_2026-12-31.csv': 3 });
  expect(sharedFiles).toEqual([]);
});
