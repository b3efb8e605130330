import { formatDay, getLocalDay } from '../../model/day';
import type { ScannedFieldName } from '../../model/field-candidates';
import type { Point } from '../../model/geometry';
import { formatDecimal, getDecimalSeparator } from '../../model/money';
import type { Candidate } from '../../model/reading';
import type { ReceiptImage } from '../../model/receipt-image';
import { listTappedLines } from '../../model/tapped-lines';
import { readLineValue } from '../../scan/parse/read-line';
import { getPageText } from '../../storage/scans';
import { getSettings } from '../../storage/settings';
import type { Services } from '../services';

interface PageTap {
  image: ReceiptImage;
  /** In fractions of the page's size. */
  point: Point;
  /** The field to fill. */
  name: ScannedFieldName;
  /** The form's currency, which decides how many decimals an amount has. */
  currency: string;
}

/** Resolves to the form's text for the tapped row, or null when the row has no such value. */
export async function readTappedValue(
  { db, system }: Pick<Services, 'db' | 'system'>,
  { image, point, name, currency }: PageTap,
): Promise<Candidate<string> | null> {
  const pageText = await getPageText(db, image.id);
  if (!pageText) return null;
  const { dateFormat, defaultCurrency } = await getSettings(db);
  const decimalSeparator = getDecimalSeparator(system.getLocale().languageTag);
  const context = { dateFormat, defaultCurrency, currency, today: getLocalDay(system.getNow()) };

  function formatValue(value: string | number): string {
    if (typeof value === 'number') return formatDecimal(value, currency, decimalSeparator);
    return name === 'date' ? formatDay(value, dateFormat) : value;
  }

  const lines = listTappedLines(pageText, image.pageIndex, point);
  for (const source of lines) {
    const value = readLineValue(name, source.text, context);
    if (value !== null) return { value: formatValue(value), source };
  }
  // The user may choose a store name that the parser would reject.
  return name === 'store' && lines[0] ? { value: lines[0].text, source: lines[0] } : null;
}
