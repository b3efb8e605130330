import { unparse } from 'papaparse';
import type { ExportRow } from '../model/export-row';
import type { CsvSeparator } from '../model/settings';
import type { FileWriter } from '../ports/files';
import { COLUMNS, createRecordFormatter } from './columns';
import { processInBatches, type ReportProgress } from '../model/progress';

const BYTE_ORDER_MARK = '\ufeff';
const DELIMITERS: Record<CsvSeparator, string> = { comma: ',', semicolon: ';' };
const COLUMN_NAMES = COLUMNS.map(({ name }) => name);

function formatLines(lines: string[][], separator: CsvSeparator): string {
  const text = unparse(lines, {
    delimiter: DELIMITERS[separator],
    quotes: true,
    // The library's default pattern misses values that span several lines.
    escapeFormulae: /^[=+\-@\t\r]/,
  });
  return `${text}\r\n`;
}

export async function writeCsv(
  writer: FileWriter,
  rows: ExportRow[],
  separator: CsvSeparator,
  reportProgress: ReportProgress,
): Promise<void> {
  const encoder = new TextEncoder();
  const formatRecord = createRecordFormatter();
  await writer.write(encoder.encode(BYTE_ORDER_MARK + formatLines([COLUMN_NAMES], separator)));
  await processInBatches(rows, reportProgress, (batch) => {
    const lines = batch.map(formatRecord).map((record) => COLUMN_NAMES.map((name) => record[name]));
    return writer.write(encoder.encode(formatLines(lines, separator)));
  });
}
