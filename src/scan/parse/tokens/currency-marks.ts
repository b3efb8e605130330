import { isCurrencyCode } from '../../../model/currency';
import type { Span } from '../layout/row';
import { CURRENCIES_BY_SIGN, DISTINCTIVE_CODES } from '../words/currencies';
import { hasConcept, type KeywordRow } from './keywords';

export interface CurrencyMark extends Span {
  /** The currencies that are written this way, likeliest first. */
  currencies: string[];
  /** A `price` has decimals, and a `number` has none. */
  neighbor: 'price' | 'number' | 'none';
}

const SIGN_OR_WORD =
  /(?<![a-z/])(?:[a-z]{1,2}\$|r(?=\d+[.,]\d\d)|[a-z]{2,5}(?![a-z]))|[$€£¥₹₩₪₺₫₱฿₽₴₦円元원]/g;
const PRICE_BEFORE = /\d[.,] ?(?:\d{2,3}|-)\s?[$)]?\s?$/;
const PRICE_AFTER = /^[\s.:)$*-]{0,4}[\do]*(?:[,.' ]\d{3})*[.,] ?(?:\d\d|-)/;

function findCurrencies(text: string): string[] {
  const code = text.toUpperCase();
  return CURRENCIES_BY_SIGN.get(text) ?? (isCurrencyCode(code) ? [code] : []);
}

function readMark(row: KeywordRow, text: string, start: number): CurrencyMark | null {
  const currencies = findCurrencies(text);
  if (currencies.length === 0) return null;
  const end = start + text.length;
  const before = row.foldedText.slice(0, start);
  const after = row.foldedText.slice(end);
  const isInsideNumber = /\d$/.test(before) && /^\d/.test(after);
  const isDecimalSeparator = text === '€' && /^\d\d(?![\d.,])/.test(after);
  if (isInsideNumber && !isDecimalSeparator) return null;
  const isBesideNumber = /\d\s?$/.test(before) || /^[\s.:]{0,2}-?\d/.test(after);
  const isBesidePrice = PRICE_BEFORE.test(before) || PRICE_AFTER.test(after);
  const numberNeighbor = isBesideNumber ? 'number' : 'none';
  const mark: CurrencyMark = {
    start,
    end,
    currencies,
    neighbor: isBesidePrice ? 'price' : numberNeighbor,
  };
  if (!/^[a-z]+$/.test(text)) return mark;

  const hasCurrencyLabel = hasConcept(row.keywords, 'currency');
  const hasTotalLabel = hasConcept(row.keywords, 'total', 'finalTotal', 'due', 'amount', 'tax');
  if (!CURRENCIES_BY_SIGN.has(text) && !DISTINCTIVE_CODES.has(text.toUpperCase())) {
    const isUpperCase = row.text.slice(start, end) === text.toUpperCase();
    const isLabelled = hasCurrencyLabel ? !/^ [a-z]/.test(after) : hasTotalLabel && isBesideNumber;
    return isUpperCase && isLabelled ? mark : null;
  }
  const isColumnHeading = text.length > 2 && !/[a-z\d]/.test(before + after);
  const isAmountCell =
    isBesideNumber && /(?:^|\t)[\d\s.,']*$/.test(before) && /^[\d .,']*(?:\t|$)/.test(after);
  return isBesidePrice || hasCurrencyLabel || hasTotalLabel || isColumnHeading || isAmountCell
    ? mark
    : null;
}

/** Finds currency signs, and the codes that stand beside an amount or a label. */
export function findCurrencyMarks(row: KeywordRow): CurrencyMark[] {
  return [...row.foldedText.matchAll(SIGN_OR_WORD)].flatMap(
    (match) => readMark(row, match[0], match.index) ?? [],
  );
}

export function findAdjacentMarks(amount: Span, marks: CurrencyMark[]): CurrencyMark[] {
  return marks.filter(({ start, end }) => start <= amount.end + 1 && end >= amount.start - 2);
}
