import { createDay, parseYear, DATE_PATTERNS, MONTH_NAMES, type DateFormat, type Day } from './day';
import { normalizeDigits } from './normalize-digits';
import { acceptValue, rejectInput, type ParseResult } from './parse-result';

const NUMERIC_DATE = /^(\d{1,4})[\s/.,年-]{1,3}(\d{1,2})[\s/.,月-]{1,3}(\d{1,4})[.日]?$/;
const COMPACT_YEAR_FIRST_DATE = /^(\d{2}|\d{4})(\d{2})(\d{2})$/;
const COMPACT_YEAR_LAST_DATE = /^(\d{2})(\d{2})(\d{2}|\d{4})$/;
const DAY_BEFORE_MONTH_NAME = /^(\d{1,2})(?:st|nd|rd|th)?\W*([a-z]{3,9})\W*(\d+)$/;
const DAY_AFTER_MONTH_NAME = /^([a-z]{3,9})\W*(\d{1,2})(?:st|nd|rd|th)?\W+(\d+)$/;

/** Returns the three parts as typed and their order. `parts` is empty when `text` is no date. */
function splitDate(text: string, dateFormat: DateFormat): { parts: string[]; order: DateFormat } {
  const spellings: [RegExp, DateFormat][] = [
    [NUMERIC_DATE, /^\d{4}/.test(text) ? 'ymd' : dateFormat],
    [dateFormat === 'ymd' ? COMPACT_YEAR_FIRST_DATE : COMPACT_YEAR_LAST_DATE, dateFormat],
    [DAY_BEFORE_MONTH_NAME, 'dmy'],
    [DAY_AFTER_MONTH_NAME, 'mdy'],
  ];
  for (const [pattern, order] of spellings) {
    const match = pattern.exec(text);
    if (match) return { parts: match.slice(1), order };
  }
  return { parts: [], order: dateFormat };
}

/** Counts from 1. A word that starts no English month name gives 0. */
function parseMonth(monthText: string): number {
  if (/^\d+$/.test(monthText)) return Number(monthText);
  return MONTH_NAMES.findIndex((name) => name.toLowerCase().startsWith(monthText)) + 1;
}

/** Parses a typed date in the order of `dateFormat`. A leading four-digit year always means ISO. */
export function parseTypedDate(input: string, dateFormat: DateFormat): ParseResult<Day> {
  const { parts, order } = splitDate(normalizeDigits(input).trim().toLowerCase(), dateFormat);
  const yearText = parts[order.indexOf('y')] ?? '';
  if (yearText.length !== 2 && yearText.length !== 4) {
    return rejectInput(`Enter the date as ${DATE_PATTERNS[dateFormat]}`);
  }

  const month = parseMonth(parts[order.indexOf('m')] ?? '');
  const dayOfMonth = Number(parts[order.indexOf('d')]);
  const day = createDay(parseYear(yearText), month, dayOfMonth);
  if (day === null) return rejectInput(`There is no such date. Use ${DATE_PATTERNS[dateFormat]}`);
  return acceptValue(day);
}
