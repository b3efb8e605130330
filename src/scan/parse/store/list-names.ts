import { countLetters, createTextKey, foldCharacters } from '../layout/normalize-text';
import { hasConcept, type Keyword } from '../tokens/keywords';
import { getPrices, type TokenRow } from '../tokens/tokenize-rows';
import type { Concept } from '../words/word-list';
import { extractName, truncateName, type NameLine } from './extract-name';
import { hasMonthAndYear, isAddressLine, isContactLine, isRegistrationLine } from './line-kinds';
import { getLineDistance, type Segment } from './segments';

/** A possible name of the store, on one line or wrapped over several. */
export interface Name {
  text: string;
  foldedText: string;
  key: string;
  keywords: Keyword[];
  lines: NameLine[];
  firstLine: NameLine;
  lastLine: NameLine;
}

/** Keywords that are also usual in the names of stores. */
const NAME_CONCEPTS: Concept[] = [
  'businessType',
  'descriptor',
  'legalSuffix',
  'street',
  'country',
  'slogan',
  'contact',
  'discount',
  'net',
];
const MAX_WRAPPED_LINE_COUNT = 3;
const MAX_WRAPPED_LENGTH = 60;
/** In line heights. */
const MAX_WRAPPED_LINE_DISTANCE = 1.9;

export function createName(firstLine: NameLine, ...otherLines: NameLine[]): Name {
  const lines = [firstLine, ...otherLines];
  const text = truncateName(lines.map((line) => line.text).join(' '));
  return {
    text,
    foldedText: foldCharacters(text),
    key: createTextKey(text),
    keywords: lines.flatMap(({ keywords }) => keywords),
    lines,
    firstLine,
    lastLine: otherLines.at(-1) ?? firstLine,
  };
}

/** Whether "Welcome to" or the like ends just before `line`, in its row or the one above. */
export function followsIntro({ segment, keywords }: NameLine): boolean {
  if (hasConcept(keywords.slice(0, 1), 'greeting') || /\b(?:our|us)\b/.test(segment.foldedText))
    return false;
  if (hasConcept(segment.keywords, 'storeIntro')) return true;
  const { above } = segment;
  return above !== undefined && hasConcept(above.keywords, 'storeIntro') && !extractName(above);
}

export function precedesOutro({ segment, end }: NameLine): boolean {
  return hasConcept(
    segment.keywords.filter(({ start }) => start >= end),
    'storeOutro',
  );
}

export function hasTransactionData({ row, start, end, foldedText }: Segment): boolean {
  const tokens = [...row.dates, ...getPrices(row)];
  return (
    tokens.some((token) => token.start >= start && token.start < end) ||
    /\d:\d\d/.test(foldedText) ||
    hasMonthAndYear(foldedText)
  );
}

/** The share of the name's letters that are in words which every till prints. */
export function getBoilerplateShare({ lines, foldedText }: Name): number {
  const letterCounts = lines.flatMap(({ keywords, segment }) =>
    keywords
      .filter((keyword) => !hasConcept([keyword], ...NAME_CONCEPTS))
      .filter((keyword) => !keyword.isApproximate || hasConcept([keyword], 'title', 'greeting'))
      .map(({ start, end }) => countLetters(segment.row.foldedText.slice(start, end))),
  );
  return Math.min(1, letterCounts.reduce((a, b) => a + b, 0) / countLetters(foldedText));
}

/** Whether `name` is an address, a phone number, a date or the like. */
export function isDataLine(name: Name): boolean {
  const { segment } = name.firstLine;
  return (
    hasTransactionData(segment) ||
    isAddressLine(name) ||
    isContactLine(name) ||
    isRegistrationLine(name)
  );
}

export function isWrappable(upper: Segment, lower: Segment): boolean {
  return getLineDistance(upper, lower) <= MAX_WRAPPED_LINE_DISTANCE;
}

export function isPricedRow(row: TokenRow): boolean {
  return getPrices(row).some(({ end }) => end >= row.text.length - 5);
}

/** The names that start with one of `names` and continue below it, all in `textNames`. */
export function listWrappedNames(names: Name[], textNames: Name[]): Name[] {
  const lineBySegment = new Map(textNames.map(({ firstLine }) => [firstLine.segment, firstLine]));
  const extendName = (name: Name): Name[] => {
    const { segment } = name.lastLine;
    const nextLine = segment.below && lineBySegment.get(segment.below);
    if (!nextLine || name.lines.length === MAX_WRAPPED_LINE_COUNT) return [];
    if (!isWrappable(segment, nextLine.segment)) return [];
    const longerName = createName(name.firstLine, ...name.lines.slice(1), nextLine);
    return longerName.text.length > MAX_WRAPPED_LENGTH
      ? []
      : [longerName, ...extendName(longerName)];
  };
  return names.filter(({ firstLine }) => lineBySegment.has(firstLine.segment)).flatMap(extendName);
}
