import type { Cells } from './cells';
import type { Gradients } from './gradients';
import { BLOCK_SIDE, CELL_SIDE, type Pixels, type Plane } from '../grid';

/** For each block, how its ink is oriented. Letters run every way; a seam or a rule runs one way. */
export interface Strokes {
  /** 0 if the ink has no main direction, 1 if it has only one. */
  coherence: Plane;
  /** The direction across the strokes, in radians. */
  normalAngles: Plane;
}

const MIN_LINE_COHERENCE = 0.75;
const LINE_MAGNITUDE_PER_INK = 0.3;

function forEachInkCell(
  { width, height, ink }: Cells,
  visit: (x: number, y: number, blockIndex: number) => void,
): void {
  for (let y = 0, index = 0; y < height; y++) {
    const blockRowOffset = Math.floor(y / BLOCK_SIDE) * (width / BLOCK_SIDE);
    for (let x = 0; x < width; x++, index++) {
      if (ink[index]! > 0) visit(x, y, blockRowOffset + Math.floor(x / BLOCK_SIDE));
    }
  }
}

/** Sums the green channel's structure tensor over the cells with ink. */
export function measureStrokes({ width, rgba }: Pixels, cells: Cells): Strokes {
  const blockCount = cells.ink.length / BLOCK_SIDE ** 2;
  const xxSums = new Float32Array(blockCount);
  const yySums = new Float32Array(blockCount);
  const xySums = new Float32Array(blockCount);
  const rowBytes = 4 * width;
  forEachInkCell(cells, (x, y, blockIndex) => {
    const firstGreenOffset = CELL_SIDE * (y * rowBytes + 4 * x) + 1;
    let xx = 0;
    let yy = 0;
    let xy = 0;
    // A cell holds four overlapping squares of 2×2 pixels.
    for (let square = 0; square < 4; square++) {
      const offset = firstGreenOffset + (square >> 1) * rowBytes + (square & 1) * 4;
      const fallingDiagonal = rgba[offset + rowBytes + 4]! - rgba[offset]!;
      const risingDiagonal = rgba[offset + 4]! - rgba[offset + rowBytes]!;
      const dx = fallingDiagonal + risingDiagonal;
      const dy = fallingDiagonal - risingDiagonal;
      xx += dx * dx;
      yy += dy * dy;
      xy += dx * dy;
    }
    xxSums[blockIndex]! += xx;
    yySums[blockIndex]! += yy;
    xySums[blockIndex]! += xy;
  });
  return {
    coherence: xxSums.map(
      (xx, index) =>
        (Math.hypot(xx - yySums[index]!, 2 * xySums[index]!) / (xx + yySums[index]! + 1)) ** 2,
    ),
    normalAngles: xxSums.map(
      (xx, index) => Math.atan2(2 * xySums[index]!, xx - yySums[index]!) / 2,
    ),
  };
}

/** Writes thin dark lines into `gradients`: on a white table, the outline is only such a shadow. */
export function addThinLines(gradients: Gradients, cells: Cells, strokes: Strokes): void {
  forEachInkCell(cells, (x, y, blockIndex) => {
    if (strokes.coherence[blockIndex]! < MIN_LINE_COHERENCE) return;
    const index = y * cells.width + x;
    const magnitude = LINE_MAGNITUDE_PER_INK * cells.ink[index]!;
    if (magnitude <= gradients.magnitudes[index]!) return;
    gradients.magnitudes[index] = magnitude;
    gradients.xComponents[index] = magnitude * Math.cos(strokes.normalAngles[blockIndex]!);
    gradients.yComponents[index] = magnitude * Math.sin(strokes.normalAngles[blockIndex]!);
  });
}
