import { DEFAULT_CATEGORIES } from '../model/category';
import { createDefaultSettings, type DeviceLocale } from '../model/settings';
import { insertCategory } from './categories';
import type { Db } from './schema';
import { replaceSettings } from './settings';
import { runInTransaction } from './transaction';

/** Inserts the default settings and categories, unless the settings row exists. */
export function seedDefaults(db: Db, locale: DeviceLocale): Promise<void> {
  return runInTransaction(db, async (transaction) => {
    if (await transaction.selectFrom('settings').select('id').executeTakeFirst()) return;
    await replaceSettings(transaction, createDefaultSettings(locale));
    for (const category of DEFAULT_CATEGORIES) await insertCategory(transaction, category);
  });
}
