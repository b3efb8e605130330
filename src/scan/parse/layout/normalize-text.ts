import { foldText } from '../../../model/fold-text';
import { normalizeDigits } from '../../../model/normalize-digits';

/** Longer than any printed line. It bounds the work of every regular expression. */
const MAX_LINE_LENGTH = 300;
const NON_ASCII = /[^\t -~]/;
const UNPRINTABLE = /[®™©]|(?!\s)[\p{Cc}\p{Cf}\p{Co}\p{Cs}]/gu;

const foldedCharacters = new Map<string, string>();

/** Truncates `text`, drops its unprintable characters and converts full-width forms to ASCII. */
export function cleanLine(text: string): string {
  const line = text.trim().slice(0, MAX_LINE_LENGTH);
  if (!NON_ASCII.test(line)) return line;
  const printableText = line
    .replace(UNPRINTABLE, '')
    .replace(/[´’‘]/g, "'")
    .replace(/[‐-―−]/g, '-');
  return normalizeDigits(printableText).slice(0, MAX_LINE_LENGTH).trim();
}

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = foldText(character)[0] ?? ' ';
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Removes case and accents one character at a time, so that offsets into `text` stay valid. */
export function foldCharacters(text: string): string {
  return text.replace(/[^\t -~]/g, foldCharacter).toLowerCase();
}

/** The folded letters and digits of `text`, for comparisons that ignore spacing. */
export function createTextKey(text: string): string {
  return foldCharacters(text).replace(/[^a-z\d\u0370-\u1fff\u3040-\ud7ff]/g, '');
}

export function countLetters(foldedText: string): number {
  return foldedText.replace(/[^a-z\u0370-\u1fff\u3040-\ud7ff]/g, '').length;
}
