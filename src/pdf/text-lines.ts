import { getBoundingFrame, rotateAroundOrigin, type Point, type Quad } from '../model/geometry';
import type { RecognizedLine } from '../model/recognized-text';

/** Text that a PDF draws in one piece: a glyph, a word or a phrase. Lengths are in pixels. */
export interface TextRun {
  text: string;
  /** The start of the baseline. */
  origin: Point;
  /** The baseline's direction, in whole degrees clockwise from the x axis. */
  angle: number;
  length: number;
  fontSize: number;
  isRightToLeft: boolean;
}

/** A run in coordinates that are rotated so that its baseline is horizontal. */
interface AlignedRun extends TextRun {
  start: number;
  end: number;
  baseline: number;
}

// In multiples of the font size.
const ASCENT = 0.9;
const DESCENT = 0.25;
const MAX_BASELINE_OFFSET = 0.3;
const MAX_OVERPRINT_OFFSET = 0.1;
const MAX_KERNING_OVERLAP = 0.5;
const MIN_WORD_GAP = 0.12;
const MIN_COLUMN_GAP = 0.9;

const MAX_SKEW_DEGREES = 10;

function rotateByDegrees(point: Point, degrees: number): Point {
  return rotateAroundOrigin(point, (degrees * Math.PI) / 180);
}

/** pdf.js returns letter-spaced text with a space after each glyph: `4 2 . 5 0`. */
function removeLetterSpacing(text: string): string {
  return /^\S(?: \S){2,}$/.test(text) ? text.replaceAll(' ', '') : text;
}

function alignRun(run: TextRun): AlignedRun {
  const { x, y } = rotateByDegrees(run.origin, -run.angle);
  return {
    ...run,
    text: removeLetterSpacing(run.text),
    start: x,
    end: x + run.length,
    baseline: y,
  };
}

function hasSameBaseline(first: AlignedRun, second: AlignedRun): boolean {
  const maxOffset = MAX_BASELINE_OFFSET * Math.min(first.fontSize, second.fontSize);
  return first.angle === second.angle && Math.abs(first.baseline - second.baseline) <= maxOffset;
}

function groupByBaseline(runs: AlignedRun[]): AlignedRun[][] {
  const rows: AlignedRun[][] = [];
  for (const run of [...runs].sort((a, b) => a.angle - b.angle || a.baseline - b.baseline)) {
    const row = rows.at(-1);
    if (row?.[0] && hasSameBaseline(row[0], run)) row.push(run);
    else rows.push([run]);
  }
  return rows.map((row) => row.sort((a, b) => a.start - b.start));
}

/** Some generators simulate bold type by drawing the same text twice, slightly offset. */
function isOverprint(run: AlignedRun, previousRun: AlignedRun | undefined): boolean {
  return (
    run.text === previousRun?.text &&
    run.start - previousRun.start < MAX_OVERPRINT_OFFSET * run.fontSize
  );
}

function mergeAdjacentRuns(row: AlignedRun[]): AlignedRun[] {
  const mergedRuns: AlignedRun[] = [];
  for (const run of row.filter((candidate, index) => !isOverprint(candidate, row[index - 1]))) {
    const line = mergedRuns.at(-1);
    const gap = line ? (run.start - line.end) / Math.min(line.fontSize, run.fontSize) : Infinity;
    if (!line || gap >= MIN_COLUMN_GAP || gap < -MAX_KERNING_OVERLAP) {
      mergedRuns.push({ ...run });
      continue;
    }
    line.isRightToLeft ||= run.isRightToLeft;
    const parts = line.isRightToLeft ? [run.text, line.text] : [line.text, run.text];
    line.text = parts.join(gap >= MIN_WORD_GAP ? ' ' : '');
    line.end = Math.max(line.end, run.end);
    line.fontSize = Math.max(line.fontSize, run.fontSize);
  }
  return mergedRuns;
}

/** TeX draws an accent as a glyph of its own, before the letter: `M¨arz`. */
function composeAccents(text: string): string {
  return text.replace(/([¨´])([aeiou])/gi, (_, accent: string, letter: string) =>
    (letter + accent.normalize('NFKD').trim()).normalize('NFC'),
  );
}

function createLine({ text, start, end, baseline, fontSize, angle }: AlignedRun): RecognizedLine {
  const createCorner = (x: number, y: number) => {
    const corner = rotateByDegrees({ x, y }, angle);
    return { x: Math.round(corner.x), y: Math.round(corner.y) };
  };
  const top = baseline - ASCENT * fontSize;
  const bottom = baseline + DESCENT * fontSize;
  const cornerPoints: Quad = [
    createCorner(start, top),
    createCorner(end, top),
    createCorner(end, bottom),
    createCorner(start, bottom),
  ];
  const frame = getBoundingFrame(cornerPoints);
  return { text: composeAccents(text).replace(/\s+/g, ' ').trim(), frame, cornerPoints };
}

function findMainAngle(runs: TextRun[]): number {
  const countByAngle = new Map<number, number>();
  for (const { angle } of runs) countByAngle.set(angle, (countByAngle.get(angle) ?? 0) + 1);
  return [...countByAngle].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 0;
}

/**
 * Joins runs into the lines that OCR would return: words together, columns apart. Stamps and margin
 * notes that run across the other lines get no frame, which keeps them out of the printed rows.
 */
export function joinRunsIntoLines(runs: TextRun[]): RecognizedLine[] {
  const visibleRuns = runs.filter((run) => run.text.trim() !== '' && run.fontSize > 0);
  const mergedRuns = groupByBaseline(visibleRuns.map(alignRun)).flatMap(mergeAdjacentRuns);
  const mainAngle = findMainAngle(mergedRuns);
  return mergedRuns.map((run) => {
    const line = createLine(run);
    const skew = Math.abs(run.angle - mainAngle);
    return Math.min(skew, 360 - skew) <= MAX_SKEW_DEGREES ? line : { text: line.text };
  });
}
