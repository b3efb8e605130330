import { getBoundingFrame, type Frame } from '../../model/geometry';
import type { SourceLine } from '../../model/reading';
import type { PageText } from '../../model/recognized-text';

interface FramedLine {
  text: string;
  frame: Frame;
}

function getMedianSlope({ lines }: PageText): number {
  const slopes = lines
    .flatMap(({ cornerPoints }) => (cornerPoints ? [cornerPoints] : []))
    .map(([start, end]) => (end.y - start.y) / Math.max(1, end.x - start.x))
    .sort((a, b) => a - b);
  return slopes[Math.floor(slopes.length / 2)] ?? 0;
}

function groupByRow(lines: FramedLine[], slope: number): FramedLine[][] {
  const getCenterY = ({ frame }: FramedLine) =>
    frame.top + frame.height / 2 - slope * (frame.left + frame.width / 2);
  const rows: FramedLine[][] = [];
  for (const line of [...lines].sort((a, b) => getCenterY(a) - getCenterY(b))) {
    const row = rows.at(-1);
    const firstLine = row?.[0];
    if (firstLine && getCenterY(line) - getCenterY(firstLine) < line.frame.height / 2) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows.map((row) => row.sort((a, b) => a.frame.left - b.frame.left));
}

/** Joins the lines that are printed side by side, which engines return separately. */
export function buildRows(page: PageText, pageIndex: number): SourceLine[] {
  const framedLines = page.lines.filter((line): line is FramedLine => line.frame !== undefined);
  if (framedLines.length < page.lines.length) {
    return page.lines.map(({ text }) => ({ pageIndex, text, frame: null }));
  }
  return groupByRow(framedLines, getMedianSlope(page)).map((row) => {
    const corners = row.flatMap(({ frame }) => [
      { x: frame.left / page.width, y: frame.top / page.height },
      { x: (frame.left + frame.width) / page.width, y: (frame.top + frame.height) / page.height },
    ]);
    const text = row.map((line) => line.text).join(' ');
    return { pageIndex, text, frame: getBoundingFrame(corners) };
  });
}
