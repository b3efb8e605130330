import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { Database } from '../../src/ports/database';

const FILE_PATH = '/receipts.sqlite';

const filePool = initializeSqlite().then((sqlite) => sqlite.installOpfsSAHPoolVfs({}));

async function openConnection() {
  const { OpfsSAHPoolDb } = await filePool;
  return new OpfsSAHPoolDb(FILE_PATH);
}

let connection = openConnection();

const database: Database = {
  async execute(sql, parameters = []) {
    return (await connection).selectObjects(sql, parameters.length > 0 ? parameters : undefined);
  },
  async deleteFile() {
    (await connection).close();
    (await filePool).unlink(FILE_PATH);
    connection = openConnection();
  },
};

expose(database);
