import type { Category } from '../model/category';
import { foldCase } from '../model/fold-text';
import type { Db } from './schema';

/** In the user's order, with "Uncategorized" last. */
export async function listCategories(db: Db): Promise<Category[]> {
  const rows = await db
    .selectFrom('categories')
    .select(['id', 'name', 'sortOrder', 'isSystem'])
    .orderBy('isSystem')
    .orderBy('sortOrder')
    .execute();
  return rows.map((row) => ({ ...row, isSystem: row.isSystem === 1 }));
}

export async function insertCategory(db: Db, category: Category): Promise<void> {
  await db
    .insertInto('categories')
    .values({ ...category, nameKey: foldCase(category.name), isSystem: category.isSystem ? 1 : 0 })
    .execute();
}
