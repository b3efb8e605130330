import { getDistance, getFrameCorners, type Frame } from '../../../model/geometry';
import type { RecognizedLine } from '../../../model/recognized-text';

export type FramedLine = RecognizedLine & { frame: Frame };

/** The position that a line would have on flat, upright paper, in pixels. */
export interface FlatLine {
  line: FramedLine;
  left: number;
  right: number;
  centerY: number;
  height: number;
}

interface SlopedLine extends FlatLine {
  slope: number;
  /** How reliable `slope` is: the box around a short word says little about its direction. */
  slopeWeight: number;
}

const MIN_SLOPED_ASPECT_RATIO = 2.5;
const MAX_SLOPED_ASPECT_RATIO = 14;
/** The lines above and below a line whose slopes estimate the curl of the paper there. */
const NEIGHBOR_COUNT = 12;
/** In line heights. A neighbour this far away counts half. */
const NEIGHBOR_HALF_DISTANCE = 3;
/** The weight of the assumption that the paper is flat. */
const FLAT_PRIOR_WEIGHT = 10;

function measureLine(line: FramedLine) {
  const [topLeft, topRight, bottomRight, bottomLeft] =
    line.cornerPoints ?? getFrameCorners(line.frame);
  const start = { x: (topLeft.x + bottomLeft.x) / 2, y: (topLeft.y + bottomLeft.y) / 2 };
  const end = { x: (topRight.x + bottomRight.x) / 2, y: (topRight.y + bottomRight.y) / 2 };
  const width = getDistance(start, end);
  const sideLengths = getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight);
  const height = Math.max(1, sideLengths / 2);
  const aspectRatio = Math.min(MAX_SLOPED_ASPECT_RATIO, width / height);
  return {
    line,
    center: { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
    width,
    height,
    angle: Math.atan2(end.y - start.y, end.x - start.x),
    slopeWeight: Math.max(0, aspectRatio - MIN_SLOPED_ASPECT_RATIO) ** 2,
  };
}

/** `a` − `b`, from −π to π. */
function subtractAngles(a: number, b: number): number {
  return Math.atan2(Math.sin(a - b), Math.cos(a - b));
}

/** The weighted median, taken around the mean direction because angles wrap on an inverted page. */
function findMedianAngle(lines: { angle: number; width: number; slopeWeight: number }[]): number {
  const meanAngle = Math.atan2(
    lines.reduce((sum, { angle, width }) => sum + width * Math.sin(angle), 0),
    lines.reduce((sum, { angle, width }) => sum + width * Math.cos(angle), 0),
  );
  const deviations = lines
    .map(({ angle, slopeWeight }) => ({ angle: subtractAngles(angle, meanAngle), slopeWeight }))
    .sort((a, b) => a.angle - b.angle);
  let remainingWeight = lines.reduce((sum, line) => sum + line.slopeWeight, 0) / 2;
  for (const { angle, slopeWeight } of deviations) {
    remainingWeight -= slopeWeight;
    if (remainingWeight < 0) return meanAngle + angle;
  }
  return meanAngle;
}

function removeSkew(lines: FramedLine[]): SlopedLine[] {
  const measuredLines = lines.map(measureLine);
  const pageAngle = findMedianAngle(measuredLines);
  const cosine = Math.cos(pageAngle);
  const sine = Math.sin(pageAngle);
  return measuredLines.map(({ line, center, width, height, angle, slopeWeight }) => {
    const centerX = center.x * cosine + center.y * sine;
    const isAcrossPage = Math.abs(subtractAngles(angle, pageAngle)) > Math.PI / 12;
    return {
      line,
      left: centerX - width / 2,
      right: centerX + width / 2,
      centerY: center.y * cosine - center.x * sine,
      height,
      slope: isAcrossPage ? 0 : Math.tan(angle - pageAngle),
      slopeWeight: isAcrossPage ? 0 : slopeWeight,
    };
  });
}

function estimateLocalSlope(line: SlopedLine, neighbors: SlopedLine[]): number {
  let slopeSum = 0;
  let weightSum = FLAT_PRIOR_WEIGHT;
  for (const neighbor of neighbors) {
    const distance = (neighbor.centerY - line.centerY) / (line.height * NEIGHBOR_HALF_DISTANCE);
    const weight = neighbor.slopeWeight / (1 + distance * distance);
    slopeSum += weight * neighbor.slope;
    weightSum += weight;
  }
  return slopeSum / weightSum;
}

/** Undoes the rotation of the page, then its curl and perspective. Sorted from top to bottom. */
export function flattenPage(lines: FramedLine[]): FlatLine[] {
  const slopedLines = removeSkew(lines).sort((a, b) => a.centerY - b.centerY);
  const pageCenterX =
    slopedLines.reduce((sum, { left, right }) => sum + (left + right) / 2, 0) / lines.length;
  return slopedLines
    .map((slopedLine, index) => {
      const { line, left, right, centerY, height } = slopedLine;
      const firstIndex = Math.max(0, index - NEIGHBOR_COUNT);
      const neighbors = slopedLines.slice(firstIndex, index + NEIGHBOR_COUNT + 1);
      const drift = estimateLocalSlope(slopedLine, neighbors) * ((left + right) / 2 - pageCenterX);
      return { line, left, right, centerY: centerY - drift, height };
    })
    .sort((a, b) => a.centerY - b.centerY);
}
