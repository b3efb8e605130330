import { isCurrencyCode } from '../../../model/currency';
import { countLetters } from '../layout/normalize-text';
import { getHorizontalGap, type Span } from '../layout/row';
import type { AmountToken } from '../tokens/amounts';
import { selectKeywords } from '../tokens/keywords';
import { getPrices, type TokenRow } from '../tokens/tokenize-rows';
import { classifyLabel, type Role } from './roles';

interface Label {
  role: Role;
  /** Where the role comes from: words in the amount's row, words above it, or a tax table. */
  origin: 'row' | 'above' | 'table';
  isApproximate: boolean;
  /** The letters of the label that are in no keyword: 9 in "Total Beverages". */
  unknownLetterCount: number;
}

export interface LabelledAmount extends AmountToken, Label {
  row: TokenRow;
  /** True when it is marked with another currency than the receipt's. */
  isForeign?: boolean;
}

/** A currency code or a tax class beside an amount is not a label. */
export const MAX_MARK_LETTER_COUNT = 3;
/** `VAT %` heads a column of rates, unlike `VAT 20%`. */
const RATE_HEADING = /^\W*% ?[a-z.]+$|^[a-z.-]+\W{0,2}(?:%\)?|rate|satz)$/;
const LABEL_WITH_VALUE = /: ?\S*\d$/;

function countSpanLetters(row: TokenRow, { start, end }: Span): number {
  return countLetters(row.foldedText.slice(start, end));
}

function readLabel(row: TokenRow, span: Span, origin: Label['origin'] = 'row'): Label {
  const keywords = selectKeywords(row, span);
  const role = classifyLabel(keywords);
  const exactKeywords = keywords.filter(({ isApproximate }) => !isApproximate);
  const exactRole = exactKeywords.length === keywords.length ? role : classifyLabel(exactKeywords);
  const knownLetterCount = keywords.reduce((sum, word) => sum + countSpanLetters(row, word), 0);
  const unknownLetterCount = Math.max(0, countSpanLetters(row, span) - knownLetterCount);
  return { role, origin, isApproximate: role !== exactRole, unknownLetterCount };
}

/** On a wide page, text in a column further left has nothing to do with the label. */
function readLabelBefore(row: TokenRow, span: Span): Label {
  const cells = row.cells.filter(({ start, end }) => end > span.start && start < span.end);
  const columnStarts = cells
    .filter((cell, index) => cell.left - (cells[index - 1]?.right ?? Infinity) > 3 * cell.height)
    .map(({ start }) => start);
  for (const start of columnStarts.reverse()) {
    const label = readLabel(row, { start, end: span.end });
    if (label.role !== 'unlabelled' && label.role !== 'cash') return label;
  }
  return readLabel(row, span);
}

function readHeading(row: TokenRow, cell: Span): Label | null {
  const text = row.foldedText.slice(cell.start, cell.end);
  return RATE_HEADING.test(text) || LABEL_WITH_VALUE.test(text)
    ? null
    : readLabel(row, cell, 'above');
}

/** In a table, a row of units or a wrapped heading can lie between a heading and its amount. */
function readLabelAbove(amount: AmountToken, row: TokenRow, rows: TokenRow[]): Label | null {
  const rowCount = getPrices(row).length > 1 ? 2 : 1;
  for (const rowAbove of rows.slice(Math.max(0, row.index - rowCount), row.index).reverse()) {
    if (getPrices(rowAbove).length > 0 || isInItemHeading(rowAbove, rows)) return null;
    const isStacked = row.cells.length === 1 && rowAbove.cells.length === 1;
    const cell = rowAbove.cells.find(
      (cellAbove) => isStacked || getHorizontalGap(row, amount, rowAbove, cellAbove) < 0,
    );
    if (cell && !isCurrencyCode(rowAbove.text.slice(cell.start, cell.end)))
      return readHeading(rowAbove, cell);
  }
  return null;
}

function findLabel(amount: AmountToken, row: TokenRow, rows: TokenRow[]): Label {
  const previousPrice = getPrices(row).findLast(({ end }) => end <= amount.start);
  const spanBefore = { start: previousPrice?.end ?? 0, end: amount.start };
  const labelBefore = readLabelBefore(row, spanBefore);
  if (labelBefore.role !== 'unlabelled') return labelBefore;

  const cellStart = row.cells.findLast(({ start }) => start <= amount.start)?.start ?? 0;
  const hasNoWordsFrom = (start: number) =>
    countSpanLetters(row, { start, end: amount.start }) <= MAX_MARK_LETTER_COUNT;
  const isColumnValue = (rows[row.index - 1]?.cells.length ?? 0) > 1 && hasNoWordsFrom(cellStart);
  const otherLabels = [
    previousPrice && readLabel(row, { start: 0, end: amount.start }),
    hasNoWordsFrom(0) && readLabel(row, { start: amount.end, end: row.text.length }),
    (hasNoWordsFrom(0) || isColumnValue) && readLabelAbove(amount, row, rows),
  ];
  return otherLabels.find((label) => label && label.role !== 'unlabelled') || labelBefore;
}

export function isItemHeading({ keywords }: TokenRow): boolean {
  return keywords.some(({ concepts }) => concepts.includes('itemColumn'));
}

/** Also true for the second line of an item table's heading, such as `excl. VAT`. */
export function isInItemHeading(row: TokenRow, rows: TokenRow[]): boolean {
  if (isItemHeading(row)) return true;
  const rowAbove = rows[row.index - 1];
  if (!rowAbove || rowAbove.cells.length < 3) return false;
  return isItemHeading(rowAbove) && rowAbove.amounts.length + row.amounts.length === 0;
}

/** Gives each amount of `row` the role that the words before, after or above it name. */
export function labelAmounts(row: TokenRow, rows: TokenRow[]): LabelledAmount[] {
  return row.amounts.map((amount) => ({ ...amount, ...findLabel(amount, row, rows), row }));
}
