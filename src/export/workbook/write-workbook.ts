import { Zip, ZipDeflate } from 'fflate';
import {
  convertDateToSerialNumber,
  escapeXString,
  getCellAddress,
  sanitizeTextContent,
} from 'write-excel-file/utility';
import { getCurrencyExponent } from '../../model/currency';
import type { ExportContents } from '../../model/export-request';
import type { FileWriter } from '../../ports/files';
import { COLUMNS, createRecordFormatter, type ExportRecord } from '../columns';
import { processInBatches, scaleProgress, type ReportProgress } from '../../model/progress';
import {
  createWorkbookTemplate,
  RECEIPTS_SHEET_PATH,
  SHARED_STRINGS_PATH,
  type StyleIds,
  type XmlTemplate,
} from './template';

/** Deflates one file after another into `writer`. */
function createPackageWriter(writer: FileWriter) {
  const encoder = new TextEncoder();
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await writer.write(chunk);
  }

  function openEntry(path: string): ZipDeflate {
    const entry = new ZipDeflate(path, { level: 1 });
    zip.add(entry);
    return entry;
  }

  return {
    addFile: (path: string, bytes: Uint8Array) => openEntry(path).push(bytes, true),
    openXmlFile(path: string, { prefix, suffix }: XmlTemplate) {
      const entry = openEntry(path);
      entry.push(encoder.encode(prefix));
      return {
        appendElements(elements: string[]) {
          entry.push(encoder.encode(elements.join('')));
          return flushChunks();
        },
        close: () => entry.push(encoder.encode(suffix), true),
      };
    },
    close() {
      zip.end();
      return flushChunks();
    },
  };
}

function renderRow(
  record: ExportRecord,
  rowIndex: number,
  styleIds: StyleIds,
  internString: (text: string) => number,
): string {
  const cells = COLUMNS.map(({ name, type }, columnIndex) => {
    const value = record[name];
    if (value === '') return '';
    const address = getCellAddress(rowIndex, columnIndex);
    switch (type) {
      case 'date':
        return `<c r="${address}" s="${styleIds.date}"><v>${convertDateToSerialNumber(new Date(value))}</v></c>`;
      case 'amount':
        return `<c r="${address}" s="${styleIds.amounts[getCurrencyExponent(record.currency)]}"><v>${value}</v></c>`;
      case 'text':
        return `<c r="${address}" t="s"><v>${internString(value)}</v></c>`;
    }
  });
  return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
}

function renderSharedString(text: string): string {
  return `<si><t xml:space="preserve">${sanitizeTextContent(escapeXString(text))}</t></si>`;
}

/** Streams the receipts' rows, and then their strings, into the library's workbook. */
export async function writeWorkbook(
  writer: FileWriter,
  contents: ExportContents,
  reportProgress: ReportProgress,
): Promise<void> {
  const template = await createWorkbookTemplate(contents);
  const workbook = createPackageWriter(writer);
  for (const [path, bytes] of Object.entries(template.finishedFiles)) workbook.addFile(path, bytes);

  const stringIndexes = new Map<string, number>();
  function internString(text: string): number {
    const stringIndex = stringIndexes.get(text) ?? template.sharedStringCount + stringIndexes.size;
    stringIndexes.set(text, stringIndex);
    return stringIndex;
  }

  const formatRecord = createRecordFormatter();
  const sheet = workbook.openXmlFile(RECEIPTS_SHEET_PATH, template.receiptsSheet);
  await processInBatches(
    contents.rows,
    scaleProgress(reportProgress, 0, 0.85),
    (rows, startIndex) =>
      sheet.appendElements(
        rows.map((row, offset) =>
          renderRow(formatRecord(row), 1 + startIndex + offset, template.styleIds, internString),
        ),
      ),
  );
  sheet.close();

  const sharedStrings = workbook.openXmlFile(SHARED_STRINGS_PATH, template.sharedStrings);
  await processInBatches(
    [...stringIndexes.keys()],
    scaleProgress(reportProgress, 0.85, 1),
    (texts) => sharedStrings.appendElements(texts.map(renderSharedString)),
  );
  sharedStrings.close();
  await workbook.close();
}
