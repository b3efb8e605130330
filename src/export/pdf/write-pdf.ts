import type { ExportContents } from '../../model/export-request';
import type { FileWriter } from '../../ports/files';
import { processInBatches, scaleProgress, type ReportProgress } from '../../model/progress';
import { createCoverPages } from './cover-pages';
import type { ReportOptions, ReportPage } from './page-layout';
import { openPdfMerger } from './pdf-merger';
import { readPlaceholderIndex } from './placeholders';
import { createChunkPrinter, type PrintPorts } from './print-chunk';
import { createReceiptPages } from './receipt-pages';
import { createTablePages } from './table-pages';

interface PdfJob {
  contents: ExportContents;
  missingPaths: ReadonlySet<string>;
  options: ReportOptions;
  reportProgress: ReportProgress;
}

export async function createReportPages(job: PdfJob): Promise<ReportPage[]> {
  const { contents, missingPaths, options, reportProgress } = job;
  const pages = [
    ...createCoverPages(contents, options),
    ...(await createTablePages(contents.rows, options, scaleProgress(reportProgress, 0, 0.02))),
  ];
  await processInBatches(
    contents.rows,
    scaleProgress(reportProgress, 0.02, 0.03),
    (rows, startIndex) => {
      for (const [offset, row] of rows.entries()) {
        pages.push(...createReceiptPages(row, startIndex + offset + 1, missingPaths, options));
      }
    },
  );
  return pages;
}

/** Prints the report in chunks, and streams each to `writer` with the stored JPEGs put in. */
export async function writePdf(ports: PrintPorts, writer: FileWriter, job: PdfJob): Promise<void> {
  const reportPages = await createReportPages(job);
  const reportPrintProgress = scaleProgress(job.reportProgress, 0.03, 1);
  let writtenPageCount = 0;
  const yieldThread = () => reportPrintProgress(writtenPageCount / reportPages.length);
  const printChunk = createChunkPrinter(ports, reportPages, job.options.paperSize, yieldThread);

  const merger = await openPdfMerger(writer);
  while (writtenPageCount < reportPages.length) {
    const { context, pages, placeholderImages } = await printChunk(writtenPageCount);
    const appendPage = merger.openSource(context, async (object) => {
      const placeholderIndex = readPlaceholderIndex(object);
      const image = placeholderIndex === null ? undefined : placeholderImages[placeholderIndex];
      return image ? ports.files.readBytes(image.filePath) : null;
    });
    for (const page of pages) {
      await yieldThread();
      await appendPage(page);
      writtenPageCount += 1;
    }
  }
  const { from, to } = job.contents.range;
  await merger.finishDocument(`Receipts ${from} to ${to}`);
}
