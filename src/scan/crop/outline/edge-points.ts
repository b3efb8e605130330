import type { Evidence } from '../maps/evidence';
import type { WeightedPoint } from './fit-line';
import { BLOCK_SIDE, blurPlane } from '../grid';

export interface EdgePoint extends WeightedPoint {
  normalX: number;
  normalY: number;
}

const MIN_MAGNITUDE = 0.02;
const NOISE_MAGNITUDE = 0.012;
const HALF_WEIGHT_MAGNITUDE = 0.07;
const MIN_WEIGHT = 0.04;
const MAX_POINT_COUNT = 900;

/** About 1 where half of the surroundings is paper; less within the paper, and among text. */
function computeRelevance(paperShare: number, text: number): number {
  return (2 * Math.sqrt(paperShare) * (1.4 - paperShare)) / (1 + 2 * text);
}

/** Returns the cells on a ridge of the gradient, weighted up near the paper map's boundary. */
export function findEdgePoints({ gradients, blocks, paper, text }: Evidence): EdgePoint[] {
  const { width, height, magnitudes, xComponents, yComponents } = gradients;
  const relevances = blurPlane(paper, blocks, 1).map((share, index) =>
    computeRelevance(share, text[index]! * (1 - blocks.coherence[index]!)),
  );
  const points: EdgePoint[] = [];
  for (let y = 1; y < height - 1; y++) {
    const blockRowOffset = Math.floor(y / BLOCK_SIDE) * blocks.width;
    for (let x = 1, index = y * width + 1; x < width - 1; x++, index++) {
      const magnitude = magnitudes[index]!;
      if (magnitude < MIN_MAGNITUDE) continue;
      const dx = xComponents[index]!;
      const dy = yComponents[index]!;
      const stride = dx * dx > dy * dy ? 1 : width;
      const before = magnitudes[index - stride]!;
      const after = magnitudes[index + stride]!;
      if (magnitude <= before || magnitude < after) continue;
      const relevance = relevances[blockRowOffset + Math.floor(x / BLOCK_SIDE)]!;
      const excess = magnitude - NOISE_MAGNITUDE;
      const weight = (relevance * excess) / (excess + HALF_WEIGHT_MAGNITUDE);
      if (weight < MIN_WEIGHT) continue;
      // The vertex of the parabola through the three magnitudes.
      const shift = (after - before) / (2 * (2 * magnitude - before - after));
      points.push({
        x: x + 0.5 + (stride === 1 ? shift : 0),
        y: y + 0.5 + (stride === 1 ? 0 : shift),
        weight,
        normalX: dx / magnitude,
        normalY: dy / magnitude,
      });
    }
  }
  if (points.length <= MAX_POINT_COUNT) return points;
  const sortedWeights = Float64Array.from(points, ({ weight }) => weight).sort();
  const minWeight = sortedWeights[points.length - MAX_POINT_COUNT]!;
  return points.filter(({ weight }) => weight >= minWeight);
}
