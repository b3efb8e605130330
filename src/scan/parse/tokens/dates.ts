import { createDay, parseYear, type DateFormat, type Day } from '../../../model/day';
import { spansOverlap, type Span } from '../layout/row';
import { DATE_PATTERNS } from './date-patterns';
import { findMonth } from './months';

export interface DateToken extends Span {
  /** The calendar days that the text can mean. */
  readings: { day: Day; order: DateFormat }[];
  hasMonthName: boolean;
  hasFullYear: boolean;
  /** True when separators are missing or mixed, or other digits touch the date. */
  isDamaged: boolean;
}

function readParts(parts: string[], order: DateFormat): Day | null {
  const getPart = (letter: string) => parts[order.indexOf(letter)] ?? '';
  const month = /[a-z]/.test(getPart('m')) ? findMonth(getPart('m')) : Number(getPart('m'));
  const dayOfMonth = Number(getPart('d'));
  if (!month || month > 12 || dayOfMonth < 1 || dayOfMonth > 31) return null;
  if (getPart('y').length < 2) return null;
  return createDay(parseYear(getPart('y')), month, dayOfMonth);
}

export function findDates(foldedText: string): DateToken[] {
  if (!/\d\D{0,20}\d\D{0,20}\d/.test(foldedText)) return [];
  const tokens: DateToken[] = [];
  for (const { pattern, orders, isDamaged, repairPart } of DATE_PATTERNS) {
    for (let match = pattern.exec(foldedText); match; match = pattern.exec(foldedText)) {
      const span = { start: match.index, end: match.index + match[0].length };
      if (tokens.some((token) => spansOverlap(token, span))) continue;
      const parts = repairPart ? match.slice(1).map(repairPart) : match.slice(1);
      const readings = orders.flatMap((order) => {
        const day = readParts(parts, order);
        return day ? [{ day, order }] : [];
      });
      if (readings.length === 0) continue;
      const hasMonthName = parts.some((part) => /[a-z]/.test(part));
      const hasFullYear = parts.some((part) => /\d{4}/.test(part));
      tokens.push({ ...span, readings, hasMonthName, hasFullYear, isDamaged });
    }
  }
  return tokens.sort((a, b) => a.start - b.start);
}
