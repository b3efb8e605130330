import { sql } from 'kysely';
import type { FailedFile, PendingImport } from '../model/pending-import';
import type { Db } from './schema';

function selectWaitingImports(db: Db) {
  return db.selectFrom('pendingImports').where('failureMessage', 'is', null);
}

export async function getPendingImport(db: Db, receiptId: string): Promise<PendingImport | null> {
  const query = db.selectFrom('pendingImports').selectAll().where('receiptId', '=', receiptId);
  return (await query.executeTakeFirst()) ?? null;
}

/** The import that has waited longest, among those whose file is not in `excludedPaths`. */
export async function findNextImport(
  db: Db,
  excludedPaths: string[],
): Promise<PendingImport | null> {
  const query = selectWaitingImports(db)
    .selectAll()
    .where('filePath', 'not in', excludedPaths)
    .orderBy(sql`rowid`)
    .limit(1);
  return (await query.executeTakeFirst()) ?? null;
}

export async function countWaitingImports(db: Db): Promise<number> {
  const query = selectWaitingImports(db).select(({ fn }) => fn.countAll<number>().as('count'));
  return (await query.executeTakeFirstOrThrow()).count;
}

export function listFailedImports(db: Db): Promise<(PendingImport & FailedFile)[]> {
  return db
    .selectFrom('pendingImports')
    .selectAll()
    .where('failureMessage', 'is not', null)
    .orderBy(sql`rowid`)
    .$narrowType<{ failureMessage: string }>()
    .execute();
}

export async function insertPendingImport(db: Db, pendingImport: PendingImport): Promise<void> {
  await db.insertInto('pendingImports').values(pendingImport).execute();
}

export async function updatePendingImport(
  db: Db,
  receiptId: string,
  changes: Partial<Pick<PendingImport, 'attemptCount' | 'failureMessage'>>,
): Promise<void> {
  await db.updateTable('pendingImports').set(changes).where('receiptId', '=', receiptId).execute();
}

export async function requeueFailedImports(db: Db): Promise<void> {
  await db
    .updateTable('pendingImports')
    .set({ attemptCount: 0, failureMessage: null })
    .where('failureMessage', 'is not', null)
    .execute();
}

export async function deletePendingImport(db: Db, receiptId: string): Promise<void> {
  await db.deleteFrom('pendingImports').where('receiptId', '=', receiptId).execute();
}
