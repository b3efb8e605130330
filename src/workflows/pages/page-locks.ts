import pLimit from 'p-limit';
import type { Db } from '../../storage/schema';

function createPageLocks() {
  return {
    /** Held while a stored page's files are loaded or changed, but not during OCR. */
    runEdit: pLimit(1),
    /** Held while a receipt is read, so that no page is recognised twice. */
    runReading: pLimit(1),
    /** The files in `pendingImports` that `addPage` is processing. The import queue skips them. */
    capturingPaths: new Set<string>(),
  };
}

const locksByDatabase = new WeakMap<Db, ReturnType<typeof createPageLocks>>();

export function getPageLocks({ db }: { db: Db }) {
  const locks = locksByDatabase.get(db) ?? createPageLocks();
  locksByDatabase.set(db, locks);
  return locks;
}
