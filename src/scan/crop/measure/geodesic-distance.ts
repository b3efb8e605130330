import type { Size } from '../../../model/geometry';
import type { ColorPlanes } from './cells';
import type { Plane } from '../grid';

/** The colour change and the thin lines crossed from each position to its left and upper neighbours. */
export interface StepCosts extends Size {
  left: Plane;
  up: Plane;
}

/** Gradual shading costs nothing. */
const FREE_COLOR_CHANGE = 0.03;
const RULING_COST = 0.3;

export function computeStepCosts(colors: ColorPlanes, ruling: Plane): StepCosts {
  const { width, height, lightness, redness, yellowness } = colors;
  const computeCost = (from: number, to: number) => {
    const change = Math.hypot(
      lightness[from]! - lightness[to]!,
      redness[from]! - redness[to]!,
      yellowness[from]! - yellowness[to]!,
    );
    const lineCost = RULING_COST * (ruling[from]! + ruling[to]!);
    return Math.max(0, change + lineCost - FREE_COLOR_CHANGE);
  };
  return {
    width,
    height,
    left: lightness.map((_, index) =>
      index % width > 0 ? computeCost(index, index - 1) : Infinity,
    ),
    up: lightness.map((_, index) =>
      index >= width ? computeCost(index, index - width) : Infinity,
    ),
  };
}

/**
 * Approximates, with one raster scan in each direction, the least sum of a start cost and the step
 * costs on a path to each position.
 */
export function computeGeodesicDistances({ width, left, up }: StepCosts, startCosts: Plane): Plane {
  const distances = startCosts.slice();
  const count = distances.length;
  for (let index = 1; index < count; index++) {
    const fromLeft = distances[index - 1]! + left[index]!;
    const fromAbove = index >= width ? distances[index - width]! + up[index]! : Infinity;
    distances[index] = Math.min(distances[index]!, fromLeft, fromAbove);
  }
  for (let index = count - 2; index >= 0; index--) {
    const below = index + width;
    const fromRight = distances[index + 1]! + left[index + 1]!;
    const fromBelow = below < count ? distances[below]! + up[below]! : Infinity;
    distances[index] = Math.min(distances[index]!, fromRight, fromBelow);
  }
  return distances;
}
