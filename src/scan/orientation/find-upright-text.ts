import type { PageText, RecognizedLine } from '../../model/recognized-text';

/** Upside down comes first, since sideways text usually shows in the lines' geometry. */
const ROTATIONS_TO_TRY = [2, 1, 3];
/** Text that is read upside down yields letters and digits, but hardly any of these. */
const AMOUNT_DATE_OR_TIME = /\d[.,]\d{2,3}(?!\d)|\d[/-]\d\d?[/-]\d\d|\d:[0-5]\d(?!\d)|[¥$€£]\s?\d/g;
const WORD = /\b(?:[A-Z]{4,}|[A-Z]?[a-z]{4,})\b/g;
const NUMBER_WEIGHT = 4;
const MIN_LEGIBLE_NUMBER_COUNT = 3;
/** A rotation is applied only if its text scores this many times the unrotated text. */
const MIN_SCORE_RATIO = 1.5;
const MIN_ROTATED_SCORE = 4;

export interface UprightText {
  /** The clockwise quarter turns that make the page upright. */
  quarterTurns: number;
  /** The text of the page after those turns. */
  pageText: PageText;
}

/** The clockwise quarter turns that would make `line` read from left to right. */
function getLineCorrection({ cornerPoints }: RecognizedLine): number {
  if (!cornerPoints) return 0;
  const [start, end] = cornerPoints;
  const lineTurns = Math.round(Math.atan2(end.y - start.y, end.x - start.x) / (Math.PI / 2));
  return (4 - lineTurns) % 4;
}

/** Rates the lines that `quarterTurns` would make upright by how much they resemble a receipt. */
function rateText({ lines }: PageText, quarterTurns = 0) {
  const text = lines
    .filter((line) => getLineCorrection(line) === quarterTurns)
    .map((line) => line.text)
    .join('\n');
  const numberCount = text.match(AMOUNT_DATE_OR_TIME)?.length ?? 0;
  const wordCount = text.match(WORD)?.length ?? 0;
  return { numberCount, score: numberCount * NUMBER_WEIGHT + wordCount };
}

function isClearlyUpright(pageText: PageText): boolean {
  const { numberCount, score } = rateText(pageText);
  return (
    numberCount >= MIN_LEGIBLE_NUMBER_COUNT &&
    ROTATIONS_TO_TRY.every((quarterTurns) => rateText(pageText, quarterTurns).score < score)
  );
}

/**
 * Reads a page in as few rotations as it takes to find the upright one. An engine that reads rotated
 * text points to it with the lines' corners. With any other, the rotations are tried in turn.
 */
export async function findUprightText(
  recognizeRotated: (quarterTurns: number) => Promise<PageText>,
): Promise<UprightText> {
  const unrotatedText = await recognizeRotated(0);
  let best: UprightText = { quarterTurns: 0, pageText: unrotatedText };
  let scoreToBeat = Math.max(MIN_ROTATED_SCORE, rateText(unrotatedText).score * MIN_SCORE_RATIO);
  const rotations = [...ROTATIONS_TO_TRY].sort(
    (first, second) => rateText(unrotatedText, second).score - rateText(unrotatedText, first).score,
  );
  for (const quarterTurns of rotations) {
    if (isClearlyUpright(best.pageText)) break;
    const pageText = await recognizeRotated(quarterTurns);
    const { score } = rateText(pageText);
    if (score > scoreToBeat) {
      best = { quarterTurns, pageText };
      scoreToBeat = score;
    }
  }
  return best;
}
