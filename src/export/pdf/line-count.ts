const SPACE_WIDTH_EM = 0.35;

/** Upper bounds for the sans-serif fonts of phones and desktops, bold included. */
function getCharacterWidthEm(character: string): number {
  if (character > '\u07ff') return 1.4;
  if (character > '~' || 'mwMW@%'.includes(character)) return 1.1;
  if ("fijlt.,:;'!/-()".includes(character)) return 0.45;
  return (character >= 'a' && character <= 'z') || (character >= '0' && character <= '9')
    ? 0.7
    : 0.85;
}

/**
 * The most lines that `text` can need in a box `width` pixels wide. The print engine can't be asked
 * to measure, so pages are filled by this estimate.
 */
export function estimateLineCount(text: string, width: number, fontSize: number): number {
  const maxLineWidthEm = width / fontSize;
  let lineCount = 1;
  let lineWidthEm = 0;
  for (const word of text.split(/[ \t\r\n]+/)) {
    const widthsEm = Array.from(word, getCharacterWidthEm);
    const wordWidthEm = widthsEm.reduce((sum, widthEm) => sum + widthEm, 0);
    if (lineWidthEm > 0 && lineWidthEm + wordWidthEm > maxLineWidthEm) {
      lineCount += 1;
      lineWidthEm = 0;
    }
    // A word that is longer than a line breaks between characters.
    for (const widthEm of widthsEm) {
      if (lineWidthEm + widthEm > maxLineWidthEm) {
        lineCount += 1;
        lineWidthEm = 0;
      }
      lineWidthEm += widthEm;
    }
    lineWidthEm += SPACE_WIDTH_EM;
  }
  return lineCount;
}
