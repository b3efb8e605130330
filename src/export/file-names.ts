import sanitizeFileName from 'sanitize-filename';
import truncateUtf8 from 'truncate-utf8-bytes';
import type { DayRange } from '../model/day';
import type { ExportRow } from '../model/export-row';
import { foldCase } from '../model/fold-text';
import { formatDecimal } from '../model/money';

const MAX_STORE_BYTES = 60;

export function getExportFileName({ from, to }: DayRange, extension: string): string {
  return `receipts_${from}_${to}.${extension}`;
}

function sanitizeStore(store: string): string {
  // The padding keeps the library from emptying stores such as "Aux", reserved only as whole names.
  const safeStore = sanitizeFileName(`_${truncateUtf8(store.normalize('NFC'), 250)}_`).slice(1, -1);
  return truncateUtf8(safeStore.trim(), MAX_STORE_BYTES).trim() || 'unknown';
}

/** Returns a function that names each row's images. Call it with the rows in export order. */
export function createImageNamer(): (row: ExportRow) => string[] {
  const usedStems = new Set<string>();
  return ({ date, store, totalMinor, currency, pageCount }) => {
    if (pageCount === 0) return [];
    const prefix = `${date}_${sanitizeStore(store)}`;
    const total = totalMinor === null ? 'unknown' : formatDecimal(totalMinor, currency);
    let stem = `${prefix}_${total}`;
    for (let copyNumber = 2; usedStems.has(foldCase(stem)); copyNumber++) {
      stem = `${prefix}-${copyNumber}_${total}`;
    }
    usedStems.add(foldCase(stem));
    return Array.from({ length: pageCount }, (_, pageIndex) => `${stem}_${pageIndex + 1}.jpg`);
  };
}
