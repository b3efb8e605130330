import { readRows } from '../../../../test/fixtures/printed-text';

test.each([
  ['dmy', '2026-03-04', '2026-03-04'],
  ['dmy', '10/23/2026', '2026-10-23'],
  ['dmy', '04.03.26', '2026-03-04'],
  ['mdy', '04/03/26', '2026-04-03'],
  ['mdy', '23-09-2026', '2026-09-23'],
  ['dmy', '01/06/2027', '2027-01-06'],
])('under %s, %s is %s without doubt', (dateFormat, text, value) => {
  expect(readRows(text, { dateFormat }).date).toMatchObject({ value, isDoubtful: false });
});

test.each([
  'March 4, 2026',
  'Wed 4th Mar 2026',
  "Mar04'26 10:23AM",
  '04-MAR-26',
  '04MAR2026',
  '2026-Mar-04',
  '4. März 2026',
  '4 mars 2026',
  '4 de marzo de 2026',
  '4 maart 2026',
  '4 marca 2026',
  '4. března 2026',
  '4. maaliskuuta 2026',
  '4 Mac 2026',
  '2026年3月4日',
  '4. 3. 2026',
  '04/03/202610:42',
  '04/03/2610:42',
  'O4/O3/2O26',
  '0994042721204/03/26  13:06',
  '04/Q3/2D26',
  '04/0 3/2026',
  '04/03/20 26 10:42',
  "04/03/'26",
  '04_03_2026',
  '4 Ma rch 2026',
  '04 HAR 2026',
  '84/83/2826',
])('%s is 4 March 2026', (text) => {
  expect(readRows(text).date?.value).toBe('2026-03-04');
});

test('the last letter of Jul, read as 1, is not the month', () => {
  expect(readRows('Ju1/15/2026 12:25').date?.value).toBe('2026-07-15');
});

test.each([
  ['23/09/26', '2026-09-23', ['2023-09-26']],
  ['03/04/26', '2026-04-03', ['2026-03-04', '2003-04-26']],
])('under ymd, %s takes its latest reading and offers the others', (text, value, others) => {
  const { date } = readRows(text, { dateFormat: 'ymd' });
  expect(date).toMatchObject({ value, isDoubtful: true });
  expect(date.alternatives.map((alternative) => alternative.value)).toEqual(others);
});

test.each([
  ['a return-by date', 'Return by 18/04/2026 / 19/03/2026'],
  ['an expiry date', '19/03/2026 10:42 / Offer expires 30/06/2026 23:59'],
  ['a due date', 'Due date  18/04/2026 / Invoice date  19/03/2026'],
  ['an order date', 'Order date  15/03/2026 / Date  19/03/2026'],
  ['a billing period', '14/02/2026 - 13/03/2026 / 19/03/2026'],
  ['the start of a stay', 'In  17/03/2026 08:00 / Out  19/03/2026 17:30'],
])('the date of purchase wins over %s', (_, rows) => {
  expect(readRows(rows).date?.value).toBe('2026-03-19');
});

test('a second date that has one reading shows the order of the first', () => {
  const { date } = readRows('Date  03/04/2026 / Due date  03/18/2026', { dateFormat: 'dmy' });
  expect(date).toMatchObject({ value: '2026-03-04', isDoubtful: true });
});

test('an ambiguous date is doubtful when the currency belongs to a country with the other order', () => {
  const { date } = readRows('04.03.2026 10:15 / Summe EUR  8,00', { dateFormat: 'mdy' });
  expect(date).toMatchObject({
    value: '2026-04-03',
    isDoubtful: true,
    alternatives: [{ value: '2026-03-04' }],
  });
});

test.each([
  '2027-01-09',
  '1989-12-31',
  '31/02/2026',
  'Tel 01.12.02.11.03',
  'Item 1204-03-26',
  'Valid until 30/06/2026',
])('%s gives no date', (text) => {
  expect(readRows(text).date).toBeNull();
});
