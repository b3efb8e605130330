import { readPrintedText, readRows } from '../../../test/fixtures/printed-text';

test.each([
  ['the next billing date', 'Date  14 Mar 2026 / Next billing date  14 Apr 2026'],
  ['the date of an earlier letter', 'Ihre Nachricht vom 02.03.2026 / Bonn, den 14.03.2026'],
  ['the day of payment', 'Facture n° 89 du 14/03/2026 / Acquittée le 12/03/2026 à 10:12'],
  ['a repeated delivery date', 'Date 14.03.2026 / Note dated 02.03.2026 / Delivered 02.03.2026'],
  ['a date that starts no payment term', '13.03.2026 / 14.03.2026 / Due date  13.04.2026'],
  ['the end of a period', 'Plan for Feb 1 - Feb 28, 2026 / March 14, 2026'],
  ['a date with a qualified label', 'Contract date  20/01/2026 / Date  14/03/2026'],
  [
    'no date, when terms stand to its left',
    'Terms             Invoice date / Due on receipt    14/03/2026',
  ],
  ['the time of printing', '3/20/26, 9:14 AM    Receipt / Payment date  Mar 14, 2026'],
  [
    'a date in the terms',
    'Invoice  March 14, 2026 / Terms issued May 1, 2025 apply to all your orders',
  ],
  [
    'a date under another wrapped heading',
    'Due           Invoice / Date          Date / 20/03/2026    14/03/2026',
  ],
])('the issue date is preferred to %s', (_, rows) => {
  expect(readRows(rows).date.value).toBe('2026-03-14');
});

test.each([
  [
    'an earlier balance',
    'Past due  50.00 / Total current charges  119.00 / Total amount due  169.00 / Amount due  169.00',
  ],
  [
    'a discount for early payment',
    'Netto  100,00 / MwSt 19%  19,00 / Summe  119,00 / 2% Skonto  2,38 / Zahlbetrag  116,62',
  ],
  [
    'a charge for late payment',
    'Amount due by 04/04/2026  119.00 / Amount due after 04/04/2026  124.00',
  ],
])('the total leaves out %s', (_, rows) => {
  expect(readRows(rows).total.value).toBe(11900);
});

test.each([
  [
    'a rate under its own heading',
    `
Goods     Freight     Net        VAT %     VAT       Invoice total
190.00    10.00       200.00     20.00     40.00     240.00`,
  ],
  [
    'a row of currency codes under the headings',
    `
Goods      Discount     VAT       Invoice amount
EUR        EUR          EUR       EUR
300.00     100.00       40.00     240.00`,
  ],
  [
    'totals beside the tax table',
    `
Taxe        Base       Montant        Total HT       200,00
TVA 20%     200,00     40,00          Total TTC      240,00
                                      Acompte        100,00
                                      Solde          140,00`,
  ],
  [
    'a tax code on each item',
    `
Description     Taxes       Unit price     Amount
Desk            VAT 20%     20.00          120.00
Lamp            VAT 20%     10.00          80.00
                            Taxes          40.00
                            Total          240.00`,
  ],
  [
    'tax in the item table only',
    `
Description     Net        VAT       Gross
Hosting         150.00     30.00     180.00
Domain          50.00      10.00     60.00
                           Total     240.00`,
  ],
  [
    'an item heading that wraps',
    `
Description     Unit price     Amount
                plus VAT       plus VAT
Mailbox         30.00          120.00
Domain          20.00          80.00
                VAT            40.00
                Total          240.00`,
  ],
  [
    'a zero discount in the tax table',
    `
VAT %     Line amount     Discount     VAT base     VAT amount
20        200.00          0.00         200.00       40.00
Total incl. VAT                                     240.00`,
  ],
  [
    'the amount due in the tax table',
    `
               Net        VAT       Gross
Amount due     200.00     40.00     240.00`,
  ],
  [
    'payment terms under the tax table',
    `
Netto           MwSt       Endbetrag
200,00          40,00      240,00
Zahlbar bis     Rabatt     Betrag
24.03.26        4,80       235,20`,
  ],
  [
    'a duty that is part of the net amount',
    `
Stromsteuer       12,00
Netto            200,00
Umsatzsteuer      40,00
Endbetrag        240,00`,
  ],
])('total and tax are read from %s', (_, text) => {
  expect(readPrintedText(text)).toMatchObject({ total: { value: 24000 }, tax: { value: 4000 } });
});

test('a tax table is read without decimals and with spaces between thousands', () => {
  const rows =
    'Sazba  Základ  DPH  Celkem / 21 %  10 000 Kč  2 100 Kč  12 100 Kč / K úhradě  12 100 Kč';
  expect(readRows(rows).tax.value).toBe(210000);
});

test.each([
  [
    'a net amount named by its rate',
    'Net at 20% VAT  200.00 / Net at 0% VAT  5.00 / VAT  40.00 / Total  245.00',
  ],
  [
    'shipping that includes tax',
    'Subtotal  234.00 / Shipping incl. VAT  6.00 / Total  240.00 / VAT  40.00',
  ],
  ['an allowance in the tax table', 'VAT (S)  210.00  -10.00  200.00  20  40.00 / Total  240.00'],
])('the tax is not confused with %s', (_, rows) => {
  expect(readRows(rows).tax.value).toBe(4000);
});

test('a tax in an unknown language is found by its rate, and is doubtful', () => {
  const { tax } = readRows('Osnovica  200,00 / PDV 20%  40,00 / Ukupno  240,00');
  expect(tax).toMatchObject({ value: 4000, isDoubtful: true });
});
