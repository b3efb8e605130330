import { strFromU8, unzipSync } from 'fflate';
import writeExcelFile, { type Row } from 'write-excel-file/universal-single-thread';
import { getCellAddress } from 'write-excel-file/utility';
import { getCurrencyExponent } from '../../model/currency';
import type { ExportContents } from '../../model/export-request';
import type { CurrencyTotal } from '../../model/totals';
import { COLUMNS } from '../columns';

export const RECEIPTS_SHEET_PATH = 'xl/worksheets/sheet1.xml';
export const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';

const DATE_FORMAT = 'yyyy-mm-dd';
/** Indexed by currency exponent. */
const AMOUNT_FORMATS = ['#,##0', '#,##0.0', '#,##0.00', '#,##0.000', '#,##0.0000'];

const TOTALS_COLUMNS = [
  { name: 'category', width: 32 },
  { name: 'currency', width: 11 },
  { name: 'receipts', width: 11 },
  { name: 'total', width: 22 },
  { name: 'tax', width: 22 },
];

/** An XML file, split where the streamed elements belong. */
export interface XmlTemplate {
  prefix: string;
  suffix: string;
}

export interface StyleIds {
  date: string;
  /** Indexed by currency exponent. */
  amounts: string[];
}

interface WorkbookTemplate {
  /** The files of the workbook that need no change, by path. */
  finishedFiles: Record<string, Uint8Array>;
  receiptsSheet: XmlTemplate;
  sharedStrings: XmlTemplate;
  sharedStringCount: number;
  styleIds: StyleIds;
}

function createSheet(
  sheet: string,
  columns: readonly { name: string; width: number }[],
  rows: Row[],
) {
  const header: Row = columns.map(({ name }) => ({ value: name, fontWeight: 'bold' }));
  const widths = columns.map(({ width }) => ({ width }));
  return { sheet, data: [header, ...rows], columns: widths, stickyRowsCount: 1 };
}

function createTotalRow(label: string, total: CurrencyTotal, fontWeight?: 'bold'): Row {
  const exponent = getCurrencyExponent(total.currency);
  const format = AMOUNT_FORMATS[exponent];
  return [
    { value: label, fontWeight },
    { value: total.currency, fontWeight },
    { value: total.receiptCount, fontWeight },
    { value: total.totalMinor / 10 ** exponent, format, fontWeight },
    { value: total.taxMinor / 10 ** exponent, format, fontWeight },
  ];
}

function createTotalRows({ totals, categoryTotals }: ExportContents): Row[] {
  return totals.currencies.flatMap((currencyTotal) => [
    ...categoryTotals
      .filter(({ currency }) => currency === currencyTotal.currency)
      .map((categoryTotal) => createTotalRow(categoryTotal.categoryName, categoryTotal)),
    createTotalRow('All categories', currencyTotal, 'bold'),
  ]);
}

/** Removes the first match of `pattern` from a file, and returns it as `removedXml`. */
function splitXml(file: Uint8Array | undefined, pattern: RegExp) {
  const xml = file ? strFromU8(file) : '';
  const match = pattern.exec(xml);
  if (!match) throw new Error(`The workbook template has no match for ${pattern}`);
  const [removedXml] = match;
  const suffix = xml.slice(match.index + removedXml.length);
  return { prefix: xml.slice(0, match.index), removedXml, suffix };
}

/**
 * Has the library write everything but the receipts' rows. It works in one synchronous pass, which
 * for thousands of rows would freeze the screen.
 */
export async function createWorkbookTemplate(contents: ExportContents): Promise<WorkbookTemplate> {
  const rowCount = contents.rows.length;
  // This row makes the library define one style for each format.
  const styleRow: Row = [
    { value: new Date(0), format: DATE_FORMAT },
    ...AMOUNT_FORMATS.map((format) => ({ value: 0, format })),
  ];
  const autoFilter = {
    from: { row: 1, column: 1 },
    to: { row: rowCount + 1, column: COLUMNS.length },
  };
  const workbook = await writeExcelFile([
    { ...createSheet('Receipts', COLUMNS, [styleRow]), autoFilter },
    createSheet('Category totals', TOTALS_COLUMNS, createTotalRows(contents)),
  ]).toArrayBuffer();
  const {
    [RECEIPTS_SHEET_PATH]: sheetFile,
    [SHARED_STRINGS_PATH]: sharedStringsFile,
    ...finishedFiles
  } = unzipSync(new Uint8Array(workbook));

  const sheet = splitXml(sheetFile, /<row r="2".*?<\/row>/);
  const sharedStrings = splitXml(sharedStringsFile, /(?=<\/sst>)/);
  const [date = '', ...amounts] = sheet.removedXml.match(/(?<= s=")\d+/g) ?? [];
  const dimension = `<dimension ref="A1:${getCellAddress(rowCount, COLUMNS.length - 1)}"/>`;
  return {
    finishedFiles,
    receiptsSheet: { ...sheet, prefix: sheet.prefix.replace(/<dimension .*?\/>/, dimension) },
    sharedStrings,
    sharedStringCount: sharedStrings.prefix.split('<si>').length - 1,
    styleIds: { date, amounts },
  };
}
