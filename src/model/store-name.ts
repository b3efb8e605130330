import leven from 'leven';
import { foldText } from './fold-text';

const LEGAL_FORMS = new Set(
  'ab ag bhd bv co corp gmbh inc kg limited llc ltd oy plc pte pty sa sarl sdn srl'.split(' '),
);
const BRANCH_NUMBER = /#\s*\d+/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const LETTER_BY_DIGIT: Record<string, string> = { 0: 'o', 1: 'l', 5: 's', 8: 'b' };

/** Each group holds characters that OCR confuses, in upper or lower case. */
const CONFUSABLE_GROUPS = 'odq0 ocg ce ef hn mn mh rp rb uv vy l1 lt lj kx s5 b8'.split(' ');
/** Keys contain no `i`: `normalizeGlyphs` maps it to `l`. */
const LATIN_LETTERS = [...'abcdefghjklmnopqrstuvwxyz'];

/** In a shorter word, one different character usually makes a different name. */
const MIN_EDITABLE_WORD_LENGTH = 5;
/** Two real words of this length hardly ever differ in just one letter. */
const MIN_DISTINCTIVE_WORD_LENGTH = 10;
/** The shortest key that still matches after a letter is lost or added. */
const MIN_RESIZABLE_KEY_LENGTH = 8;
const MIN_CONTAINED_KEY_LENGTH = 4;
const MAX_ALIKE_DISTANCE_RATIO = 0.2;

/** Maps `I`, `1` and `l` to one letter, and likewise other digits inside a word. Numbers stay. */
function normalizeGlyphs(word: string): string {
  if (/^\d+$/.test(word)) return word;
  return word
    .replace(/(?<!\d)[0158]{1,2}(?!\d)/g, (digits) =>
      [...digits].map((digit) => LETTER_BY_DIGIT[digit]).join(''),
    )
    .replaceAll('i', 'l')
    .replaceAll('rn', 'm');
}

function splitKeyWords(store: string): string[] {
  const text = foldText(store).replace(BRANCH_NUMBER, '').replaceAll("'", '');
  const words = [...(text.match(WORD) ?? [])];
  while (words.length > 1 && LEGAL_FORMS.has(words.at(-1) ?? '')) words.pop();
  if (words.length > 1 && words[0] === 'the') words.shift();
  return words.map(normalizeGlyphs);
}

/**
 * Reduces a store name to what stays the same between scans: no case, accents, spacing,
 * punctuation, legal form or branch number. Keys are stored, so a change here needs a migration.
 */
export function createStoreKey(store: string): string {
  return splitKeyWords(store).join('');
}

function listReplacements(character: string, wordLength: number): string[] {
  const groups = CONFUSABLE_GROUPS.filter((group) => group.includes(character));
  const isAnyLetter =
    wordLength >= MIN_DISTINCTIVE_WORD_LENGTH && LATIN_LETTERS.includes(character);
  return [...groups.join(''), ...(isAnyLetter ? LATIN_LETTERS : [])];
}

function listSubstitutions(word: string): string[] {
  return word
    .split('')
    .flatMap((character, index) =>
      listReplacements(character, word.length).map(
        (replacement) => word.slice(0, index) + replacement + word.slice(index + 1),
      ),
    );
}

function listInsertions(word: string): string[] {
  return Array.from({ length: word.length + 1 }, (_, index) =>
    LATIN_LETTERS.map((letter) => word.slice(0, index) + letter + word.slice(index)),
  ).flat();
}

function listDeletions(word: string): string[] {
  return word
    .split('')
    .flatMap((character, index) =>
      /\d/.test(character) ? [] : word.slice(0, index) + word.slice(index + 1),
    );
}

function listWordVariants(word: string, keyLength: number): string[] {
  if (word.length < MIN_EDITABLE_WORD_LENGTH) return [];
  const canShrink = keyLength > MIN_RESIZABLE_KEY_LENGTH && word.length > MIN_EDITABLE_WORD_LENGTH;
  return [
    ...listSubstitutions(word),
    ...(keyLength >= MIN_RESIZABLE_KEY_LENGTH ? listInsertions(word) : []),
    ...(canShrink ? listDeletions(word) : []),
  ];
}

/**
 * The keys that are one OCR error away from that of `store`. Enumerating them lets a lookup probe
 * an index instead of comparing `store` with every saved name.
 */
export function listMisreadKeys(store: string): string[] {
  const words = splitKeyWords(store);
  const keyLength = words.join('').length;
  const keys = words.flatMap((word, index) => {
    const prefix = words.slice(0, index).join('');
    const suffix = words.slice(index + 1).join('');
    return listWordVariants(word, keyLength).map((variant) => prefix + variant + suffix);
  });
  return [...new Set(keys)];
}

/** A looser match than `listMisreadKeys`, for receipts whose date and total already agree. */
export function areStoreKeysAlike(firstKey: string, secondKey: string): boolean {
  const [shorterKey, longerKey] =
    firstKey.length <= secondKey.length ? [firstKey, secondKey] : [secondKey, firstKey];
  if (shorterKey === '') return false;
  if (shorterKey.length >= MIN_CONTAINED_KEY_LENGTH && longerKey.includes(shorterKey)) return true;
  return leven(shorterKey, longerKey) <= MAX_ALIKE_DISTANCE_RATIO * longerKey.length;
}
