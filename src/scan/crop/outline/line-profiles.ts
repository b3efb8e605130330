import type { Point } from '../../../model/geometry';
import type { Evidence } from '../maps/evidence';
import { BLOCK_SIDE, type Plane } from '../grid';
import { createRowIntegral } from './interior';
import { getImageCorners, getSides, type Line } from '../../../model/polygon';

export const SIDE_MEASURES = [
  'edge',
  'lightnessStep',
  'hueStep',
  'innerPaper',
  'outerPaper',
  'innerText',
  'outerText',
  'crossedInk',
] as const;

const MEASURES = [
  ...SIDE_MEASURES,
  'visibleLength',
  // By Green's theorem, the sum of these over a polygon's sides is a sum over its interior.
  'enclosedArea',
  'enclosedPaper',
  'enclosedPrint',
] as const;

export type Measure = (typeof MEASURES)[number];
type PrefixSums = Record<Measure, Plane>;

/** A directed line with prefix sums along it, so that any segment is measured in constant time. */
export interface LineProfile extends Line {
  isBorder: boolean;
  /** -1 if the prefix sums run against the line's direction. */
  direction: 1 | -1;
  /** The index in the prefix sums of the line's point nearest to (0, 0). */
  originIndex: number;
  sampleCount: number;
  sums: PrefixSums;
}

// Distances are in cells. Colours and maps are read at these distances on each side of the line.
const SAMPLE_SPACING = 2;
const COLOR_DISTANCE = 1.5;
const REGION_DISTANCE = 3.5;
/** Relative to the photo's diagonal, since a corner may lie outside the photo. */
const PROFILE_LENGTH = 1.4;
// The inputs at which the saturating measures reach 0.5.
const HALF_EDGE_MAGNITUDE = 0.04;
const HALF_COLOR_STEP = 0.2;

function accumulateInPlace(plane: Plane): void {
  for (let index = 0, sum = 0, count = plane.length; index < count; index++) {
    sum += plane[index]!;
    plane[index] = sum;
  }
}

function createProfiler({ cells, gradients, blocks, text, paper, print }: Evidence) {
  const { width, height, lightness, redness, yellowness } = cells;
  const { xComponents, yComponents, magnitudes } = gradients;
  const integratePaper = createRowIntegral(paper, blocks);
  const integratePrint = createRowIntegral(print, blocks);
  const sampleCount = Math.ceil((PROFILE_LENGTH * Math.hypot(width, height)) / SAMPLE_SPACING);

  /** The index of the nearest square of `side` cells that is in the photo. */
  const getIndex = (x: number, y: number, side: number) => {
    const column = x < 0 ? 0 : x < width ? x : width - 1;
    const row = y < 0 ? 0 : y < height ? y : height - 1;
    return ((row / side) | 0) * (width / side) + ((column / side) | 0);
  };

  return (line: Line, isBorder: boolean): LineProfile => {
    const { normalX, normalY, offset } = line;
    const originIndex = sampleCount / 2 - (normalY * width - normalX * height) / 2 / SAMPLE_SPACING;
    const sums = Object.fromEntries(
      MEASURES.map((measure) => [measure, new Float32Array(sampleCount + 1)]),
    ) as PrefixSums;
    for (let index = 1; index <= sampleCount; index++) {
      const position = (index - 0.5 - originIndex) * SAMPLE_SPACING;
      const x = normalX * offset + normalY * position;
      const y = normalY * offset - normalX * position;
      if (y < 0 || y > height) continue;

      const blockX = (x < 0 ? 0 : x < width ? x : width) / BLOCK_SIDE;
      const rowHeight = (-normalX * SAMPLE_SPACING) / BLOCK_SIDE;
      const row = Math.min(blocks.height - 1, Math.floor(y / BLOCK_SIDE));
      sums.enclosedArea[index] = rowHeight * blockX;
      sums.enclosedPaper[index] = rowHeight * integratePaper(row, blockX);
      sums.enclosedPrint[index] = rowHeight * integratePrint(row, blockX);
      if (x < 0 || x > width) continue;

      const innerBlock = getIndex(
        x + normalX * REGION_DISTANCE,
        y + normalY * REGION_DISTANCE,
        BLOCK_SIDE,
      );
      const outerBlock = getIndex(
        x - normalX * REGION_DISTANCE,
        y - normalY * REGION_DISTANCE,
        BLOCK_SIDE,
      );
      sums.visibleLength[index] = 1;
      sums.innerPaper[index] = paper[innerBlock]!;
      sums.outerPaper[index] = paper[outerBlock]!;
      sums.innerText[index] = text[innerBlock]!;
      sums.outerText[index] = text[outerBlock]!;
      if (isBorder) continue;

      const cell = getIndex(x, y, 1);
      const inner = getIndex(x + normalX * COLOR_DISTANCE, y + normalY * COLOR_DISTANCE, 1);
      const outer = getIndex(x - normalX * COLOR_DISTANCE, y - normalY * COLOR_DISTANCE, 1);
      const magnitude = magnitudes[cell]! + 1e-6;
      const cosine = (xComponents[cell]! * normalX + yComponents[cell]! * normalY) / magnitude;
      const lightnessStep = lightness[inner]! - lightness[outer]!;
      const hueStep = Math.hypot(
        redness[inner]! - redness[outer]!,
        yellowness[inner]! - yellowness[outer]!,
      );
      sums.edge[index] = (cosine ** 4 * magnitude) / (magnitude + HALF_EDGE_MAGNITUDE);
      sums.lightnessStep[index] = lightnessStep / (Math.abs(lightnessStep) + HALF_COLOR_STEP);
      sums.hueStep[index] = hueStep / (hueStep + HALF_COLOR_STEP);
      sums.crossedInk[index] = cells.ink[cell]!;
    }
    Object.values(sums).forEach(accumulateInPlace);
    return { normalX, normalY, offset, isBorder, direction: 1, originIndex, sampleCount, sums };
  };
}

function reverseProfile(profile: LineProfile): LineProfile {
  const { normalX, normalY, offset, sums } = profile;
  return {
    ...profile,
    normalX: -normalX,
    normalY: -normalY,
    offset: -offset,
    direction: -1,
    sums: {
      ...sums,
      lightnessStep: sums.lightnessStep.map((sum) => -sum),
      innerPaper: sums.outerPaper,
      outerPaper: sums.innerPaper,
      innerText: sums.outerText,
      outerText: sums.innerText,
    },
  };
}

/** Returns the photo's four borders, clockwise from the top, then each line in both directions. */
export function profileLines(lines: Line[], evidence: Evidence): LineProfile[] {
  const profileLine = createProfiler(evidence);
  const borders = getSides(getImageCorners(evidence.cells)).map((line) => profileLine(line, true));
  const edges = lines.map((line) => profileLine(line, false));
  return [...borders, ...edges, ...edges.map(reverseProfile)];
}

/** The index in the prefix sums of `point`, which lies on the line. */
export function getSampleIndex(profile: LineProfile, { x, y }: Point): number {
  const position = profile.direction * (profile.normalY * x - profile.normalX * y);
  const index = Math.round(profile.originIndex + position / SAMPLE_SPACING);
  return Math.min(profile.sampleCount, Math.max(0, index));
}
