const LETTERS_BY_DIGIT = { 0: 'odqcgu', 1: 'li', 2: 'z', 5: 's', 8: 'b' };
const DIGIT_BY_LETTER = new Map(
  Object.entries(LETTERS_BY_DIGIT).flatMap(([digit, letters]) =>
    [...letters].map((letter) => [letter, digit] as const),
  ),
);
const MISREAD_POSITIONS = [
  /(?<=\d[.,/-]?)(?:[oli]{1,2}(?=[.,/-]?\d)|[dqz](?=\d[\d/-]))/, // Inside a number: `1O.50`
  /(?<=[\do][.,])(?:[\dolisb]{2}|[cdgqu][\do]|[0o][cdqu])(?![a-z\d.])/, // In its decimals: `3.2S`
  /(?<=^|[^a-z]|rm)[olibz](?=\d*[.,/]\d\d)/, // At its start: `O.47`
];
const MISREAD_DIGITS = new RegExp(MISREAD_POSITIONS.map(({ source }) => source).join('|'), 'g');

/** Replaces the letters that OCR made of digits. The result has the length of `foldedText`. */
export function repairDigits(foldedText: string): string {
  return foldedText.replace(MISREAD_DIGITS, (letters) =>
    letters.replace(/[a-z]/g, (letter) => DIGIT_BY_LETTER.get(letter) ?? letter),
  );
}
