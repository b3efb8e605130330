/** Code points of zero in the Arabic, Persian, Devanagari, Bengali and Thai digit sets. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? digit : String(codePoint - zero);
}

/** Converts the digits and separators of localised and full-width keypads to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Nd}/gu, convertDigit)
    .replaceAll('٫', '.')
    .replaceAll('٬', ',');
}
