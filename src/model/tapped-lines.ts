import { normalizeFrame, scalePoint, type Frame, type Point } from './geometry';
import type { SourceLine } from './reading';
import type { PageText } from './recognized-text';

/** How far above or below a line a tap still counts, in heights of that line. */
const VERTICAL_TOLERANCE = 0.5;

function measureGap(value: number, start: number, length: number): number {
  return Math.max(0, start - value, value - start - length);
}

function getCenterY(frame: Frame): number {
  return frame.top + frame.height / 2;
}

/**
 * The lines of the printed row at `point`, nearest first, so that a tap on a label also reaches its
 * amount. `point` and the returned frames are in fractions of the page.
 */
export function listTappedLines(pageText: PageText, pageIndex: number, point: Point): SourceLine[] {
  const lines = pageText.lines.flatMap(({ text, frame }) => (frame ? [{ text, frame }] : []));
  const { x, y } = scalePoint(point, pageText);
  const measureDistance = (frame: Frame) =>
    Math.hypot(measureGap(x, frame.left, frame.width), y - getCenterY(frame));

  const nearbyLines = lines
    .filter(
      ({ frame }) => measureGap(y, frame.top, frame.height) <= VERTICAL_TOLERANCE * frame.height,
    )
    .sort((first, second) => measureDistance(first.frame) - measureDistance(second.frame));
  const rowFrame = nearbyLines[0]?.frame;
  if (!rowFrame) return [];
  return nearbyLines
    .filter(({ frame }) => measureGap(getCenterY(frame), rowFrame.top, rowFrame.height) === 0)
    .map(({ text, frame }) => ({ pageIndex, text, frame: normalizeFrame(frame, pageText) }));
}
