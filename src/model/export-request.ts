import type { Day, DayRange } from './day';
import type { ExportRow } from './export-row';
import type { ReceiptFilter } from './receipt-filter';
import type { CategoryTotal, Totals } from './totals';

/** Each format's id is also its file extension. */
export const EXPORT_FORMATS = ['csv', 'pdf', 'zip', 'xlsx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportSelection {
  range: DayRange;
  /** Absent for all categories. */
  categoryIds?: string[];
  includeDrafts: boolean;
}

export interface ExportRequest extends ExportSelection {
  format: ExportFormat;
}

/** A consistent snapshot of a selection. */
export interface ExportContents extends ExportSelection {
  /** Oldest first, and within a day in order of creation. */
  rows: ExportRow[];
  totals: Totals;
  categoryTotals: CategoryTotal[];
}

/** The quantities that determine how much one day's receipts add to an export's size. */
export interface DayVolume {
  day: Day;
  receiptCount: number;
  /** Stores and notes, in UTF-8. */
  textByteCount: number;
  imageCount: number;
  imageByteCount: number;
  attachmentByteCount: number;
}

export function hasImages(format: ExportFormat): boolean {
  return format === 'pdf' || format === 'zip';
}

export function createExportFilter(selection: ExportSelection): ReceiptFilter {
  const { range, categoryIds, includeDrafts } = selection;
  return { range, categoryIds, status: includeDrafts ? undefined : 'reviewed' };
}
