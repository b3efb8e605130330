import type { Candidate, Segment } from './candidates';
import type { Plane } from '../grid';
import type { Interior } from './interior';
import { SIDE_MEASURES, type LineProfile, type Measure } from './line-profiles';

const OVERRUN_SAMPLES = 3;

function sumAlong({ profile, startIndex, endIndex }: Segment, measure: Measure): number {
  const sums = profile.sums[measure];
  return sums[endIndex]! - sums[startIndex]!;
}

function averageAlong(side: Segment, measure: Measure): number {
  return sumAlong(side, measure) / (sumAlong(side, 'visibleLength') || 1);
}

/** The mean strength of the line's edge just past `sampleIndex`, in the direction of `step`. */
function measureOverrun(profile: LineProfile, sampleIndex: number, step: number): number {
  const getSum = (distance: number) =>
    profile.sums.edge[Math.min(profile.sampleCount, Math.max(0, sampleIndex + step * distance))]!;
  return Math.abs(getSum(1 + OVERRUN_SAMPLES) - getSum(1)) / OVERRUN_SAMPLES;
}

/** Edges end at a true corner. They run on past a fold, a shadow or a printed banner. */
function describeOverruns(sides: Segment[]): number[] {
  const beforeStart = sides.map(({ profile, startIndex }) =>
    measureOverrun(profile, startIndex, -profile.direction),
  );
  const afterEnd = sides.map(({ profile, endIndex }) =>
    measureOverrun(profile, endIndex, profile.direction),
  );
  const pastBothEnds = sides.map((_, index) =>
    Math.min(afterEnd[(index + 3) % 4]!, beforeStart[(index + 1) % 4]!),
  );
  return [...summarizeSides([...beforeStart, ...afterEnd]), ...summarizeSides(pastBothEnds)];
}

/** The sum, minimum and maximum, which don't depend on the order of the sides. */
function summarizeSides(values: number[]): number[] {
  if (values.length === 0) return [0, 0, 0];
  return [values.reduce((sum, value) => sum + value), Math.min(...values), Math.max(...values)];
}

function describeShape(sides: Segment[]): number[] {
  const getCosine = (first: number, second: number) => {
    const a = sides[first]!.profile;
    const b = sides[second % 4]!.profile;
    return Math.min(1, Math.abs(a.normalX * b.normalX + a.normalY * b.normalY));
  };
  const convergenceAngles = [Math.acos(getCosine(0, 2)), Math.acos(getCosine(1, 3))];
  const hiddenShares = sides.map(
    (side) => 1 - sumAlong(side, 'visibleLength') / (side.endIndex - side.startIndex),
  );
  return [
    ...summarizeSides(sides.map((_, index) => getCosine(index, index + 1))),
    Math.min(...convergenceAngles),
    Math.max(...convergenceAngles),
    Math.max(...hiddenShares),
  ];
}

function describeSides(sides: Segment[]): number[] {
  const edges = sides.filter(({ profile }) => !profile.isBorder);
  const borders = sides.filter(({ profile }) => profile.isBorder);
  return [
    borders.length,
    Number(edges.length === 0),
    ...summarizeSides(borders.map((side) => 1 - averageAlong(side, 'innerPaper'))),
    ...describeOverruns(sides),
    ...SIDE_MEASURES.flatMap((measure) =>
      summarizeSides(edges.map((side) => averageAlong(side, measure))),
    ),
  ];
}

function describeInterior(interior: Interior): number[] {
  return [
    Math.log(interior.areaShare + 0.001),
    interior.paperDensity,
    interior.iou,
    interior.lostShare,
    // The root magnifies the loss of a single line.
    Math.sqrt(interior.lostPrintShare),
    Math.sqrt(interior.lostTextShare),
  ];
}

/** The ranking network's inputs: one plane for each feature, with one value for each candidate. */
export function extractCandidateFeatures(candidates: Candidate[]): Plane[] {
  const rows = candidates.map(({ sides, interior }) =>
    describeInterior(interior).concat(describeShape(sides), describeSides(sides)),
  );
  return rows[0]!.map((_, featureIndex) => new Float32Array(rows.map((row) => row[featureIndex]!)));
}
