import type { Size } from '../../../model/geometry';
import type { Evidence } from '../maps/evidence';
import { BLOCK_SIDE, sumPlane, type Plane } from '../grid';
import type { Line, Overlap } from '../../../model/polygon';

/** What lies inside an outline. `iou` and `lostShare` compare it with the paper map. */
export interface Interior extends Overlap {
  areaShare: number;
  paperDensity: number;
  lostPrintShare: number;
  /** The share of all unmistakable text, on the paper or not, that is outside. */
  lostTextShare: number;
}

const MIN_CLEAR_TEXT_PROBABILITY = 0.85;

/** Returns a function that sums a row of `plane` from its start to the fractional column `x`. */
export function createRowIntegral(
  plane: Plane,
  { width }: Size,
): (row: number, x: number) => number {
  const prefixSums = new Float32Array(plane.length);
  for (let index = 1; index < plane.length; index++) {
    if (index % width > 0) prefixSums[index] = prefixSums[index - 1]! + plane[index - 1]!;
  }
  return (row, x) => {
    const column = x < width ? x | 0 : width - 1;
    const index = row * width + column;
    return prefixSums[index]! + (x - column) * plane[index]!;
  };
}

/** Returns a function that measures the convex outline with the given sides, which are in cells. */
export function createInteriorMeter({
  blocks,
  paper,
  print,
  text,
}: Evidence): (sides: Line[]) => Interior {
  const clearText = text.map(
    (probability) =>
      Math.max(0, probability - MIN_CLEAR_TEXT_PROBABILITY) / (1 - MIN_CLEAR_TEXT_PROBABILITY),
  );
  const integratePaper = createRowIntegral(paper, blocks);
  const integratePrint = createRowIntegral(print, blocks);
  const integrateText = createRowIntegral(clearText, blocks);
  const totals = { paper: sumPlane(paper), print: sumPlane(print), text: sumPlane(clearText) };

  return (sides) => {
    const sums = { area: 0, paper: 0, print: 0, text: 0 };
    for (let row = 0; row < blocks.height; row++) {
      let left = 0;
      let right = blocks.width;
      for (const { normalX, normalY, offset } of sides) {
        const remainder = offset / BLOCK_SIDE - normalY * (row + 0.5);
        if (normalX > 0) left = Math.max(left, remainder / normalX);
        else if (normalX < 0) right = Math.min(right, remainder / normalX);
        else if (remainder > 0) right = 0;
      }
      if (left >= right) continue;
      sums.area += right - left;
      sums.paper += integratePaper(row, right) - integratePaper(row, left);
      sums.print += integratePrint(row, right) - integratePrint(row, left);
      sums.text += integrateText(row, right) - integrateText(row, left);
    }
    // One block is added to each divisor, so that an empty map gives 0.
    return {
      areaShare: sums.area / paper.length,
      paperDensity: sums.paper / (sums.area + 1),
      iou: sums.paper / (sums.area + totals.paper - sums.paper + 1),
      lostShare: Math.max(0, totals.paper - sums.paper) / (totals.paper + 1),
      lostPrintShare: Math.max(0, totals.print - sums.print) / (totals.print + 1),
      lostTextShare: Math.max(0, totals.text - sums.text) / (totals.text + 1),
    };
  };
}
