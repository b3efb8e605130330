import { DEFAULT_CATEGORIES } from './category';
import { describeFilter, removeDeletedCategories } from './receipt-filter';

test.each([
  [{ searchText: 'oak' }, ''],
  [{ range: { from: '2026-01-01', to: '2026-12-31' } }, '2026'],
  [{ range: { from: '2024-02-01', to: '2024-02-29' } }, 'February 2024'],
  [{ range: { from: '2024-02-01', to: '2024-02-28' } }, '01/02/2024 – 28/02/2024'],
  [{ categoryIds: ['uncategorized', 'travel'], status: 'draft' }, 'Travel, Uncategorized · Draft'],
])('the filter %j is described as %j', (filter, expected) => {
  expect(describeFilter(filter, DEFAULT_CATEGORIES, 'dmy')).toBe(expected);
});

test('a deleted category drops out of a filter', () => {
  const filter = removeDeletedCategories(
    { categoryIds: ['deleted', 'travel'] },
    DEFAULT_CATEGORIES,
  );
  expect(filter).toEqual({ categoryIds: ['travel'] });
});

test('a filter whose only category was deleted selects every category', () => {
  expect(removeDeletedCategories({ categoryIds: ['deleted'] }, DEFAULT_CATEGORIES)).toEqual({});
});
