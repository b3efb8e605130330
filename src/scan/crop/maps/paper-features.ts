import { computeGeodesicDistances } from '../measure/geodesic-distance';
import { blurPlane, computeWeightedMean, type Plane } from '../grid';
import type { Blocks } from '../measure/measure-photo';

const NEAR_RADIUS = 2;
const FAR_RADIUS = 6;
const MAX_DISTANCE = 1.5;

function normalizeToMaximum(plane: Plane): Plane {
  const maximum = Math.max(Number.EPSILON, ...plane);
  return plane.map((value) => value / maximum);
}

/** 1 in the photo's centre and 0 in the blocks on its border. */
function computeCentrality({ width, height }: Blocks): Plane {
  return new Float32Array(width * height).map((_, index) => {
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

/** The first estimate's inputs: what each block and its surroundings look like. */
export function extractAppearanceFeatures(blocks: Blocks, text: Plane): Plane[] {
  const { lightness, redness, yellowness, roughness } = blocks;
  const centrality = computeCentrality(blocks);
  const saturation = redness.map((value, index) => Math.hypot(value, yellowness[index]!));
  const nearText = normalizeToMaximum(blurPlane(text, blocks, NEAR_RADIUS));
  const seedWeights = text.map(
    (value, index) => value * Math.sqrt(nearText[index]! * centrality[index]!),
  );
  return [
    lightness,
    saturation,
    text,
    roughness,
    centrality,
    nearText.map(Math.sqrt),
    blurPlane(nearText, blocks, FAR_RADIUS).map(Math.sqrt),
    blurPlane(roughness, blocks, NEAR_RADIUS),
    ...compareWithSeeds(blocks, normalizeToMaximum(seedWeights)),
  ];
}

/** High where `plane` is high on both sides of a block, along its row or its column. */
function measureEnclosure({ width, height }: Blocks, plane: Plane): Plane {
  const enclosure = new Float32Array(plane.length);
  const leadingMaxima = new Float32Array(plane.length);
  const scanLine = (start: number, stride: number, count: number) => {
    const last = start + stride * (count - 1);
    for (let index = start, maximum = 0; index <= last; index += stride) {
      maximum = Math.max(maximum, plane[index]!);
      leadingMaxima[index] = maximum;
    }
    for (let index = last, maximum = 0; index >= start; index -= stride) {
      maximum = Math.max(maximum, plane[index]!);
      enclosure[index]! += Math.min(maximum, leadingMaxima[index]!);
    }
  };
  for (let y = 0; y < height; y++) scanLine(y * width, 1, width);
  for (let x = 0; x < width; x++) scanLine(x, width, height);
  return enclosure;
}

/** The final estimate's inputs: how each block relates to `paper`, the first estimate. */
export function extractContextFeatures(blocks: Blocks, text: Plane, paper: Plane): Plane[] {
  const nearPaper = blurPlane(paper, blocks, NEAR_RADIUS);
  const print = paper.map((value, index) => value * text[index]!);
  const seedWeights = print.map(
    (value, index) => Math.sqrt(value) * paper[index]! * nearPaper[index]!,
  );
  const nearPrint = blurPlane(print, blocks, NEAR_RADIUS).map(Math.sqrt);
  const borderCosts = computeCentrality(blocks).map((centrality, index) =>
    centrality === 0 ? paper[index]! ** 2 : MAX_DISTANCE,
  );
  const backgroundCosts = nearPaper.map((value) => (value < 0.1 ? 0 : MAX_DISTANCE));
  return [
    paper,
    nearPaper,
    blurPlane(paper, blocks, FAR_RADIUS),
    text,
    blocks.ruling,
    blocks.roughness,
    blocks.lightness,
    blocks.ink,
    measureEnclosure(blocks, nearPrint),
    nearPrint,
    computeGeodesicDistances(blocks.stepCosts, borderCosts).map(Math.sqrt),
    computeGeodesicDistances(blocks.stepCosts, backgroundCosts).map(Math.sqrt),
    ...compareWithSeeds(blocks, normalizeToMaximum(seedWeights)),
  ];
}
