import { MAX_AMOUNT_MINOR } from '../../../model/money';
import type { Span } from '../layout/row';

/**
 * `exact` has the currency's decimals and `whole` has fewer. `repaired` assumes an OCR slip,
 * such as a lost decimal point, so it needs support from the receipt's arithmetic.
 */
type AmountForm = 'exact' | 'whole' | 'repaired';

export interface AmountToken extends Span {
  /** In minor units, without the sign. */
  value: number;
  form: AmountForm;
  isNegative: boolean;
}

type AmountReading = Pick<AmountToken, 'value' | 'form'>;

const WHOLE_PART = "[1-9]\\d{0,2}(?:,\\d\\d)*(?:[.,']\\d{3})+|\\d{1,9}";
const FRACTION = '(?:[.,]{1,2}|:(?=-$))(\\d{1,4}|--?)|(?: [.,] ?|[.,]\\s|[·€])(\\d\\d)';
const NUMBER = new RegExp(
  `(?<!\\d)(?:(${WHOLE_PART})(?:${FRACTION})?|(?<![a-z.,])[.,](\\d\\d))(?![.,]?\\d)`,
  'g',
);
/** `27 13`, `27:13` or `58-41` at the end of a row. */
const LOST_SEPARATOR = /(?<![\d.,-])\d{1,4}(?:[:;] ?|[\s'_=-])\d\d(?=\W{0,3}$)/;
/** `1 3.50` or `13.5 0` at the end of a row. OCR puts spaces between digits of double width. */
const SPACED_DIGITS = /(?<![\d.,] ?)(?=[\d., ]*\d \d)\d(?: ?\d){0,4} ?[.,] ?\d ?\d(?=\W{0,3}$)/;
/** With a decimal point, `2 150.00` is usually a quantity and a price, unless it stands alone. */
const SPACE_GROUPED =
  /(?<![\d.,])[1-9]\d{0,2}(?: \d{3})+(?=,[\d-]|\s?[^\d\s.]{0,3}$| ?(?:[€$]|k[cr]|zl|ft)\t)|(?<=(?:^|\t|[:$€£]|\b[a-z]{3}|total) ?)[1-9]\d{0,2}(?: \d{3})+(?=\.\d\d(?:.*\d \d{3}\.\d\d)?\D*$)/g;
const UNIT_AFTER = /^ ?(?:kg|lbs?|oz|ml|km|kwh|gal|ltr|pts|days?|\/ ?[a-z])(?![a-z]{3})/;
const MINUS_BEFORE = /(?:^|[^\d:-])-(?:[$€£¥]|rm)? ?$/;

function toMinorUnits(wholeDigits: string, fraction: string, exponent: number): number {
  return Number(wholeDigits + fraction.padEnd(exponent, '0').slice(0, exponent));
}

function readWholeNumber(printed: string, exponent: number): AmountReading[] {
  const digits = printed.replace(/\D/g, '');
  const isGrouped = digits !== printed;
  if (!isGrouped && (digits.length > 7 || /^0\d\d\d/.test(digits))) return [];
  if (isGrouped && exponent !== 2) return [{ value: Number(digits), form: 'exact' }];
  const readings: AmountReading[] = [{ value: toMinorUnits(digits, '', exponent), form: 'whole' }];
  if (exponent === 2 && digits.length >= 2 && digits.length <= 6) {
    // `7.996` is 7.99 with a currency sign read as a digit; `142` is 1.42 without its point.
    readings.push({ value: Number(isGrouped ? digits.slice(0, -1) : digits), form: 'repaired' });
  }
  return readings;
}

function readNumber(whole: string, fraction: string, exponent: number): AmountReading[] {
  if (fraction === '') return readWholeNumber(whole, exponent);
  const fractionDigits = fraction.startsWith('-') ? '00' : fraction;
  const hasExcessDigits = /[1-9]/.test(fractionDigits.slice(exponent));
  if (hasExcessDigits && fractionDigits.length !== 3) return [];
  const value = toMinorUnits(whole.replace(/\D/g, ''), fractionDigits, exponent);
  const isExact = fractionDigits.length === 2 || fractionDigits.length === exponent;
  if (isExact) return [{ value, form: 'exact' }];
  return [{ value, form: fractionDigits.length < exponent ? 'whole' : 'repaired' }];
}

function isNegativeAmount(before: string, after: string): boolean {
  const hasMinusBefore = MINUS_BEFORE.test(before) && !before.endsWith(' - ');
  const isParenthesized = /\([$€£]?$/.test(before) && after.startsWith(')');
  return hasMinusBefore || isParenthesized || /^-(?![\d-])/.test(after);
}

/**
 * Finds every number in `text` that can be an amount with `exponent` decimals. A number with two
 * readings gives two tokens. Dates, times and percentages must already be masked.
 */
export function findAmounts(text: string, exponent: number): AmountToken[] {
  const groupedText = text.replace(SPACE_GROUPED, (number) => number.replaceAll(' ', "'"));
  const tokens: AmountToken[] = [];
  const addTokens = (match: RegExpExecArray, readings: AmountReading[]) => {
    const start = match.index;
    const end = start + match[0].length;
    if (UNIT_AFTER.test(text.slice(end))) return;
    const isNegative = isNegativeAmount(text.slice(Math.max(0, start - 6), start), text.slice(end));
    for (const { value, form } of readings) {
      if (value <= MAX_AMOUNT_MINOR) tokens.push({ start, end, value, form, isNegative });
    }
  };
  const splitAmount = exponent === 2 ? LOST_SEPARATOR.exec(groupedText) : null;
  for (const match of groupedText.matchAll(NUMBER)) {
    if (splitAmount && match.index >= splitAmount.index && !splitAmount[0].includes('\t')) break;
    const fraction = match[2] ?? match[3] ?? match[4] ?? '';
    addTokens(match, readNumber(match[1] ?? '0', fraction, exponent));
  }
  const damagedAmount = exponent === 2 ? (SPACED_DIGITS.exec(groupedText) ?? splitAmount) : null;
  if (damagedAmount) {
    const value = Number(damagedAmount[0].replace(/\D/g, ''));
    addTokens(damagedAmount, [{ value, form: 'repaired' }]);
  }
  return tokens;
}
