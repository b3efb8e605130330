export type SqlValue = string | number | null;

/** One SQLite connection, opened by the first statement. */
export interface Database {
  /** Runs one statement and returns its rows. Rejects with `StorageFullError` on SQLITE_FULL. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<Record<string, unknown>[]>;
  /** Closes the connection and deletes its file. The next statement opens an empty database. */
  deleteFile(): Promise<void>;
}
