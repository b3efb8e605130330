import { normalizeFrame } from '../../../model/geometry';
import type { PageText, RecognizedLine } from '../../../model/recognized-text';
import { flattenPage, type FlatLine, type FramedLine } from './flatten-page';
import { groupRows, isAmountOnly } from './group-rows';
import { cleanLine, foldCharacters } from './normalize-text';
import { pairColumns } from './pair-columns';
import { removeOverlap } from './remove-overlap';
import type { Cell, Row } from './row';

type CellText = Omit<Cell, 'start' | 'end'> & { text: string };

/** Text without geometry is laid out as if monospaced. The unit is the width of a character. */
const PLAIN_LINE_HEIGHT = 1;

function createRow(cellTexts: CellText[], pageIndex: number, centerY: number): Row {
  let nextStart = 0;
  const cells = cellTexts.map(({ text, left, right, height, frame }) => {
    const start = nextStart;
    nextStart += text.length + 1;
    return { start, end: start + text.length, left, right, height, frame };
  });
  const texts = cellTexts.map(({ text }) => text);
  const foldedText = foldCharacters(texts.join('\t'));
  return { pageIndex, text: texts.join(' '), foldedText, cells, centerY };
}

function createPlainRow(text: string, pageIndex: number, lineIndex: number): Row {
  const cellTexts = [...text.matchAll(/\S+(?: \S+)*/g)].map((match) => ({
    text: match[0],
    left: match.index,
    right: match.index + match[0].length,
    height: PLAIN_LINE_HEIGHT,
    frame: null,
  }));
  return createRow(cellTexts, pageIndex, lineIndex * PLAIN_LINE_HEIGHT);
}

function createFramedRow(lines: FlatLine[], page: PageText, pageIndex: number): Row {
  const cellTexts = lines.map(({ line: { text, frame }, left, right, height }) => ({
    text: text.replace(/\s+/g, ' '),
    left,
    right,
    height,
    frame: normalizeFrame(frame, page),
  }));
  return createRow(cellTexts, pageIndex, lines[0]?.centerY ?? 0);
}

function hasGeometry(line: RecognizedLine): line is FramedLine {
  const { frame, cornerPoints = [] } = line;
  return (
    frame !== undefined &&
    frame.height > 0 &&
    Number.isFinite(frame.left + frame.top + frame.width + frame.height) &&
    cornerPoints.every(({ x, y }) => Number.isFinite(x + y))
  );
}

function shiftAmounts(lines: FlatLine[], amountOffset: number): FlatLine[] {
  const shiftLine = (line: FlatLine) => ({
    ...line,
    centerY: line.centerY + amountOffset * line.height,
  });
  return lines
    .map((line) => (isAmountOnly(line.line.text) ? shiftLine(line) : line))
    .sort((a, b) => a.centerY - b.centerY);
}

function buildPageRows(page: PageText, pageIndex: number, amountOffset: number): Row[] {
  const lines = page.lines
    .map((line) => ({ ...line, text: cleanLine(line.text) }))
    .filter(({ text }) => text !== '');
  const framedLines = lines.filter(hasGeometry);
  const isFramed = page.width >= 1 && page.height >= 1 && framedLines.length > lines.length / 2;
  const framedRows = isFramed
    ? groupRows(shiftAmounts(flattenPage(framedLines), amountOffset))
    : [];
  const plainLines = isFramed ? lines.filter((line) => !hasGeometry(line)) : lines;
  return [
    ...framedRows.map((rowLines) => createFramedRow(rowLines, page, pageIndex)),
    ...pairColumns(plainLines.map(({ text }) => text)).map((text, lineIndex) =>
      createPlainRow(text, pageIndex, lineIndex),
    ),
  ];
}

/**
 * Stage 1: rebuilds the printed rows of all pages, in reading order. `amountOffset` first moves the
 * amounts down by that many line heights.
 */
export function buildRows(pages: PageText[], amountOffset = 0): Row[] {
  const rowsByPage = pages.map((page, pageIndex) => buildPageRows(page, pageIndex, amountOffset));
  return rowsByPage.flatMap((rows, index) => removeOverlap(rowsByPage[index - 1] ?? [], rows));
}
