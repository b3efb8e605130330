import { parseTypedRange } from './typed-range';

test('a range may be a single day, with each end spelled differently', () => {
  expect(parseTypedRange({ from: '4.3.26', to: '2026-03-04' }, 'dmy').range).toEqual({
    from: '2026-03-04',
    to: '2026-03-04',
  });
});

test('only the invalid end has a message', () => {
  expect(parseTypedRange({ from: '30/02/2026', to: '01/03/2026' }, 'dmy')).toEqual({
    range: null,
    messages: { from: expect.stringContaining('no such date') },
  });
});

test('a range that ends before it starts is refused', () => {
  expect(parseTypedRange({ from: '02/03/2026', to: '01/03/2026' }, 'dmy')).toEqual({
    range: null,
    messages: { to: "“To” can't be before “From”" },
  });
});
