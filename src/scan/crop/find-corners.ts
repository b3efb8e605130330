import { mapQuad, type Quad } from '../../model/geometry';
import { proposeCandidates } from './candidates';
import { chooseCandidate } from './choose-candidate';
import { collectEvidence } from './evidence';
import { fitInPhoto } from './fit-in-photo';
import type { Pixels } from './grid';
import { computeArea, getSides } from './polygon';
import networks from './weights.json';

/** A crop that removes less than the rest isn't worth its risk. */
const MAX_AREA_SHARE = 0.95;

/** The top side is the one whose inward normal points most nearly down. */
function startAtTopLeft(corners: Quad): Quad {
  const downComponents = getSides(corners).map(({ normalY }) => normalY);
  const startIndex = downComponents.indexOf(Math.max(...downComponents));
  const getCorner = (index: number) => corners[(startIndex + index) % 4]!;
  return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}

/** Fractions of `pixels`, clockwise from the top left. Null means: keep the whole image. */
export function findCorners(pixels: Pixels): Quad | null {
  const evidence = collectEvidence(pixels, networks);
  const { width, height } = evidence.cells;
  const candidate = chooseCandidate(proposeCandidates(evidence), evidence, networks.ranking);
  const corners = fitInPhoto(candidate.corners, evidence.cells);
  if (computeArea(corners) > MAX_AREA_SHARE * width * height) return null;
  return mapQuad(startAtTopLeft(corners), ({ x, y }) => ({ x: x / width, y: y / height }));
}
