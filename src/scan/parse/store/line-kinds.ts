import { countLetters } from '../layout/normalize-text';
import { findKeyword, hasConcept, type Keyword } from '../tokens/keywords';
import { LANGUAGES } from '../words/languages';
import { splitList } from '../words/word-list';
import { getLineDistance, listNeighbors, type Segment } from './segments';

type Text = Pick<Segment, 'foldedText' | 'keywords'>;

const STREET_ENDINGS = LANGUAGES.flatMap(({ streetEndings }) => splitList(streetEndings));
const COMPOUND_STREET = new RegExp(`(?:${STREET_ENDINGS.join('|')})[\\s.,]{0,2}\\d`);
const HOUSE_NUMBER = /^(?:no\W{0,2}\d|\d{2,6}[a-z]?[\s,-]+[a-z\d])/;
/** `OR 97024`, `04109 Leipzig`, `BS1 9ZZ`, `V2C 0A0`, and `Fairview, OR`. */
const POSTAL_LINE =
  /[a-z][\s.,]{1,2}\d{5}(?:-\d{4})?$|\b\d{4,5}\s[a-z]{3}|\b[a-z]{1,2}\d[a-z\d]?\s\d[a-z][a-z\d]\b|, ?[a-z]{2}\.?$/;
const PHONE_NUMBER = /\d{2,4}[\s).-]{1,2}\d{3,4}[\s.-]?\d{4}|\+\d\d|(?:\d\d[ .]){4}/;
const WEB_ADDRESS = /www|[a-z]@[a-z]|\. ?(?:com|net|org)\b/;
const MAX_BLOCK_LINE_COUNT = 4;
/** In line heights. A larger distance starts a new block. */
const MAX_BLOCK_LINE_DISTANCE = 2.6;

export function isStreetLine({ foldedText, keywords }: Text): boolean {
  if (!/\d/.test(foldedText)) return false;
  return (
    hasConcept(keywords, 'street') ||
    HOUSE_NUMBER.test(foldedText) ||
    COMPOUND_STREET.test(foldedText)
  );
}

export function isAddressLine(text: Text): boolean {
  return isStreetLine(text) || POSTAL_LINE.test(text.foldedText);
}

export function isContactLine({ foldedText, keywords }: Text): boolean {
  return (
    hasConcept(keywords, 'contact') || PHONE_NUMBER.test(foldedText) || WEB_ADDRESS.test(foldedText)
  );
}

/** A tax or company number, with its label or alone: `(123456-X)`. */
export function isRegistrationLine({ foldedText, keywords }: Text): boolean {
  return hasConcept(keywords, 'registration') || /\d{5} ?-? ?[a-z]\W*$/.test(foldedText);
}

/** The label of the seller or the customer, if `segment` is one or starts with one and a colon. */
export function findPartyLabel(segment: Segment, party: 'seller' | 'customer'): Keyword | null {
  const label = findKeyword(segment.keywords, party);
  if (!label || countLetters(segment.row.foldedText.slice(segment.start, label.start)) > 0)
    return null;
  const textAfter = segment.row.foldedText.slice(label.end, segment.end);
  const isPhrase = segment.row.text.slice(label.start, label.end).includes(' ');
  return isPhrase || /^\s?(?:[:/(]|$|details|info)/.test(textAfter) ? label : null;
}

/** Whether `segment` is in the block of text that a label such as "Bill to" heads. */
export function isInCustomerBlock(segment: Segment): boolean {
  for (const line of [segment, ...listNeighbors(segment, 'above', MAX_BLOCK_LINE_COUNT)]) {
    if (findPartyLabel(line, 'seller')) return false;
    if (findPartyLabel(line, 'customer') || isBesideLabel(line, 'customer')) return true;
    const { above } = line;
    const startsBlock = above && getLineDistance(above, line) > MAX_BLOCK_LINE_DISTANCE;
    if (startsBlock) return isBareLabel(above, 'customer');
  }
  return false;
}

export function isBareLabel(segment: Segment, party: 'seller' | 'customer'): boolean {
  const label = findPartyLabel(segment, party);
  return (
    label !== null &&
    !/^[\s:]*[a-z\d#]/.test(
      segment.row.foldedText.slice(label.end, segment.end).replace(/details|info\w*/, ''),
    )
  );
}

/** Whether `segment` is the value of a label to its left, rather than the next column of text. */
export function isBesideLabel({ previous }: Segment, party: 'seller' | 'customer'): boolean {
  if (!previous || !isBareLabel(previous, party)) return false;
  const { below } = previous;
  return (
    !below ||
    below.foldedText.endsWith(':') ||
    getLineDistance(previous, below) > MAX_BLOCK_LINE_DISTANCE
  );
}
