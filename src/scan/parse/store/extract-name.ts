import { MAX_STORE_LENGTH } from '../../../model/receipt';
import { countLetters } from '../layout/normalize-text';
import type { Span } from '../layout/row';
import { findKeyword, hasConcept, selectKeywords, type Keyword } from '../tokens/keywords';
import { findPartyLabel } from './line-kinds';
import type { Segment } from './segments';

/** The part of a segment that can be the name of a business. */
export interface NameLine extends Span {
  segment: Segment;
  text: string;
  keywords: Keyword[];
}

/** What follows a name on its line. */
const NAME_ENDINGS = [
  /\s?(?:\b(?:store|str|unit|no|nr)\W{0,2})?#\s?[\do]/, // A branch number
  /\s(?:store|no|nr)\W{0,2}\d+$/,
  /[\s-]+\d{3,}\W*$/,
  /\s?\([^()]*\d{4}/, // A company number
  /\s[a-z]{0,2}\d{5,}/,
  /\s\(?\d{3}[\s).-]+\d{3}[\s.-]\d{4}/, // A phone number
  /(?:\s[-|*/]\s|\s?[·•]\s?|,\s?)(?=.*\d)/, // An address
  /!/,
];
const LEADING_DECORATION =
  /^(?:#\d+\s|\d{5,}\s|(?:copyright )?20\d\d\s|[^a-z\d&(\u0370-\u1fff\u3040-\ud7ff])+/;
const TRAILING_DECORATION = /[^a-z\d).&\u0370-\u1fff\u3040-\ud7ff]+$|\s\W+$/;

function findNameStart(segment: Segment): number {
  const label = findKeyword(segment.keywords, 'storeIntro') ?? findPartyLabel(segment, 'seller');
  const start = Math.min(label?.end ?? segment.start, segment.end);
  const text = segment.row.foldedText.slice(start, segment.end);
  return start + (LEADING_DECORATION.exec(text)?.[0].length ?? 0);
}

function findNameEnd({ row, end: segmentEnd, keywords }: Segment, start: number): number {
  const text = row.foldedText.slice(start, segmentEnd);
  const endings = [
    ...NAME_ENDINGS.map((pattern) => start + text.search(pattern)),
    ...keywords
      .filter(
        (keyword) =>
          hasConcept([keyword], 'contact', 'registration') &&
          /\d|www/.test(row.foldedText.slice(keyword.start, segmentEnd)),
      )
      .map((keyword) => keyword.start),
  ];
  const end = Math.min(segmentEnd, ...endings.filter((offset) => offset > start));
  return start + row.foldedText.slice(start, end).replace(TRAILING_DECORATION, '').length;
}

/** Joins letter-spaced words (`O A K`), and drops a full stop that ends no abbreviation. */
function tidyName(text: string): string {
  return text
    .replace(/(?<!\S)(?:[A-Z] ){2,}[A-Z](?!\S)/g, (letters) => letters.replaceAll(' ', ''))
    .replace(/(?<=[^\s.]{5})\.+$/, '');
}

export function truncateName(name: string): string {
  return name.slice(0, MAX_STORE_LENGTH).replace(/[\s\ud800-\udbff]+$/, '');
}

/** Strips greetings, labels, branch numbers and decoration. Null when no word remains. */
export function extractName(segment: Segment): NameLine | null {
  const { row } = segment;
  const start = findNameStart(segment);
  const end = findNameEnd(segment, start);
  if (countLetters(row.foldedText.slice(start, end)) < 2) return null;
  const text = truncateName(tidyName(row.text.slice(start, end)));
  return { segment, start, end, text, keywords: selectKeywords(row, { start, end }) };
}
