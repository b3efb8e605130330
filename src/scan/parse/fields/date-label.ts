import { getHorizontalGap, type Cell } from '../layout/row';
import { findKeyword, hasConcept, selectKeywords, type Keyword } from '../tokens/keywords';
import type { TokenRow } from '../tokens/tokenize-rows';
import type { Concept } from '../words/word-list';
import type { PrintedDate } from './date-order';

export interface LabelledDate extends PrintedDate {
  label: Keyword[];
}

const LABEL_CONCEPTS: Concept[] = ['date', 'issueDate', 'relatedDate', 'deadline'];

/** The first line of a column heading that wraps: `Due` above `Date`. */
function listWrappedKeywords(cell: Cell, row: TokenRow, rows: TokenRow[]): Keyword[] {
  const rowAbove = rows[row.index - 1];
  const isOneWord = !row.text.slice(cell.start, cell.end).includes(' ');
  if (!rowAbove || !isOneWord || row.centerY - rowAbove.centerY > 1.8 * cell.height) return [];
  return rowAbove.cells
    .filter((cellAbove) => getHorizontalGap(row, cell, rowAbove, cellAbove) < 0)
    .filter(({ start, end }) => !/[\d ]/.test(rowAbove.text.slice(start, end)))
    .flatMap((cellAbove) => selectKeywords(rowAbove, cellAbove));
}

/** Looks two rows up, since another column can put a row between a heading and its value. */
function listLabelsAbove({ token, row }: PrintedDate, rows: TokenRow[]): Keyword[][] {
  for (const rowAbove of rows.slice(Math.max(0, row.index - 2), row.index).reverse()) {
    const cells = rowAbove.cells.filter((cell) => getHorizontalGap(row, token, rowAbove, cell) < 0);
    if (cells.length === 0) continue;
    const isHeading =
      rowAbove.dates.every(({ end }) => cells.every(({ start }) => end < start)) &&
      !hasConcept(rowAbove.keywords, 'itemColumn');
    if (!isHeading) return [];
    return cells.map((cell) => [
      ...listWrappedKeywords(cell, rowAbove, rows),
      ...selectKeywords(rowAbove, cell),
    ]);
  }
  return [];
}

/** The keywords in the date's cell, else an issue-date heading, else those to its left or above. */
export function findDateLabel(date: PrintedDate, rows: TokenRow[]): Keyword[] {
  const { token, row } = date;
  const previousDateEnd = row.dates.findLast(({ end }) => end <= token.start)?.end ?? 0;
  const labelsBefore = row.cells
    .filter(({ start }) => start <= token.start)
    .slice(-3)
    .reverse()
    .map((cell) =>
      selectKeywords(row, { start: Math.max(cell.start, previousDateEnd), end: token.start }),
    );
  const isTillStamp = row.hasTime && row.dates.length === 1;
  const labelsAbove = isTillStamp ? [] : listLabelsAbove(date, rows);
  const [ownLabel = [], ...labelsToLeft] = labelsBefore;
  const labels = [ownLabel, ...labelsAbove.filter(namesIssueDate), ...labelsToLeft, ...labelsAbove];
  return labels.find((label) => hasConcept(label, ...LABEL_CONCEPTS)) ?? [];
}

/** True for `Invoice date`, but not for `Next invoice date`. */
export function namesIssueDate(label: Keyword[]): boolean {
  const issueWord = findKeyword(label, 'issueDate');
  if (!issueWord) return false;
  const modifiers = label.filter(({ end }) => end === issueWord.start - 1);
  return !hasConcept(modifiers, 'deadline');
}
