import { sql } from 'kysely';
import { DEFAULT_CATEGORIES } from '../model/category';
import { createDefaultSettings, type DeviceLocale } from '../model/settings';
import { insertCategory } from './categories';
import type { Db } from './schema';
import { replaceSettings } from './settings';
import { runInTransaction } from './transaction';

async function listTableNames(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM pragma_table_list
    WHERE schema = 'main' AND type IN ('table', 'virtual') AND name NOT GLOB 'sqlite_*'`.execute(
    db,
  );
  return rows.map((row) => row.name);
}

/** False until the first start has completed. */
export async function isDatabaseSeeded(db: Db): Promise<boolean> {
  if (!(await listTableNames(db)).includes('settings')) return false;
  return (await db.selectFrom('settings').select('id').executeTakeFirst()) !== undefined;
}

/** Inserts the default settings and categories, unless the settings row exists. */
export async function seedDefaults(db: Db, locale: DeviceLocale): Promise<void> {
  if (await isDatabaseSeeded(db)) return;
  await runInTransaction(db, async (transaction) => {
    await replaceSettings(transaction, createDefaultSettings(locale));
    for (const category of DEFAULT_CATEGORIES) await insertCategory(transaction, category);
  });
}

/** Empties every table, including any that a later migration adds, and seeds the defaults. */
export function resetDatabase(db: Db, locale: DeviceLocale): Promise<void> {
  return runInTransaction(db, async (transaction) => {
    // Otherwise deleting the categories would first update every receipt.
    await transaction.deleteFrom('receipts').execute();
    for (const tableName of await listTableNames(transaction)) {
      await sql`DELETE FROM ${sql.table(tableName)}`.execute(transaction);
    }
    await seedDefaults(transaction, locale);
  });
}
