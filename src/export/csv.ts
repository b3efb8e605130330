import { unparse } from 'papaparse';
import type { ExportRow } from '../model/export-row';
import { formatDecimal } from '../model/money';
import type { CsvSeparator } from '../model/settings';
import { createImageNamer } from './file-names';

const BYTE_ORDER_MARK = '\ufeff';
const DELIMITERS: Record<CsvSeparator, string> = { comma: ',', semicolon: ';' };
const COLUMN_NAMES = [
  'date',
  'store',
  'category',
  'total',
  'tax',
  'currency',
  'payment_method',
  'status',
  'note',
  'image_files',
];

export function encodeCsv(rows: ExportRow[], separator: CsvSeparator): Uint8Array {
  const nameImages = createImageNamer();
  const records = rows.map((row) => [
    row.date ?? '',
    row.store,
    row.categoryName,
    row.totalMinor === null ? '' : formatDecimal(row.totalMinor, row.currency),
    row.taxMinor === null ? '' : formatDecimal(row.taxMinor, row.currency),
    row.currency,
    row.paymentMethod ?? '',
    row.status,
    row.note,
    nameImages(row).join('|'),
  ]);
  const text = unparse([COLUMN_NAMES, ...records], {
    delimiter: DELIMITERS[separator],
    quotes: true,
    // The library's default pattern misses values that span several lines.
    escapeFormulae: /^[=+\-@\t\r]/,
  });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${text}\r\n`);
}
