import { open, type DB } from '@op-engineering/op-sqlite';
import { StorageFullError } from '../model/errors';
import type { Database } from '../ports/database';
import { getErrorCode } from './error-code';

const SQLITE_FULL = 13;

let connection: DB | undefined;

// Only `execute` is used: shared code serialises access and runs its own transactions.
export const database: Database = {
  async execute(sql, parameters = []) {
    try {
      connection ??= open({ name: 'receipts.sqlite' });
      return (await connection.execute(sql, [...parameters])).rows;
    } catch (error) {
      throw getErrorCode(error) === SQLITE_FULL ? new StorageFullError({ cause: error }) : error;
    }
  },
};
