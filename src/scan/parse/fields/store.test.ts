import { readRows } from '../../../../test/fixtures/printed-text';

const ADDRESS = '418 Mill Road / Fairview, OR 97024 / (503) 555-0142';
const PURCHASE = '03/14/2026 10:42 / Nails  12.00 / Glue  7.50 / Total  19.50';

test.each([
  ['OAK HARDWARE', 'OAK HARDWARE'],
  ['WELCOME / Brindle & Finch', 'Brindle & Finch'],
  ['Welcome to Brindle #418', 'Brindle'],
  ['CUSTOMER COPY / TAX INVOICE / Brindle', 'Brindle'],
  ['*** B R I N D L E ***', 'BRINDLE'],
  ['BRINDLE - 03788', 'BRINDLE'],
  ['Brindle Store #12', 'Brindle'],
  ['TIMBER DEP0T', 'TIMBER DEPOT'],
  ['^GREEN / ^HERON', 'GREEN HERON'],
  ["MARLOWE'S / RESTAURANT", "MARLOWE'S RESTAURANT"],
  ['Hotel / Drei Linden', 'Hotel Drei Linden'],
  ['THE COPPER KETTLE / & TEA ROOM LTD', 'THE COPPER KETTLE & TEA ROOM LTD'],
  ['^BRINDLE / Good tools at fair prices', 'BRINDLE'],
  ['lee mei ling / SINAR JATI SDN BHD (123456-X)', 'SINAR JATI SDN BHD'],
  ['SINAR JATI PERKAKASAN / SDN BHD', 'SINAR JATI PERKAKASAN SDN BHD'],
  ['The Idle Otter, Weir Lane', 'The Idle Otter'],
  ['Order 57 / Dine in / Casa Amaranta', 'Casa Amaranta'],
  ['5th Street Diner', '5th Street Diner'],
  ['88 Lanterns Restaurant', '88 Lanterns Restaurant'],
  ['Pier 23 Cafe', 'Pier 23 Cafe'],
  ['The Corner Table', 'The Corner Table'],
  ['Total Tile & More', 'Total Tile & More'],
  ['Cash & Save', 'Cash & Save'],
  ['B&K', 'B&K'],
  ['Brindle / Fairview', 'Brindle'],
  ['Brindle / Riverside Shopping Center', 'Brindle'],
  ['Brindle / Store Manager Ada Moss', 'Brindle'],
  ['Tell us how we did and / win a gift card / ^Brindle', 'Brindle'],
])('the heading "%s" names %s', (heading, store) => {
  expect(readRows(`${heading} / ${ADDRESS} / ${PURCHASE}`).store?.value).toBe(store);
});

test.each([
  ['Thank you for shopping at Brindle!', 'Brindle'],
  ['THANK YOU FOR SHOPPING AT / BRINDLE', 'BRINDLE'],
  ['Thanks for choosing Brindle, see you soon', 'Brindle'],
  ['Thank you for shopping with us / www.brindle.com', 'Brindle'],
  ['Brindle Retail Ltd / VAT No 000 1234 56', 'Brindle Retail Ltd'],
])('without a heading, the foot "%s" names %s', (foot, store) => {
  expect(readRows(`${ADDRESS} / ${PURCHASE} /  / ${foot}`).store?.value).toBe(store);
});

test('a receipt that names no one has no store', () => {
  expect(readRows('WELCOME / TAX  3.50 / TOTAL  42.50').store).toBeNull();
});
