import { UNCATEGORIZED_ID, type Category } from '../model/category';
import { foldCase } from '../model/fold-text';
import type { Db } from './schema';
import { runInTransaction } from './transaction';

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

/** Inserts a category after the user's others. */
export async function appendCategory(db: Db, id: string, name: string): Promise<void> {
  const sortOrders = (await listCategories(db)).map(({ sortOrder }) => sortOrder);
  await insertCategory(db, { id, name, sortOrder: Math.max(...sortOrders) + 1, isSystem: false });
}

export async function renameCategory(db: Db, id: string, name: string): Promise<void> {
  await db
    .updateTable('categories')
    .set({ name, nameKey: foldCase(name) })
    .where('id', '=', id)
    .where('isSystem', '=', 0)
    .execute();
}

/** Moves a category to `targetIndex` among the user's own, and numbers them all again. */
export function moveCategory(db: Db, id: string, targetIndex: number): Promise<void> {
  return runInTransaction(db, async (transaction) => {
    const orderedIds = (await listCategories(transaction))
      .map((category) => category.id)
      .filter((categoryId) => categoryId !== id);
    orderedIds.splice(targetIndex, 0, id);
    for (const [sortOrder, categoryId] of orderedIds.entries()) {
      await transaction
        .updateTable('categories')
        .set({ sortOrder })
        .where('id', '=', categoryId)
        .execute();
    }
  });
}

/** The foreign key moves the category's receipts to "Uncategorized". */
export async function deleteCategory(db: Db, id: string): Promise<void> {
  await db.deleteFrom('categories').where('id', '=', id).where('isSystem', '=', 0).execute();
}

/** The number of receipts by category id. A category without receipts is absent. */
export async function countReceiptsByCategory(db: Db): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('receipts')
    .select(({ fn }) => ['categoryId', fn.countAll<number>().as('receiptCount')])
    .groupBy('categoryId')
    .execute();
  return new Map(rows.map((row) => [row.categoryId ?? UNCATEGORIZED_ID, row.receiptCount]));
}
