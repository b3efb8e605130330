import { getValues, readRows } from '../../../../test/fixtures/printed-text';

test.each([
  ['合計 1,280円', 'JPY', 1280],
  ['Total KWD  3.275', 'KWD', 3275],
  ['Total  12,50 €', 'EUR', 1250],
  ['Total  £12.50', 'GBP', 1250],
  ['Total  f12.50', 'GBP', 1250],
  ['Total  US$12.50', 'USD', 1250],
  ['Total  $12.50 / All amounts in USD', 'USD', 1250],
  ['Total  RM12.50', 'MYR', 1250],
  ['Celkem  12.100,- Kč', 'CZK', 1210000],
  ['EUR / Brot  2,50 / Summe  2,50', 'EUR', 250],
  ['Total  CHF 54.50 / Entspricht  57.20 EUR', 'CHF', 5450],
  ['Total  PEN 12.50', 'PEN', 1250],
  ['Total  R125.50', 'ZAR', 12550],
  ['GST 5% 5.00 / PST 7% 7.00 / TOTAL $112.00', 'CAD', 11200],
  ['Subtotal  $10.00 / HST  $1.30 / Total  $11.30 / USD  8.50', 'CAD', 1130],
])('with CAD as the default, "%s" is %s %i', (rows, currency, total) => {
  expect(getValues(readRows(rows, { defaultCurrency: 'CAD' }))).toMatchObject({ currency, total });
});

test.each([
  'ALL DAY MENU  4.00',
  'TANK TOP  4.00',
  'SOUP CUP  4.00',
  'GEL PEN  4.00',
  'OAK SDN BHD',
])('the words of "%s" are no currency', (row) => {
  expect(readRows(`${row} / Total  4.00`)).toMatchObject({ currency: null, amountCurrency: 'USD' });
});

test.each([
  ['Total  $9.00', 'AUD'],
  ['Total  9,00 kr', 'NOK'],
  ['Total  ¥9.00', 'CNY'],
])('the sign in "%s" means the default currency %s', (rows, defaultCurrency) => {
  expect(readRows(rows, { defaultCurrency }).currency).toMatchObject({
    value: defaultCurrency,
    isDoubtful: false,
  });
});

test.each([
  ['Total  $9.00', 'USD'],
  ['ABN 00 000 000 000 / Total  $9.00', 'AUD'],
  ['CVR 00000000 / Total  9,00 kr', 'DKK'],
  ['Total  ¥900', 'JPY'],
])('with EUR as the default, "%s" is a doubtful %s', (rows, value) => {
  expect(readRows(rows, { defaultCurrency: 'EUR' }).currency).toMatchObject({
    value,
    isDoubtful: true,
  });
});

test.each([
  ['Portland, OR 97201 / Total  $9.00', 'CAD', 'USD'],
  ['PORTLAND OR 97201 / Bill to / Toronto ON M5V 2T6 / Total  $9.00', 'CAD', 'USD'],
  ['Subtotal  $8.00 / PST 7%  $0.56 / Total  $8.56', 'USD', 'CAD'],
  ['Subtotal  $8.00 / HST  $1.04 / Total  $9.04', 'USD', 'CAD'],
  ['CVR 00000000 / Total  9,00 kr', 'SEK', 'DKK'],
])('"%s" is a doubtful %s, the default, and offers %s', (rows, defaultCurrency, alternative) => {
  expect(readRows(rows, { defaultCurrency }).currency).toMatchObject({
    value: defaultCurrency,
    isDoubtful: true,
    alternatives: [{ value: alternative }],
  });
});

test.each([
  ['10:42 PST / Total  $9.00', 'USD'],
  ['Fresno.CA.93650 / Total  $9.00', 'USD'],
  ['Portland, OR 97201 / Total  CAD $9.00', 'CAD'],
  ['Terminal ID 12345 / Total  $9.00', 'CAD'],
])('"%s" is the default currency %s without doubt', (rows, defaultCurrency) => {
  expect(readRows(rows, { defaultCurrency }).currency).toMatchObject({
    value: defaultCurrency,
    isDoubtful: false,
  });
});

test('one stray sign among many prices is ignored', () => {
  const rows = `${'Nails  1.00 / '.repeat(8)}Glue  1.00 € / Total  9.00`;
  expect(readRows(rows).currency).toBeNull();
});
