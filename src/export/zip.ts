import type { ExportRow } from '../model/export-row';
import type { CsvSeparator } from '../model/settings';
import type { Ports } from '../ports/ports';
import { createArchiveOptions } from './archive-options';
import { writeCsv } from './csv';
import { createFileNamer } from './file-names';
import { scaleProgress, type ReportProgress } from '../model/progress';
import { writeFile } from './write-file';

const INDEX_FILE_NAME = 'index.csv';

type ZipPorts = Pick<Ports, 'archiver' | 'files'>;

interface ZipJob {
  rows: ExportRow[];
  missingPaths: ReadonlySet<string>;
  csvSeparator: CsvSeparator;
  /** Receives a copy of every entry, since entries take their names on disk. The caller removes it. */
  stagingDirectory: string;
  archivePath: string;
  reportProgress: ReportProgress;
  signal?: AbortSignal;
}

/** Returns the size of each staged file by name. */
async function stageEntries({ files }: ZipPorts, job: ZipJob) {
  const { rows, missingPaths, csvSeparator, stagingDirectory, reportProgress } = job;
  const byteCounts = new Map<string, number | undefined>();
  const indexPath = `${stagingDirectory}/${INDEX_FILE_NAME}`;
  await writeFile(files, indexPath, (writer) =>
    writeCsv(writer, rows, csvSeparator, scaleProgress(reportProgress, 0, 0.02)),
  );
  byteCounts.set(INDEX_FILE_NAME, (await files.getInfo(indexPath))?.byteCount);

  const reportCopyProgress = scaleProgress(reportProgress, 0.02, 0.7);
  const nameFiles = createFileNamer();
  for (const [rowIndex, row] of rows.entries()) {
    await reportCopyProgress(rowIndex / rows.length);
    for (const { filePath, name } of nameFiles(row)) {
      if (missingPaths.has(filePath)) continue;
      await files.copyFromUri(files.getUri(filePath), `${stagingDirectory}/${name}`);
      byteCounts.set(name, (await files.getInfo(filePath))?.byteCount);
    }
  }
  return byteCounts;
}

/** iOS's archiver ignores errors in writing an entry. */
async function verifyEntries(
  { archiver }: ZipPorts,
  archivePath: string,
  expectedByteCounts: Map<string, number | undefined>,
) {
  const entries = await archiver.listEntries(archivePath);
  // iOS decomposes accented letters in file names.
  const byteCounts = new Map(
    entries.map((entry) => [entry.name.normalize('NFC'), entry.byteCount]),
  );
  for (const [name, expectedByteCount] of expectedByteCounts) {
    const byteCount = byteCounts.get(name);
    if (byteCount !== expectedByteCount) {
      throw new Error(`ZIP entry ${name} has ${byteCount} bytes, expected ${expectedByteCount}`);
    }
  }
}

export async function writeZip(ports: ZipPorts, job: ZipJob): Promise<void> {
  const { stagingDirectory, archivePath, reportProgress, signal } = job;
  const expectedByteCounts = await stageEntries(ports, job);
  const reportZipProgress = scaleProgress(reportProgress, 0.7, 1);
  await ports.archiver.zip(
    stagingDirectory,
    archivePath,
    createArchiveOptions(reportZipProgress, signal),
  );
  await verifyEntries(ports, archivePath, expectedByteCounts);
}
