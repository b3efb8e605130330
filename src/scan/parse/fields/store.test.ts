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
  ['SUNRISE / CAR WASH', 'SUNRISE CAR WASH'],
  ['Landgasthof / Sonnenhof', 'Landgasthof Sonnenhof'],
  ['SINAR JATI PERKAKASAN / (KLANG) SDN BHD', 'SINAR JATI PERKAKASAN (KLANG) SDN BHD'],
  ['Thai Kitchen', 'Thai Kitchen'],
  ['Brindle / New York', 'Brindle'],
  ['Brindle / Breakfast Lunch Dinner', 'Brindle'],
  ['BRINDLE / A Unit of Fenwick Foods Pvt. Ltd.', 'BRINDLE'],
  ['Fenwick Foods Ltd t/a The Hungry Fox', 'The Hungry Fox'],
  ['Fenwick Holdings LLC dba Hungry Fox', 'Hungry Fox'],
  ['^Harbcr Lcft / Harbor Loft', 'Harbor Loft'],
  ['Sklep "Malinowy Sad"', 'Sklep "Malinowy Sad"'],
  ['OAK BEND ) FUEL', 'OAK BEND FUEL'],
  ['OAK BEND . FUEL', 'OAK BEND FUEL'],
  ['^POSTED / SINAR JATI', 'SINAR JATI'],
  ['SINAR JATI MOTOR / PARTS SDN BHD', 'SINAR JATI MOTOR PARTS SDN BHD'],
  ['SINAR JATI (M) SDN / BHD', 'SINAR JATI (M) SDN BHD'],
  ['SINAR JATI (SUNGAI / BULOH) SDN BHD', 'SINAR JATI (SUNGAI BULOH) SDN BHD'],
  ['Brindle - Fairview', 'Brindle'],
  ["Mar 1 owe ' s Gril1", "Marlowe's Grill"],
  ['BRINDLE F00DS', 'BRINDLE FOODS'],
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

describe('a listed brand', () => {
  const readStore = (heading, foot = '') =>
    readRows(`${heading} / ${ADDRESS} / ${PURCHASE} /  / ${foot}`).store?.value;

  test('is preferred to the line above it', () => {
    expect(readStore('Millbrook / Walgreens')).toBe('Walgreens');
  });

  test('is joined when its logo has two lines', () => {
    expect(readStore('Panda / ^Express')).toBe('Panda Express');
  });

  test('loses the spaces that OCR put into it', () => {
    expect(readStore('Wa lgre ens')).toBe('Walgreens');
  });

  test('gets its spaces when it is read from a web address', () => {
    expect(readStore('WELCOME', 'www.pandaexpress.com')).toBe('Panda Express');
  });

  test('does not replace a name that resembles it', () => {
    expect(readStore('Burger Ring')).toBe('Burger Ring');
  });

  test.each(['Apple Valley Feed', 'Golden Dragon Express'])('is not cut out of %s', (name) => {
    expect(readStore(name)).toBe(name);
  });

  test('is not the store when it is a landmark', () => {
    expect(readStore('Brindle / Next to Walgreens')).toBe('Brindle');
  });

  test('is not the store when it is advertised at the foot', () => {
    expect(readStore('Brindle', 'Win a Starbucks gift card')).toBe('Brindle');
  });
});

test.each(['TEL 03-5555-0100', 'Phone No. (503) 555-0142', 'MAR IB NOVEMBRE 2025'])(
  'the line "%s" is no store',
  (line) => {
    expect(readRows(`${line} / TAX  3.50 / TOTAL  42.50`).store).toBeNull();
  },
);

test('the seller in the footer of an invoice is preferred to the addressee', () => {
  const rows = [
    ['Moss Design GmbH', 'Rechnungsnummer 12'],
    ['Hauptstr. 3', 'Datum 04.03.2026'],
    ['10115 Berlin', ''],
    ['Gesamtbetrag', '100,00'],
    ['Zahlbar innerhalb von 14 Tagen', ''],
    ['', ''],
    ['Kranich Hosting GmbH', 'USt-IdNr. DE123456789'],
    ['Lindenstr. 12', 'IBAN DE00 1234'],
  ];
  const text = rows.map(([left, right]) => left.padEnd(62) + right).join(' / ');
  expect(readRows(text).store.value).toBe('Kranich Hosting GmbH');
});

test('a receipt that names no one has no store', () => {
  expect(readRows('WELCOME / TAX  3.50 / TOTAL  42.50').store).toBeNull();
});
