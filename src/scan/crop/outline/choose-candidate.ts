import { extractCandidateFeatures } from './candidate-features';
import type { Candidate } from './candidates';
import type { Evidence } from '../maps/evidence';
import { computeSoftmax, evaluateNetwork, type Network } from '../network';
import { clipPolygon, getImageCorners, measureOverlap, type Polygon } from '../../../model/polygon';

/** Whatever its rank, no crop may leave out more. The whole photo always qualifies. */
const MAX_LOST_TEXT_SHARE = 0.03;
const SHORTLIST_LENGTH = 8;
const LOST_PAPER_PENALTY = 1.5;

/**
 * Returns the candidate with the best expected result if any of the likeliest is the true outline.
 * Losing paper costs more than keeping background, so doubt leads to the larger crop.
 */
export function chooseCandidate(
  candidates: Candidate[],
  evidence: Evidence,
  ranking: Network,
): Candidate {
  const probabilities = computeSoftmax(
    evaluateNetwork(ranking, extractCandidateFeatures(candidates)),
  );
  const frame = getImageCorners(evidence.cells);
  const shortlist = candidates
    .map((candidate, index) => ({ candidate, probability: probabilities[index]! }))
    .filter(({ candidate }) => candidate.interior.lostTextShare <= MAX_LOST_TEXT_SHARE)
    .sort((a, b) => b.probability - a.probability)
    .slice(0, SHORTLIST_LENGTH)
    .map((entry) => ({ ...entry, outline: clipPolygon(entry.candidate.corners, frame) }));
  const computeExpectedScore = (crop: Polygon) =>
    shortlist.reduce((sum, { outline, probability }) => {
      const { iou, lostShare } = measureOverlap(outline, crop);
      return sum + probability * (iou - LOST_PAPER_PENALTY * lostShare);
    }, 0);
  return shortlist
    .map(({ candidate, outline }) => ({ candidate, score: computeExpectedScore(outline) }))
    .reduce((best, entry) => (entry.score > best.score ? entry : best)).candidate;
}
