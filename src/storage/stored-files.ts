import { sql } from 'kysely';
import { DamagedDatabaseError } from '../model/database-errors';
import { DIRECTORIES } from '../model/directories';
import type { Files } from '../ports/files';
import type { Db } from './schema';
import { createValueList } from './value-list';

/** The directories whose files belong to rows. */
export const RECEIPT_DIRECTORIES = [
  DIRECTORIES.images,
  DIRECTORIES.thumbnails,
  DIRECTORIES.originals,
  DIRECTORIES.attachments,
];

/** Every column that holds a file's path, by table. Each of them has an index. */
const PATH_COLUMNS = {
  receiptImages: ['filePath', 'thumbnailPath', 'originalPath'],
  attachments: ['filePath'],
  pendingImports: ['filePath'],
};

const PATH_COLUMN_REFERENCES = Object.entries(PATH_COLUMNS).flatMap(([tableName, columnNames]) =>
  columnNames.map((columnName) => ({ table: sql.table(tableName), column: sql.ref(columnName) })),
);

export async function listReferencedPaths(
  db: Db,
  receiptIds: readonly string[],
): Promise<string[]> {
  const selections = PATH_COLUMN_REFERENCES.map(
    ({ table, column }) =>
      sql`SELECT ${column} AS path FROM ${table} WHERE receiptId IN ${createValueList(receiptIds)}`,
  );
  const query = sql<{ path: string | null }>`${sql.join(selections, sql` UNION ALL `)}`;
  const { rows } = await query.execute(db);
  return rows.flatMap((row) => row.path ?? []);
}

/** Returns those of `paths` that no row refers to. */
export async function filterUnreferencedPaths(db: Db, paths: readonly string[]): Promise<string[]> {
  const conditions = PATH_COLUMN_REFERENCES.map(
    ({ table, column }) => sql`NOT EXISTS (SELECT 1 FROM ${table} WHERE ${column} = paths.value)`,
  );
  const { rows } = await sql<{ value: string }>`
    SELECT value FROM ${createValueList(paths)} AS paths
    WHERE ${sql.join(conditions, sql` AND `)}`.execute(db);
  return rows.map((row) => row.value);
}

/** Reads every table that holds paths, with its indexes, so its cost grows with the row count. */
export async function assertPathTablesIntact(db: Db): Promise<void> {
  for (const tableName of Object.keys(PATH_COLUMNS)) {
    const query = sql<{ integrity_check: string }>`PRAGMA integrity_check(${sql.lit(tableName)})`;
    const { rows } = await query.execute(db);
    if (rows[0]?.integrity_check !== 'ok') throw new DamagedDatabaseError({ cause: rows });
  }
}

/** Removes files that no row refers to. Never rejects: the start-up sweep retries a failure. */
export async function discardFiles(files: Files, paths: readonly string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => files.remove(path)));
}
