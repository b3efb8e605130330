import { getHorizontalGap } from '../layout/row';
import { hasConcept, selectKeywords, type Keyword } from '../tokens/keywords';
import type { TokenRow } from '../tokens/tokenize-rows';
import type { Concept } from '../words/word-list';
import type { PrintedDate } from './date-order';

const LABEL_CONCEPTS: Concept[] = ['date', 'issueDate', 'relatedDate', 'deadline'];

/** Looks two rows up, since another column can put a row between a heading and its value. */
function listLabelsAbove({ token, row }: PrintedDate, rows: TokenRow[]): Keyword[][] {
  for (const rowAbove of rows.slice(Math.max(0, row.index - 2), row.index).reverse()) {
    const cells = rowAbove.cells.filter((cell) => getHorizontalGap(row, token, rowAbove, cell) < 0);
    if (cells.length === 0) continue;
    const isHeading = rowAbove.dates.length === 0 && !hasConcept(rowAbove.keywords, 'itemColumn');
    return isHeading ? cells.map((cell) => selectKeywords(rowAbove, cell)) : [];
  }
  return [];
}

/** The keywords before the date in its cell, else to its left, else above it. */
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
  const labels = [...labelsBefore, ...(isTillStamp ? [] : listLabelsAbove(date, rows))];
  return labels.find((label) => hasConcept(label, ...LABEL_CONCEPTS)) ?? [];
}
