import { data as iso4217Records } from 'currency-codes';
import { CURRENCY_CODES } from './currency';
import { foldText } from './fold-text';

const RECORD_BY_CODE = new Map(iso4217Records.map((record) => [record.code, record]));

/** Currencies that are older or newer than the list in `currency-codes`. */
const UNLISTED_NAMES: Record<string, string> = {
  HRK: 'Croatian Kuna',
  XAD: 'Arab Accounting Dinar',
  XCG: 'Caribbean Guilder',
};

export function getCurrencyName(code: string): string {
  return RECORD_BY_CODE.get(code)?.currency.trim() ?? UNLISTED_NAMES[code] ?? code;
}

/**
 * The codes that match `searchText`: first by code, then by name, then by country. Within each
 * group, `recentCodes` come first.
 */
export function searchCurrencies(searchText: string, recentCodes: string[]): string[] {
  const query = foldText(searchText.trim());
  const codes = [...new Set([...recentCodes, ...CURRENCY_CODES])];
  if (query === '') return codes;
  const containsQuery = (text: string) => foldText(text).includes(query);
  return [
    ...new Set([
      ...codes.filter((code) => code.toLowerCase().startsWith(query)),
      ...codes.filter((code) => containsQuery(getCurrencyName(code))),
      ...codes.filter((code) => RECORD_BY_CODE.get(code)?.countries.some(containsQuery)),
    ]),
  ];
}
