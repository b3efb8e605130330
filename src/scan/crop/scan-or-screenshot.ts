import type { Quad } from '../../model/geometry';
import { LOG_LEVELS } from './measure/cells';
import { BLOCK_SIDE, PIXELS_PER_BLOCK, type Pixels } from './grid';
import type { Blocks } from './measure/measure-photo';
import { getSides, getSignedDistance } from '../../model/polygon';

/** Sensor noise and shading keep any one level of a photographed surface below this share. */
const MIN_FLAT_SHARE = 0.3;
const MIN_SURROUND_SHARE = 0.2;
const MIN_MARK_ROUGHNESS = 0.4;
const MIN_MARK_INK = 0.5;
const MIN_WHITE_LIGHTNESS = LOG_LEVELS[240]!;
/** In cells. A block this near to the outline holds part of the edge itself. */
const OUTLINE_CLEARANCE = 1.5 * BLOCK_SIDE;

function splitBlocksByOutline(corners: Quad, { width, height }: Blocks) {
  const sides = getSides(corners);
  const innerIndices: number[] = [];
  const outerIndices: number[] = [];
  for (let index = 0; index < width * height; index++) {
    const center = {
      x: ((index % width) + 0.5) * BLOCK_SIDE,
      y: (Math.floor(index / width) + 0.5) * BLOCK_SIDE,
    };
    let depth = Infinity;
    for (const side of sides) depth = Math.min(depth, getSignedDistance(side, center));
    if (depth > 0) innerIndices.push(index);
    if (depth < -OUTLINE_CLEARANCE) outerIndices.push(index);
  }
  return { innerIndices, outerIndices };
}

function computeShare(indices: number[], predicate: (index: number) => boolean): number {
  return indices.filter(predicate).length / (indices.length || 1);
}

/** Whether the blocks are filled with one exact colour, judged by green on their diagonals. */
function isFlatColor(blockIndices: number[], { width, rgba }: Pixels): boolean {
  const columnCount = width / PIXELS_PER_BLOCK;
  const histogram = new Uint32Array(256);
  for (const index of blockIndices) {
    const firstPixelIndex =
      PIXELS_PER_BLOCK * (Math.floor(index / columnCount) * width + (index % columnCount));
    for (let step = 0; step < PIXELS_PER_BLOCK; step++) {
      const green = rgba[4 * (firstPixelIndex + step * (width + 1)) + 1]!;
      histogram[green]!++;
    }
  }
  return Math.max(...histogram) >= MIN_FLAT_SHARE * PIXELS_PER_BLOCK * blockIndices.length;
}

/** Whether `corners`, in cells, outline a part of a scanned page or a screen, not paper on a table. */
export function isScanOrScreenshot(corners: Quad, pixels: Pixels, blocks: Blocks): boolean {
  const { lightness, roughness, maxInk } = blocks;
  const { innerIndices, outerIndices } = splitBlocksByOutline(corners, blocks);
  const isWhite = (index: number) => lightness[index]! >= MIN_WHITE_LIGHTNESS;
  const isMarked = (index: number) =>
    roughness[index]! >= MIN_MARK_ROUGHNESS || maxInk[index]! >= MIN_MARK_INK;

  const isScan =
    computeShare(innerIndices, isWhite) > 0.8 && computeShare(outerIndices, isWhite) > 0.98;
  // Flat paper with only a blank surface around it is still worth cropping.
  const hasBlankSurround =
    outerIndices.length > MIN_SURROUND_SHARE * lightness.length && !outerIndices.some(isMarked);
  const isScreenshot =
    isFlatColor(innerIndices, pixels) && isFlatColor(outerIndices, pixels) && !hasBlankSurround;
  return isScan || isScreenshot;
}
