import { countLetters } from '../layout/normalize-text';
import { findKeyword, hasConcept } from '../tokens/keywords';
import { findMonth } from '../tokens/months';
import type { TokenRow } from '../tokens/tokenize-rows';
import type { LabelledDate } from './date-label';
import type { PrintedDate } from './date-order';

/** `Feb 1 - `, `1 Feb to ` or `01.02. - ` */
const RANGE_START = /(?:([a-z]{3,9}) \d\d?|\d\.? ([a-z]{3,9})|\d\.\d\d\.) ?(?:-|to|bis) ?$/;
const DATELINE_START = /(?:^|\t)[a-z][a-z .-]{2,25}, (?:(?:den|le|am|il|a|dnia|dne) )?$/;

export function countCellLetters({ row, token }: LabelledDate): number {
  const cell = row.cells.findLast(({ start }) => start <= token.start);
  return countLetters(row.foldedText.slice(cell?.start, cell?.end));
}

function followsStartWithoutYear({ row, token }: PrintedDate): boolean {
  const match = RANGE_START.exec(row.foldedText.slice(0, token.start));
  const monthName = match?.[1] ?? match?.[2];
  return monthName ? findMonth(monthName) !== undefined : match !== null;
}

export function isInRange(date: PrintedDate): boolean {
  if (followsStartWithoutYear(date)) return true;
  const { row, token } = date;
  return row.dates.some((other) => {
    const textBetween = row.foldedText.slice(
      Math.min(token.end, other.end),
      Math.max(token.start, other.start),
    );
    return other !== token && /^\s?(?:-|[a-z]{1,7})\s?$/.test(textBetween);
  });
}

/** A letter's place and date: `Bonn, den 14.03.2026`. */
export function isDateline({ row, token, label }: LabelledDate): boolean {
  return (
    label.length === 0 &&
    token.end === row.text.length &&
    DATELINE_START.test(row.foldedText.slice(0, token.start))
  );
}

/** The heading of an invoice: `Facture n° 12 du 14/03/2026`. */
export function followsDocumentNumber({ row, token, label }: LabelledDate): boolean {
  const title = findKeyword(row.keywords, 'title');
  return (
    row.cells.some(({ start }) => start === title?.start && start < token.start) &&
    !hasConcept(label, 'deadline', 'relatedDate') &&
    /\d\S*\s[a-z]{2,5}:?\s$/.test(row.foldedText.slice(0, token.start))
  );
}

/** A browser puts the time of printing at the top of each page: `3/20/26, 9:14 AM`. */
export function isPrintHeader({ row, token }: PrintedDate, rows: TokenRow[]): boolean {
  const isFirstRow = rows[row.index - 1]?.pageIndex !== row.pageIndex;
  return isFirstRow && token.start === 0 && /^, \d\d?:/.test(row.text.slice(token.end));
}

/** The label is `Date` alone, and not `Contract date`. */
export function hasUnqualifiedLabel({ row, label }: LabelledDate): boolean {
  const dateWord = findKeyword(label, 'date');
  if (!dateWord || !row.keywords.includes(dateWord)) return false;
  return row.cells.some(
    ({ start, end }) =>
      start === dateWord.start && countLetters(row.foldedText.slice(dateWord.end, end)) === 0,
  );
}
