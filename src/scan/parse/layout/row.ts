import { getBoundingFrame, getFrameCorners, type Frame } from '../../../model/geometry';
import type { SourceLine } from '../../../model/reading';

/** Offsets into a row's text. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** One recognised line within a row. Positions are on the flattened page. */
export interface Cell extends Span {
  left: number;
  right: number;
  height: number;
  /** In fractions of the image. */
  frame: Frame | null;
}

/** Everything that is printed side by side. */
export interface Row {
  pageIndex: number;
  text: string;
  /** `text` without case or accents, and with a tab between cells. It has the same length. */
  foldedText: string;
  cells: Cell[];
  centerY: number;
}

export function spansOverlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}

function estimateX({ cells }: Row, offset: number): number {
  const cell = cells.find(({ end }) => offset <= end);
  if (!cell) return 0;
  return cell.left + ((cell.right - cell.left) * (offset - cell.start)) / (cell.end - cell.start);
}

/** The horizontal gap between spans of two rows. Negative when one is above the other. */
export function getHorizontalGap(rowA: Row, spanA: Span, rowB: Row, spanB: Span): number {
  const left = Math.max(estimateX(rowA, spanA.start), estimateX(rowB, spanB.start));
  return left - Math.min(estimateX(rowA, spanA.end), estimateX(rowB, spanB.end));
}

export function createSourceLine(row: Pick<Row, 'pageIndex' | 'text' | 'cells'>): SourceLine {
  const corners = row.cells.flatMap(({ frame }) => (frame ? getFrameCorners(frame) : []));
  const frame = corners.length > 0 ? getBoundingFrame(corners) : null;
  return { pageIndex: row.pageIndex, text: row.text, frame };
}
