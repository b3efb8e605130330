import type { DayRange } from '../model/day';
import type { Settings } from '../model/settings';
import type { Db } from './schema';
import { runInTransaction } from './transaction';

export async function getSettings(db: Db): Promise<Settings> {
  const row = await db.selectFrom('settings').selectAll().executeTakeFirstOrThrow();
  const { id, lastExportRange, ...settings } = row;
  return {
    ...settings,
    lastExportRange: lastExportRange === null ? null : (JSON.parse(lastExportRange) as DayRange),
  };
}

export async function replaceSettings(db: Db, settings: Settings): Promise<void> {
  const lastExportRange = settings.lastExportRange && JSON.stringify(settings.lastExportRange);
  await db
    .replaceInto('settings')
    .values({ ...settings, id: 1, lastExportRange })
    .execute();
}

export function updateSettings(db: Db, changes: Partial<Settings>): Promise<void> {
  return runInTransaction(db, async (transaction) => {
    await replaceSettings(transaction, { ...(await getSettings(transaction)), ...changes });
  });
}
