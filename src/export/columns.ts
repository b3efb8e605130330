import type { ExportRow } from '../model/export-row';
import { formatDecimal } from '../model/money';
import { createFileNamer } from './file-names';

/** The columns of the CSV and of the workbook's first sheet. `width` is in characters. */
export const COLUMNS = [
  { name: 'date', type: 'date', width: 12 },
  { name: 'store', type: 'text', width: 32 },
  { name: 'category', type: 'text', width: 20 },
  { name: 'total', type: 'amount', width: 16 },
  { name: 'tax', type: 'amount', width: 16 },
  { name: 'currency', type: 'text', width: 11 },
  { name: 'payment_method', type: 'text', width: 19 },
  { name: 'status', type: 'text', width: 11 },
  { name: 'note', type: 'text', width: 40 },
  { name: 'image_files', type: 'text', width: 50 },
] as const;

/** A row's values as text. An absent value is empty. */
export type ExportRecord = Record<(typeof COLUMNS)[number]['name'], string>;

/** Returns a function that formats a row. Call it in export order, on which file names depend. */
export function createRecordFormatter(): (row: ExportRow) => ExportRecord {
  const nameFiles = createFileNamer();
  return (row) => ({
    date: row.date,
    store: row.store,
    category: row.categoryName,
    total: row.totalMinor === null ? '' : formatDecimal(row.totalMinor, row.currency),
    tax: row.taxMinor === null ? '' : formatDecimal(row.taxMinor, row.currency),
    currency: row.currency,
    payment_method: row.paymentMethod ?? '',
    status: row.status,
    note: row.note,
    image_files: nameFiles(row)
      .map(({ name }) => name)
      .join('|'),
  });
}
