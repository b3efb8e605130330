import leven from 'leven';
import type { Row, Span } from '../layout/row';
import { getShape, getVocabulary, listDeletions, type Phrase, type TrieNode } from './vocabulary';

export interface PhraseMatch extends Span {
  phrases: Phrase[];
  /** True when the printed word may be another word altogether. */
  isApproximate: boolean;
}

/** A row without its spaces and punctuation, which OCR adds and drops freely. */
interface CompactText {
  characters: string;
  /** The offset in the row of each character. */
  offsets: number[];
  /** The indexes in `characters` at which a word may start or end. */
  boundaries: Set<number>;
  hasPrice: boolean;
}

/** Latin words split at a change of case, numbers, other words, and single CJK characters. */
const WORD = /[a-z]+|\d+|[\u0370-\u1fff]+|[\u3040-\ud7ff]/g;
const CASE_CHANGE = /[a-z](?=[A-Z])/g;
/** A phrase this long also matches as the first part of a compound word. */
const MIN_PREFIX_LENGTH = 8;
/** A shorter phrase with a confused character is often a different word: MALL and NAIL. */
const MIN_UNAMBIGUOUS_LENGTH = 5;
const MISSPELLED_LENGTHS = { min: 4, max: 16 };
/** In line heights. */
const MIN_COLUMN_GAP = 1.5;

/** Digits that touch a letter may be misread letters (T0TAL). Others are in no phrase. */
function isNumber(text: string, start: number, word: string): boolean {
  if (word.charAt(0) > '9') return false;
  const end = start + word.length;
  const touchesLetter = /[a-z]/.test(text.charAt(start - 1) + text.charAt(end));
  return (
    !touchesLetter || word.length > 2 || /^[.,]\d\d(?![.,]\d|%)/.test(text.slice(end, end + 5))
  );
}

/** The offsets at which a table's columns start. No phrase spans two: `Date | Due date`. */
function findColumnStarts({ cells }: Row): number[] {
  if (cells.length < 3) return [];
  return cells
    .filter(
      ({ left, height }, index) =>
        left - (cells[index - 1]?.right ?? Infinity) > MIN_COLUMN_GAP * height,
    )
    .map(({ start }) => start);
}

function compactRow(row: Row): CompactText {
  const { text, foldedText } = row;
  const columnStarts = findColumnStarts(row);
  const caseChanges = new Set([...text.matchAll(CASE_CHANGE)].map(({ index }) => index + 1));
  const offsets: number[] = [];
  const boundaries = new Set([0]);
  let characters = '';
  for (const { 0: word, index } of foldedText.matchAll(WORD)) {
    if (columnStarts.includes(index)) {
      characters += '#';
      offsets.push(index - 1);
      boundaries.add(characters.length);
    }
    for (let offset = index; offset < index + word.length; offset += 1) {
      if (caseChanges.has(offset)) boundaries.add(offsets.length);
      offsets.push(offset);
    }
    characters += isNumber(foldedText, index, word) ? '#'.repeat(word.length) : word;
    boundaries.add(characters.length);
  }
  return { characters, offsets, boundaries, hasPrice: /[.,] ?\d\d(?!\d)/.test(foldedText) };
}

function isPlausibleSlip(printed: string, { key, concept }: Phrase, hasPrice: boolean): boolean {
  if (leven(printed, key) > key.length / 2.5) return false;
  if (key.length >= MIN_UNAMBIGUOUS_LENGTH || /^[a-z]+\d[a-z]*$/.test(printed)) return true;
  if (concept === 'tax') return hasPrice || key.length > 3;
  return hasPrice && (key.length > 3 || concept === 'itemCount');
}

/** The phrases at `start` that have the shapes of the printed characters, longest first. */
function matchShapes(text: CompactText, start: number): PhraseMatch[] {
  const matches: PhraseMatch[] = [];
  let node: TrieNode | undefined = getVocabulary().trie;
  for (let end = start + 1; end <= text.characters.length; end += 1) {
    node = node.children.get(getShape(text.characters.charAt(end - 1)));
    if (!node) break;
    if (node.phrases.length === 0) continue;
    const printed = text.characters.slice(start, end);
    const isExact = node.phrases.some(({ key }) => key === printed);
    const phrases = node.phrases.filter((phrase) =>
      isExact ? phrase.key === printed : isPlausibleSlip(printed, phrase, text.hasPrice),
    );
    const isApproximate = !isExact && printed.length < MIN_UNAMBIGUOUS_LENGTH;
    if (phrases.length > 0) matches.unshift({ start, end, phrases, isApproximate });
  }
  return matches;
}

/** Whether `match` is a whole word, starts a compound, or is glued to another phrase: TOTALDUE. */
function isComplete(text: CompactText, { start, end, isApproximate }: PhraseMatch): boolean {
  if (text.boundaries.has(end)) return true;
  // TOTAL IN must not take the first letters of the next word in `Total inc GST`.
  const endsAtWordStart = text.boundaries.has(end - 1) || text.boundaries.has(end - 2);
  if (isApproximate || endsAtWordStart) return false;
  if (end - start >= MIN_PREFIX_LENGTH) return true;
  return matchShapes(text, end).some(
    (next) => !next.isApproximate && next.end - end >= 3 && text.boundaries.has(next.end),
  );
}

/** The longest run of words from `start` to beyond `minEnd` that is one edit from a phrase. */
function matchMisspelling(text: CompactText, start: number, minEnd: number): PhraseMatch | null {
  const { phrasesByDeletion } = getVocabulary();
  // Without a price beside it, a short word is more likely part of a name than a misread label.
  const minLength = MISSPELLED_LENGTHS.min + (text.hasPrice ? 0 : 2);
  for (let end = start + MISSPELLED_LENGTHS.max; end > minEnd; end -= 1) {
    if (end - start < minLength || !text.boundaries.has(end)) continue;
    const printed = text.characters.slice(start, end);
    if (/#|\d\d/.test(printed)) continue;
    const phrases = listDeletions(printed)
      .flatMap((deletion) => phrasesByDeletion.get(deletion) ?? [])
      .filter(({ key }) => leven(printed, key) === 1);
    const closestPhrases = phrases.filter(({ key }) => key === phrases[0]?.key);
    if (phrases.length > 0) return { start, end, phrases: closestPhrases, isApproximate: true };
  }
  return null;
}

/** Whether `match` takes its last letters from a longer phrase: AMT in `10:51AM T0TAL`. */
function splitsNextPhrase(text: CompactText, { start, end }: PhraseMatch): boolean {
  return [end - 1, end - 2].some(
    (index) =>
      index > start &&
      text.boundaries.has(index) &&
      matchShapes(text, index).some(
        (next) => next.end - index > end - start && text.boundaries.has(next.end),
      ),
  );
}

/** A phrase as printed wins over a longer one with a confused character: `TAX1` is not `TAXI`. */
function matchExactly(text: CompactText, start: number): PhraseMatch | null {
  const matches = matchShapes(text, start);
  const isAcceptable = (match: PhraseMatch) =>
    isComplete(text, match) && !splitsNextPhrase(text, match);
  return (
    matches.find((match) => !match.isApproximate && isAcceptable(match)) ??
    matches.find((match) => match.isApproximate && isAcceptable(match)) ??
    null
  );
}

function matchAt(text: CompactText, start: number): PhraseMatch | null {
  if (text.characters.charAt(start) === '#') return null;
  const match = matchExactly(text, start);
  if (match && (match.end - start > 3 || matchExactly(text, match.end))) return match;
  const isStrayLetter =
    text.boundaries.has(start + 1) && (matchExactly(text, start + 1)?.end ?? 0) > start + 4;
  return (isStrayLetter ? null : matchMisspelling(text, start, match?.end ?? start)) ?? match;
}

/** Finds the phrases of all languages in `row`, from left to right, without overlaps. */
export function matchPhrases(row: Row): PhraseMatch[] {
  const text = compactRow(row);
  const matches: PhraseMatch[] = [];
  let previousEnd = 0;
  for (let index = 0; index < text.characters.length; index = Math.max(index + 1, previousEnd)) {
    const match = index === previousEnd || text.boundaries.has(index) ? matchAt(text, index) : null;
    if (!match) continue;
    previousEnd = match.end;
    const start = text.offsets[match.start] ?? 0;
    matches.push({ ...match, start, end: (text.offsets[match.end - 1] ?? start) + 1 });
  }
  return matches;
}
