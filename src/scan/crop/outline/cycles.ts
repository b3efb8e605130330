import type { Point, Size } from '../../../model/geometry';
import { getSampleIndex, type LineProfile } from './line-profiles';
import { intersectLines } from '../../../model/polygon';

/** A clockwise turn from one line onto another. Four turns that close a cycle make a quad. */
export interface Turn {
  nextLineIndex: number;
  /** The sample indices of the corner on the line that ends there and on the one that starts. */
  endIndex: number;
  startIndex: number;
  /** The sum over a quad's four turns equals the sum of its four sides' scores. */
  score: number;
}

/** A side's score is this value at its end minus this value at its start. */
export type GetPrefixScore = (profile: LineProfile, sampleIndex: number) => number;

/** Corners are between 50° and 130°. */
const MIN_TURN_SINE = 0.76;
/** How far outside the photo a corner may lie, as a fraction of the photo's side. */
const MAX_OVERSHOOT = 0.3;
const MIN_SIDE_SAMPLES = 3;

function isNearPhoto({ x, y }: Point, { width, height }: Size): boolean {
  return Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) <= 0.5 + MAX_OVERSHOOT;
}

/** For each line, the turns that leave it. */
export function listTurns(
  profiles: LineProfile[],
  size: Size,
  getPrefixScore: GetPrefixScore,
): Turn[][] {
  return profiles.map((profile) => {
    const turns: Turn[] = [];
    profiles.forEach((next, nextLineIndex) => {
      if (profile.normalX * next.normalY - profile.normalY * next.normalX < MIN_TURN_SINE) return;
      const corner = intersectLines(profile, next);
      if (!isNearPhoto(corner, size)) return;
      const endIndex = getSampleIndex(profile, corner);
      const startIndex = getSampleIndex(next, corner);
      const score = getPrefixScore(profile, endIndex) - getPrefixScore(next, startIndex);
      turns.push({ nextLineIndex, endIndex, startIndex, score });
    });
    return turns;
  });
}

/** Returns the `maxCount` cycles of four turns with the highest scores. */
export function findBestCycles(
  profiles: LineProfile[],
  turnsByLine: Turn[][],
  maxCount: number,
): Turn[][] {
  const cycles: { turns: Turn[]; score: number }[] = [];
  let minScore = -Infinity;
  const canFollow = (turn: Turn, next: Turn) =>
    (next.endIndex - turn.startIndex) * profiles[turn.nextLineIndex]!.direction >= MIN_SIDE_SAMPLES;
  const insertIfValid = (turns: Turn[], score: number) => {
    if (!turns.every((turn, index) => canFollow(turn, turns[(index + 1) % 4]!))) return;
    const index = cycles.findIndex((cycle) => cycle.score < score);
    cycles.splice(index === -1 ? cycles.length : index, 0, { turns, score });
    if (cycles.length > maxCount) minScore = cycles.pop()!.score;
  };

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
          if (score > minScore) insertIfValid([first, second, third, fourth], score);
        }
      }
    }
  });
  return cycles.map(({ turns }) => turns);
}
