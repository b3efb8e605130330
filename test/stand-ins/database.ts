import initializeSqlJs from 'sql.js';
import { StorageFullError } from '../../src/model/errors';
import type { Database } from '../../src/ports/database';

export interface TestDatabase extends Database {
  /** Returns the database file and reopens it, which resets pragmas. No transaction may be open. */
  exportBytes(): Uint8Array;
}

/** Real SQLite in memory: empty, or opened from the bytes of a database file. */
export async function createTestDatabase(fileBytes?: Uint8Array): Promise<TestDatabase> {
  const sqlJs = await initializeSqlJs();
  let connection = new sqlJs.Database(fileBytes);
  return {
    async execute(sql, parameters = []) {
      const statement = connection.prepare(sql, [...parameters]);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } catch (cause) {
        throw String(cause).includes('disk is full') ? new StorageFullError({ cause }) : cause;
      } finally {
        statement.free();
      }
    },
    async deleteFile() {
      connection.close();
      connection = new sqlJs.Database();
    },
    exportBytes: () => connection.export(),
  };
}
