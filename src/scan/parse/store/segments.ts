import type { Cell, Span } from '../layout/row';
import { selectKeywords, type Keyword } from '../tokens/keywords';
import type { TokenRow } from '../tokens/tokenize-rows';

/** Cells that stand close together in a row: one line of one column of text. */
export interface Segment extends Span {
  row: TokenRow;
  cells: Cell[];
  foldedText: string;
  keywords: Keyword[];
  left: number;
  right: number;
  height: number;
  above?: Segment;
  below?: Segment;
  /** The segment to the left in the same row. */
  previous?: Segment;
}

/** For double-width type, whose spaces are wider than its lines are high. */
const MAX_WORD_GAP_CHARACTERS = 3;
/** In line heights. */
const MAX_WORD_GAP = 1.5;
const MAX_LINE_DISTANCE = 4;
/** Other columns can put this many rows between two lines of one column. */
const MAX_ROW_DISTANCE = 3;
const MAX_SEGMENTS_PER_ROW = 8;

function splitRow(row: TokenRow): Segment[] {
  const groups: Cell[][] = [];
  // A logo often has a picture between its two words.
  const isTwoWords = /^[a-z']+\t[a-z']+(?: #\d+)?$/.test(row.foldedText);
  for (const [index, cell] of row.cells.entries()) {
    const previous = row.cells[index - 1];
    const height = Math.min(cell.height, previous?.height ?? 0);
    const characterWidth = (cell.right - cell.left) / (cell.end - cell.start);
    const maxGap = Math.max(
      MAX_WORD_GAP * height,
      (isTwoWords ? 2 : 1) * MAX_WORD_GAP_CHARACTERS * characterWidth,
    );
    if (previous && cell.left - previous.right < maxGap) groups.at(-1)?.push(cell);
    else groups.push([cell]);
  }
  return groups.slice(0, MAX_SEGMENTS_PER_ROW).map((cells) => {
    const span = { start: cells[0]?.start ?? 0, end: cells.at(-1)?.end ?? 0 };
    return {
      ...span,
      row,
      cells,
      foldedText: row.foldedText.slice(span.start, span.end),
      keywords: selectKeywords(row, span),
      left: Math.min(...cells.map(({ left }) => left)),
      right: Math.max(...cells.map(({ right }) => right)),
      height: Math.max(...cells.map(({ height }) => height)),
    };
  });
}

/** The distance between the centres of two segments, in line heights. */
export function getLineDistance(upper: Segment, lower: Segment): number {
  return (lower.row.centerY - upper.row.centerY) / ((upper.height + lower.height) / 2);
}

function isDirectlyAbove(upper: Segment, lower: Segment): boolean {
  return (
    upper.row.pageIndex === lower.row.pageIndex &&
    upper.left < lower.right &&
    lower.left < upper.right &&
    getLineDistance(upper, lower) <= MAX_LINE_DISTANCE
  );
}

/** Splits `rows` into segments and links each to its neighbours, which recovers address blocks. */
export function buildSegments(rows: TokenRow[]): Segment[] {
  const segmentsByRow = rows.map(splitRow);
  for (const [rowIndex, segments] of segmentsByRow.entries()) {
    const lowerSegments = segmentsByRow.slice(rowIndex + 1, rowIndex + 1 + MAX_ROW_DISTANCE).flat();
    for (const [index, segment] of segments.entries()) {
      segment.previous = segments[index - 1];
      segment.below = lowerSegments.find((lower) => isDirectlyAbove(segment, lower));
      if (segment.below) segment.below.above = segment;
    }
  }
  return segmentsByRow.flat();
}

/** Up to `count` segments in `direction` from `segment`, nearest first. */
export function listNeighbors(
  segment: Segment,
  direction: 'above' | 'below',
  count: number,
): Segment[] {
  const neighbor = segment[direction];
  return neighbor && count > 0 ? [neighbor, ...listNeighbors(neighbor, direction, count - 1)] : [];
}
