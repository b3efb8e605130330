import { isLineKept } from '../../bench/crop/kept-lines';
import { mapQuad } from '../../src/model/geometry';
import { extractCandidateFeatures } from '../../src/scan/crop/outline/candidate-features';
import { proposeCandidates } from '../../src/scan/crop/outline/candidates';
import { collectEvidence, type MapNetworks } from '../../src/scan/crop/maps/evidence';
import { CELL_SIDE, type Plane } from '../../src/scan/crop/grid';
import { measurePhoto } from '../../src/scan/crop/measure/measure-photo';
import {
  computeSigmoid,
  computeSoftmax,
  predictProbabilities,
  type Network,
} from '../../src/scan/crop/network';
import {
  extractAppearanceFeatures,
  extractContextFeatures,
} from '../../src/scan/crop/maps/paper-features';
import { clipPolygon, getImageCorners, measureOverlap } from '../../src/model/polygon';
import { extractTextFeatures } from '../../src/scan/crop/maps/text-features';
import type { Random } from '../../bench/support/random';
import type { Scene } from './scenes';
import { trainNetwork, type Example } from './train-network';

const MIN_TEXT_INK = 0.3;
const BLOCK_SAMPLING_RATE = 0.15;
/** Losing paper is worse than including as much background. */
const LOST_PAPER_PENALTY = 0.5;
const LOST_LINE_PENALTY = 0.04;
const MAX_PENALIZED_LINES = 3;
/** A candidate whose quality is lower by this much is e times less desirable. */
const QUALITY_TEMPERATURE = 0.025;

/** Cross-entropy on a random subset of the labelled blocks. */
function createBlockExample(random: Random, features: Plane[], paperLabels: Plane): Example {
  const indices = [...paperLabels.keys()].filter(
    (index) => !Number.isNaN(paperLabels[index]) && random.nextBoolean(BLOCK_SAMPLING_RATE),
  );
  const selectSamples = (plane: Plane) => new Float32Array(indices.map((index) => plane[index]!));
  const labels = selectSamples(paperLabels);
  return {
    features: features.map(selectSamples),
    computeLossGradient: (logits) =>
      logits.map((logit, index) => computeSigmoid(logit) - labels[index]!),
  };
}

/** Fits one map's network, and returns it with its map of each scene. */
function fitMap(random: Random, labels: Plane[], extractFeatures: (sceneIndex: number) => Plane[]) {
  const examples = labels.map((plane, index) =>
    createBlockExample(random, extractFeatures(index), plane),
  );
  const network = trainNetwork(random, examples, { hiddenCount: 8, stepCount: 6000 });
  return {
    network,
    maps: labels.map((_, index) => predictProbabilities(network, extractFeatures(index))),
  };
}

export function fitMapNetworks(random: Random, scenes: Scene[]): MapNetworks {
  const blocks = scenes.map(({ pixels }) => measurePhoto(pixels).blocks);
  const paperLabels = scenes.map((scene) => scene.paperLabels);
  // Text is ink in a block that lies wholly on the paper.
  const textLabels = blocks.map(({ maxInk }, sceneIndex) =>
    paperLabels[sceneIndex]!.map((label, index) =>
      maxInk[index]! < MIN_TEXT_INK ? 0 : Math.floor(label),
    ),
  );
  const text = fitMap(random, textLabels, (index) => extractTextFeatures(blocks[index]!));
  const appearance = fitMap(random, paperLabels, (index) =>
    extractAppearanceFeatures(blocks[index]!, text.maps[index]!),
  );
  const context = fitMap(random, paperLabels, (index) =>
    extractContextFeatures(blocks[index]!, text.maps[index]!, appearance.maps[index]!),
  );
  return { text: text.network, appearance: appearance.network, context: context.network };
}

/** Cross-entropy between the network's softmax over the candidates and that of their qualities. */
function createRankingExample(
  { pixels, corners, textLines }: Scene,
  mapNetworks: MapNetworks,
): Example {
  const candidates = proposeCandidates(collectEvidence(pixels, mapNetworks));
  const frame = getImageCorners(pixels);
  const visibleLines = textLines.filter((line) => isLineKept(line, frame));
  const qualities = Float32Array.from(candidates, (candidate) => {
    const crop = mapQuad(candidate.corners, ({ x, y }) => ({ x: x * CELL_SIDE, y: y * CELL_SIDE }));
    // Without labelled corners, the paper map is the best estimate of the paper.
    const { iou, lostShare } = corners
      ? measureOverlap(clipPolygon(corners, frame), clipPolygon(crop, frame))
      : candidate.interior;
    const lostLineCount = visibleLines.filter((line) => !isLineKept(line, crop)).length;
    return (
      iou -
      LOST_PAPER_PENALTY * lostShare -
      LOST_LINE_PENALTY * Math.min(MAX_PENALIZED_LINES, lostLineCount)
    );
  });
  const targets = computeSoftmax(qualities.map((quality) => quality / QUALITY_TEMPERATURE));
  return {
    features: extractCandidateFeatures(candidates),
    computeLossGradient: (logits) =>
      computeSoftmax(logits).map((probability, index) => probability - targets[index]!),
  };
}

export function fitRankingNetwork(
  random: Random,
  scenes: Scene[],
  mapNetworks: MapNetworks,
): Network {
  const examples = scenes.map((scene) => createRankingExample(scene, mapNetworks));
  return trainNetwork(random, examples, { hiddenCount: 24, stepCount: 10_000 });
}
