import { open, type DB } from '@op-engineering/op-sqlite';
import { StorageFullError } from '../model/errors';
import type { Database } from '../ports/database';
import { getErrorCode } from './error-code';

const SQLITE_FULL = 13;

let connection: DB | undefined;

function getConnection(): DB {
  connection ??= open({ name: 'receipts.sqlite' });
  return connection;
}

// Only `execute` is used: shared code serialises access and runs its own transactions.
export const database: Database = {
  async execute(sql, parameters = []) {
    try {
      return (await getConnection().execute(sql, [...parameters])).rows;
    } catch (error) {
      throw getErrorCode(error) === SQLITE_FULL ? new StorageFullError({ cause: error }) : error;
    }
  },
  async deleteFile() {
    const closingConnection = getConnection();
    connection = undefined;
    closingConnection.delete();
  },
};
