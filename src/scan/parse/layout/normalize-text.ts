import { foldText } from '../../../model/fold-text';
import { normalizeDigits } from '../../../model/normalize-digits';

/** Longer than any printed line. It bounds the work of every regular expression. */
const MAX_LINE_LENGTH = 300;
const NON_ASCII = /[^\t -~]/;
const UNPRINTABLE = /[®™©]|(?!\s)[\p{Cc}\p{Cf}\p{Co}\p{Cs}]/gu;
/** Lower case only: tills print a capital F as a tax flag. */
const MISREAD_POUND_SIGN = /(?<=^|\s)f(?=\d+\.\d\d)/g;

const foldedCharacters = new Map<string, string>();

/** Truncates `text`, drops unprintable characters, and normalises pound signs and full-width forms. */
export function cleanLine(text: string): string {
  const line = text.trim().slice(0, MAX_LINE_LENGTH).replace(MISREAD_POUND_SIGN, '£');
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
