import { DEFAULT_CATEGORIES, parseCategoryName } from './category';

const categories = [
  ...DEFAULT_CATEGORIES,
  { id: 'office', name: 'Büro', sortOrder: 20, isSystem: false },
];

test.each([
  ['  Client   gifts ', 'Client gifts'],
  ['Client\tgifts\u0000', 'Client gifts'],
  ['Buro', 'Buro'],
  ['🧾'.repeat(40), '🧾'.repeat(40)],
])('the name %j is accepted as %j', (input, expected) => {
  expect(parseCategoryName(input, categories)).toEqual({ isValid: true, value: expected });
});

test.each([
  ['   ', 'Enter a name'],
  ['x'.repeat(41), 'Use at most 40 characters'],
  ['BÜRO', 'You already have “Büro”'],
  ['Bu\u0308ro ', 'You already have “Büro”'],
  ['uncategorized', 'You already have “Uncategorized”'],
])('the name %j is refused with %j', (input, message) => {
  expect(parseCategoryName(input, categories)).toEqual({ isValid: false, message });
});
