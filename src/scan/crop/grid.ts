import type { Frame, Size } from '../../model/geometry';

/** Pixels on each side of a cell. Edges and print are measured in cells. */
export const CELL_SIDE = 3;
/** Cells on each side of a block. The paper map has one value for each block. */
export const BLOCK_SIDE = 3;
export const PIXELS_PER_BLOCK = CELL_SIDE * BLOCK_SIDE;

/** A whole image, in fractions of itself. */
export const WHOLE_REGION: Frame = { left: 0, top: 0, width: 1, height: 1 };

export interface Pixels extends Size {
  rgba: Uint8Array;
}

/** One value for each position of a grid, in row-major order. */
export type Plane = Float32Array;

export function sumPlane(plane: Plane): number {
  let sum = 0;
  for (let index = plane.length - 1; index >= 0; index--) sum += plane[index]!;
  return sum;
}

export function computeWeightedMean(plane: Plane, weights: Plane): number {
  let sum = 0;
  let weightSum = Number.EPSILON;
  for (let index = plane.length - 1; index >= 0; index--) {
    const weight = weights[index]!;
    sum += plane[index]! * weight;
    weightSum += weight;
  }
  return sum / weightSum;
}

/** Reduces a plane of cells to the mean of each 3×3 block. */
export function averageBlocks(plane: Plane, { width, height }: Size): Plane {
  const means = new Float32Array(plane.length / BLOCK_SIDE ** 2);
  let blockIndex = 0;
  for (let y = 0; y < height; y += BLOCK_SIDE) {
    for (let x = 0; x < width; x += BLOCK_SIDE) {
      let sum = 0;
      for (let row = 0, index = y * width + x; row < BLOCK_SIDE; row++, index += width) {
        sum += plane[index]! + plane[index + 1]! + plane[index + 2]!;
      }
      means[blockIndex++] = sum / (BLOCK_SIDE * BLOCK_SIDE);
    }
  }
  return means;
}

/** Reduces a plane of cells to the minimum and the maximum of each 3×3 block. */
export function findBlockExtremes(plane: Plane, { width, height }: Size) {
  const minima = new Float32Array(plane.length / BLOCK_SIDE ** 2);
  const maxima = new Float32Array(minima.length);
  let blockIndex = 0;
  for (let y = 0; y < height; y += BLOCK_SIDE) {
    for (let x = 0; x < width; x += BLOCK_SIDE) {
      let minimum = Infinity;
      let maximum = -Infinity;
      for (let row = 0, start = y * width + x; row < BLOCK_SIDE; row++, start += width) {
        for (let index = start; index < start + BLOCK_SIDE; index++) {
          const value = plane[index]!;
          if (value < minimum) minimum = value;
          if (value > maximum) maximum = value;
        }
      }
      minima[blockIndex] = minimum;
      maxima[blockIndex++] = maximum;
    }
  }
  return { minima, maxima };
}

function blurRowsAndTranspose(plane: Plane, width: number, height: number, radius: number): Plane {
  const blurred = new Float32Array(plane.length);
  const prefixSums = new Float32Array(width + 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0, sum = 0; x < width; x++) {
      sum += plane[y * width + x]!;
      prefixSums[x + 1] = sum;
    }
    for (let x = 0; x < width; x++) {
      const start = x > radius ? x - radius : 0;
      const end = x + radius < width ? x + radius + 1 : width;
      blurred[x * height + y] = (prefixSums[end]! - prefixSums[start]!) / (end - start);
    }
  }
  return blurred;
}

/** Box blur. */
export function blurPlane(plane: Plane, { width, height }: Size, radius: number): Plane {
  const transposed = blurRowsAndTranspose(plane, width, height, radius);
  return blurRowsAndTranspose(transposed, height, width, radius);
}
