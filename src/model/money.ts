import { getCurrencyExponent } from './currency';

/** Keeps the sum of 90,000 maximal amounts below `Number.MAX_SAFE_INTEGER`. */
export const MAX_AMOUNT_MINOR = 99_999_999_999;

export function getDecimalSeparator(locale: string): string {
  return new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';
}

/** Formats minor units with no grouping: `1234.56`. */
export function formatDecimal(amountMinor: number, currency: string, separator = '.'): string {
  const exponent = getCurrencyExponent(currency);
  if (exponent === 0) return String(amountMinor);
  const digits = String(amountMinor).padStart(exponent + 1, '0');
  return `${digits.slice(0, -exponent)}${separator}${digits.slice(-exponent)}`;
}

// Constructing an Intl formatter crosses into native code on Hermes.
const formatterCache = new Map<string, Intl.NumberFormat>();

/** Formats minor units for display, with the currency's sign: `$1,234.56`. */
export function formatMoney(amountMinor: number, currency: string, locale: string): string {
  const exponent = getCurrencyExponent(currency);
  const cacheKey = `${locale} ${currency}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: exponent,
      maximumFractionDigits: exponent,
    });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter.format(amountMinor / 10 ** exponent);
}
