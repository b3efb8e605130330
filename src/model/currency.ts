import * as iso4217Currencies from 'dinero.js/currencies';

const DEFAULT_EXPONENT = 2;

// MGA and MRU are listed in base 5, but prices in them are written with two decimals.
const EXPONENT_BY_CODE = new Map<string, number>(
  Object.values(iso4217Currencies).map(({ code, base, exponent }) => [
    code,
    base === 10 ? exponent : DEFAULT_EXPONENT,
  ]),
);

/** Withdrawn recently enough to appear on receipts that people still have to keep. */
const RETIRED_CODES = ['ANG', 'BGN', 'HRK'];

export const CURRENCY_CODES = [...new Set([...EXPONENT_BY_CODE.keys(), ...RETIRED_CODES])].sort();

export function isCurrencyCode(code: string): boolean {
  return EXPONENT_BY_CODE.has(code) || RETIRED_CODES.includes(code);
}

/** The number of decimal digits in the currency's minor unit: 2 for USD, 0 for JPY, 3 for KWD. */
export function getCurrencyExponent(code: string): number {
  return EXPONENT_BY_CODE.get(code) ?? DEFAULT_EXPONENT;
}
