import type { Quad } from '../../model/geometry';
import type { Evidence } from './maps/evidence';
import { BLOCK_SIDE } from './grid';
import { getSideLengths, getSides, interpolatePoints, intersectSides } from '../../model/polygon';

const MIN_INK = 0.5;
const MIN_TEXT_PROBABILITY = 0.9;
/** Fewer cells of print on a side than this are taken for noise. */
const MIN_CROSSED_CELL_COUNT = 2;

function isPrint({ cells, blocks, text }: Evidence, x: number, y: number): boolean {
  if (x < 0 || y < 0 || x >= cells.width || y >= cells.height) return false;
  if (cells.ink[Math.floor(y) * cells.width + Math.floor(x)]! < MIN_INK) return false;
  const blockIndex = Math.floor(y / BLOCK_SIDE) * blocks.width + Math.floor(x / BLOCK_SIDE);
  return text[blockIndex]! >= MIN_TEXT_PROBABILITY;
}

/** Moves each side outwards until it crosses no print. A curled receipt bulges past its sides. */
export function expandAroundPrint(corners: Quad, evidence: Evidence): Quad {
  const sideLengths = getSideLengths(corners);
  const movedSides = getSides(corners).map((side, index) => {
    const pointCount = Math.ceil(sideLengths[index]!);
    const points = Array.from({ length: pointCount }, (_, step) =>
      interpolatePoints(corners[index]!, corners[(index + 1) % 4]!, step / pointCount),
    );
    const countCrossedCells = (shift: number) =>
      points.filter(({ x, y }) =>
        isPrint(evidence, x - shift * side.normalX, y - shift * side.normalY),
      ).length;
    let shift = 0;
    while (countCrossedCells(shift) >= MIN_CROSSED_CELL_COUNT) shift++;
    return { ...side, offset: side.offset - shift };
  });
  return intersectSides(movedSides);
}
