import { createTextKey } from './normalize-text';
import type { Row } from './row';

const MAX_OVERLAP_ROW_COUNT = 80;
/** Rows at the edge of a photo may be cut through, and then read differently in the two shots. */
const EDGE_ROW_COUNT = 3;
const MIN_REPEATED_SHARE = 0.6;

/** Drops the first rows of a page that repeat the last rows of the page before it. */
export function removeOverlap(previousRows: Row[], rows: Row[]): Row[] {
  if (previousRows.length === 0) return rows;
  const tailKeys = previousRows.slice(-MAX_OVERLAP_ROW_COUNT).map((row) => createTextKey(row.text));
  const repeatedIndexes: number[] = [];
  let nextTailIndex = 0;
  for (const [index, row] of rows.entries()) {
    if (index - (repeatedIndexes.at(-1) ?? -1) > EDGE_ROW_COUNT) break;
    const tailIndex = tailKeys.indexOf(createTextKey(row.text), nextTailIndex);
    if (tailIndex === -1) continue;
    repeatedIndexes.push(index);
    nextTailIndex = tailIndex + 1;
  }
  const overlapLength = (repeatedIndexes.at(-1) ?? 0) + 1;
  const isOverlap =
    tailKeys.length - nextTailIndex < EDGE_ROW_COUNT &&
    repeatedIndexes.length >= overlapLength * MIN_REPEATED_SHARE;
  return isOverlap ? rows.filter((_, index) => !repeatedIndexes.includes(index)) : rows;
}
