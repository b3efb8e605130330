import {
  createPrintedPage,
  getValues,
  PARSE_CONTEXT,
  readRows,
  ROW_HEIGHT,
} from '../../../../test/fixtures/printed-text';
import { parseReceipt } from '../parse-receipt';

test.each([
  [
    'a subtotal, cash and savings',
    'SUB TOTAL 39.00 / TAX 3.50 / TOTAL 42.50 / CASH 50.00 / TOTAL SAVINGS 4.00',
    4250,
  ],
  ['an item count', 'TOTAL ITEMS  12 / TOTAL  8.40', 840],
  [
    'an item count on the same row',
    'Tea  4.00 / Jam  4.40 / TOTAL FOR 2 ITEMS  8.40 / CASH  10.00',
    840,
  ],
  ['nothing due after payment', 'Total  36.95 / Total paid  36.95 / Total due  0.00', 3695],
  [
    'a tip that was added',
    'Subtotal  20.00 / Tax  1.60 / Total  21.60 / Tip  4.00 / Total  25.60',
    2560,
  ],
  [
    'suggested tips',
    'Total  21.60 / Suggested tips / 18% Tip 3.60  Total 25.20 / 20% Tip 4.00  Total 25.60',
    2160,
  ],
  [
    'a table of tips',
    'Amount due  21.60 / Rate  Tip  Total / 15%  3.00  24.60 / 18%  3.60  25.20 / 20%  4.00  25.60',
    2160,
  ],
  [
    'a card slip with a blank tip',
    'CREDIT SALE / AMOUNT  $17.00 / TIP  ______ / TOTAL  ______',
    1700,
  ],
  ['a fuel slip', 'PUMP 4 / GALLONS  10.889 / PRICE/G  $3.399 / FUEL SALE  $37.01', 3701],
  ['a discount after a first total', 'Total  50.00 / Discount  -5.00 / Total  45.00', 4500],
  ['a gift card balance', 'Total  12.00 / Gift card  12.00 / Card balance  88.00', 1200],
  ['a split payment', 'Total  63.05 / Cash  50.00 / Card  13.05 / Total card  13.05', 6305],
  ['cash back', 'Total  12.40 / Debit  32.40 / Cash back  20.00', 1240],
  ['a second currency', 'Total CHF  54.50 / Total EUR  57.20', 5450],
  ['loyalty points', 'Total  7.20 / Total points  1,250.00', 720],
  [
    'cash rounding',
    'Total  12.37 / Rounding  -0.02 / Total  12.35 / Cash  20.00 / Change  7.65',
    1235,
  ],
  [
    'a rounded sum labelled only as rounding',
    'Total incl. GST  12.37 / Rounding adj  -.02 / Rounding  12.35',
    1235,
  ],
  [
    'a rounded sum labelled as a subtotal',
    'Total  41.43 / Rounding  0.02 / Subtotal  41.45 / Cash  50.00',
    4145,
  ],
  [
    'a rounded sum without a label',
    'Total  41.43 / Rounding  0.02 / RM  41.45 / Cash  50.00',
    4145,
  ],
  ['rounding to ten cents', 'Total  18.35 / Rounding  -0.05 / Net total  18.30', 1830],
  ['rounding to a whole unit', 'Total  140.28 / Round off  -0.28 / Net amount  140.00', 14000],
  [
    'rounding whose result is not printed',
    'Total  12.37 / Rounding  -0.02 / Cash  20.00 / Change  7.65',
    1237,
  ],
  [
    'a tax summary that repeats the unrounded sum',
    'Total incl. GST  10.62 / Rounding  -0.02 / To be paid  10.60 / GST  Net  Tax  Total / 6%  10.02  0.60  10.62 / Total  10.02  0.60  10.62',
    1060,
  ],
  ['an abbreviated "including"', 'Amount  100.00 / GST  10.00 / Amount inc GST  110.00', 11000],
  ['a day and month before it', 'Montant HT  24.99 / À payer le 5 juillet  29.99', 2999],
  ['dropped trailing zeros', 'Subtotal  1400 / Tax  115.5 / Total  1515.5', 151550],
  ['a total before tax', 'Total  100.00 / VAT 20%  20.00 / Amount payable  120.00', 12000],
  [
    'an illegible label',
    'Nails  12.00 / Glue  7.50 / ##%&  19.50 / Cash  20.00 / Change  0.50',
    1950,
  ],
  ['an amount under its label', 'Nails  12.00 / Glue  7.50 / TOTAL / 19.50 / Cash  20.00', 1950],
  ['change that is called the balance', 'Total  13.50 / Cash  50.00 / Balance  36.50', 1350],
  [
    'a voucher that pays a part',
    'Total  13.50 / Gift voucher  10.00 / Balance  3.50 / Visa  3.50',
    1350,
  ],
  ['a voucher and change', 'Summe  13,50 / Gutschein  10,00 / Bar  5,00 / Rückgeld  1,50', 1350],
  ['a voucher above the total', 'Subtotal  13.50 / Voucher  10.00 / Total  3.50 / Visa  3.50', 350],
  ['a pay machine', 'Parking fee  3.00 / Accepted total  5.00 / Change given  2.00', 300],
  [
    'a service charge above suggested tips',
    'Total  14.60 / Service charge 18%  2.43 / Total  17.03 / Tip 15%  2.03 / Tip 20%  2.70',
    1703,
  ],
  [
    'a tax that is repeated below the payment',
    'Subtotal  100.00 / Total  119.00 / Visa  119.00 / A  19.00',
    11900,
  ],
  [
    'an illegible charge that changes one digit',
    'Plan  30.00 / Total  30.00 / Invoice total  36.00',
    3600,
  ],
])('the total is found despite %s', (_, rows, total) => {
  expect(readRows(rows).total?.value).toBe(total);
});

test.each([
  ['T0TAL  66, 60', 6660],
  ['Tota1  .87', 87],
  ['T O T A L  1O.5O', 1050],
  ['TOTALDUE  $1,234.56', 123456],
  ['GRAND TOTAL  1.234,56', 123456],
  ['Total  1 234,56', 123456],
  ["Total  1'234.50", 123450],
  ['Total  Rs. 1,23,456.00', 12345600],
  ['Total  45,-', 4500],
  ['Total  $1,100', 110000],
  ['Total.........12.50', 1250],
  ['Total - 12.50', 1250],
  ['Total:-12.50', 1250],
  ['TOTAL  １２．５０', 1250],
  ['Total  12€50', 1250],
  ['Total  12·50', 1250],
  ['Total  12.G0', 1200],
])('%s is read as %i', (rows, total) => {
  expect(readRows(rows).total?.value).toBe(total);
});

test.each(['13 50', '13:50', '13=50', '1350', '1 3.50', '13.5 0', '1 3 . 5 0'])(
  'a total that OCR made %s wins over the largest item',
  (text) => {
    expect(readRows(`Rice  10.00 / Tea  3.50 / TOTAL  ${text}`).total.value).toBe(1350);
  },
);

test.each([
  ['German', 'Zwischensumme  13,00 / Zu zahlen  11,90 / Bar  20,00 / enth. MwSt 19%  1,90'],
  ['French', 'Total HT  10,00 / TVA  1,90 / Net à payer  11,90 / Espèces  20,00'],
  ['Spanish', 'Base imponible  10,00 / I.V.A.  1,90 / Total a pagar  11,90 / Efectivo  20,00'],
  ['Italian', 'Totale complessivo  11,90 / di cui IVA  1,90 / Pagamento contante  20,00'],
  ['Dutch', 'Te betalen  11,90 / Contant  20,00 / Waarvan BTW  1,90'],
  ['Portuguese', 'Valor total  11,90 / Dinheiro  20,00 / IVA incluído  1,90'],
  ['Polish', 'Sprzedaż opodatkowana A  11,90 / Suma PTU  1,90 / Suma  11,90 / Gotówka  20,00'],
  ['Czech', 'Celkem bez DPH  10,00 / DPH  1,90 / Celkem k úhradě  11,90 / Hotovost  20,00'],
  ['Swedish', 'Att betala  11,90 / Kontant  20,00 / Varav moms  1,90'],
  ['Danish', 'I alt  11,90 / Kontant  20,00 / Heraf moms  1,90'],
  ['Norwegian', 'Å betale  11,90 / Kontant  20,00 / Herav mva  1,90'],
  ['Finnish', 'Yhteensä  11,90 / Käteinen  20,00 / ALV  1,90'],
  ['Malay', 'Jumlah kecil  10.00 / Cukai  1.90 / Jumlah  11.90 / Tunai  20.00'],
])('%s labels are read with and without accents', (_, rows) => {
  const unaccentedRows = rows.normalize('NFD').replace(/\p{M}/gu, '');
  expect(getValues(readRows(rows))).toMatchObject({ total: 1190, tax: 190 });
  expect(getValues(readRows(unaccentedRows))).toMatchObject({ total: 1190, tax: 190 });
});

test('a Japanese receipt is read', () => {
  const rows =
    'さくら文具店 / 2026年3月4日 12:30 / 小計  ¥1,000 / 消費税 10%  ¥100 / 合 計  ¥1,100 / お預り  ¥2,000 / お釣り  ¥900';
  expect(getValues(readRows(rows))).toEqual({
    store: 'さくら文具店',
    date: '2026-03-04',
    total: 1100,
    tax: 100,
    currency: 'JPY',
  });
});

test('without a label, the largest amount is the total and is doubtful', () => {
  expect(readRows('Nails  12.00 / Glue  7.50 / Tel 555 0142').total).toMatchObject({
    value: 1200,
    isDoubtful: true,
  });
});

test('a total that the arithmetic confirms is not doubtful', () => {
  expect(readRows('Subtotal  39.00 / Tax  3.50 / Total  42.50').total.isDoubtful).toBe(false);
});

test('two totals that disagree are doubtful, and each is offered', () => {
  const { total } = readRows('Total  48.50 / Total  43.50');
  expect(total.isDoubtful).toBe(true);
  expect([total.value, total.alternatives[0].value].sort()).toEqual([4350, 4850]);
});

test.each([
  'REFUND TOTAL -25.00',
  'Lamp  -23.00 / Tax  -2.00 / TOTAL  25.00-',
  'TOTAL  ($25.00)',
  'Lamp  -25.00 / Total  -25.00 / Cash  25.00',
  'Total refund  25.00',
  'Oak Hardware / *** REFUND *** / Lamp  25.00 / Total  25.00',
  'Gutschrift Nr. 2026-14 / Netto  21,01 / MwSt  3,99 / Gesamtbetrag  25,00',
])('a refund is not filled in as spending: %s', (rows) => {
  expect(readRows(rows)).toMatchObject({ isRefund: true, total: null, tax: null });
});

test.each([
  'Refund within 30 days / Lamp  25.00 / Total  25.00',
  'Lamp  25.00 / Total  25.00 / No exchange or / refund',
  'Lamp  30.00 / Deposit refund  -5.00 / Total  25.00',
  'Total  25.00 / Visa  -25.00',
  'Room  25.00 / Visa  -25.00 / Balance  0.00',
])('a purchase is not taken for a refund: %s', (rows) => {
  expect(readRows(rows)).toMatchObject({ isRefund: false, total: { value: 2500 } });
});

test.each([
  ['Total  8.00 / Cash  10.00 / Change  2.00', 'cash'],
  ['Total  8.00 / VISA  8.00 / Cash back  0.00', 'card'],
  ['Total  8.00 / Mastercard ************1234', 'card'],
  ['Summe  8,00 / Gegeben Bar  10,00 / Rückgeld  2,00', 'cash'],
  ['Salad bar  8.00 / Total  8.00', undefined],
  ['Total  8.00 / Ask about our gift card', undefined],
])('the payment method of "%s" is %s', (rows, method) => {
  expect(readRows(rows).paymentMethod?.value).toBe(method);
});

test.each([
  ['a speck is read as a minus sign', 'Total  41.50- / Cash  50.00 / Change  8.50'],
  [
    'the tax summary has lost its heading',
    'Subtotal  39.15 / Total  41.50 / SR  39.15  2.35 / Total  39.15  2.35',
  ],
  ['the rounded total has lost its label', 'Total  41.52 / Rounding  -0.02 / 41.50'],
  [
    'the total is misread and the change is 0.00',
    'Total incl. GST  41.50 / Grand total  47.50 / Payment  41.50 / Change  0.00',
  ],
  ['"incl." is misread before the tax word', 'Paper  30.00 / Total Ind GST  41.50'],
  ['the subtotal has gained a digit', 'Subtotal  139.15 / Tax  2.35 / Total  41.50'],
  ['one of its printings has gained a digit', 'Subtotal  41.50 / Total  141.50 / Visa  41.50'],
  [
    'its label is lost and the tax table has two rates',
    '41.50 / Cash  41.50 / Code  Net  GST  Total / SR 6%  30.00  1.80  31.80 / ZR 0%  9.70  0.00  9.70',
  ],
])('the total is found when %s', (_, rows) => {
  expect(readRows(rows).total.value).toBe(4150);
});

test('a total with the only minus sign on a paid receipt is filled in as doubtful', () => {
  expect(readRows('Lamp  25.00 / Total  -25.00 / Visa  25.00').total).toMatchObject({
    value: 2500,
    isDoubtful: true,
  });
});

test.each([-0.8, 0.8])(
  'an amount column that is %d rows off is put back by its arithmetic',
  (rowOffset) => {
    const text = `
Subtotal      39.00
Tax            3.50
Total         42.50
Cash          50.00
Change         7.50`;
    const page = createPrintedPage(text, ({ x, y }) => ({
      x,
      y: x > 150 ? y + rowOffset * ROW_HEIGHT : y,
    }));
    expect(getValues(parseReceipt([page], PARSE_CONTEXT).reading)).toMatchObject({
      total: 4250,
      tax: 350,
    });
  },
);
