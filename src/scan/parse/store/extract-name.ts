import { MAX_STORE_LENGTH } from '../../../model/receipt';
import { countLetters, createTextKey } from '../layout/normalize-text';
import type { Span } from '../layout/row';
import { findKeyword, hasConcept, selectKeywords, type Keyword } from '../tokens/keywords';
import { findPartyLabel } from './parties';
import type { Segment } from './segments';

/** The part of a segment that can be the name of a business. */
export interface NameLine extends Span {
  segment: Segment;
  text: string;
  keywords: Keyword[];
  /** True when more words follow that may also belong to the name. */
  isShortened: boolean;
}

/** What follows a name on its line. */
const NAME_ENDINGS = [
  /\s?(?:\b(?:store|str|unit|no|nr)\W{0,2})?#\s?[\do]/, // A branch number
  /\s(?:store|no|nr|reg)\W{0,2}\d+$/,
  /[\s-]+\d{3,}\W*$/,
  /\s?\([^()]*\d{4}/, // A company number
  /\s?<\w+>/,
  /\s[a-z]{0,2}\d{5,}/,
  /\s\(?\d{3}[\s).-]+\d{3}[\s.-]\d{4}/, // A phone number
  /(?:\s[-|*/]\s|\s?[·•]\s?|,\s?(?! ?(?:inc|llc|ltd)\b))(?=.*\d)/, // An address
  /\s(?:est|since|seit|depuis)\W{1,2}\d{4}/, // A year of founding
  /!(?![a-z])/,
];
/** What may follow a name: a place, a number, a remark or the next cell. */
const POSSIBLE_ENDING = /,|\s[-@|/]\s|\s?[(:]|\s"|\s(?=\d+\b)|\t/g;
const OWNER_BEFORE_TRADE_NAME = /^.*\b(?:t\/a|d\/?b\/?a|trading as)[\s:]+(?=\w)/;
const LEADING_DECORATION =
  /^(?:(?:#|store\W{1,2}|0)\d+\s|\d{5,}\s|(?:copyright )?20\d\d\s|[^a-z\d&(\u0370-\u1fff\u3040-\ud7ff])+/;
const TRAILING_DECORATION = /\s[^a-z\d&\u0370-\ud7ff]+$|[^a-z\d).&\u0370-\u1fff\u3040-\ud7ff]+$/;
const MAX_SHORTENED_COUNT = 3;

function findNameStart(segment: Segment): number {
  const label = findKeyword(segment.keywords, 'storeIntro') ?? findPartyLabel(segment, 'seller');
  const start = Math.min(label?.end ?? segment.start, segment.end);
  const text = segment.row.foldedText.slice(start, segment.end);
  const prefix = OWNER_BEFORE_TRADE_NAME.exec(text) ?? LEADING_DECORATION.exec(text);
  return start + (prefix?.[0].length ?? 0);
}

function findNameEnd(segment: Segment, start: number): number {
  const { foldedText } = segment.row;
  const text = foldedText.slice(start, segment.end);
  // The number in `Cafe 101` is part of the name.
  const typeEnd = segment.keywords.find(
    (word) => word.start === start && hasConcept([word], 'businessType'),
  )?.end;
  const detailStarts = segment.keywords
    .filter((keyword) => hasConcept([keyword], 'contact', 'registration'))
    .map((keyword) => keyword.start)
    .filter((offset) => /\d|www/.test(foldedText.slice(offset, segment.end)));
  const endings = [
    ...NAME_ENDINGS.map((pattern) => start + text.search(pattern)),
    ...detailStarts,
    findKeyword(segment.keywords, 'storeOutro')?.start ?? segment.end,
  ];
  return Math.min(segment.end, ...endings.filter((offset) => offset > start && offset !== typeEnd));
}

/** Joins letter-spaced words (`O A K`), repairs `DEP0T` and `Ada ' s`, and drops a sentence's full stop. */
function tidyName(text: string): string {
  return text
    .replace(/(?<!\S)(?:[A-Z] ){2,}[A-Z](?!\S)/g, (letters) => letters.replaceAll(' ', ''))
    .replace(/(?<=[A-Z]0?)[01](?=0?[A-Z])/g, (digit) => (digit === '0' ? 'O' : 'I'))
    .replace(/(?<=[A-Za-z])[01](?=[a-z])/g, (digit) => (digit === '0' ? 'o' : 'l'))
    .replace(/(?<=[a-z]) 1 (?=[a-z])|(?<=[a-z][il])1\b/g, 'l')
    .replace(/(?<=[a-z]) ?' ?(?=s\b)/gi, "'")
    .replace(/(?<=[^\s.]{5})\.+$/, '')
    .replace(/^\(([^()]*)\)$|^([^()]*)\)$/, '$1$2')
    .replace(/^[^"]*"[^"]*$/, '$&"');
}

/** Drops unmatched brackets and lone marks, such as those that overlapping OCR boxes leave. */
export function removeStrayPunctuation(name: string): string {
  return name
    .replace(/(\([^()]*\)|\[[^[\]]*\])|[()[\]]/g, '$1')
    .replace(/(?: [.,:;!?*_~=|\\<>{}]*)+ /g, ' ')
    .trim();
}

export function truncateName(name: string): string {
  return name
    .slice(0, MAX_STORE_LENGTH)
    .replace(/[\ud800-\udbff]$/, '')
    .trim();
}

export function createNameLine(
  segment: Segment,
  span: Span,
  isShortened: boolean,
): NameLine | null {
  const { row } = segment;
  const { start } = span;
  const foldedName = row.foldedText.slice(start, span.end).replace(TRAILING_DECORATION, '');
  if (countLetters(foldedName) < 2) return null;
  const end = start + foldedName.length;
  const text = truncateName(tidyName(row.text.slice(start, end)));
  return { segment, start, end, text, keywords: selectKeywords(row, { start, end }), isShortened };
}

/** Whether `segment` starts like `TEL 03-5555-0100`. */
function startsWithLabelledNumber({ row, start, end, keywords }: Segment): boolean {
  const label = findKeyword(keywords, 'contact');
  return label?.start === start && /^\W*(?:no\W*)?\d\d/.test(row.foldedText.slice(label.end, end));
}

/** Strips greetings, labels, branch numbers and decoration. Null when no word remains. */
export function extractName(segment: Segment): NameLine | null {
  if (startsWithLabelledNumber(segment)) return null;
  const start = findNameStart(segment);
  return createNameLine(segment, { start, end: findNameEnd(segment, start) }, false);
}

/** The leading words of `line`, up to a legal suffix, a separator or one of `domainKeys`. */
export function shortenName(
  { segment, start, end, keywords }: NameLine,
  domainKeys: string[],
): NameLine[] {
  const text = segment.row.foldedText.slice(start, end);
  const domainEndings =
    domainKeys.length === 0
      ? []
      : [...text.matchAll(/ /g)].filter(({ index }) =>
          domainKeys.includes(createTextKey(text.slice(0, index))),
        );
  const suffixes = keywords.filter(
    (word) => hasConcept([word], 'legalSuffix') && word.end < end - 2,
  );
  const lengths = new Set([
    ...suffixes.map((word) => word.end - start + Number(text[word.end - start] === '.')),
    ...[...domainEndings, ...text.matchAll(POSSIBLE_ENDING)].map(({ index }) => index),
  ]);
  return [...lengths]
    .slice(0, MAX_SHORTENED_COUNT)
    .flatMap((length) => createNameLine(segment, { start, end: start + length }, true) ?? []);
}
