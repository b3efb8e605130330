import { readRows } from '../../../../test/fixtures/printed-text';

test.each([
  ['a plain tax line', 'SUB TOTAL 39.00 / TAX 3.50 / TOTAL 42.50 / CASH 50.00', 350],
  ['a numbered tax', 'MDSE ST  13.50 / TAX1  0.81 / CASH  14.31', 81],
  ['GST and PST', 'GST 5% 5.00 / PST 7% 7.00 / TOTAL $112.00', 1200],
  ['equal CGST and SGST', 'CGST @2.5%  2.50 / SGST @2.5%  2.50 / Total  105.00', 500],
  [
    'CGST and SGST at two rates',
    'CGST 2.5%  2.50 / SGST 2.5%  2.50 / CGST 9%  9.00 / SGST 9%  9.00 / Total  223.00',
    2300,
  ],
  [
    'two equal local taxes',
    'Subtotal  100.00 / State tax  4.00 / City tax  4.00 / Total  108.00',
    800,
  ],
  [
    'parts and their printed sum',
    'State tax  4.00 / City tax  1.00 / Total tax  5.00 / Total  105.00',
    500,
  ],
  [
    'one tax printed twice',
    'GST 6%  0.60 / Total  10.60 / GST summary  Amount  Tax / SR 6%  10.00  0.60',
    60,
  ],
  [
    'tax on each item',
    'Lamp  20.00 / Item tax  1.00 / Bulb  10.00 / Item tax  0.50 / Subtotal  30.00 / Sales tax  1.50 / Total  31.50',
    150,
  ],
  ['a total that includes tax', 'Total incl. VAT  12.00 / VAT included in total  2.00', 200],
  ['a sentence', 'Total  11.00 / Total includes GST of  1.00', 100],
  ['a rate and its base', 'Tax 30.00 @ 9.000%  2.70 / Total  42.70', 270],
  ['a taxable amount', 'GST taxable amount  60.00 / GST  3.00 / Total  63.00', 300],
  ['a tax named only by its rate', 'Subtotal  20.00 / Fairview 8.25%  1.65 / Total  21.65', 165],
  ['a lost decimal point', 'Subtotal  8.99 / Tax  74 / Total  9.73', 74],
  ['a misread label', 'Subtotal  20.00 / IAX  1.61 / Total  21.61', 161],
  ['a printed zero', 'Subtotal  9.00 / Tax  0.00 / Total  9.00', 0],
  ['an unused second tax', 'Tax 1  0.72 / Tax 2  0.00 / Total  9.72', 72],
  [
    'a rate column without a sign',
    'Totalt  112,00 / Moms%  Moms  Netto / 12,00  12,00  100,00',
    1200,
  ],
  [
    'a negative part',
    'Summe  17,04 / MwSt  Netto  Steuer  Brutto / 19%  -1,68  -0,32  -2,00 / 7%  17,79  1,25  19,04',
    93,
  ],
])('the tax is read from %s', (_, rows, tax) => {
  expect(readRows(rows).tax?.value).toBe(tax);
});

const COLUMNS = {
  net: ['Net', '10.00', '20.00'],
  tax: ['VAT', '2.00', '1.00'],
  gross: ['Gross', '12.00', '21.00'],
};

test.each([
  'net tax gross',
  'net gross tax',
  'tax net gross',
  'tax gross net',
  'gross net tax',
  'gross tax net',
  'net tax',
  'tax gross',
])('a VAT table with the columns %s is added up', (order) => {
  const tableRows = ['Rate', '20%', '5%'].map((rate, index) =>
    [rate, ...order.split(' ').map((name) => COLUMNS[name][index])]
      .map((cell) => cell.padEnd(8))
      .join(''),
  );
  const reading = readRows(['Total  33.00', ...tableRows].join(' / '));
  expect(reading).toMatchObject({ total: { value: 3300 }, tax: { value: 300, isDoubtful: false } });
});

test.each([
  ['no tax line', 'Lamp  25.00 / Total  25.00'],
  ['a title', 'TAX INVOICE  1042 / Lamp  25.00 / Total  25.00'],
  ['a VAT number', 'Total  25.00 / VAT No 123 4567 89'],
  ['a total that includes VAT', 'Lamp  25.00 / Total incl. VAT  25.00'],
  ['a rate alone', 'Total  24.00 / Prices include VAT at 20%'],
  ['a count of guests', 'Tbl 4  Chk 276  Gst 2 / Soup  25.00 / Total  25.00'],
  ['a service charge', 'Subtotal  20.00 / Service charge 10%  2.00 / Total  22.00'],
  ['a tax above the total', 'Tax  12.00 / Total  10.00 / Visa  10.00'],
])('the tax stays empty with %s', (_, rows) => {
  expect(readRows(rows).tax).toBeNull();
});

test('the source of a summed tax shows each part', () => {
  const { tax } = readRows('GST 5% 5.00 / PST 7% 7.00 / TOTAL $112.00');
  expect(tax.source.text).toBe('GST 5% 5.00 + PST 7% 7.00');
});
