import { CURRENCY_CODES } from './currency';
import { getCurrencyName, searchCurrencies } from './currency-search';

test('every currency has a name', () => {
  expect(CURRENCY_CODES.filter((code) => getCurrencyName(code) === code)).toEqual([]);
});

test('recent currencies come first, once each', () => {
  expect(searchCurrencies('', ['JPY', 'CAD', 'JPY']).slice(0, 3)).toEqual(['JPY', 'CAD', 'AED']);
});

test.each([
  [' eur ', 'EUR'],
  ['YEN', 'JPY'],
  ['poland', 'PLN'],
  ['złoty', 'PLN'],
])('"%s" finds %s first', (searchText, expectedCode) => {
  expect(searchCurrencies(searchText, [])[0]).toBe(expectedCode);
});
