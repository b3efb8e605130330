import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { Database, SqlValue } from '../ports/database';
import { migrateDatabase } from './migrations/migrate';
import type { Db } from './schema';

/** Kysely hands its single SQLite connection to one query or transaction at a time. */
function createDriver(database: Database): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      return { rows: (await database.execute(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('The Database port does not support streamQuery');
    },
  };
  return {
    async init() {},
    async acquireConnection() {
      return connection;
    },
    async beginTransaction() {
      await database.execute('BEGIN IMMEDIATE');
    },
    async commitTransaction() {
      await database.execute('COMMIT');
    },
    async rollbackTransaction() {
      try {
        await database.execute('ROLLBACK');
      } catch (error) {
        // After SQLITE_FULL, SQLite may have rolled back already. The original error must surface.
        if (!String(error).includes('no transaction is active')) throw error;
      }
    },
    async releaseConnection() {},
    async destroy() {},
  };
}

/** Opens the database and migrates it to the current schema. */
export async function openDatabase(database: Database): Promise<Db> {
  await database.execute('PRAGMA foreign_keys = ON');
  await database.execute('PRAGMA secure_delete = ON');
  const db: Db = new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(database),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
  await migrateDatabase(db);
  return db;
}
