// The model was trained mostly on Chinese and rarely ranks a space first, so in a wide gap a small
// probability counts. Inside a number the bar is higher, since a false space would split an amount.
const WIDE_GAP_THRESHOLD = 0.02;
const NUMERIC_THRESHOLD = 0.15;
const NARROW_GAP_THRESHOLD = 0.4;
/** Relative to the line's mean distance between glyphs. */
const MIN_WIDE_GAP_RATIO = 1.25;

export interface Glyph {
  character: string;
  /** What lies between the previous glyph and this one. A step is one column of the model's output. */
  gap: { stepCount: number; spaceProbability: number };
}

function getSpaceThreshold(characterPair: string, isWideGap: boolean): number {
  if (/^[\d.,:/-]{2}$/.test(characterPair)) return NUMERIC_THRESHOLD;
  const isInsideWord = /^(\p{L}\p{Ll}|\p{Lu}{2}|.'|'.)$/u.test(characterPair);
  return isInsideWord && !isWideGap ? NARROW_GAP_THRESHOLD : WIDE_GAP_THRESHOLD;
}

/** Joins the glyphs of one line, with spaces between its words. */
export function joinGlyphs([firstGlyph, ...otherGlyphs]: Glyph[]): string {
  const stepCountSum = otherGlyphs.reduce((sum, { gap }) => sum + gap.stepCount, 0);
  const minWideStepCount = (MIN_WIDE_GAP_RATIO * stepCountSum) / otherGlyphs.length;
  let text = firstGlyph?.character ?? '';
  for (const { character, gap } of otherGlyphs) {
    const threshold = getSpaceThreshold(
      text.slice(-1) + character,
      gap.stepCount >= minWideStepCount,
    );
    text += gap.spaceProbability > threshold ? ` ${character}` : character;
  }
  return text;
}
