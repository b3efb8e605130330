import type { Row, Span } from '../layout/row';
import { english } from '../words/english';
import type { Concept, WordList } from '../words/word-list';
import { matchPhrases, type PhraseMatch } from './match-phrases';

export interface Keyword extends Span {
  concepts: Concept[];
  isApproximate: boolean;
}

export interface KeywordRow extends Row {
  keywords: Keyword[];
}

/** A language is in use once its own phrases on the receipt have this many letters in all. */
const MIN_LANGUAGE_LETTER_COUNT = 8;
/** A shorter phrase is also a word in other languages: BAR is cash only in German. */
const MIN_UNIVERSAL_LENGTH = 5;

export function hasConcept(keywords: Keyword[], ...concepts: Concept[]): boolean {
  return keywords.some((keyword) => keyword.concepts.some((concept) => concepts.includes(concept)));
}

export function findKeyword(keywords: Keyword[], ...concepts: Concept[]): Keyword | undefined {
  return keywords.find((keyword) => keyword.concepts.some((concept) => concepts.includes(concept)));
}

export function selectKeywords({ keywords }: KeywordRow, { start, end }: Span): Keyword[] {
  return keywords.filter((keyword) => keyword.start >= start && keyword.start < end);
}

/** English is always included, since tills everywhere print some. */
function detectLanguages(matches: PhraseMatch[]): Set<WordList> {
  const foreignPhrases = matches
    .filter((match) => !match.isApproximate)
    .filter(({ phrases }) => phrases.every(({ language }) => language !== english))
    .flatMap(({ phrases }) => phrases);
  const letterCounts = new Map([[english, Infinity]]);
  for (const { key, language } of new Set(foreignPhrases)) {
    letterCounts.set(language, (letterCounts.get(language) ?? 0) + key.length);
  }
  const usedEntries = [...letterCounts].filter(([, count]) => count >= MIN_LANGUAGE_LETTER_COUNT);
  return new Set(usedEntries.map(([language]) => language));
}

function createKeyword(match: PhraseMatch, languages: Set<WordList>): Keyword {
  const { start, end, isApproximate } = match;
  const phrases = match.phrases.filter(({ key, concept, language }) => {
    const isUniversal =
      key.length >= MIN_UNIVERSAL_LENGTH ||
      !/^[a-z]/.test(key) ||
      ['total', 'tax', 'legalSuffix'].includes(concept);
    return languages.has(language) || (isUniversal && !isApproximate);
  });
  return { start, end, isApproximate, concepts: phrases.map(({ concept }) => concept) };
}

/** Marks the words of each row that have a meaning in the languages of this receipt. */
export function findKeywords(rows: Row[]): KeywordRow[] {
  const matchesByRow = rows.map(matchPhrases);
  const languages = detectLanguages(matchesByRow.flat());
  return rows.map((row, index) => {
    const keywords = (matchesByRow[index] ?? []).map((match) => createKeyword(match, languages));
    return { ...row, keywords: keywords.filter(({ concepts }) => concepts.length > 0) };
  });
}
