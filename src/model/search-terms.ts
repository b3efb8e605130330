import { CURRENCY_CODES, getCurrencyExponent } from './currency';
import { foldText } from './fold-text';
import { normalizeDigits } from './normalize-digits';
import { parseTypedAmount } from './typed-amount';

export const MAX_SEARCH_LENGTH = 100;

const TYPED_DECIMALS = /[.,]\d/;
const DECIMAL_SEPARATOR = /(?<=\d)[.,](?=\d{1,2}$)/;
const GROUP_SEPARATORS = /[.,](?=\d{3}(?!\d))/g;

/** Totals from `minMinor` to `maxMinor`, both included, in any of `currencies`. */
interface AmountRange {
  currencies: string[];
  minMinor: number;
  maxMinor: number;
}

/** A receipt matches when its store or note contains a spelling, or its total is in a range. */
export interface SearchTerm {
  /** After `foldText`. A number is spelled with a decimal point and with a decimal comma. */
  spellings: string[];
  amountRanges: AmountRange[];
}

/** Currencies with the same exponent, in which one typed amount has the same minor units. */
const CURRENCY_GROUPS = [...new Set(CURRENCY_CODES.map(getCurrencyExponent))].map((exponent) =>
  CURRENCY_CODES.filter((code) => getCurrencyExponent(code) === exponent),
);

/** An amount with decimals is exact. Without them, `42` stands for 42.00 to 42.99. */
function parseAmountRanges(text: string): AmountRange[] {
  const isExact = TYPED_DECIMALS.test(normalizeDigits(text));
  return CURRENCY_GROUPS.flatMap((currencies) => {
    const [currency = ''] = currencies;
    const amount = parseTypedAmount(text, currency);
    if (!amount.isValid) return [];
    const maxFraction = isExact ? 0 : 10 ** getCurrencyExponent(currency) - 1;
    return { currencies, minMinor: amount.value, maxMinor: amount.value + maxFraction };
  });
}

function createSearchTerm(text: string): SearchTerm {
  const foldedText = foldText(text);
  const spellings = new Set(
    ['.', ','].map((separator) => foldedText.replace(DECIMAL_SEPARATOR, separator)),
  );
  // A form refuses `1,280` as ambiguous, but a search can try both readings.
  const readings = new Set([text, text.replace(GROUP_SEPARATORS, '')]);
  return { spellings: [...spellings], amountRanges: [...readings].flatMap(parseAmountRanges) };
}

/** One term for each word, all of which must match. An amount such as `1 234,56 €` is one term. */
export function parseSearchTerms(searchText = ''): SearchTerm[] {
  const words = searchText.split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];
  const wholeTerm = createSearchTerm(words.join(' '));
  return wholeTerm.amountRanges.length > 0 ? [wholeTerm] : words.map(createSearchTerm);
}

/** The first of the lines of `text` that contain the most `terms`. */
export function findMatchingLine(text: string, terms: SearchTerm[]): string {
  const matchCounts = foldText(text)
    .split('\n')
    .map(
      (line) =>
        terms.filter(({ spellings }) => spellings.some((spelling) => line.includes(spelling)))
          .length,
    );
  const line = text.split('\n')[matchCounts.indexOf(Math.max(...matchCounts))] ?? '';
  return line.replace(/\s+/g, ' ').trim();
}
