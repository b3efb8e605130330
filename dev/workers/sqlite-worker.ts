import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { Database } from '../../src/ports/database';

async function openConnection() {
  const sqlite = await initializeSqlite();
  const pool = await sqlite.installOpfsSAHPoolVfs({});
  return new pool.OpfsSAHPoolDb('/receipts.sqlite');
}

const connection = openConnection();

const database: Database = {
  async execute(sql, parameters = []) {
    return (await connection).selectObjects(sql, parameters.length > 0 ? parameters : undefined);
  },
};

expose(database);
