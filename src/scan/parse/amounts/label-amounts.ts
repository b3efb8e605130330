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

function countSpanLetters(row: TokenRow, { start, end }: Span): number {
  return countLetters(row.foldedText.slice(start, end));
}

function readLabel(row: TokenRow, span: Span, origin: Label['origin'] = 'row'): Label {
  const keywords = selectKeywords(row, span);
  const exactRole = classifyLabel(keywords.filter(({ isApproximate }) => !isApproximate));
  const role = classifyLabel(keywords);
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

function readLabelAbove(amount: AmountToken, row: TokenRow, rowAbove: TokenRow): Label | null {
  if (getPrices(rowAbove).length > 0) return null;
  const isStacked = row.cells.length === 1 && rowAbove.cells.length === 1;
  if (isStacked) return readLabel(rowAbove, { start: 0, end: rowAbove.text.length }, 'above');
  const cell = rowAbove.cells.find(
    (cellAbove) => getHorizontalGap(row, amount, rowAbove, cellAbove) < 0,
  );
  return cell ? readLabel(rowAbove, cell, 'above') : null;
}

function findLabel(amount: AmountToken, row: TokenRow, rowAbove: TokenRow | undefined): Label {
  const previousPrice = getPrices(row).findLast(({ end }) => end <= amount.start);
  const spanBefore = { start: previousPrice?.end ?? 0, end: amount.start };
  const labelBefore = readLabelBefore(row, spanBefore);
  if (labelBefore.role !== 'unlabelled') return labelBefore;

  const cellStart = row.cells.findLast(({ start }) => start <= amount.start)?.start ?? 0;
  const hasNoWordsFrom = (start: number) =>
    countSpanLetters(row, { start, end: amount.start }) <= MAX_MARK_LETTER_COUNT;
  const isColumnValue = rowAbove && rowAbove.cells.length > 1 && hasNoWordsFrom(cellStart);
  const otherLabels = [
    previousPrice && readLabel(row, { start: 0, end: amount.start }),
    hasNoWordsFrom(0) && readLabel(row, { start: amount.end, end: row.text.length }),
    rowAbove &&
      (hasNoWordsFrom(0) || isColumnValue) &&
      !isItemHeading(rowAbove) &&
      readLabelAbove(amount, row, rowAbove),
  ];
  return otherLabels.find((label) => label && label.role !== 'unlabelled') || labelBefore;
}

export function isItemHeading({ keywords }: TokenRow): boolean {
  return keywords.some(({ concepts }) => concepts.includes('itemColumn'));
}

/** Gives each amount of `row` the role that the words before, after or above it name. */
export function labelAmounts(row: TokenRow, rowAbove: TokenRow | undefined): LabelledAmount[] {
  return row.amounts.map((amount) => ({ ...amount, ...findLabel(amount, row, rowAbove), row }));
}
