import sanitizeFileName from 'sanitize-filename';
import truncateUtf8 from 'truncate-utf8-bytes';
import type { DayRange } from '../model/day';
import type { ExportFormat } from '../model/export-request';
import type { ExportRow } from '../model/export-row';
import { foldCase } from '../model/fold-text';
import { formatDecimal } from '../model/money';

const MAX_STORE_BYTES = 60;

/** Characters that Android rejects in a file URI, and invisible ones that reorder a name. */
const OTHER_UNSAFE_CHARACTERS = /[[\]^\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** A stored file and its name in the ZIP. */
export interface NamedFile {
  filePath: string;
  name: string;
}

export function getExportFileName({ from, to }: DayRange, format: ExportFormat): string {
  return `receipts_${from}_${to}.${format}`;
}

function sanitizeStore(store: string): string {
  const shortStore = truncateUtf8(store.replace(OTHER_UNSAFE_CHARACTERS, ''), 250);
  // The padding keeps the library from emptying stores such as "Aux", reserved only as whole names.
  const safeStore = sanitizeFileName(`_${shortStore}_`).slice(1, -1).normalize('NFC');
  return truncateUtf8(safeStore.trim(), MAX_STORE_BYTES).trim() || 'unknown';
}

/** Returns a function that names a row's images and imported PDF. Call it in export order. */
export function createFileNamer(): (row: ExportRow) => NamedFile[] {
  /** The last copy number tried for each stem that is in use, ignoring case. */
  const copyNumbers = new Map<string, number>();

  function reserveStem({ date, store, totalMinor, currency }: ExportRow): string {
    const prefix = `${date}_${sanitizeStore(store)}`;
    const total = totalMinor === null ? 'unknown' : formatDecimal(totalMinor, currency);
    let stem = `${prefix}_${total}`;
    const plainKey = foldCase(stem);
    let key = plainKey;
    let copyNumber = copyNumbers.get(plainKey) ?? 1;
    while (copyNumbers.has(key)) {
      copyNumber += 1;
      stem = `${prefix}-${copyNumber}_${total}`;
      key = foldCase(stem);
    }
    copyNumbers.set(key, 1).set(plainKey, copyNumber);
    return stem;
  }

  return (row) => {
    const { images, attachmentPath } = row;
    if (images.length === 0 && attachmentPath === null) return [];
    const stem = reserveStem(row);
    const namedFiles = images.map(({ filePath }, pageIndex) => ({
      filePath,
      name: `${stem}_${pageIndex + 1}.jpg`,
    }));
    if (attachmentPath !== null) namedFiles.push({ filePath: attachmentPath, name: `${stem}.pdf` });
    return namedFiles;
  };
}
