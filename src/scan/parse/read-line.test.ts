import { PARSE_CONTEXT } from '../../../test/fixtures/printed-text';
import { readLineValue } from './read-line';

test.each([
  ['store', '** Welcome to Oak Hardware #12 **', 'Oak Hardware'],
  ['store', '12345', null],
  ['date', 'Return by 04/03/2026 10:42', '2026-03-04'],
  ['date', 'TOTAL 42.50', null],
  ['total', '2 x 4.25 8.50', 850],
  ['total', 'TOTAL 42.50 CASH 50.00', 4250],
  ['total', 'Fare 18', 1800],
  ['total', '04/03/2026 10:42', null],
  ['tax', 'VAT 20% 2.00 10.00 12.00', 200],
  ['tax', 'A 19% 10,00 1,90 11,90', 190],
  ['tax', 'VAT 20%', null],
])('the %s in "%s" is %s', (fieldName, text, value) => {
  expect(readLineValue(fieldName, text, { ...PARSE_CONTEXT, currency: 'USD' })).toBe(value);
});

test('an amount is in the minor units of the given currency', () => {
  expect(readLineValue('total', '1,280', { ...PARSE_CONTEXT, currency: 'JPY' })).toBe(1280);
});
