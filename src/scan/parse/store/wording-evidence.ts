import { countLetters, createTextKey } from '../layout/normalize-text';
import { defineFeatures } from '../scoring/evidence';
import { hasConcept } from '../tokens/keywords';
import type { NameLine } from './extract-name';
import { isAddressLine, isContactLine, isRegistrationLine } from './line-kinds';
import { getBoilerplateShare, hasTransactionData, type Name } from './list-names';
import { isCity } from './cities';

export function endsWithLegalSuffix({ keywords, end }: NameLine): boolean {
  return keywords.some((keyword) => {
    const isDistinctive = keyword.end - keyword.start > 3;
    return hasConcept([keyword], 'legalSuffix') && (isDistinctive || keyword.end >= end - 1);
  });
}

export function hasLegalSuffix({ lastLine }: Name): boolean {
  return endsWithLegalSuffix(lastLine);
}

function hasWordsAfterSuffix(name: Name): boolean {
  const { keywords, end } = name.lastLine;
  const lastWords = keywords.filter((word) => word.end >= end - 2);
  return hasLegalSuffix(name) && !hasConcept(lastWords, 'legalSuffix', 'businessType');
}

/** The length of the line's words such as "Restaurant" and "Ltd", which name no one. */
export function getGenericLength({ keywords }: NameLine): number {
  return keywords
    .filter((keyword) =>
      hasConcept([keyword], 'businessType', 'descriptor', 'legalSuffix', 'country'),
    )
    .reduce((length, { start, end }) => length + end - start, 0);
}

export function isGenericLine(line: NameLine): boolean {
  const genericLength = getGenericLength(line);
  return genericLength > 0 && genericLength >= createTextKey(line.text).length - 1;
}

/** Several generic words can make a name, as in "Thai Kitchen". One cannot. */
export function isGenericWord({ keywords, lines }: Name): boolean {
  return keywords.length === 1 && lines.every(isGenericLine);
}

function getFragmentShare({ foldedText }: Name): number {
  const words = foldedText.split(' ');
  return (
    words.filter((word) => /^(?!l[ae]|el|d[aeiu]|of|on|co|mr)[a-z\d]{1,2}$/.test(word)).length /
    words.length
  );
}

/** What the words of a name say about it, wherever it is printed. */
export const findWordingEvidence = defineFeatures<Name>('store', {
  legalSuffix: [2.5, hasLegalSuffix],
  fullLegalName: [
    0.7,
    (name) =>
      hasLegalSuffix(name) &&
      name.lastLine.keywords.some(
        (word) => hasConcept([word], 'legalSuffix') && word.end - word.start > 5,
      ),
  ],
  businessType: [1.2, ({ keywords }) => hasConcept(keywords, 'businessType')],
  genericWord: [-1.5, isGenericWord],
  branchLabel: [-5, ({ key }) => /^(?:store|shop)\d+$/.test(key)],
  genericOnly: [-2.8, ({ lines }) => lines.every(isGenericLine)],
  boilerplateShare: [-3, getBoilerplateShare],
  boilerplateOnly: [-3, (name) => getBoilerplateShare(name) > 0.85],
  title: [-2, ({ keywords }) => hasConcept(keywords, 'title')],
  metadata: [-1, ({ keywords }) => hasConcept(keywords, 'metadata', 'itemColumn')],
  greeting: [-2, ({ keywords }) => hasConcept(keywords, 'greeting')],
  slogan: [
    -1,
    ({ keywords }) => Math.min(2, keywords.filter((word) => hasConcept([word], 'slogan')).length),
  ],
  thirdParty: [-2.5, ({ keywords }) => hasConcept(keywords, 'thirdParty')],
  city: [-3, ({ key }) => isCity(key)],
  streetWord: [-1, ({ keywords }) => hasConcept(keywords, 'street')],
  address: [-3, isAddressLine],
  contact: [-2.5, isContactLine],
  registration: [-3, isRegistrationLine],
  transactionData: [-3, ({ firstLine }) => hasTransactionData(firstLine.segment)],
  colon: [-2, ({ text }) => text.includes(':')],
  label: [-1.5, ({ lastLine: { segment, end } }) => /^\s?:/.test(segment.row.text.slice(end))],
  digitShare: [-3, ({ key }) => 1 - countLetters(key) / key.length],
  strayPunctuation: [-1, ({ text }) => /[=_~|\\<>[\]{}?;"$%*]/.test(text)],
  fragmentShare: [-1.5, getFragmentShare],
  twoLetters: [-1.5, ({ key }) => /^\w{1,2}$/.test(key)],
  threeLetters: [-0.7, ({ key }) => /^\w{3}$/.test(key)],
  sentence: [-1.5, ({ key }) => key.length > 36],
  lowerCaseStart: [-1.2, ({ text }) => /^[a-z]/.test(text)],
  parenthesized: [-1.5, ({ text }) => text.startsWith('(')],
  danglingConnector: [
    -2,
    ({ foldedText }) => /^(?:&|and |of )|(?:&| and| of|\bthe)$/.test(foldedText),
  ],
  shortened: [-1.5, ({ lastLine }) => lastLine.isShortened],
  shortenedBetweenCells: [
    -1,
    ({ lastLine: { isShortened, segment, end } }) =>
      isShortened && segment.row.foldedText[end] === '\t',
  ],
  wordsAfterSuffix: [-2, hasWordsAfterSuffix],
  endsWithStreetWord: [
    -1.2,
    ({ lastLine: { keywords, end } }) =>
      hasConcept(
        keywords.filter((word) => word.end >= end - 1),
        'street',
      ),
  ],
  trailingNumber: [-0.3, ({ text }) => /\s\d+$/.test(text)],
  comma: [-1, (name) => name.text.includes(',') && !hasLegalSuffix(name)],
  webEnding: [-2, ({ foldedText }) => /\. ?(?:com|net|org)\b/.test(foldedText)],
  possessive: [1, ({ foldedText }) => /[a-z] ?' ?s\b/.test(foldedText)],
  shortWord: [-0.6, ({ text }) => /^\S{1,5}$/.test(text)],
  upperCase: [0.3, ({ lines }) => lines.every(({ text }) => !/[a-z]/.test(text))],
  erraticCase: [
    -1,
    ({ text }) => /[A-Z]{2}[a-z]|[a-z][A-Z]{2}|\b[a-z][A-Z]|[a-z][A-Z]\b(?<!mbH)/.test(text),
  ],
  lowerCaseWords: [-1, ({ text }) => (text.match(/ [a-z]{3}/g) ?? []).length > 1],
});
