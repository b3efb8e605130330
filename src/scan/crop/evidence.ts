import { measureCells, type Cells } from './cells';
import { computeGradients, type Gradients } from './gradients';
import type { Pixels, Plane } from './grid';
import { computeSigmoid, evaluateNetwork, type Network } from './network';
import {
  extractAppearanceFeatures,
  extractContextFeatures,
  measureBlocks,
  type Blocks,
} from './paper-features';

export interface PaperNetworks {
  appearance: Network;
  context: Network;
}

/** All that is measured on the photo before any outline is proposed. */
export interface Evidence {
  cells: Cells;
  gradients: Gradients;
  blocks: Blocks;
  /** The paper map: for each block, the probability that it is part of the receipt. */
  paper: Plane;
  /** For each block, its ink weighted by `paper`. */
  print: Plane;
}

export function collectEvidence(pixels: Pixels, networks: PaperNetworks): Evidence {
  const cells = measureCells(pixels);
  const gradients = computeGradients(cells);
  const blocks = measureBlocks(cells, gradients);
  const appearanceFeatures = extractAppearanceFeatures(blocks);
  const firstEstimate = evaluateNetwork(networks.appearance, appearanceFeatures).map(
    computeSigmoid,
  );
  const contextFeatures = extractContextFeatures(blocks, firstEstimate);
  const paper = evaluateNetwork(networks.context, contextFeatures).map(computeSigmoid);
  const print = paper.map((probability, index) => probability * blocks.ink[index]!);
  return { cells, gradients, blocks, paper, print };
}
