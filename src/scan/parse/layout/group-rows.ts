import type { FlatLine } from './flatten-page';

/** In line heights: the largest vertical offset between lines of one row. */
const MAX_ROW_OFFSET = 0.5;
/** In line heights: the largest vertical offset between an amount and its label. */
const MAX_AMOUNT_OFFSET = 0.95;
const MAX_LINES_PER_ROW = 24;
const MAX_AMOUNT_LENGTH = 20;
const AMOUNT_ONLY =
  /^(?:[^\d\s]{0,2}|[A-Z]{2}\$|EUR|USD|CHF|GBP) ?-?[\d.,' ]*[.,] ?\d{2}\W{0,2}[A-Za-z€]{0,3}$/;

/** One way to give rows to all amounts so far, as a list linked from the last amount. */
interface Alignment {
  amount: FlatLine;
  /** Null when the amount gets a row of its own. */
  row: FlatLine[] | null;
  lastRowIndex: number;
  offset: number;
  score: number;
  previous: Alignment | undefined;
}

function overlapsHorizontally(row: FlatLine[], line: FlatLine): boolean {
  return row.some((other) => {
    const overlap = Math.min(other.right, line.right) - Math.max(other.left, line.left);
    return overlap > Math.min(other.right - other.left, line.right - line.left) / 2;
  });
}

function getRowCenterY(row: FlatLine[]): number {
  return row.reduce((sum, line) => sum + line.centerY, 0) / row.length;
}

/** How far `line` is below `row`, in line heights. */
function getOffset(row: FlatLine[], line: FlatLine): number {
  const rowHeight = row.reduce((sum, { height }) => sum + height, 0) / row.length;
  const height = Math.min((rowHeight + line.height) / 2, 1.5 * Math.min(rowHeight, line.height));
  return (line.centerY - getRowCenterY(row)) / height;
}

function groupByPosition(lines: FlatLine[]): FlatLine[][] {
  const rows: FlatLine[][] = [];
  for (const line of lines) {
    const row = rows.at(-1);
    const isInRow =
      row !== undefined &&
      row.length < MAX_LINES_PER_ROW &&
      getOffset(row, line) < MAX_ROW_OFFSET &&
      !overlapsHorizontally(row, line);
    if (isInRow) row.push(line);
    else rows.push([line]);
  }
  return rows;
}

export function isAmountOnly(text: string): boolean {
  return text.length <= MAX_AMOUNT_LENGTH && AMOUNT_ONLY.test(text);
}

function findTrailingAmounts(lines: FlatLine[]): FlatLine[] {
  return groupByPosition(lines)
    .map((row) => row.reduce((last, line) => (line.right > last.right ? line : last)))
    .filter(({ line }) => isAmountOnly(line.text));
}

function findBestAlignment(alignments: Alignment[]): Alignment | undefined {
  return alignments.sort((a, b) => b.score - a.score)[0];
}

/** Rewards a small offset, and an offset like that of the amount just above. */
function scoreMatch(amount: FlatLine, offset: number, previous: Alignment | undefined): number {
  const isNearPrevious =
    previous?.row && amount.centerY - previous.amount.centerY < 3 * amount.height;
  const offsetChange = isNearPrevious ? offset - previous.offset : offset / 2;
  return 1 - offset ** 2 - offsetChange ** 2;
}

/**
 * Matches the amount column to `rows` as a whole and in order (the Viterbi algorithm), so that a
 * column printed half a row off still meets its own labels.
 */
function alignAmounts(rows: FlatLine[][], amounts: FlatLine[]): Alignment | undefined {
  const rowCenters = rows.map(getRowCenterY);
  let alignments: (Alignment | undefined)[] = [undefined];
  let nextRowIndex = 0;
  for (const amount of amounts) {
    while ((rowCenters[nextRowIndex] ?? Infinity) < amount.centerY) nextRowIndex += 1;
    const unmatched = alignments.map((previous) => {
      const { lastRowIndex = -1, score = 0 } = previous ?? {};
      return { amount, row: null, lastRowIndex, offset: 0, score, previous };
    });
    const extensions: Alignment[][] = [unmatched];
    for (const rowIndex of [nextRowIndex - 1, nextRowIndex]) {
      const row = rows[rowIndex];
      if (!row || overlapsHorizontally(row, amount)) continue;
      const offset = getOffset(row, amount);
      if (Math.abs(offset) > MAX_AMOUNT_OFFSET) continue;
      extensions.push(
        alignments
          .filter((previous) => (previous?.lastRowIndex ?? -1) < rowIndex)
          .map((previous) => {
            const score = (previous?.score ?? 0) + scoreMatch(amount, offset, previous);
            return { amount, row, lastRowIndex: rowIndex, offset, score, previous };
          }),
      );
    }
    alignments = extensions.flatMap((options) => findBestAlignment(options) ?? []);
  }
  return findBestAlignment(alignments.filter((alignment) => alignment !== undefined));
}

/** Groups `lines`, sorted from top to bottom, into printed rows, each sorted from left to right. */
export function groupRows(lines: FlatLine[]): FlatLine[][] {
  const amounts = findTrailingAmounts(lines);
  const amountSet = new Set(amounts);
  const rows = groupByPosition(lines.filter((line) => !amountSet.has(line)));
  for (let match = alignAmounts(rows, amounts); match; match = match.previous) {
    if (match.row) match.row.push(match.amount);
    else rows.push([match.amount]);
  }
  return rows
    .map((row) => ({ row: row.sort((a, b) => a.left - b.left), centerY: getRowCenterY(row) }))
    .sort((a, b) => a.centerY - b.centerY)
    .map(({ row }) => row);
}
