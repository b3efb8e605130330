import type { Pixels, Plane } from '../grid';
import { measurePhoto, type Measurements } from '../measure/measure-photo';
import { predictProbabilities, type Network } from '../network';
import { extractAppearanceFeatures, extractContextFeatures } from './paper-features';
import { extractTextFeatures } from './text-features';

export interface MapNetworks {
  text: Network;
  appearance: Network;
  context: Network;
}

/** All that is known about the photo before any outline is proposed. */
export interface Evidence extends Measurements {
  /** The text map: for each block, the probability that its texture is that of print. */
  text: Plane;
  /** The paper map: for each block, the probability that it is part of the receipt. */
  paper: Plane;
  /** The product of the two maps. */
  print: Plane;
}

export function collectEvidence(pixels: Pixels, networks: MapNetworks): Evidence {
  const measurements = measurePhoto(pixels);
  const { blocks } = measurements;
  const text = predictProbabilities(networks.text, extractTextFeatures(blocks));
  const firstEstimate = predictProbabilities(
    networks.appearance,
    extractAppearanceFeatures(blocks, text),
  );
  const paper = predictProbabilities(
    networks.context,
    extractContextFeatures(blocks, text, firstEstimate),
  );
  const print = paper.map((probability, index) => probability * text[index]!);
  return { ...measurements, text, paper, print };
}
