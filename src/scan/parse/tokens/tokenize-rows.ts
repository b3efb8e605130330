import { getCurrencyExponent } from '../../../model/currency';
import type { Span } from '../layout/row';
import { findAmounts, type AmountToken } from './amounts';
import { findAdjacentMarks, findCurrencyMarks } from './currency-marks';
import { findDates, type DateToken } from './dates';
import { hasConcept, type KeywordRow } from './keywords';
import { repairDigits } from './repair-digits';

export interface TokenRow extends KeywordRow {
  /** The position among the rows of all pages. */
  index: number;
  dates: DateToken[];
  hasTime: boolean;
  /** Printed percentages: 7.5 for `7,5 %`. */
  rates: number[];
  amounts: AmountToken[];
}

const TIME = /(?<![\d.,])(?:[01]?\d|2[0-3]) ?: ?[0-5]\d(?::[0-5]\d)?(?![.,]?\d)/g;
const RATE = /(?<!\d)(\d{1,2}(?:[.,] ?\d{0,4})?)\s?%/g;

function maskText(text: string): string {
  return '~'.repeat(text.length);
}

function maskSpan(text: string, { start, end }: Span): string {
  return text.slice(0, start) + maskText(text.slice(start, end)) + text.slice(end);
}

/** `TOTAL 13:50` is an amount whose decimal point was misread, and no time of day. */
function isTotalWithColon({ keywords, foldedText }: KeywordRow): boolean {
  return (
    keywords.length === 1 &&
    hasConcept(keywords, 'total', 'finalTotal', 'subtotal') &&
    /^\D*\d+: ?\d\d\W*$/.test(foldedText)
  );
}

function tokenizeRow(row: KeywordRow, index: number, exponent: number): TokenRow {
  if (!/\d/.test(row.foldedText)) {
    return { ...row, index, dates: [], hasTime: false, rates: [], amounts: [] };
  }
  const text = repairDigits(row.foldedText);
  const dates = findDates(text);
  const textWithoutDates = dates.filter((date) => !date.isDamaged).reduce(maskSpan, text);
  const textWithoutTimes = isTotalWithColon(row)
    ? textWithoutDates
    : textWithoutDates.replace(TIME, maskText);
  const rates = [...textWithoutTimes.matchAll(RATE)].map((match) =>
    parseFloat(match[0].replace(/[.,] ?/, '.')),
  );
  const amounts = findAmounts(textWithoutTimes.replace(RATE, maskText), exponent);
  return { ...row, index, dates, hasTime: textWithoutTimes !== textWithoutDates, rates, amounts };
}

function endsWithDecimals(row: TokenRow): boolean {
  const amount = row.amounts.at(-1);
  return amount?.form === 'exact' && !row.text.endsWith('-', amount.end);
}

/** Reads each whole number with a currency mark as a price, and drops its repaired reading. */
function acceptWholePrices(row: TokenRow): TokenRow {
  const marks = findCurrencyMarks(row);
  const amounts = row.amounts.flatMap<AmountToken>((amount) => {
    if (findAdjacentMarks(amount, marks).length === 0) return amount;
    return amount.form === 'repaired' ? [] : { ...amount, form: 'exact' };
  });
  return { ...row, amounts };
}

/** Finds the dates, times, percentages and amounts of each row. Amounts are in `currency`. */
export function tokenizeRows(rows: KeywordRow[], currency: string): TokenRow[] {
  const exponent = getCurrencyExponent(currency);
  const tokenRows = rows.map((row, index) => tokenizeRow(row, index, exponent));
  const omitsDecimals = exponent === 2 && !tokenRows.some(endsWithDecimals);
  return omitsDecimals ? tokenRows.map(acceptWholePrices) : tokenRows;
}

/** The amounts of `row` that are written as money. */
export function getPrices(row: TokenRow): AmountToken[] {
  return row.amounts.filter(({ form }) => form === 'exact');
}
