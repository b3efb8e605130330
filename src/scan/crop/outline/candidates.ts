import type { Quad } from '../../../model/geometry';
import { findBestCycles, listTurns, type GetPrefixScore, type Turn } from './cycles';
import { findEdgeLines } from './edge-lines';
import { findEdgePoints } from './edge-points';
import type { Evidence } from '../maps/evidence';
import { sumPlane } from '../grid';
import { createInteriorMeter, type Interior } from './interior';
import { profileLines, type LineProfile } from './line-profiles';
import { intersectSides } from '../../../model/polygon';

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
  interior: Interior;
}

/** What a quad gains for each block of paper inside it, and loses for each block of any kind. */
interface Search {
  paperWeight: number;
  areaWeight: number;
  /** Enclosing all the print gains this times the paper's area. */
  printWeight: number;
  candidateCount: number;
}

/** The paper map is taken as right, as too large (a white table) and as too small (a shadow). */
const SEARCHES: Search[] = [
  { paperWeight: 2, areaWeight: 1, printWeight: 0, candidateCount: 30 },
  { paperWeight: 0, areaWeight: 0.3, printWeight: 1, candidateCount: 15 },
  { paperWeight: 1, areaWeight: 0.03, printWeight: 1, candidateCount: 15 },
];
const EDGE_WEIGHT = 0.12;
/** A side gains where its edge is stronger than this, and loses elsewhere. */
const NEUTRAL_EDGE_STRENGTH = 0.4;

function createScorer(search: Search, { paper, print }: Evidence): GetPrefixScore {
  const paperArea = sumPlane(paper);
  const edgeWeight = EDGE_WEIGHT * Math.sqrt(paperArea);
  const printWeight = (search.printWeight * paperArea) / (sumPlane(print) || 1);
  return ({ sums, direction, isBorder }, index) => {
    const regionScore =
      search.paperWeight * sums.enclosedPaper[index]! +
      printWeight * sums.enclosedPrint[index]! -
      search.areaWeight * sums.enclosedArea[index]!;
    if (isBorder) return regionScore;
    const edgeScore = sums.edge[index]! - NEUTRAL_EDGE_STRENGTH * sums.visibleLength[index]!;
    return regionScore + direction * edgeWeight * edgeScore;
  };
}

function listSegments(turns: Turn[], profiles: LineProfile[]): Segment[] {
  return turns.map(({ nextLineIndex, startIndex }, index) => ({
    profile: profiles[nextLineIndex]!,
    startIndex,
    endIndex: turns[(index + 1) % 4]!.endIndex,
  }));
}

/** Returns the whole photo, then the most promising quads made of edge lines and photo borders. */
export function proposeCandidates(evidence: Evidence): Candidate[] {
  const profiles = profileLines(findEdgeLines(findEdgePoints(evidence), evidence.cells), evidence);
  const searchCycles = (lines: LineProfile[], search: Search) =>
    findBestCycles(
      lines,
      listTurns(lines, evidence.cells, createScorer(search, evidence)),
      search.candidateCount,
    );
  const borders = profiles.filter(({ isBorder }) => isBorder);
  const cycles = [
    ...searchCycles(borders, SEARCHES[0]!),
    ...SEARCHES.flatMap((search) => searchCycles(profiles, search)),
  ];
  const uniqueCycles = new Map(
    cycles.map((turns) => [turns.map((turn) => turn.nextLineIndex).join(), turns]),
  );
  const measureInterior = createInteriorMeter(evidence);
  return [...uniqueCycles.values()].map((turns) => {
    const sides = listSegments(turns, profiles);
    const lines = sides.map(({ profile }) => profile);
    return { sides, corners: intersectSides(lines), interior: measureInterior(lines) };
  });
}
