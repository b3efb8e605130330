import { createDay, expandTwoDigitYear, type DateFormat, type Day } from '../../../model/day';
import { spansOverlap, type Span } from '../layout/row';
import { findMonth } from './months';

export interface DateToken extends Span {
  /** The calendar days that the text can mean. */
  readings: { day: Day; order: DateFormat }[];
  hasMonthName: boolean;
  hasFullYear: boolean;
  /** True when separators are missing or mixed, or other digits touch the date. */
  isDamaged: boolean;
}

interface DatePattern {
  /** Captures the three parts in their printed order. */
  pattern: RegExp;
  orders: DateFormat[];
  isDamaged: boolean;
}

const FULL_YEAR = '(?:19|20)\\d\\d';
const PART = '(\\d\\d?)';
const YEAR = `(${FULL_YEAR}|\\d\\d)`;
const MONTH_NAME = '([a-z]{3,12}|0ct[a-z]*|n0v|ju1)';
const ORDINAL = '(?:st|nd|rd|th|er)?';
const GAP = "[\\s.,'/-]{0,3}";
const ANY_SEPARATOR = '\\s?[/.,-]{1,2}\\s?';
const TIME = '\\d\\d? ?: ?\\d\\d';
/** A date ends before anything but more digits, unless these are a time that is glued to it. */
const END = `(?=${TIME}|(?![\\d%]|:\\d\\d(?!:\\d\\d:)))`;
const ANY_ORDER: DateFormat[] = ['dmy', 'mdy', 'ymd'];
const YEAR_LAST: DateFormat[] = ['dmy', 'mdy'];

function definePattern(source: string, orders: DateFormat[], isDamaged = false): DatePattern {
  return { pattern: new RegExp(source, 'g'), orders, isDamaged };
}

/** Excludes parts of longer numbers with the same separator, such as phone numbers. */
function defineShortPattern(separator: string): DatePattern {
  const parts = [PART, PART, '(\\d\\d)'].join(` ?${separator} ?`);
  const end = `${END}(?!${separator}(?!${TIME})\\d)`;
  return definePattern(`(?<!\\d|\\d${separator})${parts}${end}`, ANY_ORDER);
}

/** Where two patterns match the same text, the earlier one wins. */
const DATE_PATTERNS = [
  // 2026-03-04, 2026年3月4日
  definePattern(`(?<!\\d)(${FULL_YEAR})${ANY_SEPARATOR}${PART}${ANY_SEPARATOR}${PART}${END}`, [
    'ymd',
  ]),
  definePattern(`${YEAR}\\s?[年년]\\s?${PART}\\s?[月월]\\s?${PART}`, ['ymd']),
  // 04/03/2026, 04.03.26
  definePattern(
    `(?<!\\d)${PART}${ANY_SEPARATOR}${PART}${ANY_SEPARATOR}(${FULL_YEAR})${END}`,
    YEAR_LAST,
  ),
  ...['/', '\\.', '-'].map(defineShortPattern),
  // March 4th, 2026; 4 de marzo de 2026; 2026-Mar-04; 04MAR26; Mar04'26
  definePattern(`(?<![a-z])${MONTH_NAME}${GAP}${PART}${ORDINAL}${GAP}(${FULL_YEAR})${END}`, [
    'mdy',
  ]),
  definePattern(
    `(?<!\\d)${PART}${ORDINAL}${GAP}(?:de |of )?${MONTH_NAME}${GAP}(?:de )?(${FULL_YEAR})${END}`,
    ['dmy'],
  ),
  definePattern(`(?<!\\d)(${FULL_YEAR})${GAP}${MONTH_NAME}${GAP}${PART}${END}`, ['ymd']),
  definePattern(`(?<![\\d:])${PART}${GAP}${MONTH_NAME}${GAP}(\\d\\d)${END}(?!['.,/]\\d)`, ['dmy']),
  definePattern(
    `(?<![a-z])${MONTH_NAME}${GAP}${PART}(?![.,]\\d\\d(?!\\s?${TIME}))[\\s.,'"/-]{1,3}(\\d\\d)${END}`,
    ['mdy'],
  ),
  definePattern(`(?<!\\d)${PART}${GAP}${MONTH_NAME}${GAP}(\\d\\d)(?![:.,]\\d)`, ['dmy'], true),
  definePattern(
    `(?<![a-z])${MONTH_NAME}[ .]?(\\d\\d)\\W?(\\d\\d)${END}(?<!${FULL_YEAR})`,
    ['mdy'],
    true,
  ),
  // 71204/03/2026, 04/03 2026, 04/03/265, 04.03-26 10:15, 040326 10:15
  definePattern(`(${FULL_YEAR})[/.-](\\d\\d)[/.-](\\d\\d)`, ['ymd'], true),
  definePattern(`${PART}[\\s/.,:-]{1,2}${PART}[\\s/.,:-]{1,2}(${FULL_YEAR})`, YEAR_LAST, true),
  definePattern(`${PART}/${PART}/(\\d\\d)`, YEAR_LAST, true),
  definePattern(`(?<!\\d)(\\d\\d)[/17]?(\\d\\d)[/17]?(${FULL_YEAR})${END}`, YEAR_LAST, true),
  definePattern(`(?<!\\d)(${FULL_YEAR})(\\d\\d)(\\d\\d)(?!\\d)`, ['ymd'], true),
  definePattern(
    `(?<!\\d)(\\d\\d)[ /.,-]?(\\d\\d)[ /.,'-]?(\\d\\d)(?<![/.-]${FULL_YEAR})(?=\\s${TIME})`,
    ANY_ORDER,
    true,
  ),
];

function expandYear(year: number): number {
  if (year >= 100) return year;
  return expandTwoDigitYear(year);
}

function readParts(parts: string[], order: DateFormat): Day | null {
  const getPart = (letter: string) => parts[order.indexOf(letter)] ?? '';
  const month = /[a-z]/.test(getPart('m')) ? findMonth(getPart('m')) : Number(getPart('m'));
  const dayOfMonth = Number(getPart('d'));
  if (!month || month > 12 || dayOfMonth < 1 || dayOfMonth > 31) return null;
  if (getPart('y').length < 2) return null;
  return createDay(expandYear(Number(getPart('y'))), month, dayOfMonth);
}

export function findDates(foldedText: string): DateToken[] {
  if (!/\d\D{0,20}\d\D{0,20}\d/.test(foldedText)) return [];
  const tokens: DateToken[] = [];
  for (const { pattern, orders, isDamaged } of DATE_PATTERNS) {
    for (let match = pattern.exec(foldedText); match; match = pattern.exec(foldedText)) {
      const span = { start: match.index, end: match.index + match[0].length };
      if (tokens.some((token) => spansOverlap(token, span))) continue;
      const parts = match.slice(1);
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
