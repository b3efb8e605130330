/** Letters whose accent or ligature Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** Latin, Greek and Cyrillic accents, and the optional vowel points of Hebrew and Arabic. */
const ACCENT_MARKS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]/g;

/** Removes letter case in every script. The upper-case step maps ß to ss. */
export function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ').normalize('NFC');
}

/** Removes letter case and accents, for search. SQLite itself folds ASCII only. */
export function foldText(text: string): string {
  return foldCase(text.normalize('NFKD').replace(ACCENT_MARKS, '')).replace(
    /[øłđħæœ’]/g,
    (letter) => BASE_LETTERS[letter] ?? letter,
  );
}
