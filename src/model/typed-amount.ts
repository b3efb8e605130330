import { getCurrencyExponent, isCurrencyCode } from './currency';
import { MAX_AMOUNT_MINOR } from './money';
import { normalizeDigits } from './normalize-digits';
import { acceptValue, rejectInput, type ParseResult } from './parse-result';

const MAX_INPUT_LENGTH = 40;
const NUMBER_WITH_AFFIXES =
  /^((?:[\p{L}\p{Sc}]*\p{Sc}|\p{L}+\.?)?)\s*([\d.,'’ ]+?)\s*([^\d.,\s]\D*)?$/u;
const CURRENCY_SIGN = /^(?:[a-z]{0,3}\p{Sc}|(?:kr|fr|rs|rp|rm|r|zł|kč|ft|lei)\.?|円|元|원)$/iu;
/** Groups of three, or the Indian grouping `1,23,456`, with one separator throughout. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,'’ ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const SEPARATOR_BEFORE_THREE_DIGITS = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function isCurrencyAffix(affix: string): boolean {
  return affix === '' || CURRENCY_SIGN.test(affix) || isCurrencyCode(affix.toUpperCase());
}

function stripCurrencyAffixes(text: string): string | null {
  const [, prefix = '', numberText, suffix = ''] = NUMBER_WITH_AFFIXES.exec(text) ?? [];
  if (numberText === undefined || !/\d/.test(numberText)) return null;
  return isCurrencyAffix(prefix) && isCurrencyAffix(suffix) ? numberText : null;
}

/** The last dot or comma is the decimal separator, unless it occurs more than once. */
function splitAtDecimalSeparator(numberText: string): { integer: string; fraction: string } {
  const index = Math.max(numberText.lastIndexOf('.'), numberText.lastIndexOf(','));
  if (index === -1 || numberText.indexOf(numberText.charAt(index)) !== index) {
    return { integer: numberText, fraction: '' };
  }
  return { integer: numberText.slice(0, index), fraction: numberText.slice(index + 1) };
}

/** Parses an amount as people type it into minor units of `currency`, without a float. */
export function parseTypedAmount(input: string, currency: string): ParseResult<number> {
  const exponent = getCurrencyExponent(currency);
  const notANumber = rejectInput(`Enter an amount, like ${exponent === 0 ? '1280' : '12.50'}`);
  if (input.length > MAX_INPUT_LENGTH) return notANumber;

  // "12,-" is how whole amounts are written in much of Europe.
  const text = normalizeDigits(input)
    .trim()
    .replace(/(\d)[.,][-–]{1,2}/, '$1');
  if (/^\D*[-−(]\D*\d|\d\s*[-−]$/.test(text)) return rejectInput("Amounts can't be negative");
  let numberText = stripCurrencyAffixes(text);
  if (numberText === null) return notANumber;

  const [, head, separator, tail] = SEPARATOR_BEFORE_THREE_DIGITS.exec(numberText) ?? [];
  if (tail !== undefined && exponent === 0) numberText = `${head}${tail}`;
  if (tail !== undefined && exponent === 2) {
    const decimalReading = `${head}${separator}${tail.slice(0, 2)}`;
    return rejectInput(
      `${numberText} could mean two amounts. Type ${head}${tail} or ${decimalReading}`,
    );
  }

  const { integer, fraction } = splitAtDecimalSeparator(numberText);
  const isIntegerValid = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (!isIntegerValid || !/^\d*$/.test(fraction)) return notANumber;
  if (/[1-9]/.test(fraction.slice(exponent))) {
    return rejectInput(`${currency} has ${exponent === 0 ? 'no' : `only ${exponent}`} decimals`);
  }

  const minorDigits = fraction.slice(0, exponent).padEnd(exponent, '0');
  const amountMinor = Number(integer.replace(/\D/g, '') + minorDigits);
  if (amountMinor > MAX_AMOUNT_MINOR) return rejectInput('This amount is too large');
  return acceptValue(amountMinor);
}
