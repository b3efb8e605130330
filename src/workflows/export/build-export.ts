import { getExportFileName } from '../../export/file-names';
import { estimateByteCount } from '../../export/file-size';
import {
  createProgressReporter,
  scaleProgress,
  type JobOptions,
  type ReportProgress,
} from '../../model/progress';
import { writeFile } from '../../export/write-file';
import {
  createExportFilter,
  hasImages,
  type ExportContents,
  type ExportFormat,
  type ExportRequest,
} from '../../model/export-request';
import { listDayVolumes } from '../../storage/export-rows';
import { getSettings } from '../../storage/settings';
import { discardFiles } from '../../storage/stored-files';
import { assertFreeSpace } from '../free-space';
import type { OutgoingFile } from '../outgoing-files';
import type { Services } from '../services';
import { loadExportContents } from './load-contents';
import { findMissingFiles } from './missing-files';

const MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  zip: 'application/zip',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export interface BuiltExport extends OutgoingFile {
  byteCount: number;
  /** The receipts that were exported without one of their files, because it is missing. */
  incompleteReceiptIds: string[];
}

interface FormatJob {
  path: string;
  contents: ExportContents;
  missingPaths: ReadonlySet<string>;
  reportProgress: ReportProgress;
  signal?: AbortSignal;
}

async function estimateRequiredSpace({ db }: Services, request: ExportRequest): Promise<number> {
  const volumes = await listDayVolumes(db, createExportFilter(request));
  // A ZIP's entries are staged as copies first.
  const copyCount = request.format === 'zip' ? 2 : 1;
  return copyCount * estimateByteCount(request.format, volumes);
}

/** Each format's code and libraries are loaded on first use. */
async function writeFormat(services: Services, format: ExportFormat, job: FormatJob) {
  const { db, files, system } = services;
  const { path, contents, reportProgress } = job;
  const { rows } = contents;
  const { csvSeparator, dateFormat, paperSize } = await getSettings(db);
  switch (format) {
    case 'csv': {
      const { writeCsv } = await import('../../export/csv');
      return writeFile(files, path, (writer) =>
        writeCsv(writer, rows, csvSeparator, reportProgress),
      );
    }
    case 'xlsx': {
      const { writeWorkbook } = await import('../../export/workbook/write-workbook');
      return writeFile(files, path, (writer) => writeWorkbook(writer, contents, reportProgress));
    }
    case 'pdf': {
      const { writePdf } = await import('../../export/pdf/write-pdf');
      const options = { dateFormat, paperSize, locale: system.getLocale().languageTag };
      return writeFile(files, path, (writer) => writePdf(services, writer, { ...job, options }));
    }
    case 'zip': {
      const { writeZip } = await import('../../export/zip');
      const stagingDirectory = `${path}-entries`;
      const zipJob = { ...job, rows, csvSeparator, stagingDirectory, archivePath: path };
      return writeZip(services, zipJob).finally(() => discardFiles(files, [stagingDirectory]));
    }
  }
}

/** Writes the export to `path`. The caller removes that file, also after a failure. */
export async function buildExport(
  services: Services,
  request: ExportRequest,
  path: string,
  options: JobOptions,
): Promise<BuiltExport> {
  const { db, files } = services;
  const { format, range } = request;
  const reportProgress = createProgressReporter(options);
  const [loadedFraction, checkedFraction] = hasImages(format) ? [0.02, 0.05] : [0.3, 0.3];

  if (hasImages(format)) {
    await assertFreeSpace(files, await estimateRequiredSpace(services, request));
  }
  const reportLoadProgress = scaleProgress(reportProgress, 0, loadedFraction);
  const contents = await loadExportContents(db, request, reportLoadProgress);
  const { missingPaths, incompleteReceiptIds } = await findMissingFiles(
    files,
    format,
    contents.rows,
    scaleProgress(reportProgress, loadedFraction, checkedFraction),
  );
  await writeFormat(services, format, {
    path,
    contents,
    missingPaths,
    reportProgress: scaleProgress(reportProgress, checkedFraction, 1),
    signal: options.signal,
  });

  const byteCount = (await files.getInfo(path))?.byteCount ?? 0;
  await reportProgress(1);
  const name = getExportFileName(range, format);
  return { path, name, mimeType: MIME_TYPES[format], byteCount, incompleteReceiptIds };
}
