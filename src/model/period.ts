import {
  formatDay,
  getMonthRange,
  getYear,
  getYearRange,
  MONTH_NAMES,
  type DateFormat,
  type Day,
  type DayRange,
} from './day';

/** A whole calendar year, or with `month` (counted from 1) one of its months. */
interface CalendarPeriod {
  year: number;
  month?: number;
}

function getMonth(day: Day): number {
  return Number(day.slice(5, 7));
}

export function isSameRange(first: DayRange, second: DayRange): boolean {
  return first.from === second.from && first.to === second.to;
}

/** Returns null unless `range` is exactly one year or one month. */
export function findCalendarPeriod(range: DayRange): CalendarPeriod | null {
  const year = getYear(range.from);
  const month = getMonth(range.from);
  if (isSameRange(range, getYearRange(year))) return { year };
  return isSameRange(range, getMonthRange(year, month)) ? { year, month } : null;
}

/** The month of `day`: "March 2026". */
export function formatMonth(day: Day): string {
  return `${MONTH_NAMES[getMonth(day) - 1]} ${getYear(day)}`;
}

/** "2026", "March 2026", or both ends of any other range. */
export function describePeriod(range: DayRange, dateFormat: DateFormat): string {
  const period = findCalendarPeriod(range);
  if (!period) return `${formatDay(range.from, dateFormat)} – ${formatDay(range.to, dateFormat)}`;
  return period.month === undefined ? String(period.year) : formatMonth(range.from);
}
