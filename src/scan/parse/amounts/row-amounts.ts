import { countLetters } from '../layout/normalize-text';
import { findAdjacentMarks, findCurrencyMarks, type CurrencyMark } from '../tokens/currency-marks';
import type { TokenRow } from '../tokens/tokenize-rows';
import { isItemWithTaxCode, labelColumnSums } from './item-table';
import { labelAmounts, MAX_MARK_LETTER_COUNT, type LabelledAmount } from './label-amounts';
import { labelTaxColumns } from './tax-table';
import { isTipSuggestion } from './tip-suggestions';

/** What comes before a card number, a reference or a quantity. */
const IDENTIFIER_PREFIX = /(?:[#*/]|\bx|xx|\d-|\bn[or]\W{0,3}|ending(?: in)?)\s?$|\d[a-z]+$/;

/** A number without decimals needs a currency sign, or a label and the last position in its row. */
function canBeMoney(amount: LabelledAmount, marks: CurrencyMark[]): boolean {
  const { form, role, origin, row, start, end } = amount;
  if (form === 'exact') return true;
  const textAfter = row.foldedText.slice(end);
  const hasMark = findAdjacentMarks(amount, marks).length > 0;
  if (/\d/.test(textAfter))
    return hasMark && form === 'whole' && !/^\s?\S{0,3}\s?\d/.test(textAfter);
  if (hasMark) return true;
  return (
    role !== 'unlabelled' &&
    origin === 'row' &&
    countLetters(textAfter) <= MAX_MARK_LETTER_COUNT &&
    !IDENTIFIER_PREFIX.test(row.foldedText.slice(0, start))
  );
}

/** The amounts of money in `row`, each with its role. */
export function readRowAmounts(
  row: TokenRow,
  rows: TokenRow[],
  currency: string,
): LabelledAmount[] {
  if (row.amounts.length === 0 || isTipSuggestion(row, rows) || isItemWithTaxCode(row, rows))
    return [];
  const numbers = labelColumnSums(labelAmounts(row, rows), row, rows);
  const marks = findCurrencyMarks(row);
  const amounts =
    labelTaxColumns(numbers, row, rows) ?? numbers.filter((number) => canBeMoney(number, marks));
  return amounts.map((amount) => {
    const adjacentMarks = findAdjacentMarks(amount, marks);
    const ownMarks = adjacentMarks.length > 0 ? adjacentMarks : marks;
    const isForeign =
      ownMarks.length > 0 && !ownMarks.some((mark) => mark.currencies.includes(currency));
    return isForeign ? { ...amount, isForeign } : amount;
  });
}
