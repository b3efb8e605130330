import { bytesToHex } from '@noble/hashes/utils.js';
import type { Attachment } from '../../../model/attachment';
import { DIRECTORIES } from '../../../model/directories';
import { insertAttachment } from '../../../storage/attachments';
import { deletePendingImport } from '../../../storage/pending-imports';
import { discardFiles } from '../../../storage/stored-files';
import { runInTransaction } from '../../../storage/transaction';
import { discardFilesOnFailure, listRenderedPaths } from '../../pages/page-files';
import { appendPage } from '../../pages/page-rows';
import { storeParsedReceipt } from '../../pages/refresh-scan';
import type { Services } from '../../services';
import type { ImportJob } from '../import-job';
import { MAX_PDF_BYTES, OversizedPdfError } from '../pdf-file';
import { openPdf } from './converter-calls';
import { remapReadingPages } from './page-selection';
import { preparePdfPages } from './read-pages';

type PreparedPdf = Awaited<ReturnType<typeof preparePdfPages>>;

function insertPdfRows(
  { db, system }: Services,
  attachment: Attachment,
  { parsed, pagesByIndex }: PreparedPdf,
): Promise<void> {
  const { receiptId } = attachment;
  return runInTransaction(db, async (transaction) => {
    await deletePendingImport(transaction, receiptId);
    await insertAttachment(transaction, attachment);
    const imageIndexes = new Map<number, number>();
    for (const [pdfPageIndex, page] of pagesByIndex) {
      const image = await appendPage(transaction, system, receiptId, page);
      imageIndexes.set(pdfPageIndex, image.pageIndex);
    }
    const reading = remapReadingPages(parsed.reading, imageIndexes);
    await storeParsedReceipt(transaction, receiptId, { ...parsed, reading });
  });
}

/** Gives the job's draft its pages and fields, and keeps the PDF, `bytes`, as its attachment. */
export async function importPdf(
  services: Services,
  job: ImportJob,
  bytes: Uint8Array,
): Promise<void> {
  const { files, pdfConverter, system } = services;
  if (bytes.length > MAX_PDF_BYTES) throw new OversizedPdfError();
  const pageCount = await openPdf(pdfConverter, job.filePath);
  const attachment: Attachment = {
    receiptId: job.receiptId,
    filePath: `${DIRECTORIES.attachments}/${system.createId()}.pdf`,
    bytes: bytes.length,
    pageCount,
    sourceHash: bytesToHex(await system.computeSha256(bytes)),
  };

  const writtenPaths = [attachment.filePath];
  const storedPages = await discardFilesOnFailure(files, writtenPaths, async () => {
    const preparedPdf = await preparePdfPages({ services, job, pageCount, writtenPaths });
    // A copy, not a move: the pending row refers to its file until the transaction commits.
    await files.copyFromUri(files.getUri(job.filePath), attachment.filePath);
    await insertPdfRows(services, attachment, preparedPdf);
    return [...preparedPdf.pagesByIndex.values()];
  });

  const pagePaths = storedPages.flatMap(({ pageFiles }) => listRenderedPaths(pageFiles));
  const storedPaths = [attachment.filePath, ...pagePaths];
  const unusedPaths = writtenPaths.filter((path) => !storedPaths.includes(path));
  await discardFiles(files, [job.filePath, ...unusedPaths]);
}
