import { measureCells, type Cells, type ColorPlanes } from './cells';
import { computeStepCosts, type StepCosts } from './geodesic-distance';
import { computeGradients, type Gradients } from './gradients';
import { averageBlocks, BLOCK_SIDE, findBlockExtremes, type Pixels, type Plane } from '../grid';
import { addThinLines, measureStrokes, type Strokes } from './strokes';

/** The photo at the paper map's resolution. */
export interface Blocks extends ColorPlanes, Pick<Strokes, 'coherence'> {
  /** The mean, least and most ink of the block's cells. */
  ink: Plane;
  minInk: Plane;
  maxInk: Plane;
  /** 0 to 1: ink that runs in one direction. */
  ruling: Plane;
  /** 0 to 1: how much the surface varies once its print is removed. Paper is smooth. */
  roughness: Plane;
  stepCosts: StepCosts;
}

export interface Measurements {
  cells: Cells;
  gradients: Gradients;
  blocks: Blocks;
}

const HALF_ROUGHNESS_GRADIENT = 0.06;

function measureBlocks(cells: Cells, gradients: Gradients, { coherence }: Strokes): Blocks {
  const colors = {
    width: cells.width / BLOCK_SIDE,
    height: cells.height / BLOCK_SIDE,
    lightness: averageBlocks(cells.lightness, cells),
    redness: averageBlocks(cells.redness, cells),
    yellowness: averageBlocks(cells.yellowness, cells),
  };
  const ink = averageBlocks(cells.ink, cells);
  const { minima: minInk, maxima: maxInk } = findBlockExtremes(cells.ink, cells);
  const ruling = ink.map((value, index) => value * coherence[index]! ** 2);
  const roughness = averageBlocks(gradients.magnitudes, cells).map(
    (magnitude) => magnitude / (magnitude + HALF_ROUGHNESS_GRADIENT),
  );
  const stepCosts = computeStepCosts(colors, ruling);
  return { ...colors, ink, minInk, maxInk, coherence, ruling, roughness, stepCosts };
}

export function measurePhoto(pixels: Pixels): Measurements {
  const cells = measureCells(pixels);
  const strokes = measureStrokes(pixels, cells);
  const gradients = computeGradients(cells);
  const blocks = measureBlocks(cells, gradients, strokes);
  addThinLines(gradients, cells, strokes);
  return { cells, gradients, blocks };
}
