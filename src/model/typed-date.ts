import { createDay, DATE_PATTERNS, type DateFormat, type Day } from './day';
import { normalizeDigits } from './normalize-digits';
import { acceptValue, rejectInput, type ParseResult } from './parse-result';

const NUMERIC_DATE = /^(\d{1,4})[\s/.,年-]{1,3}(\d{1,2})[\s/.,月-]{1,3}(\d{1,4})[.日]?$/;

/** Receipts start in 1990, so 90 to 99 are the only two-digit years of the last century. */
function expandYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length === 4) return year;
  return year >= 90 ? 1900 + year : 2000 + year;
}

/** Parses a typed date in the order of `dateFormat`. A leading four-digit year always means ISO. */
export function parseTypedDate(input: string, dateFormat: DateFormat): ParseResult<Day> {
  const parts = NUMERIC_DATE.exec(normalizeDigits(input).trim())?.slice(1) ?? [];
  const order = parts[0]?.length === 4 ? 'ymd' : dateFormat;
  const yearText = parts[order.indexOf('y')] ?? '';
  if (yearText.length !== 2 && yearText.length !== 4) {
    return rejectInput(`Enter the date as ${DATE_PATTERNS[dateFormat]}`);
  }

  const month = Number(parts[order.indexOf('m')]);
  const dayOfMonth = Number(parts[order.indexOf('d')]);
  const day = createDay(expandYear(yearText), month, dayOfMonth);
  if (day === null) return rejectInput(`There is no such date. Use ${DATE_PATTERNS[dateFormat]}`);
  return acceptValue(day);
}
