import type { Cells } from './cells';
import { computeGeodesicDistances, computeStepCosts, type StepCosts } from './geodesic-distance';
import type { Gradients } from './gradients';
import { averageBlocks, BLOCK_SIDE, blurPlane, computeWeightedMean, type Plane } from './grid';

/** The cells' planes at the paper map's resolution. */
export interface Blocks extends Cells {
  /** 0 to 1: how much the surface varies once its print is removed. Paper is smooth. */
  roughness: Plane;
  stepCosts: StepCosts;
}

const HALF_ROUGHNESS_GRADIENT = 0.06;
const NEAR_RADIUS = 2;
const FAR_RADIUS = 6;
const MAX_DISTANCE = 1.5;

export function measureBlocks(cells: Cells, gradients: Gradients): Blocks {
  const colors = {
    width: cells.width / BLOCK_SIDE,
    height: cells.height / BLOCK_SIDE,
    lightness: averageBlocks(cells.lightness, cells),
    redness: averageBlocks(cells.redness, cells),
    yellowness: averageBlocks(cells.yellowness, cells),
  };
  return {
    ...colors,
    ink: averageBlocks(cells.ink, cells),
    roughness: averageBlocks(gradients.magnitudes, cells).map(
      (magnitude) => magnitude / (magnitude + HALF_ROUGHNESS_GRADIENT),
    ),
    stepCosts: computeStepCosts(colors),
  };
}

function normalizeToMaximum(plane: Plane): Plane {
  const maximum = Math.max(Number.EPSILON, ...plane);
  return plane.map((value) => value / maximum);
}

/** 1 in the photo's centre and 0 in the blocks on its border. */
function computeCentrality({ width, height, ink }: Blocks): Plane {
  return ink.map((_, index) => {
    const x = (index % width) / (width - 1);
    const y = Math.floor(index / width) / (height - 1);
    return 4 * Math.sqrt(x * (1 - x) * y * (1 - y));
  });
}

/** Compares each block with the blocks where `seedWeights` (0 to 1) is high. */
function compareWithSeeds(blocks: Blocks, seedWeights: Plane): Plane[] {
  const weights = seedWeights.map((weight) => weight * weight);
  const subtractSeedMean = (plane: Plane) => {
    const mean = computeWeightedMean(plane, weights);
    return plane.map((value) => value - mean);
  };
  const redness = subtractSeedMean(blocks.redness);
  const yellowness = subtractSeedMean(blocks.yellowness);
  const startCosts = seedWeights.map((weight) => (weight > 0.5 ? 0 : MAX_DISTANCE));
  return [
    subtractSeedMean(blocks.lightness),
    yellowness,
    redness.map((value, index) => Math.sqrt(Math.hypot(value, yellowness[index]!))),
    computeGeodesicDistances(blocks.stepCosts, startCosts).map(Math.sqrt),
  ];
}

/** The first pass's inputs: what each block and its surroundings look like. */
export function extractAppearanceFeatures(blocks: Blocks): Plane[] {
  const { lightness, redness, yellowness, ink, roughness } = blocks;
  const centrality = computeCentrality(blocks);
  const saturation = redness.map((value, index) => Math.hypot(value, yellowness[index]!));
  // Print is ink on a smooth, pale and colourless surface.
  const print = ink.map(
    (value, index) =>
      value * (1 - roughness[index]!) * Math.exp(lightness[index]! - saturation[index]!),
  );
  const nearPrint = normalizeToMaximum(blurPlane(print, blocks, NEAR_RADIUS));
  const seedWeights = print.map((value, index) => value * nearPrint[index]! * centrality[index]!);
  return [
    lightness,
    saturation,
    ink,
    roughness,
    centrality,
    nearPrint,
    blurPlane(nearPrint, blocks, FAR_RADIUS),
    blurPlane(roughness, blocks, NEAR_RADIUS),
    ...compareWithSeeds(blocks, normalizeToMaximum(seedWeights)),
  ];
}

/** The second pass's inputs: how each block relates to the `paper` that the first pass found. */
export function extractContextFeatures(blocks: Blocks, paper: Plane): Plane[] {
  const nearPaper = blurPlane(paper, blocks, NEAR_RADIUS);
  const print = paper.map((value, index) => value * blocks.ink[index]!);
  const seedWeights = print.map(
    (value, index) => Math.sqrt(value) * paper[index]! * nearPaper[index]!,
  );
  const borderCosts = computeCentrality(blocks).map((centrality, index) =>
    centrality === 0 ? paper[index]! ** 2 : MAX_DISTANCE,
  );
  const backgroundCosts = nearPaper.map((value) => (value < 0.1 ? 0 : MAX_DISTANCE));
  return [
    paper,
    nearPaper,
    blurPlane(paper, blocks, FAR_RADIUS),
    blocks.ink,
    blocks.roughness,
    blurPlane(print, blocks, NEAR_RADIUS).map(Math.sqrt),
    computeGeodesicDistances(blocks.stepCosts, borderCosts).map(Math.sqrt),
    computeGeodesicDistances(blocks.stepCosts, backgroundCosts).map(Math.sqrt),
    ...compareWithSeeds(blocks, normalizeToMaximum(seedWeights)),
  ];
}
