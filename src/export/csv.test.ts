import { buildReceipt } from '../../test/fixtures/receipts';
import { encodeCsv } from './csv';

test.each([
  ['JPY', 1280, '"1280"'],
  ['KWD', 3275, '"3.275"'],
  ['EUR', 5, '"0.05"'],
])('writes %s %i with the decimals of its currency', (currency, totalMinor, expected) => {
  const row = { ...buildReceipt({ currency, totalMinor }), categoryName: 'Travel', pageCount: 0 };
  const csv = Buffer.from(encodeCsv([row], 'comma')).toString();
  expect(csv).toContain(`"Travel",${expected},"","${currency}"`);
});
