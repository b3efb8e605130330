import { parseDate } from '@internationalized/date';

/** A calendar day as ISO text, `YYYY-MM-DD`. It has no time zone, and sorts as a string. */
export type Day = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const DATE_FORMATS = ['ymd', 'dmy', 'mdy'] as const;
export type DateFormat = (typeof DATE_FORMATS)[number];

export const DATE_PATTERNS: Record<DateFormat, string> = {
  ymd: 'YYYY-MM-DD',
  dmy: 'DD/MM/YYYY',
  mdy: 'MM/DD/YYYY',
};

export const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

export const EARLIEST_DAY: Day = '1990-01-01';

function joinDayParts(year: number, month: number, dayOfMonth: number): Day {
  const padNumber = (value: number, length: number) => String(value).padStart(length, '0');
  return `${padNumber(year, 4)}-${padNumber(month, 2)}-${padNumber(dayOfMonth, 2)}`;
}

/** Returns null when the calendar has no such day. `month` counts from 1. */
export function createDay(year: number, month: number, dayOfMonth: number): Day | null {
  try {
    return parseDate(joinDayParts(year, month, dayOfMonth)).toString();
  } catch {
    return null;
  }
}

/** Receipts start in 1990, so 90 to 99 are the only two-digit years of the last century. */
export function parseYear(yearText: string): number {
  const year = Number(yearText);
  if (yearText.length === 4) return year;
  return year >= 90 ? 1900 + year : 2000 + year;
}

export function getLocalDay(instant: Date): Day {
  return joinDayParts(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

export function addDays(day: Day, dayCount: number): Day {
  return parseDate(day).add({ days: dayCount }).toString();
}

export function getYear(day: Day): number {
  return Number(day.slice(0, 4));
}

export function getYearRange(year: number): DayRange {
  return { from: joinDayParts(year, 1, 1), to: joinDayParts(year, 12, 31) };
}

/** The range of `monthCount` whole months. `firstMonth` counts from 1. */
export function getMonthRange(year: number, firstMonth: number, monthCount = 1): DayRange {
  const from = joinDayParts(year, firstMonth, 1);
  return { from, to: parseDate(from).add({ months: monthCount }).subtract({ days: 1 }).toString() };
}

export function formatDay(day: Day, dateFormat: DateFormat): string {
  return DATE_PATTERNS[dateFormat]
    .replace('YYYY', day.slice(0, 4))
    .replace('MM', day.slice(5, 7))
    .replace('DD', day.slice(8, 10));
}
