import { parseTypedDate } from './typed-date';

test.each([
  ['04/03/2026', 'dmy'],
  ['4.3.26', 'dmy'],
  ['4. 3. 2026', 'dmy'],
  ['03-04-2026', 'mdy'],
  ['26/03/04', 'ymd'],
  ['2026-03-04', 'dmy'],
  ['2026-03-04', 'mdy'],
  ['２０２６年３月４日', 'ymd'],
])('parses %s under %s as 4 March 2026', (input, dateFormat) => {
  expect(parseTypedDate(input, dateFormat)).toEqual({ isValid: true, value: '2026-03-04' });
});

test.each([
  ['30/02/2026', 'There is no such date. Use DD/MM/YYYY'],
  ['10/23/2026', 'There is no such date. Use DD/MM/YYYY'],
  ['4/3', 'Enter the date as DD/MM/YYYY'],
  ['4/3/202', 'Enter the date as DD/MM/YYYY'],
])('rejects %s with the cause', (input, message) => {
  expect(parseTypedDate(input, 'dmy')).toEqual({ isValid: false, message });
});

test.each([
  ['04032026', 'dmy'],
  ['030426', 'mdy'],
  ['20260304', 'ymd'],
  ['4 March 2026', 'mdy'],
  ['04-MAR-26', 'ymd'],
  ['Mar. 4th, 2026', 'dmy'],
])('reads %s, which has a month name or no separators, under %s', (input, dateFormat) => {
  expect(parseTypedDate(input, dateFormat)).toEqual({ isValid: true, value: '2026-03-04' });
});

test('rejects a word that is not a month', () => {
  expect(parseTypedDate('4 Market 2026', 'dmy').isValid).toBe(false);
});
