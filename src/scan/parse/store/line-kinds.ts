import { createTextKey } from '../layout/normalize-text';
import { hasConcept } from '../tokens/keywords';
import { LANGUAGES } from '../words/languages';
import { splitList } from '../words/word-list';
import type { Segment } from './segments';

type Text = Pick<Segment, 'foldedText' | 'keywords'>;

const STREET_ENDINGS = LANGUAGES.flatMap(({ streetEndings }) => splitList(streetEndings));
const COMPOUND_STREET = new RegExp(`(?:${STREET_ENDINGS.join('|')})[\\s.,]{0,2}\\d`);
const HOUSE_NUMBER = /^(?:no\W{0,2}\d|\d{2,6}[a-z]?[\s,-]+[a-z\d])/;
/** `OR 97024`, `04109 Leipzig`, `BS1 9ZZ`, `V2C 0A0`, and `Fairview, OR`. */
const POSTAL_LINE =
  /[a-z][\s.,]{1,2}\d{5}(?:-\d{4})?$|\b\d{4,5}\s[a-z]{3}|\b[a-z]{1,2}\d[a-z\d]?\s\d[a-z][a-z\d]\b|, ?[a-z]{2}\.?$|\b(?:nsw|vic|qld|wa|sa|tas|act)\W{1,2}\d{4}$/;
const PHONE_NUMBER = /\d{2,4}[\s).-]{1,2}\d{3,4}[\s.-]?\d{4}|\+\d\d|(?:\d\d[ .]){4}/;
const WEB_ADDRESS = /ww[w.]|[a-z\d] ?@ ?[a-z]+\.|\. ?(?:com|net|org)[/.]\w/;

const MONTH_KEYS = LANGUAGES.flatMap(({ months }) => months?.split(/[\s,]+/) ?? []).map(
  createTextKey,
);
const MONTH_AND_YEAR = new RegExp(`(?:${MONTH_KEYS.join('|')})20\\d\\d`);

/** Also true of a date whose day OCR misread, which is no date token. */
export function hasMonthAndYear(foldedText: string): boolean {
  return foldedText.includes('20') && MONTH_AND_YEAR.test(createTextKey(foldedText));
}

export function isStreetLine({ foldedText, keywords }: Text): boolean {
  if (!/\d/.test(foldedText) || !/[a-z]/.test(foldedText)) return false;
  return (
    hasConcept(keywords, 'street') ||
    HOUSE_NUMBER.test(foldedText) ||
    COMPOUND_STREET.test(foldedText)
  );
}

export function isAddressLine(text: Text): boolean {
  return isStreetLine(text) || POSTAL_LINE.test(text.foldedText);
}

export function isWebAddress({ foldedText }: Text): boolean {
  return WEB_ADDRESS.test(foldedText);
}

export function isContactLine({ foldedText, keywords }: Text): boolean {
  return (
    (hasConcept(keywords, 'contact') && /[\d:]/.test(foldedText)) ||
    PHONE_NUMBER.test(foldedText) ||
    WEB_ADDRESS.test(foldedText)
  );
}

/** A tax or company number, with its label or alone: `(123456-X)`. */
export function isRegistrationLine({ foldedText, keywords }: Text): boolean {
  return hasConcept(keywords, 'registration') || /\d{5} ?-? ?[a-z]\W*$/.test(foldedText);
}
