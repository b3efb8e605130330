import { sql } from 'kysely';
import { NewerDatabaseError } from '../../model/database-errors';
import type { Db } from '../schema';
import { runInTransaction } from '../transaction';
import { INITIAL_SCHEMA } from './001-initial-schema';

/** The statements at index `n` take the schema from version `n` to `n + 1`. Append only. */
export const MIGRATIONS: readonly (readonly string[])[] = [INITIAL_SCHEMA];

async function getSchemaVersion(db: Db): Promise<number> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(db);
  return rows[0]?.user_version ?? 0;
}

export async function assertSchemaSupported(db: Db, migrations = MIGRATIONS): Promise<void> {
  if ((await getSchemaVersion(db)) > migrations.length) throw new NewerDatabaseError();
}

/** Each migration commits together with its version number, so a failed one can be retried. */
export async function migrateDatabase(db: Db, migrations = MIGRATIONS): Promise<void> {
  await assertSchemaSupported(db, migrations);
  const storedVersion = await getSchemaVersion(db);
  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(db, async (transaction) => {
      for (const statement of [...statements, `PRAGMA user_version = ${index + 1}`]) {
        await sql.raw(statement).execute(transaction);
      }
    });
  }
}
