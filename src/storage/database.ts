import {
  Kysely,
  sql,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import { DamagedDatabaseError } from '../model/database-errors';
import { StorageFullError } from '../model/errors';
import type { Database, SqlValue } from '../ports/database';
import { migrateDatabase } from './migrations/migrate';
import type { Db } from './schema';

type Connection = Pick<Database, 'execute'>;

/** SQLite's own messages for SQLITE_CORRUPT and SQLITE_NOTADB, which every binding passes on. */
const CORRUPTION_PATTERN = /disk image is malformed|malformed database schema|is not a database/;

/** Kysely hands its single SQLite connection to one query or transaction at a time. */
function createDriver(database: Connection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery) {
      try {
        return {
          rows: (await database.execute(query.sql, query.parameters as SqlValue[])) as Row[],
        };
      } catch (cause) {
        throw CORRUPTION_PATTERN.test(String(cause)) ? new DamagedDatabaseError({ cause }) : cause;
      }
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

/** Connects without migrating, so the schema may be of any version or absent. */
export async function connectDatabase(database: Connection): Promise<Db> {
  const db: Db = new Kysely({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(database),
      createIntrospector: (kysely) => new SqliteIntrospector(kysely),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
  await sql`PRAGMA foreign_keys = ON`.execute(db);
  await sql`PRAGMA secure_delete = ON`.execute(db);
  return db;
}

/** Opens the database and migrates it to the current schema. */
export async function openDatabase(database: Connection): Promise<Db> {
  const db = await connectDatabase(database);
  await migrateDatabase(db);
  return db;
}

/** Releases unused pages, unless the disk is too full. `secure_delete` has already zeroed them. */
export async function compactDatabase(db: Db): Promise<void> {
  try {
    await sql`VACUUM`.execute(db);
  } catch (error) {
    if (!(error instanceof StorageFullError)) throw error;
  }
}
