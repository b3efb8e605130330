import { createSeededServices } from '../../test/fixtures/seeded-services';
import {
  appendCategory,
  countReceiptsByCategory,
  deleteCategory,
  listCategories,
  moveCategory,
  renameCategory,
} from './categories';

async function listNames(db) {
  return (await listCategories(db)).map(({ name }) => name);
}

test('a new category comes last before "Uncategorized"', async () => {
  const { db } = await createSeededServices();
  await appendCategory(db, 'gifts', 'Gifts');
  expect((await listNames(db)).slice(-3)).toEqual(['Fees', 'Gifts', 'Uncategorized']);
});

test.each([
  ['software', 0, ['Software', 'Supplies', 'Equipment']],
  ['supplies', 1, ['Equipment', 'Supplies', 'Software']],
])('%s moves to index %i', async (id, targetIndex, expected) => {
  const { db } = await createSeededServices();
  await moveCategory(db, id, targetIndex);
  expect((await listNames(db)).slice(0, 3)).toEqual(expected);
});

test('a renamed category frees its old name', async () => {
  const { db } = await createSeededServices();
  await renameCategory(db, 'travel', 'Trips');
  await appendCategory(db, 'second', 'TRAVEL');
  expect(await listNames(db)).toEqual(expect.arrayContaining(['Trips', 'TRAVEL']));
});

test('"Uncategorized" can be neither renamed nor deleted', async () => {
  const { db } = await createSeededServices();
  await renameCategory(db, 'uncategorized', 'Other');
  await deleteCategory(db, 'uncategorized');
  expect(await listNames(db)).toContain('Uncategorized');
});

test('deleting a category moves only its own receipts to "Uncategorized"', async () => {
  const { db } = await createSeededServices([
    { categoryId: 'travel' },
    { categoryId: 'meals' },
    {},
  ]);
  await deleteCategory(db, 'travel');
  expect(Object.fromEntries(await countReceiptsByCategory(db))).toEqual({
    meals: 1,
    uncategorized: 2,
  });
});
