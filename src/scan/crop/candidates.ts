import type { Point, Quad, Size } from '../../model/geometry';
import { findEdgeLines } from './edge-lines';
import { findEdgePoints } from './edge-points';
import type { Evidence } from './evidence';
import { sumPlane } from './grid';
import { getSampleIndex, profileLines, type LineProfile } from './line-profiles';
import { intersectLines, intersectSides } from './polygon';

/** The part of a line between two indices of its prefix sums. */
export interface Segment {
  profile: LineProfile;
  startIndex: number;
  endIndex: number;
}

/** A possible outline of the receipt, in cells. A corner may lie outside the photo. */
export interface Candidate {
  corners: Quad;
  sides: Segment[];
}

/** A clockwise turn from one line onto another. */
interface Turn {
  nextLineIndex: number;
  /** The sample indices of the corner on the line that ends there and on the one that starts. */
  endIndex: number;
  startIndex: number;
  /** The sum over a quad's four turns is its preliminary score. */
  score: number;
}

interface Cycle {
  turns: Turn[];
  score: number;
}

const MAX_CANDIDATE_COUNT = 40;
/** Corners are between 50° and 130°. */
const MIN_TURN_SINE = 0.76;
/** How far outside the photo a corner may lie, as a fraction of the photo's side. */
const MAX_OVERSHOOT = 0.2;
const MIN_SIDE_SAMPLES = 3;
const EDGE_WEIGHT = 0.12;
const NEUTRAL_EDGE_STRENGTH = 0.4;

function isNearPhoto({ x, y }: Point, { width, height }: Size): boolean {
  return Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) <= 0.5 + MAX_OVERSHOOT;
}

/** For each line, the turns that leave it. */
function listTurns(profiles: LineProfile[], { cells, paper }: Evidence): Turn[][] {
  const edgeWeight = EDGE_WEIGHT * Math.sqrt(sumPlane(paper));
  // Rewards enclosed paper and sides on edges; penalises enclosed background and sides on none.
  const getPrefixScore = ({ sums, direction, isBorder }: LineProfile, index: number) => {
    const regionScore = 2 * sums.enclosedPaper[index]! - sums.enclosedArea[index]!;
    if (isBorder) return regionScore;
    const edgeScore = sums.edge[index]! - NEUTRAL_EDGE_STRENGTH * sums.visibleLength[index]!;
    return regionScore + direction * edgeWeight * edgeScore;
  };
  return profiles.map((profile) => {
    const turns: Turn[] = [];
    profiles.forEach((next, nextLineIndex) => {
      if (profile.normalX * next.normalY - profile.normalY * next.normalX < MIN_TURN_SINE) return;
      const corner = intersectLines(profile, next);
      if (!isNearPhoto(corner, cells)) return;
      const endIndex = getSampleIndex(profile, corner);
      const startIndex = getSampleIndex(next, corner);
      const score = getPrefixScore(profile, endIndex) - getPrefixScore(next, startIndex);
      turns.push({ nextLineIndex, endIndex, startIndex, score });
    });
    return turns;
  });
}

/** Returns the closed paths of four turns with the highest scores, best first. */
function findBestCycles(profiles: LineProfile[], turnsByLine: Turn[][]): Cycle[] {
  const cycles: Cycle[] = [];
  let minScore = -Infinity;
  const insertCycle = (cycle: Cycle) => {
    const index = cycles.findIndex(({ score }) => score < cycle.score);
    cycles.splice(index === -1 ? cycles.length : index, 0, cycle);
    if (cycles.length > MAX_CANDIDATE_COUNT) minScore = cycles.pop()!.score;
  };
  const canFollow = (turn: Turn, next: Turn) =>
    (next.endIndex - turn.startIndex) * profiles[turn.nextLineIndex]!.direction >= MIN_SIDE_SAMPLES;

  // Each cycle is visited once, from its line with the lowest index.
  turnsByLine.forEach((firstTurns, lineIndex) => {
    const closingTurns = turnsByLine.map((turns) =>
      turns.find((turn) => turn.nextLineIndex === lineIndex),
    );
    for (const first of firstTurns) {
      if (first.nextLineIndex < lineIndex) continue;
      for (const second of turnsByLine[first.nextLineIndex]!) {
        if (second.nextLineIndex < lineIndex || !canFollow(first, second)) continue;
        for (const third of turnsByLine[second.nextLineIndex]!) {
          const fourth = closingTurns[third.nextLineIndex];
          if (!fourth || third.nextLineIndex < lineIndex) continue;
          const score = first.score + second.score + third.score + fourth.score;
          if (
            score > minScore &&
            canFollow(second, third) &&
            canFollow(third, fourth) &&
            canFollow(fourth, first)
          ) {
            insertCycle({ turns: [first, second, third, fourth], score });
          }
        }
      }
    }
  });
  return cycles;
}

function createCandidate(turns: Turn[], profiles: LineProfile[]): Candidate {
  const sides = turns.map(({ nextLineIndex, startIndex }, index) => ({
    profile: profiles[nextLineIndex]!,
    startIndex,
    endIndex: turns[(index + 1) % 4]!.endIndex,
  }));
  return { sides, corners: intersectSides(sides.map(({ profile }) => profile)) };
}

/** Returns the whole photo, then the most promising quads made of edge lines and photo borders. */
export function proposeCandidates(evidence: Evidence): Candidate[] {
  const profiles = profileLines(findEdgeLines(findEdgePoints(evidence), evidence.cells), evidence);
  const turnsByLine = listTurns(profiles, evidence);
  const isOntoBorder = (turn: Turn) => profiles[turn.nextLineIndex]!.isBorder;
  const wholePhoto = turnsByLine.slice(0, 4).map((turns) => turns.find(isOntoBorder)!);
  const crops = findBestCycles(profiles, turnsByLine)
    .map(({ turns }) => turns)
    .filter((turns) => !turns.every(isOntoBorder));
  return [wholePhoto, ...crops].map((turns) => createCandidate(turns, profiles));
}
