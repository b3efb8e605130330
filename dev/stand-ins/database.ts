import { wrap } from 'comlink';
import { StorageFullError } from '../../src/model/errors';
import type { Database } from '../../src/ports/database';

export function createDatabase(): Database {
  const worker = wrap<Database>(new Worker('/generated/sqlite-worker.js', { type: 'module' }));
  return {
    async execute(sql, parameters) {
      try {
        return await worker.execute(sql, parameters);
      } catch (cause) {
        throw String(cause).includes('SQLITE_FULL') ? new StorageFullError({ cause }) : cause;
      }
    },
    deleteFile: () => worker.deleteFile(),
  };
}
