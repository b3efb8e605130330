import fc from 'fast-check';
import { formatDecimal, MAX_AMOUNT_MINOR } from './money';
import { parseTypedAmount } from './typed-amount';

test.each([
  ['7,45', 'EUR', 745],
  ['7.45', 'EUR', 745],
  ['1.234,56', 'EUR', 123456],
  ['19.99', 'EUR', 1999],
  ['1,234.56', 'USD', 123456],
  ['1 234,56', 'EUR', 123456],
  ['1\u202f234,56\u00a0€', 'EUR', 123456],
  ["1'234.50", 'CHF', 123450],
  ['1,23,456.00', 'INR', 12345600],
  ['1.234.567', 'EUR', 123456700],
  ['$7.45', 'USD', 745],
  ['$.45', 'USD', 45],
  ['Fr. 7.45', 'CHF', 745],
  [' 7.45 usd ', 'USD', 745],
  ['12,-', 'EUR', 1200],
  ['7.', 'USD', 700],
  ['１２８０円', 'JPY', 1280],
  ['٧٫٤٥', 'EGP', 745],
  ['1,280', 'JPY', 1280],
  ['1280.00', 'JPY', 1280],
  ['3.275', 'KWD', 3275],
  ['3,275', 'KWD', 3275],
])('parses %s in %s as %i minor units', (input, currency, expected) => {
  expect(parseTypedAmount(input, currency)).toEqual({ isValid: true, value: expected });
});

test.each([
  ['12.5', 'JPY', 'JPY has no decimals'],
  ['0.125', 'USD', 'USD has only 2 decimals'],
  ['1,234', 'USD', '1,234 could mean two amounts. Type 1234 or 1,23'],
  ['-5.00', 'USD', "Amounts can't be negative"],
  ['5.00-', 'USD', "Amounts can't be negative"],
  ['5k', 'USD', 'Enter an amount, like 12.50'],
  ['1e3', 'USD', 'Enter an amount, like 12.50'],
  ['1.2.3', 'USD', 'Enter an amount, like 12.50'],
  ['12 50', 'USD', 'Enter an amount, like 12.50'],
  ['.', 'USD', 'Enter an amount, like 12.50'],
  ['99999999999999999999', 'USD', 'This amount is too large'],
])('rejects %s in %s with the cause', (input, currency, message) => {
  expect(parseTypedAmount(input, currency)).toEqual({ isValid: false, message });
});

test('parses every formatted amount back to the same minor units', () => {
  const amounts = fc.oneof(fc.nat(999_999), fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }));
  fc.assert(
    fc.property(amounts, fc.constantFrom('USD', 'JPY', 'KWD', 'MGA'), (amountMinor, currency) => {
      const result = parseTypedAmount(formatDecimal(amountMinor, currency), currency);
      expect(result).toEqual({ isValid: true, value: amountMinor });
    }),
  );
});
