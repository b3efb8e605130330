import type { Size } from '../../../model/geometry';
import type { EdgePoint } from './edge-points';
import { fitLine } from './fit-line';
import type { Line } from '../../../model/polygon';

const MAX_LINE_COUNT = 20;
const ANGLE_COUNT = 60;
/** A point votes for this many angles on each side of its own. */
const ANGLE_SPREAD = 4;
const OFFSET_STEP = 2;
const MIN_VOTES = 1;
const MAX_PEAK_COUNT = 300;
const MAX_INLIER_DISTANCE = 1.4;
const MIN_INLIER_COSINE = 0.85;

const ANGLES = Array.from({ length: ANGLE_COUNT }, (_, index) => (index * Math.PI) / ANGLE_COUNT);
const COSINES = ANGLES.map(Math.cos);
const SINES = ANGLES.map(Math.sin);

/** A Hough accumulator: one row of offsets for each angle. */
interface Accumulator {
  votes: Float32Array;
  offsetCount: number;
}

function addVotes({ votes, offsetCount }: Accumulator, points: EdgePoint[], sign: 1 | -1): void {
  const { round } = Math;
  const zeroOffsetIndex = offsetCount / 2;
  for (const { x, y, weight, normalX, normalY } of points) {
    const center = round((Math.atan2(normalY, normalX) / Math.PI + 2) * ANGLE_COUNT);
    for (let step = center - ANGLE_SPREAD; step <= center + ANGLE_SPREAD; step++) {
      const angleIndex = step % ANGLE_COUNT;
      const offset = x * COSINES[angleIndex]! + y * SINES[angleIndex]!;
      votes[angleIndex * offsetCount + zeroOffsetIndex + round(offset / OFFSET_STEP)]! +=
        sign * weight;
    }
  }
}

function findPeakBins({ votes }: Accumulator): number[] {
  const bins: number[] = [];
  for (let bin = votes.length - 2; bin > 0; bin--) {
    const count = votes[bin]!;
    if (count >= MIN_VOTES && count >= votes[bin - 1]! && count > votes[bin + 1]!) bins.push(bin);
  }
  return bins.sort((a, b) => votes[b]! - votes[a]!).slice(0, MAX_PEAK_COUNT);
}

function getBinLine({ offsetCount }: Accumulator, bin: number): Line {
  const angleIndex = Math.floor(bin / offsetCount);
  const offset = ((bin % offsetCount) - offsetCount / 2) * OFFSET_STEP;
  return { normalX: COSINES[angleIndex]!, normalY: SINES[angleIndex]!, offset };
}

function selectInliers(points: EdgePoint[], line: Line, maxDistance: number): EdgePoint[] {
  const { normalX, normalY, offset } = line;
  return points.filter((point) => {
    const distance = normalX * point.x + normalY * point.y - offset;
    if (distance > maxDistance || distance < -maxDistance) return false;
    return Math.abs(normalX * point.normalX + normalY * point.normalY) >= MIN_INLIER_COSINE;
  });
}

/** Returns the straight lines through `points`, strongest first. Each point supports one line. */
export function findEdgeLines(points: EdgePoint[], { width, height }: Size): Line[] {
  const offsetCount = 2 * Math.ceil(Math.hypot(width, height) / OFFSET_STEP + 1);
  const votes = new Float32Array(ANGLE_COUNT * offsetCount);
  const accumulator = { votes, offsetCount };
  addVotes(accumulator, points, 1);

  const lines: Line[] = [];
  const usedPoints = new Set<EdgePoint>();
  let peakBins = findPeakBins(accumulator);
  while (peakBins.length > 0 && lines.length < MAX_LINE_COUNT) {
    const bestBin = peakBins.reduce((best, bin) => (votes[bin]! > votes[best]! ? bin : best));
    const binLine = getBinLine(accumulator, bestBin);
    const nearPoints = selectInliers(points, binLine, 3 * MAX_INLIER_DISTANCE).filter(
      (point) => !usedPoints.has(point),
    );
    const firstFit = fitLine(selectInliers(nearPoints, binLine, MAX_INLIER_DISTANCE));
    const inliers = selectInliers(nearPoints, firstFit, MAX_INLIER_DISTANCE);
    if (inliers.length > 2) lines.push(fitLine(inliers));
    inliers.forEach((point) => usedPoints.add(point));
    addVotes(accumulator, inliers, -1);
    peakBins = peakBins.filter((bin) => bin !== bestBin && votes[bin]! >= MIN_VOTES);
  }
  return lines;
}
